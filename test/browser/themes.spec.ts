import { completeOnboarding, expectAccessible, openTab, pressButton } from './support/app';
import { expireVip, grantVip } from './support/devPanel';
import { selectOption } from './support/entries';
import { expect, test } from './support/fixtures';
import { createFirstGoal, getGoalCover } from './support/goals';

const DEFAULT_LOOK = { primaryColor: 'rgb(79, 70, 229)', skyColor: '#12163F' };
const OCEAN_WITH_MOUNTAINS = { primaryColor: 'rgb(10, 98, 168)', skyColor: '#0E2247' };

async function expectHomeLook(page, { primaryColor, skyColor }) {
  await openTab(page, 'Home');
  await expect(page.getByText('See all')).toHaveCSS('color', primaryColor);
  await expect(getGoalCover(page, 'Road bike').locator('stop').first()).toHaveAttribute('stop-color', skyColor);
}

test.beforeEach(({ page }) => completeOnboarding(page));

test('a free user can switch to dark and preview a VIP theme, and applying it opens the Paywall', async ({ page }) => {
  await openTab(page, 'Settings');
  await pressButton(page, /^Themes/);
  await selectOption(page, 'Dark');
  await selectOption(page, 'Ocean (VIP)');
  await selectOption(page, 'Mountains (VIP)');
  await expect(page.getByRole('img', { name: 'Preview: Ocean with Mountains' })).toBeVisible();
  await expect(page.getByText('Ocean', { exact: true })).toHaveCSS('color', 'rgb(116, 196, 255)');
  await expectAccessible(page);

  await pressButton(page, 'Apply with VIP');

  await expect(page).toHaveURL(/paywall\?reason=theme/);
});

test('a theme and a background fall back when VIP ends, and return with it', async ({ page }) => {
  await createFirstGoal(page, { name: 'Road bike', target: '1200' });
  await grantVip(page);
  await pressButton(page, /^Themes/);
  await selectOption(page, 'Ocean');
  await selectOption(page, 'Mountains');
  await pressButton(page, 'Apply');
  await pressButton(page, 'Back');
  await expectHomeLook(page, OCEAN_WITH_MOUNTAINS);

  await expireVip(page);
  await expectHomeLook(page, DEFAULT_LOOK);

  await page.reload();
  await grantVip(page);
  await expectHomeLook(page, OCEAN_WITH_MOUNTAINS);
});
