import { completeOnboarding, expectAccessible, pressButton } from './support/app';
import { loadDemoData } from './support/devPanel';
import { getTextField, logEntry, saveEntryForm, selectOption } from './support/entries';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page }) => {
  await page.clock.setSystemTime('2026-03-15T12:00:00Z');
  await completeOnboarding(page);
});

test('search and filters narrow History', async ({ page }) => {
  await logEntry(page, { amount: '4', note: 'Café', day: '2026-02-10' });
  await logEntry(page, { amount: '100', type: 'income' });
  await page.goto('/history?type=unknown&startDay=2026-02-30');
  const rows = page.getByRole('button', { name: /\$/ });
  await expect(rows).toHaveText([/Salary/, /Café/]);
  await expectAccessible(page);

  await getTextField(page, 'Search').fill('CAFE');
  await expect(rows).toHaveText([/Café/]);

  await pressButton(page, 'Dates');
  await selectOption(page, 'This month');
  await expect(page.getByText('No entries match.')).toBeVisible();

  await pressButton(page, 'Show all entries');
  await expect(rows).toHaveCount(2);

  await pressButton(page, 'Type');
  await selectOption(page, 'Income');
  await expect(rows).toHaveText([/Salary/]);
});

test('scrolling History loads page after page, back to the oldest year', async ({ page }) => {
  await loadDemoData(page, '1,000 entries');
  await page.goto('/history');
  await page.getByRole('button', { name: /\$/ }).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    await expect(page.getByRole('heading', { name: /2021/ }).first()).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 60_000 });
});

test('History still renders only a window of its rows after an entry was opened', async ({ page }) => {
  await loadDemoData(page, '1,000 entries');
  await page.goto('/history');
  const rows = page.getByRole('button', { name: /\$/ });

  await rows.first().click();
  await getTextField(page, 'Note').fill('Edited');
  await saveEntryForm(page);

  await expect(rows.filter({ hasText: 'Edited' })).toBeVisible();
  expect(await rows.count()).toBeLessThan(100);
});
