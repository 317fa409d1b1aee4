import type { Page } from '@playwright/test';

import { createPdf, drawText } from '@/test/smart/common/createPdf';

import { createUniqueEmail, signIn } from './support/account';
import { completeOnboarding, expectAccessible, openTab, pressButton } from './support/app';
import { setCategoryLimit } from './support/budgets';
import { expireVip } from './support/devPanel';
import { getEntryRows, getTextField, logEntry, selectOption } from './support/entries';
import { expect, test } from './support/fixtures';
import {
  chooseFile,
  confirmDraft,
  getDraftCheckboxes,
  importCsv,
  openDraft,
  openSmartSource,
  pasteText,
  startAsVip,
} from './support/smart';

const OFFLINE_MESSAGE = "You're offline — smart entry needs a connection.";
// The first scan also loads the OCR models.
const OCR_TIMEOUT_MS = 60_000;

/** No screen shows an entry's source, so this signs in and reads the records that the first sync sends. */
async function listPushedEntries(page: Page) {
  const pushRequest = page.waitForRequest(
    (request) => request.url().endsWith('/sync/push') && request.postData().includes('"entry"')
  );
  await signIn(page, createUniqueEmail());
  const { records } = (await pushRequest).postDataJSON();
  return records.filter(({ kind }) => kind === 'entry').map(({ data }) => data);
}

test.beforeEach(({ page }) => page.clock.setSystemTime('2027-01-08T15:00:00Z'));

test('acceptance 7: a scanned receipt is saved with the edited payment time and the source "receipt"', async ({
  page,
}) => {
  await startAsVip(page);
  await openSmartSource(page, 'Scan receipt');
  await expectAccessible(page);
  await chooseFile(page, 'Choose from gallery', 'test/fixtures/receipt.jpg');
  await expect(getDraftCheckboxes(page, 'Maple Corner Cafe')).toBeChecked({ timeout: OCR_TIMEOUT_MS });
  await expect(page.getByRole('button', { name: 'View photo' })).toBeVisible();

  await openDraft(page, 'Maple Corner Cafe');
  await page.getByLabel('Time', { exact: true }).fill('18:05');
  await expectAccessible(page);
  await confirmDraft(page);
  await pressButton(page, 'Save selected');

  await expect(getEntryRows(page, 'Maple Corner Cafe')).toHaveAccessibleName(/-\$21\.60.*has a photo/);
  expect(await listPushedEntries(page)).toMatchObject([{ occurredAt: '2027-01-05T18:05:00+00:00', source: 'receipt' }]);
});

test('acceptance 8: a CSV of 10 rows gives 10 drafts, 2 of them flagged as duplicates', async ({ page }) => {
  // The list renders only the rows near the viewport.
  await page.setViewportSize({ width: 390, height: 1400 });
  await startAsVip(page);
  await logEntry(page, { amount: '10.25', note: 'Groceries', day: '2027-01-01' });
  await logEntry(page, { amount: '13.25', note: 'Dinner', day: '2027-01-04' });

  await importCsv(
    page,
    Array.from({ length: 10 }, (_, index) => `2027-01-0${(index % 7) + 1},Shop ${index},-1${index}.25`)
  );

  await expect(getDraftCheckboxes(page)).toHaveCount(10);
  await expect(page.getByText('Possible duplicate')).toHaveCount(2);
  await expect(page.getByText('Already saved: Groceries')).toBeVisible();
  await expect(page.getByText('8 of 10 selected')).toBeVisible();
  await expect(page.getByText('-$124.00')).toBeVisible();
  await expectAccessible(page);
});

test('acceptance 10: voice entry sends a free user to the Paywall', async ({ page }) => {
  await completeOnboarding(page);
  await page.getByRole('button', { name: 'Add entry', exact: true }).click({ delay: 900 });
  await expect(page.getByRole('button', { name: /^Voice/ })).toContainText('VIP');
  await expectAccessible(page);

  await pressButton(page, /^Voice/);

  await expect(page).toHaveURL(/paywall\?reason=smartEntry/);
  await page.goBack();
  await expect(page.getByText('No entries yet — log your first one.')).toBeVisible();
});

test('acceptance 10: voice entry shows the offline message and saves nothing', async ({ page, context }) => {
  await startAsVip(page);
  await context.setOffline(true);

  await openSmartSource(page, 'Voice');

  await expect(page.getByRole('button', { name: 'Record', exact: true })).toBeDisabled();
  await expect(page.getByText(OFFLINE_MESSAGE)).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByText('No entries yet — log your first one.')).toBeVisible();
});

