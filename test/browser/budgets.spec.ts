import type { Page } from '@playwright/test';

import { NEUTRAL_COLORS } from '@/src/constants/theme/colors';

import { completeOnboarding, expectAccessible, openTab, pressButton } from './support/app';
import { saveLimitSheet, setCategoryLimit, setMonthlyBudget } from './support/budgets';
import { getTextField, logEntry } from './support/entries';
import { expect, test } from './support/fixtures';

function getLimitRow(page: Page, name: string) {
  return page.getByRole('button').filter({ has: page.getByRole('progressbar', { name }) });
}

async function expectBarColor(page: Page, name: string, hexColor: string) {
  const channels = [...Buffer.from(hexColor.slice(1), 'hex')].join(', ');
  const barFill = page.getByRole('progressbar', { name }).locator('[style*="linear-gradient"]');
  await expect(barFill).toHaveCSS('background-image', new RegExp(channels));
}

// April has 30 days, so 21 remain, today included.
test.beforeEach(async ({ page }) => {
  await page.clock.setSystemTime('2026-04-10T12:00:00Z');
  await completeOnboarding(page);
});

test('acceptance 4: an expense of 170.00 against a Food limit of 200.00 turns the bar amber and shows the banner', async ({
  page,
}) => {
  await setCategoryLimit(page, 'Food', '200.00');

  await openTab(page, 'Home');
  await logEntry(page, { amount: '170.00', category: 'Food' });

  await expect(page.getByText("Food is at 85% of this month's limit.")).toBeVisible();
  await openTab(page, 'Budgets');
  await expect(getLimitRow(page, 'Food')).toContainText('85% · Near the limit');
  await expectBarColor(page, 'Food', NEUTRAL_COLORS.light.warningFill);
  await expectAccessible(page);
});

test('a bar turns red one cent over its limit', async ({ page }) => {
  await logEntry(page, { amount: '200.01' });
  await setCategoryLimit(page, 'Food', '200');

  await expect(getLimitRow(page, 'Food')).toContainText('Over the limit$0.01 over');
  await expectBarColor(page, 'Food', NEUTRAL_COLORS.light.dangerFill);
});

test("Home's safe-to-spend amount falls by each expense of the day", async ({ page }) => {
  await setMonthlyBudget(page, '2100');
  await openTab(page, 'Home');
  await expect(getLimitRow(page, 'Monthly budget')).toContainText('Safe to spend today$100.00');

  await logEntry(page, { amount: '35.50' });

  await expect(getLimitRow(page, 'Monthly budget')).toContainText('$35.50 of $2,100.00');
  await expect(getLimitRow(page, 'Monthly budget')).toContainText('Safe to spend today$64.50');
});

test('Budgets and Home forecast the day on which a limit runs out', async ({ page }) => {
  await logEntry(page, { amount: '50' });
  await logEntry(page, { amount: '50' });
  await setCategoryLimit(page, 'Food', '190');

  await expect(getLimitRow(page, 'Food')).toContainText('At this pace Food runs out on the 19th.');
  await openTab(page, 'Home');
  await expect(getLimitRow(page, 'Category limits')).toContainText('At this pace Food runs out on the 19th.');
});

test("changing next month's inherited limit leaves this month's unchanged", async ({ page }) => {
  await setCategoryLimit(page, 'Food', '200');
  await pressButton(page, 'Next month');
  await expect(page.getByText('Carried over from April 2026')).toBeVisible();

  await getLimitRow(page, 'Food').click();
  await saveLimitSheet(page, '250');
  await expect(getLimitRow(page, 'Food')).toContainText('of $250.00');

  await pressButton(page, 'Go to this month');
  await expect(getLimitRow(page, 'Food')).toContainText('of $200.00');
});

test('removing a limit can be undone', async ({ page }) => {
  await setCategoryLimit(page, 'Food', '200');
  await getLimitRow(page, 'Food').click();
  await pressButton(page, 'Remove limit');
  await expect(page.getByRole('button', { name: 'Set a limit for Food' })).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(getLimitRow(page, 'Food')).toContainText('of $200.00');
});

test('an invalid limit shows an error and keeps the typed text', async ({ page }) => {
  await openTab(page, 'Budgets');
  await pressButton(page, 'Set a budget');
  await getTextField(page, 'Monthly limit').fill('0');
  await pressButton(page, 'Save');

  await expect(page.getByRole('dialog')).toContainText('$0.01');
  await expect(getTextField(page, 'Monthly limit')).toHaveValue('0');
  await expectAccessible(page);
});
