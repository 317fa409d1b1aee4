import { createUniqueEmail, expectSyncStatus, openAccount, readSignInCode, requestCode } from './support/account';
import { completeOnboarding, expectAccessible, pressButton } from './support/app';
import { getTextField } from './support/entries';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page }) => {
  await completeOnboarding(page);
  await openAccount(page);
  await pressButton(page, 'Sign in');
});

test('signs in with a provider', async ({ page }) => {
  const email = createUniqueEmail();
  const popupOpening = page.waitForEvent('popup');
  await pressButton(page, 'Continue with Dev ID');
  const popup = await popupOpening;
  await popup.getByLabel('Another e-mail address').fill(email);
  await popup.getByRole('button', { name: 'Continue' }).click({ noWaitAfter: true });

  await expectSyncStatus(page, 'Synced');
  await expect(page.getByText(email, { exact: true })).toBeVisible();
});

test('explains an invalid address', async ({ page }) => {
  await getTextField(page, 'E-mail address').fill('alex@');
  await pressButton(page, 'Send code');
  await expect(page.getByText('Enter an address like name@example.com.')).toBeVisible();
  await expectAccessible(page);
});

test('accepts the typed code after a wrong one', async ({ page }) => {
  const email = createUniqueEmail();
  await requestCode(page, email);
  const code = await readSignInCode(email);

  await page.keyboard.type(code === '000000' ? '111111' : '000000');
  await expect(page.getByText("That code isn't right. Check it and try again.")).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.type(code);
  await expectSyncStatus(page, 'Synced');
});

test('sends a new code after the countdown, and accepts it pasted with spaces', async ({ page }) => {
  const email = createUniqueEmail();
  await requestCode(page, email);
  await expect(page.getByText(/^Send a new code in/)).toBeVisible();
  await page.clock.setSystemTime(Date.now() + 60_000);
  await pressButton(page, 'Send a new code');
  await expect(page.getByText('We sent a new code.')).toBeVisible();

  const code = await readSignInCode(email);
  await page.keyboard.insertText(` ${code.slice(0, 3)} ${code.slice(3)} `);
  await expectSyncStatus(page, 'Synced');
});
