import { expect, type Page } from '@playwright/test';

import { openTab, pressButton } from './app';
import { getTextField } from './entries';

/** Fills the open limit sheet, saves it, and waits for it to close. */
export async function saveLimitSheet(page: Page, amount: string) {
  await getTextField(page, 'Monthly limit').fill(amount);
  await pressButton(page, 'Save');
  await expect(getTextField(page, 'Monthly limit')).toBeHidden();
}

/** Starts on any tab and ends on Budgets. */
export async function setMonthlyBudget(page: Page, amount: string) {
  await openTab(page, 'Budgets');
  await pressButton(page, 'Set a budget');
  await saveLimitSheet(page, amount);
}

/** Starts on any tab and ends on Budgets. */
export async function setCategoryLimit(page: Page, category: string, amount: string) {
  await openTab(page, 'Budgets');
  await page.getByRole('button', { name: `Set a limit for ${category}` }).click();
  await saveLimitSheet(page, amount);
}
