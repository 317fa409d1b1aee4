import { completeOnboarding, pressButton } from './support/app';
import { setBillingMode } from './support/devPanel';
import { expect, test } from './support/fixtures';
import { getRow, openSetting } from './support/settings';

const RETRY_MESSAGE = "The store didn't respond. Your plan hasn't changed. Please try again.";

test.beforeEach(({ page }) => completeOnboarding(page));

test('a subscription starts at once and survives a restart', async ({ page }) => {
  await page.goto('/paywall?reason=unknown');

  await pressButton(page, 'Subscribe');
  await expect(page.getByRole('heading', { name: "You're VIP" })).toBeVisible();
  await page.goto('/settings');

  await expect(getRow(page, 'Dreamward VIP')).toContainText('Active until');
});

test('a failing store shows the retry message and leaves the plan unchanged', async ({ page }) => {
  await setBillingMode(page, 'Fails');

  await openSetting(page, 'Free plan');

  await expect(page.getByRole('alert')).toContainText(RETRY_MESSAGE);
  await expect(page.getByRole('button', { name: 'Try again' })).toBeEnabled();
  await pressButton(page, 'Back');
  await expect(getRow(page, 'Free plan')).toBeVisible();
});