test('saving pasted notes shows the budget banner', async ({ page }) => {
  await startAsVip(page);
  await setCategoryLimit(page, 'Food', '80');
  await openTab(page, 'Home');
  await pasteText(page, 'metro 5, lunch 40, fruit 35');
  await expect(getDraftCheckboxes(page)).toHaveCount(3);
  await getDraftCheckboxes(page, 'metro').click();
  await pressButton(page, 'Set category');
  await selectOption(page, 'Food');
  await page.getByRole('checkbox', { name: 'Select all' }).click();

  await pressButton(page, 'Save selected');

  await expect(page.getByText(/3 entries saved\.\s*Food is at 93% of this month's limit\./)).toBeVisible();
});

test('a foreign draft is converted, and its note keeps the original amount', async ({ page }) => {
  await startAsVip(page);
  await pasteText(page, 'Museum 20 EUR');
  await expect(page.getByText('Converted from €20.00')).toBeVisible();

  await pressButton(page, 'Save selected');

  await expect(getEntryRows(page, 'Museum (20.00 EUR)')).toContainText('-$22.00');
});

test('a draft without a rate stays pending until its amount is typed', async ({ page }) => {
  await startAsVip(page);
  await pasteText(page, 'Taxi 50 AED');
  await expect(page.getByText('Rate unavailable')).toBeVisible();
  await pressButton(page, 'Retry');
  await expect(page.getByText('Still no rate')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save selected' })).toBeDisabled();

  await pressButton(page, 'Type the amount');
  await getTextField(page, 'Amount').fill('13.61');
  await confirmDraft(page);
  await pressButton(page, 'Save selected');

  await expect(getEntryRows(page, 'Taxi (50.00 AED)')).toContainText('-$13.61');
});

test('a locked PDF is read after its password is entered', async ({ page }) => {
  const rows = [
    ['Date', 'Description', 'Amount'],
    ['2027-01-04', 'Harbor Books', '-18.00'],
    ['2027-01-05', 'Night Bus', '-2.75'],
    ['2027-01-06', 'Payroll', '900.00'],
  ];
  const content = rows.flatMap((cells, rowIndex) =>
    cells.map((cell, columnIndex) => drawText(cell, 50 + columnIndex * 180, 60 + rowIndex * 20))
  );
  await startAsVip(page);
  await openSmartSource(page, 'Import statement');
  await chooseFile(page, 'Choose a file', {
    name: 'locked.pdf',
    mimeType: 'application/pdf',
    buffer: createPdf([content.join('')], 'sesame'),
  });
  await getTextField(page, 'PDF password').fill('wrong');
  await pressButton(page, 'Open PDF');
  await expect(page.getByText("That password didn't open the PDF.")).toBeVisible();
  await expectAccessible(page);

  await getTextField(page, 'PDF password').fill('sesame');
  await pressButton(page, 'Open PDF');

  await expect(getDraftCheckboxes(page)).toHaveCount(3);
});

test('ambiguous dates can be switched to the other reading', async ({ page }) => {
  await startAsVip(page);
  await importCsv(page, ['03/04/2026,Florist,-20.00', '03/05/2026,Cinema,-11.00']);
  await expect(getDraftCheckboxes(page, 'Florist')).toHaveAccessibleName(/Mar 4, 2026/);

  await pressButton(page, 'Read the day first');

  await expect(getDraftCheckboxes(page, 'Florist')).toHaveAccessibleName(/Apr 3, 2026/);
});

test('a canceled request keeps the text for a retry', async ({ page }) => {
  await startAsVip(page);
  await page.route('**/smart/parse', () => undefined);
  await pasteText(page, 'lunch 12.50');
  await expect(page.getByText('Reading your text…')).toBeVisible();
  await pressButton(page, 'Cancel');
  await expect(page.getByText('Canceled. Nothing was saved.')).toBeVisible();
  await expectAccessible(page);
  await page.unroute('**/smart/parse');

  await pressButton(page, 'Create drafts');

  await expect(getDraftCheckboxes(page, 'lunch')).toBeChecked();
});

test('drafts and their selection survive a restart and the end of VIP', async ({ page }) => {
  await startAsVip(page);
  await pasteText(page, 'Lunch 12.50, Taxi 8');
  await getDraftCheckboxes(page, 'Taxi').click();
  await pressButton(page, 'Back');
  await expireVip(page);
  await page.goto('/smart/review');
  await expect(page.getByRole('button', { name: /2 drafts/ })).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Back');

  await pressButton(page, /^2 drafts to review/);
  await pressButton(page, 'Save selected');
  await pressButton(page, 'Discard all');
  await pressButton(page, 'Discard');

  await expect(getEntryRows(page, 'Lunch')).toBeVisible();
  await expect(getEntryRows(page, 'Taxi')).toBeHidden();
});
