import type { Page } from '@playwright/test';
import { TEST_CODE } from '../../server/test/support';

export async function askForCode(page: Page, phone: string) {
  await page.getByTestId('phone-input').fill(phone);
  await page.getByTestId('phone-input').press('Enter');
  await page.getByTestId('code-input').waitFor();
}

/** Goes through Welcome as a person does. */
export async function signIn(page: Page, phone: string) {
  await askForCode(page, phone);
  await page.getByTestId('code-input').fill(TEST_CODE);
}
