import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { openTab, pressButton } from './app';
import { getTextField } from './entries';
import { API_URL } from './urls';

export function createUniqueEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Reads the newest code that the server sent over SMTP. */
export async function readSignInCode(email: string) {
  const [message] = await (await fetch(`${API_URL}/dev/mail?to=${email}`)).json();
  return String(message.text.match(/\d{6}/));
}

function getCodeCells(page: Page) {
  return getTextField(page, '6-digit code');
}

/** Starts on any tab. */
export async function openAccount(page: Page) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Account/ }).click();
}

/** Starts on Account. */
export async function returnToHome(page: Page) {
  await pressButton(page, 'Back');
  await openTab(page, 'Home');
}

/** Starts on Sign In and ends on its code step. */
export async function requestCode(page: Page, email: string) {
  await getTextField(page, 'E-mail address').fill(email);
  await pressButton(page, 'Send code');
  await expect(getCodeCells(page).first()).toBeFocused();
}

/** Starts on Sign In. */
export async function completeSignIn(page: Page, email: string) {
  await requestCode(page, email);
  await getCodeCells(page)
    .first()
    .fill(await readSignInCode(email));
}

export function expectSyncStatus(page: Page, status: string) {
  return expect(page.getByRole('status').getByText(status, { exact: true })).toBeVisible();
}

/** Starts on any tab, and ends on Account after the first sync. */
export async function signIn(page: Page, email: string) {
  await openAccount(page);
  await pressButton(page, 'Sign in');
  await completeSignIn(page, email);
  await expectSyncStatus(page, 'Synced');
}

/** Opens a fresh install and ends on Home. The account must have a ledger. */
export async function signInOnNewDevice(page: Page, email: string) {
  await page.goto('/');
  await pressButton(page, 'I already have an account');
  await completeSignIn(page, email);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

/** Starts and ends on Account. */
export async function signOut(page: Page) {
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}
