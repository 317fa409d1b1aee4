import { expect, type Page } from '@playwright/test';

import { openTab, pressButton } from './app';
import { getTextField } from './entries';

/** A row's name is its label followed by its caption. */
export function getRow(page: Page, label: string) {
  return page.getByRole('button', { name: new RegExp(`^${label}`) });
}

/** Starts on any tab. */
export async function openSetting(page: Page, label: string) {
  await openTab(page, 'Settings');
  await getRow(page, label).click();
}

export async function selectCurrency(page: Page, currency: string) {
  await pressButton(page, /^Currency: /);
  await getTextField(page, 'Search').fill(currency);
  await page.getByRole('radio', { name: new RegExp(`${currency}$`) }).click();
}

/** Starts and ends on the Ledgers screen. The new ledger becomes the current one. */
export async function createLedger(page: Page, name: string, currency?: string) {
  await pressButton(page, 'Create ledger');
  await getTextField(page, 'Name').fill(name);
  if (currency) await selectCurrency(page, currency);
  await pressButton(page, 'Save');
  await expect(getRow(page, name)).toContainText('Open now');
}

/** Starts and ends on Home. */
export async function switchLedger(page: Page, name: string) {
  await pressButton(page, /^Ledger: /);
  await page.getByRole('radio', { name }).click();
}

export async function downloadFile(page: Page, buttonLabel: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), getRow(page, buttonLabel).click()]);
  return { fileName: download.suggestedFilename(), filePath: await download.path() };
}
