import { completeOnboarding, expectAccessible, pressButton } from './support/app';
import { getTextField, selectOption } from './support/entries';
import { expect, test } from './support/fixtures';

test('a category is added, renamed to an unused name and deleted', async ({ page }) => {
  await completeOnboarding(page);
  await page.goto('/settings/categories');
  await pressButton(page, 'New category');
  await getTextField(page, 'Name').fill('Pets');
  await selectOption(page, 'Paw');
  await pressButton(page, 'Add category');

  await pressButton(page, 'Pets');
  await expect(page.getByRole('radio', { name: 'Paw' })).toBeChecked();
  await getTextField(page, 'Name').fill('food');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('You already have a category with this name.');
  await expectAccessible(page);
  await getTextField(page, 'Name').fill('Dog');
  await pressButton(page, 'Save');

  await pressButton(page, 'Dog');
  await pressButton(page, 'Delete');
  await expect(page.getByText('Dog deleted.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Dog' })).toBeHidden();
  await expectAccessible(page);
});
