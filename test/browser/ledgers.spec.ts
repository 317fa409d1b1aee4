import { readFile } from 'node:fs/promises';

import { completeOnboarding, expectAccessible, openTab, pressButton } from './support/app';
import { expireVip, grantVip, moveClock } from './support/devPanel';
import { getEntryRows, getTextField, logEntry } from './support/entries';
import { expect, test } from './support/fixtures';
import { createLedger, downloadFile, getRow, openSetting, switchLedger } from './support/settings';

test.beforeEach(({ page }) => completeOnboarding(page));

async function runLedgerAction(page, ledgerName: string, action: string) {
  await getRow(page, ledgerName).click();
  await getRow(page, action).click();
}

test('acceptance 5: creating a second ledger on the free plan opens the Paywall', async ({ page }) => {
  await openSetting(page, 'Ledgers');

  await pressButton(page, 'Create ledger');

  await expect(page.getByRole('heading', { name: 'A ledger for every part of life' })).toBeVisible();
  await expect(page.getByRole('radio', { name: '$29.99 / year' })).toBeChecked();
  await expectAccessible(page);
});

test('acceptance 6: after VIP expires, the two other ledgers open locked and cannot save', async ({ page }) => {
  await grantVip(page);
  for (const name of ['Travel', 'Business']) {
    await openSetting(page, 'Ledgers');
    await createLedger(page, name);
    await runLedgerAction(page, name, 'Open');
    await logEntry(page, { amount: '12', note: `${name} lunch` });
  }

  await moveClock(page, '+31 days');

  await openTab(page, 'Home');
  for (const name of ['Travel', 'Business']) {
    await switchLedger(page, name);
    await expect(page.getByRole('button', { name: `Ledger: ${name}, read-only` })).toBeVisible();
    await getEntryRows(page, `${name} lunch`).click();
    await expect(page.getByRole('button', { name: 'Save', exact: true })).toBeDisabled();
    await expect(page.getByRole('button', { name: 'Unlock with VIP' })).toBeVisible();
    await pressButton(page, 'Back');
  }
  await switchLedger(page, 'Personal');
  await logEntry(page, { amount: '5', note: 'Still editable' });
  await expect(getEntryRows(page, 'Still editable')).toBeVisible();
});

test('a read-only ledger exports its own entries in its own currency', async ({ page }) => {
  await logEntry(page, { amount: '3', note: 'At home' });
  await grantVip(page);
  await openSetting(page, 'Ledgers');
  await createLedger(page, 'Tokyo/Osaka', 'JPY');
  await runLedgerAction(page, 'Tokyo/Osaka', 'Open');
  await logEntry(page, { amount: '1200', note: '=寿司', day: '2026-03-02', time: '08:05' });
  await expireVip(page);
  await openSetting(page, 'Ledgers');
  await expect(getRow(page, 'Tokyo/Osaka')).toContainText('Read-only');
  await expectAccessible(page);

  await getRow(page, 'Tokyo/Osaka').click();
  const { fileName, filePath } = await downloadFile(page, 'Export as CSV');

  expect(fileName).toMatch(/^Dreamward-Tokyo-Osaka-[\d-]+\.csv$/);
  expect(await readFile(filePath, 'utf8')).toBe(
    `\ufeffDate,Time,Type,Category,Amount,Currency,Note\r\n2026-03-02,08:05,Expense,"Food",-1200,JPY,"'=寿司"\r\n`
  );
});

test('a ledger can be renamed, archived and restored, and is not current once archived', async ({ page }) => {
  await grantVip(page);
  await openSetting(page, 'Ledgers');
  await createLedger(page, 'Travel');

  await runLedgerAction(page, 'Travel', 'Rename');
  await getTextField(page, 'Name').fill('Trips');
  await pressButton(page, 'Save');
  await runLedgerAction(page, 'Trips', 'Archive');
  await expect(page.getByRole('heading', { name: 'Archived' })).toBeVisible();
  await runLedgerAction(page, 'Trips', 'Restore');

  await expect(page.getByRole('heading', { name: 'Archived' })).toBeHidden();
  await expect(getRow(page, 'Personal')).toContainText('Open now');
});
