import { completeOnboarding, expectAccessible, openTab, pressButton } from './support/app';
import { getEntryRows, logEntry, selectOption } from './support/entries';
import { expect, test } from './support/fixtures';
import { getRow, openSetting, selectCurrency } from './support/settings';

test.beforeEach(({ page }) => completeOnboarding(page));

test('a new language applies without a restart, prices included, and is remembered', async ({ page }) => {
  await openTab(page, 'Settings');
  await expect(page.getByText('The dev server is running.')).toBeVisible();
  await expectAccessible(page);

  await getRow(page, 'Language').click();
  await selectOption(page, 'Deutsch');

  await getRow(page, 'Gratis-Tarif').click();
  await expect(page.getByRole('radio', { name: '29,99 € / Jahr' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Abonnieren' })).toBeVisible();
});

test('a ledger with amounts changes its currency through a preview and keeps its numbers', async ({ page }) => {
  await logEntry(page, { amount: '1200', note: 'Ramen' });
  await openSetting(page, 'Currency');

  await selectCurrency(page, 'JPY');
  await expect(page.getByText('¥1,200', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Relabel as JPY');

  await openTab(page, 'Home');
  await expect(getEntryRows(page, 'Ramen')).toContainText('¥1,200');
});
