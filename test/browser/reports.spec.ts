import type { Locator, Page } from '@playwright/test';

import { de } from '@/src/constants/strings/de/catalog';
import { en } from '@/src/constants/strings/en/catalog';

import { completeOnboarding, expectAccessible, openTab, pressButton } from './support/app';
import { getEntryRows, logEntry, selectOption } from './support/entries';
import { expect, test } from './support/fixtures';

function getTotalRow(page: Page, label: string) {
  return page.getByRole('group').filter({ hasText: label });
}

function getLegendRow(page: Page, label: string) {
  return page.getByRole('button', { name: new RegExp(`^${label} `) });
}

/** Reads each slice's share of the circle from its SVG path, which consists of two radii and an arc. */
function measureSlicePercents(donut: Locator) {
  return donut.locator('path').evaluateAll((paths: SVGPathElement[]) =>
    paths.map((path) => {
      const radius = Number(/A (\S+)/.exec(path.getAttribute('d') ?? '')?.[1]);
      return Math.round((100 * (path.getTotalLength() - 2 * radius)) / (2 * Math.PI * radius));
    })
  );
}

test.beforeEach(async ({ page }) => {
  await page.clock.setSystemTime('2026-04-10T12:00:00Z');
});

test('acceptance 11: the totals and the donut of the March report equal the sums of its entries', async ({ page }) => {
  await completeOnboarding(page);
  await logEntry(page, { amount: '2500', type: 'income', day: '2026-03-01', time: '00:00' });
  await logEntry(page, { amount: '100.25', category: 'Food', day: '2026-03-05' });
  await logEntry(page, { amount: '49.75', category: 'Food', day: '2026-03-18' });
  await logEntry(page, { amount: '50', category: 'Transport', day: '2026-03-31', time: '23:59' });
  await logEntry(page, { amount: '999', category: 'Food', day: '2026-04-01', time: '00:00' });

  await openTab(page, 'Reports');
  await pressButton(page, 'Previous month');

  await expect(getTotalRow(page, 'Income')).toContainText('$2,500.00');
  await expect(getTotalRow(page, 'Expense')).toContainText('$200.00');
  await expect(getTotalRow(page, 'Net')).toContainText('+$2,300.00');
  await expect(getLegendRow(page, 'Food')).toContainText('75%$150.00');
  await expect(getLegendRow(page, 'Transport')).toContainText('25%$50.00');
  const donut = page.getByRole('img', { name: 'Expenses by category: Food $150.00; Transport $50.00', exact: true });
  await expect.poll(() => measureSlicePercents(donut)).toEqual([75, 25]);
  await expect(page.getByRole('img', { name: /Mar 30 \$150\.00; Mar 31 \$200\.00$/ })).toBeVisible();
  await expectAccessible(page);
});

test('a month in progress is compared with the same days of the previous month', async ({ page }) => {
  await completeOnboarding(page);
  await logEntry(page, { amount: '100', day: '2026-03-10' });
  await logEntry(page, { amount: '900', day: '2026-03-11' });
  await logEntry(page, { amount: '125' });

  await openTab(page, 'Reports');

  await expect(page.getByText('Still in progress, so compared with Mar 1 – Mar 10.')).toBeVisible();
  await expect(getTotalRow(page, 'Expense')).toContainText('25% more');
  await expect(getTotalRow(page, 'Net')).toContainText('$25.00 less');
  await expect(getLegendRow(page, 'Food')).toContainText('25% more');
});

test('a report includes an entry that was saved while its tab was hidden', async ({ page }) => {
  await completeOnboarding(page);
  await openTab(page, 'Reports');
  await expect(page.getByText('Nothing recorded in this period.')).toBeVisible();

  await openTab(page, 'Home');
  await logEntry(page, { amount: '80', type: 'income' });
  await openTab(page, 'Reports');
  await selectOption(page, 'Income');

  await expect(page.getByRole('img', { name: 'Income by category: Salary $80.00' })).toBeVisible();
});

test("a category opens History with that category's entries of the period", async ({ page }) => {
  await completeOnboarding(page);
  await logEntry(page, { amount: '12', note: 'April lunch' });
  await logEntry(page, { amount: '14', note: 'March lunch', day: '2026-03-20' });
  await logEntry(page, { amount: '3', note: 'Bus', category: 'Transport' });

  await openTab(page, 'Reports');
  await getLegendRow(page, 'Food').click();

  await expect(getEntryRows(page, 'April lunch')).toBeVisible();
  await expect(getEntryRows(page, 'March lunch')).toBeHidden();
  await expect(getEntryRows(page, 'Bus')).toBeHidden();
});

for (const { locale, strings, expectedWeek } of [
  { locale: 'de-DE', strings: de, expectedWeek: '23. Feb. – 1. März' },
  { locale: 'en-US', strings: en, expectedWeek: 'Mar 1 – Mar 7' },
]) {
  test.describe(locale, () => {
    test.use({ locale, timezoneId: 'Europe/Berlin' });

    test(`an entry on Sunday 1 March at 00:00 is in the week ${expectedWeek} only`, async ({ page }) => {
      await page.clock.setSystemTime('2026-03-01T12:00:00Z');
      await completeOnboarding(page, strings);
      await logEntry(page, { amount: '42', time: '00:00' }, strings);

      await openTab(page, strings.shell.tabs.reports);
      await selectOption(page, strings.reports.units.week);

      await expect(page.getByText(expectedWeek)).toHaveCount(2); // The stepper and the trend's legend.
      await expect(getTotalRow(page, strings.reports.totals.expense)).toContainText('42');
      await pressButton(page, strings.reports.stepper.previous.week);
      await expect(page.getByText(strings.reports.empty)).toBeVisible();
    });
  });
}
