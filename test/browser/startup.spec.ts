import { completeOnboarding, expectAccessible, pressButton } from './support/app';
import { expect, test } from './support/fixtures';

test.describe('on a British device', () => {
  test.use({ locale: 'en-GB' });

  test('onboarding offers the currency of the region and lets the user pick another', async ({ page }) => {
    await page.goto('/');
    await expect(page.getByRole('button', { name: 'Get started' })).toBeVisible();
    await expectAccessible(page);

    await pressButton(page, 'Get started');
    await pressButton(page, /^Currency: GBP/);
    await page.getByLabel('Search').fill('yen');
    await expectAccessible(page);
    await page.getByRole('radio', { name: 'Japanese yen' }).click();

    await expect(page.getByText('JP¥123,450')).toBeVisible();
    await expectAccessible(page);
    await pressButton(page, 'Continue');
    await expect(page.getByRole('button', { name: 'Create your first goal' })).toBeVisible();
    await expectAccessible(page);
  });
});

test('a second tab waits, and continues when the first tab closes', async ({ page, context }) => {
  await completeOnboarding(page);
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('Dreamward is open in another tab')).toBeVisible();
  await expectAccessible(secondPage);

  await page.close();

  await expect(secondPage.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('an unknown link leads back to Home', async ({ page }) => {
  await completeOnboarding(page);

  // expo-router lists the app's source files at this path, unless app.json turns that off.
  await page.goto('/_sitemap');
  await expect(page.getByRole('heading', { name: 'Not found' })).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Go to Home');

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});
