import type { Page } from '@playwright/test';

import { createApiClient } from '@/test/support/apiClient';

import {
  completeSignIn,
  createUniqueEmail,
  expectSyncStatus,
  openAccount,
  readSignInCode,
  returnToHome,
  signIn,
  signInOnNewDevice,
  signOut,
} from './support/account';
import { completeOnboarding, expectAccessible, openTab, pressButton } from './support/app';
import { fillEntryForm, getEntryRows, getTextField, logEntry, openEntryEditor, saveEntryForm } from './support/entries';
import { expect, test } from './support/fixtures';
import { API_URL } from './support/urls';

/** Ends on Account. */
async function createAccountWithEntry(page: Page) {
  const email = createUniqueEmail();
  await completeOnboarding(page);
  await logEntry(page, { amount: '4.50', note: 'Coffee' });
  await signIn(page, email);
  return email;
}

async function deleteAccount(page: Page) {
  await pressButton(page, 'Delete account');
  await expect(page.getByRole('button', { name: 'Delete permanently' })).toBeDisabled();
  await getTextField(page, 'Type DELETE to confirm').fill('DELETE');
  await pressButton(page, 'Delete permanently');
}

async function fetchServerRecords(email: string) {
  const { send } = createApiClient({ url: API_URL });
  await send('POST', '/auth/otp/request', { email });
  const response = await send('POST', '/auth/otp/verify', { email, code: await readSignInCode(email) });
  return createApiClient({ url: API_URL, token: (await response.json()).token }).pullAll();
}

test('acceptance 9: entries added offline reach a second device after reconnecting', async ({ page, openDevice }) => {
  const notes = ['Bread', 'Bus', 'Book'];
  const email = await createAccountWithEntry(page);
  const secondDevice = await openDevice();
  await completeOnboarding(secondDevice);
  await signIn(secondDevice, email);

  await page.context().setOffline(true);
  await returnToHome(page);
  for (const note of notes) await logEntry(page, { amount: '3', note });
  await openAccount(page);
  await expectSyncStatus(page, 'Offline');
  await expect(page.getByText('3 changes are only on this device')).toBeVisible();
  await expectAccessible(page);

  await page.context().setOffline(false);
  await expectSyncStatus(page, 'Synced');
  await pressButton(secondDevice, 'Sync now');
  await returnToHome(secondDevice);
  for (const note of notes) await expect(getEntryRows(secondDevice, note)).toBeVisible();
});

test('acceptance 12: deleting the account signs out every device and leaves no records', async ({
  page,
  openDevice,
}) => {
  const email = await createAccountWithEntry(page);
  const secondDevice = await openDevice();
  await signInOnNewDevice(secondDevice, email);
  expect(await fetchServerRecords(email)).not.toEqual([]);

  await deleteAccount(page);
  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Keep my data');
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  await expectAccessible(page);
  await logEntry(secondDevice, { amount: '3', note: 'Bread' });
  await expect(secondDevice.getByText('You were signed out. Your data is still on this device.')).toBeVisible();

  expect(await fetchServerRecords(email)).toEqual([]);
  await returnToHome(page);
  await expect(getEntryRows(page, 'Coffee')).toBeVisible();
});

test('erasing the device after deleting the account returns to onboarding', async ({ page }) => {
  await createAccountWithEntry(page);
  await deleteAccount(page);
  await pressButton(page, 'Erase data on this device');

  for (const name of ['Get started', 'Continue', 'Skip for now']) await pressButton(page, name);
  await expect(page.getByText('No entries yet — log your first one.')).toBeVisible();
});

test('a photo reaches a new device that signs in from onboarding', async ({ page, openDevice }) => {
  const email = createUniqueEmail();
  await completeOnboarding(page);
  await openEntryEditor(page);
  await fillEntryForm(page, { amount: '18', note: 'Dinner' });
  await pressButton(page, 'Add photo');
  page.once('filechooser', (fileChooser) => fileChooser.setFiles('test/fixtures/receipt.jpg'));
  await pressButton(page, 'Choose from gallery');
  await expect(page.getByRole('button', { name: 'View photo' })).toBeVisible();
  await saveEntryForm(page);
  await signIn(page, email);

  const secondDevice = await openDevice();
  await signInOnNewDevice(secondDevice, email);
  await getEntryRows(secondDevice, 'Dinner').click();
  await expect(secondDevice.locator('img[src^="data:image/jpeg"]')).not.toHaveJSProperty('naturalWidth', 0);
});

test("another account does not see the first account's entries, which return with it", async ({ page }) => {
  const email = await createAccountWithEntry(page);
  await signOut(page);
  await pressButton(page, 'Sign in');
  await completeSignIn(page, createUniqueEmail());
  for (const name of ['Get started', 'Continue', 'Skip for now']) await pressButton(page, name);
  await page.reload();
  await expect(page.getByText('No entries yet — log your first one.')).toBeVisible();

  await openAccount(page);
  await signOut(page);
  await pressButton(page, 'Sign in');
  await completeSignIn(page, email);
  await openTab(page, 'Home');
  await expect(getEntryRows(page, 'Coffee')).toBeVisible();
});

test('signing out warns of changes that have not synced', async ({ page }) => {
  await createAccountWithEntry(page);
  await page.context().setOffline(true);
  await returnToHome(page);
  await logEntry(page, { amount: '3' });
  await openAccount(page);
  await pressButton(page, 'Sign out');
  await expect(page.getByRole('dialog').getByText('1 change is only on this device')).toBeVisible();
});

test('a free user picks the default of two ledgers with different currencies', async ({ page, openDevice }) => {
  const email = await createAccountWithEntry(page);
  const britishDevice = await openDevice({ locale: 'en-GB' });
  await completeOnboarding(britishDevice);
  await openAccount(britishDevice);
  await pressButton(britishDevice, 'Sign in');
  await completeSignIn(britishDevice, email);

  await britishDevice.getByRole('dialog').getByRole('button', { name: 'Personal USD' }).click();
  await returnToHome(britishDevice);
  await expect(getEntryRows(britishDevice, 'Coffee')).toBeVisible();
});
