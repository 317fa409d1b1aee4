import { completeOnboarding, expectAccessible, pressButton } from './support/app';
import {
  fillEntryForm,
  getEntryRows,
  getTextField,
  openEntryEditor,
  saveEntryForm,
  selectOption,
} from './support/entries';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page }) => {
  await page.clock.setSystemTime('2026-01-31T09:00:00Z');
  await completeOnboarding(page);
  await openEntryEditor(page);
  await fillEntryForm(page, { amount: '900', category: 'Housing', note: 'Rent' });
  await pressButton(page, 'Repeat: Never');
  await selectOption(page, 'Monthly');
  await saveEntryForm(page);
});

test('a monthly repeat from 31 January is caught up on the last day of each month', async ({ page }) => {
  await page.clock.setSystemTime('2026-05-05T09:00:00Z');

  await expect(getEntryRows(page, 'Rent')).toHaveCount(4);
  for (const day of ['Jan 31', 'Feb 28', 'Mar 31', 'Apr 30']) {
    await expect(getEntryRows(page, 'Rent').filter({ hasText: day })).toBeVisible();
  }
});

test('changing a repeat leaves past entries as they are', async ({ page }) => {
  await page.clock.setSystemTime('2026-03-05T09:00:00Z');
  await page.goto('/settings/repeats');
  await pressButton(page, /Next on Mar 31, 2026/);
  await getTextField(page, 'Amount').fill('950');
  await expectAccessible(page);
  await saveEntryForm(page);
  await expectAccessible(page);
  await pressButton(page, 'Back');

  await page.clock.setSystemTime('2026-04-05T09:00:00Z');

  await expect(getEntryRows(page, 'Rent').filter({ hasText: 'Mar 31' })).toContainText('-$950.00');
  await expect(getEntryRows(page, 'Rent').filter({ hasText: 'Feb 28' })).toContainText('-$900.00');
});
