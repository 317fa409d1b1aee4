import sharp from 'sharp';

import { de } from '@/src/constants/strings/de/catalog';

import { completeOnboarding, expectAccessible, pressButton } from './support/app';
import {
  fillEntryForm,
  getEntryRows,
  getTextField,
  logEntry,
  openEntryEditor,
  saveEntryForm,
  selectOption,
} from './support/entries';
import { expect, test } from './support/fixtures';

test('an expense is a typed sum, a category and Save, and a double tap saves once', async ({ page }) => {
  await completeOnboarding(page);
  await openEntryEditor(page);
  await expect(getTextField(page, 'Amount')).toBeFocused();

  await page.keyboard.type('12.50+3.20');
  await selectOption(page, 'Transport');
  await page.getByRole('button', { name: 'Save' }).dblclick();

  await expect(getEntryRows(page, 'Transport')).toHaveText([/-\$15\.70/]);
});

test('the editor offers the most used category first, and earlier notes with their category', async ({ page }) => {
  await completeOnboarding(page);
  await logEntry(page, { amount: '30', category: 'Health', note: 'Pharmacy' });
  await openEntryEditor(page);
  const firstCategory = page.getByRole('radiogroup', { name: 'Category' }).getByRole('radio').first();
  await expect(firstCategory).toHaveAccessibleName('Health');

  await getTextField(page, 'Note').fill('pha');
  await pressButton(page, 'Pharmacy · Health');

  await expect(getTextField(page, 'Note')).toHaveValue('Pharmacy');
  await expect(firstCategory).toBeChecked();
});

test('a row keeps its height when a new entry moves it down', async ({ page }) => {
  await completeOnboarding(page);
  await logEntry(page, { amount: '5', note: 'Breakfast', time: '00:00' });
  const rowContainer = getEntryRows(page, 'Breakfast').locator('..');
  const initialBox = await rowContainer.boundingBox();

  await logEntry(page, { amount: '9', note: 'Lunch', time: '00:01' });

  await expect(getEntryRows(page, 'Lunch')).toBeVisible();
  expect((await rowContainer.boundingBox())?.height).toBe(initialBox?.height);
});

test('bad input gets a message at each field and stays as typed', async ({ page }) => {
  await completeOnboarding(page);
  await openEntryEditor(page);
  await getTextField(page, 'Amount').fill('100000000');
  await getTextField(page, 'Note').fill('x'.repeat(201));
  await page.getByLabel('Date', { exact: true }).fill('2999-01-01');

  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toHaveText([
    'Enter at most $99,999,999.99.',
    'Choose a category.',
    'Use at most 200 characters.',
    'Choose a date and time at most 1 day from now.',
  ]);
  await expect(getTextField(page, 'Amount')).toHaveValue('100000000');
  await expectAccessible(page);
});

test('a category added in the editor is selected at once, and the form keeps its input', async ({ page }) => {
  await completeOnboarding(page);
  await openEntryEditor(page);
  await getTextField(page, 'Amount').fill('18');

  await pressButton(page, 'New category');
  await getTextField(page, 'Name').fill('Pets');
  await pressButton(page, 'Add category');

  await expect(page.getByRole('radio', { name: 'Pets' })).toBeChecked();
  await expect(getTextField(page, 'Amount')).toHaveValue('18');
});

test('a deleted entry comes back with Undo', async ({ page }) => {
  await completeOnboarding(page);
  await logEntry(page, { amount: '99,999,999.99' });
  await getEntryRows(page, 'Food').click();
  await pressButton(page, 'Delete entry');
  await pressButton(page, 'Delete');
  await expect(page.getByText('No entries yet — log your first one.')).toBeVisible();

  await pressButton(page, 'Undo');

  await expect(getEntryRows(page, 'Food')).toContainText('-$99,999,999.99');
});

test('a saved photo is an upright, smaller JPEG without its location', async ({ page }) => {
  const buffer = await sharp({ create: { width: 2400, height: 1200, channels: 3, background: 'teal' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  await completeOnboarding(page);
  await openEntryEditor(page);
  await fillEntryForm(page, { amount: '5' });
  await pressButton(page, 'Add photo');
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Choose from gallery')]);
  await fileChooser.setFiles({ name: 'receipt.jpg', mimeType: 'image/jpeg', buffer });
  await saveEntryForm(page);

  await getEntryRows(page, 'Food').click();
  await pressButton(page, 'View photo');
  const dataUri = await page.getByRole('dialog').locator('img').getAttribute('src');

  const { format, width, height, exif } = await sharp(Buffer.from(dataUri.split(',')[1], 'base64')).metadata();
  expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 1000, height: 2000, exif: undefined });
  await expectAccessible(page);
});

for (const { locale, amount, expectedText } of [
  { locale: 'en-KR', amount: '500000', expectedText: /-₩500,000$/ },
  { locale: 'en-BH', amount: '1.234', expectedText: /-BHD\s1\.234$/ },
]) {
  test(`${amount} typed in ${locale} is the same in the list and in the editor`, async ({ openDevice }) => {
    const page = await openDevice({ locale });
    await completeOnboarding(page);

    await logEntry(page, { amount });

    await expect(getEntryRows(page, 'Food')).toHaveText(expectedText);
    await getEntryRows(page, 'Food').click();
    await expect(getTextField(page, 'Amount')).toHaveValue(amount);
  });
}

test.describe('in Berlin in July', () => {
  test.use({ locale: 'de-DE', timezoneId: 'Europe/Berlin' });

  test('an entry of 1.200,00 on 15 January at 23:30 is saved as typed', async ({ page }) => {
    await page.clock.setSystemTime('2026-07-10T12:00:00+02:00');
    await completeOnboarding(page, de);

    await logEntry(page, { amount: '1.200,00', note: 'Sofa', day: '2026-01-15', time: '23:30' }, de);
    await page.goto('/history');

    await expect(page.getByRole('heading', { name: /15\. Januar/ })).toBeVisible();
    await expect(getEntryRows(page, 'Sofa')).toHaveText(/23:30.*-1\.200,00\s€/);
  });
});

for (const { timezoneId, loggedAt, expectedDay, expectedTime } of [
  {
    timezoneId: 'Asia/Hong_Kong',
    loggedAt: '2026-04-29T07:30:00+08:00',
    expectedDay: /April 29/,
    expectedTime: /7:30\sAM/,
  },
  {
    timezoneId: 'Asia/Tokyo',
    loggedAt: '2026-03-02T08:00:00+09:00',
    expectedDay: /March 2\b/,
    expectedTime: /8:00\sAM/,
  },
]) {
  test(`a morning entry in ${timezoneId} keeps its day and time in Los Angeles`, async ({ openDevice }) => {
    // The time zone of a Playwright context is fixed, so this one has none and DevTools sets it.
    const page = await openDevice({ timezoneId: '' });
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setTimezoneOverride', { timezoneId });
    await page.clock.setFixedTime(loggedAt);
    await completeOnboarding(page);
    await logEntry(page, { amount: '5' });

    await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Los_Angeles' });
    await page.goto('/history');

    await expect(page.getByRole('heading', { name: expectedDay })).toBeVisible();
    await expect(getEntryRows(page, 'Food')).toHaveText(expectedTime);
  });
}
