import type { Page } from '@playwright/test';

import { completeOnboarding, expectAccessible, openTab, pressButton } from './support/app';
import { grantVip, loadDemoData, moveClock } from './support/devPanel';
import { logEntry, selectOption } from './support/entries';
import { expect, test } from './support/fixtures';
import { getRow, openSetting } from './support/settings';

const OFFLINE_MESSAGE = "You're offline — smart entry needs a connection.";

async function openTips(page: Page) {
  await openTab(page, 'Reports');
  await getRow(page, 'Tips').click();
}

async function prepareDemoLedger(page: Page) {
  await grantVip(page);
  await loadDemoData(page);
}

function getMissedDaysTip(page: Page) {
  return page.getByRole('button', { name: /days without an entry added nothing to “Three weeks in Japan”/ });
}

async function openDemoTips(page: Page) {
  await prepareDemoLedger(page);
  await openTips(page);
  await expect(getMissedDaysTip(page)).toContainText('Since Feb 16, 2 days');
}

function getRefreshButton(page: Page) {
  return page.getByRole('button', { name: 'Refresh' });
}

test.beforeEach(async ({ page }) => {
  await page.clock.setSystemTime('2026-03-15T12:00:00Z');
  await completeOnboarding(page);
});

test('a free user is sent to the Paywall, from Reports and from a link', async ({ page }) => {
  await openTips(page);
  await expect(page).toHaveURL(/paywall\?reason=tips/);

  await page.goto('/tips');
  await pressButton(page, 'Unlock with VIP');
  await expect(page).toHaveURL(/paywall\?reason=tips/);
});

test('a new ledger says how much data tips need', async ({ page }) => {
  await logEntry(page, { amount: '12' });
  await grantVip(page);

  await openTips(page);

  await expect(page.getByText('Tips need 10 expenses from the past month. You have 1 so far.')).toBeVisible();
  await expect(getRefreshButton(page)).toBeEnabled();
});

test('each tip opens the screen that shows its data', async ({ page }) => {
  await openDemoTips(page);
  await expectAccessible(page);

  await getMissedDaysTip(page).click();
  await expect(page).toHaveURL(/\/goal\/[\w-]+$/);
  await pressButton(page, 'Back');

  await page
    .getByRole('button', { name: /See entries/ })
    .first()
    .click();
  await expect(page).toHaveURL(/\/history\?type=expense&categoryId=.+&startDay=2026-02-16&endDay=2026-03-15/);
  await pressButton(page, 'Back');

  await page
    .getByRole('button', { name: /Open Budgets/ })
    .first()
    .click();
  await expect(page.getByRole('tab', { name: 'Budgets', selected: true })).toBeVisible();
});

test('tips can be refreshed once a day', async ({ page }) => {
  await openDemoTips(page);
  await page.reload();
  await expect(getRefreshButton(page)).toBeDisabled();
  await pressButton(page, 'Back');
  await moveClock(page, '+1 day');
  await openTips(page);
  await expect(page.getByText('Updated Mar 15, 2026')).toBeVisible();

  await getRefreshButton(page).click();

  await expect(getMissedDaysTip(page)).toContainText('Since Feb 17');
  await expect(getRefreshButton(page)).toBeDisabled();
});

test('tips that were opened offline load when the connection returns', async ({ page, context }) => {
  await prepareDemoLedger(page);
  await context.setOffline(true);
  await openTips(page);
  await expect(page.getByText(OFFLINE_MESSAGE)).toBeVisible();

  await context.setOffline(false);

  await expect(getMissedDaysTip(page)).toBeVisible();
});

test('stored tips stay readable offline', async ({ page, context }) => {
  await openDemoTips(page);

  await context.setOffline(true);

  await expect(page.getByText(OFFLINE_MESSAGE)).toBeVisible();
  await expect(getMissedDaysTip(page)).toBeVisible();
});

test('a request that failed can be retried', async ({ page }) => {
  await prepareDemoLedger(page);
  await page.route('**/smart/tips', (route) => route.abort(), { times: 1 });
  await openTips(page);
  await expect(page.getByText(OFFLINE_MESSAGE)).toBeVisible();

  await pressButton(page, 'Try again');

  await expect(getMissedDaysTip(page)).toBeVisible();
});

test("a language change translates today's tips", async ({ page }) => {
  await openDemoTips(page);
  await pressButton(page, 'Back');
  await openSetting(page, 'Language');
  await selectOption(page, 'Deutsch');

  await openTab(page, 'Berichte');
  await getRow(page, 'Tipps').click();

  await expect(page.getByText('Seit dem 16. Feb. gab es 2 Tage ohne Eintrag')).toBeVisible();
});
