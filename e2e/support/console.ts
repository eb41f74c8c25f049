import type { Page } from '@playwright/test';
import type { TestServer } from '../../server/test/support';
import { newOperator, OPERATOR_PASSWORD } from '../../server/test/support/operator';

/** Makes an operator and signs them in through the form that the page is showing. Returns their name. */
export async function signInToConsole(page: Page, server: TestServer, wantedName?: string) {
  const name = await newOperator(server, wantedName);
  await page.getByLabel('Name').fill(name);
  await page.getByLabel('Password').fill(OPERATOR_PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('heading', { name: 'Reports' }).waitFor();
  return name;
}
