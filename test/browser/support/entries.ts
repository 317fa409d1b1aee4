import { expect, type Page } from '@playwright/test';

import { en } from '@/src/constants/strings/en/catalog';

import { pressButton } from './app';

interface EntryValues {
  /** As the user types it. */
  amount: string;
  type?: 'expense' | 'income';
  /** Food for an expense and Salary for income, unless given. */
  category?: string;
  note?: string;
  /** YYYY-MM-DD */
  day?: string;
  /** HH:mm */
  time?: string;
}

export function getTextField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function selectOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

/** Finds entry rows by their label: the note, or the category of an entry without a note. */
export function getEntryRows(page: Page, label: string) {
  return page.getByRole('button').and(page.locator(`[aria-label^=${JSON.stringify(`${label}, `)}]`));
}

/** Presses "+" on Home. */
export function openEntryEditor(page: Page, strings = en) {
  return pressButton(page, strings.entry.add);
}

export async function fillEntryForm(
  page: Page,
  { amount, type = 'expense', category, note, day, time }: EntryValues,
  strings = en
) {
  await getTextField(page, strings.common.amount).fill(amount);
  await selectOption(page, strings.common[type]);
  await selectOption(page, category ?? strings.defaultCategories[type === 'income' ? 'salary' : 'food']);
  if (day) await page.getByLabel(strings.common.date, { exact: true }).fill(day);
  if (time) await page.getByLabel(strings.common.time, { exact: true }).fill(time);
  if (note) await getTextField(page, strings.common.note).fill(note);
}

/** Presses Save and waits for the editor to close. */
export async function saveEntryForm(page: Page, strings = en) {
  await pressButton(page, strings.common.save);
  await expect(getTextField(page, strings.common.amount)).toBeHidden();
}

/** Starts and ends on Home. Pass the catalog of the context's locale if it is not English. */
export async function logEntry(page: Page, values: EntryValues, strings = en) {
  await openEntryEditor(page, strings);
  await fillEntryForm(page, values, strings);
  await saveEntryForm(page, strings);
}
