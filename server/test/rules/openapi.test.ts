import { expect, test } from 'vitest';
import { openApiDocument } from '../../../scripts/openapi';

test('the published OpenAPI document is that of the contract', async () => {
  await expect(`${JSON.stringify(openApiDocument(), null, 2)}\n`).toMatchFileSnapshot('../../../docs/openapi.json');
});
