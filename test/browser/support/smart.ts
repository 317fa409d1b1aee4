import { expect, type FileChooser, type Page } from '@playwright/test';

import { completeOnboarding, openTab, pressButton } from './app';
import { grantVip } from './devPanel';

/** Opens a fresh install with VIP and ends on Home. */
export async function startAsVip(page: Page) {
  await completeOnboarding(page);
  await grantVip(page);
  await openTab(page, 'Home');
}

/** Starts on Home. */
export async function openSmartSource(
  page: Page,
  source: 'Scan receipt' | 'Paste text' | 'Import statement' | 'Voice'
) {
  await pressButton(page, 'Smart Entry');
  await pressButton(page, new RegExp(`^${source}`));
}

export async function chooseFile(page: Page, buttonName: string, file: Parameters<FileChooser['setFiles']>[0]) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

/** Starts on Home. */
export async function importCsv(page: Page, rows: string[]) {
  await openSmartSource(page, 'Import statement');
  const buffer = Buffer.from(['Date,Description,Amount', ...rows].join('\n'));
  await chooseFile(page, 'Choose a file', { name: 'statement.csv', mimeType: 'text/csv', buffer });
}

/** Starts on Home. */
export async function pasteText(page: Page, text: string) {
  await openSmartSource(page, 'Paste text');
  await page.getByRole('textbox', { name: 'Messages or notes' }).fill(text);
  await pressButton(page, 'Create drafts');
}

/** The checkboxes of the drafts whose label starts with `label`, or of all drafts. */
export function getDraftCheckboxes(page: Page, label = '') {
  return page.getByRole('checkbox', { name: new RegExp(`^${label}.*, `, 'i') });
}

export function openDraft(page: Page, label: string) {
  return pressButton(page, new RegExp(`^Edit ${label}`, 'i'));
}

/** Presses Done in the draft editor and waits for Review Drafts. */
export async function confirmDraft(page: Page) {
  await pressButton(page, 'Done');
  await expect(page.getByRole('heading', { name: 'Review Drafts' })).toBeVisible();
}
