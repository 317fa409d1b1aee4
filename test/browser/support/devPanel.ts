import { expect, type Page } from '@playwright/test';

import { pressButton } from './app';

// Each step starts on any tab, works in every language, and ends on the Settings tab.

function openDevPanel(page: Page) {
  return page.getByRole('tab').last().click();
}

async function pressDevButton(page: Page, name: string) {
  await openDevPanel(page);
  await pressButton(page, name);
}

/** Grants VIP for 30 days. */
export function grantVip(page: Page) {
  return pressDevButton(page, 'Grant VIP');
}

export function expireVip(page: Page) {
  return pressDevButton(page, 'Expire VIP');
}

export async function setBillingMode(page: Page, mode: 'Succeeds' | 'Fails' | 'Hangs' | 'Cancels') {
  await openDevPanel(page);
  await page.getByRole('radio', { name: mode }).click();
}

export function moveClock(page: Page, step: '+1 hour' | '+1 day' | '+31 days' | '-1 day' | 'Reset clock') {
  return pressDevButton(page, step);
}

export async function loadDemoData(
  page: Page,
  dataSet: 'demo data' | '1,000 entries' | '100,000 entries' = 'demo data'
) {
  await pressDevButton(page, `Load ${dataSet}`);
  await expect(page.getByText('Sample data added')).toBeVisible({ timeout: 300_000 });
}
