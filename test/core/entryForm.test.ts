import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createCategoryFormSchema } from '@/src/validation/categoryForm';
import { createEntryFormSchema, createEntryFormValues } from '@/src/validation/entryForm';
import { createRepeatFormSchema } from '@/src/validation/repeatForm';

const NOW = '2026-07-10T12:00:30+02:00';

const CONTEXT = {
  t: (key) => key,
  format: { locale: 'en-US', currency: 'USD' },
  clock: { now: () => Date.parse(NOW) },
  formatDay: (day) => day,
};

beforeEach(() => {
  vi.stubEnv('TZ', 'Europe/Berlin');
});

afterEach(() => {
  vi.unstubAllEnvs();
});

/** Submits the form of a new entry, or of the saved entry dated `savedOccurredAt`. */
function submitEntryForm(changes, savedOccurredAt = undefined) {
  const occurredAt = savedOccurredAt ?? NOW;
  const values = createEntryFormValues(
    { type: 'expense', amountMinor: 500, categoryId: 'food', occurredAt },
    CONTEXT.format
  );
  return createEntryFormSchema({ ...CONTEXT, initialOccurredAt: occurredAt, isNew: !savedOccurredAt }).safeParse({
    ...values,
    ...changes,
  });
}

function getErrors(result) {
  return Object.fromEntries(result.error?.issues.map(({ path, message }) => [path[0], message]) ?? []);
}

test.each([
  [{ amount: '' }, { amount: 'validation.amount.empty' }],
  [{ amount: '0' }, { amount: 'validation.amount.tooSmall' }],
  [{ amount: '1.2345' }, { amount: 'validation.amount.tooManyDecimals' }],
  [{ amount: '100000000' }, { amount: 'validation.amount.tooLarge' }],
  [{ categoryId: '' }, { categoryId: 'entry.errors.categoryRequired' }],
  [{ day: '2026-07-11', time: '12:01' }, { day: 'entry.errors.tooFarAhead' }],
  [{ day: '2026-07-11', time: '12:00' }, {}],
  [{ frequency: 'weekly', endDay: '2026-07-16' }, { endDay: 'repeats.errors.endBeforeNext' }],
  [{ frequency: null, endDay: '2026-07-16' }, {}],
])('the entry input %j has the errors %j', (changes, expectedErrors) => {
  expect(getErrors(submitEntryForm(changes))).toEqual(expectedErrors);
});

test('all invalid fields are reported together', () => {
  const errors = getErrors(submitEntryForm({ amount: '', categoryId: '', note: 'x'.repeat(201), day: '2027-01-01' }));

  expect(Object.keys(errors)).toEqual(['amount', 'categoryId', 'note', 'day']);
});

test('an emoji counts as one character of a note', () => {
  expect(submitEntryForm({ note: '🍣'.repeat(200) }).success).toBe(true);
});

test('a winter date entered in summer gets the winter offset', () => {
  expect(submitEntryForm({ day: '2026-01-15', time: '23:30' }).data.fields.occurredAt).toBe(
    '2026-01-15T23:30:00+01:00'
  );
});

test('an unchanged date and time keep the offset of another time zone', () => {
  expect(submitEntryForm({ amount: '7' }, '2026-03-02T08:00:15+09:00').data.fields.occurredAt).toBe(
    '2026-03-02T08:00:15+09:00'
  );
});

test('a new entry in the past repeats from its own date', () => {
  expect(submitEntryForm({ day: '2026-04-05', frequency: 'monthly' }).data.schedule.startsAt).toMatch(/^2026-05-05/);
});

test('a saved entry repeats only after today', () => {
  expect(submitEntryForm({ frequency: 'monthly' }, '2026-04-05T10:00:00+02:00').data.schedule.startsAt).toMatch(
    /^2026-08-05/
  );
});

test.each([
  [{ nextDay: '2026-07-10' }, { nextDay: 'repeats.errors.nextNotInFuture' }],
  [{ endDay: '2026-07-10' }, { endDay: 'repeats.errors.endBeforeNext' }],
  [{ endDay: '2026-07-11' }, {}],
])('the repeat input %j has the errors %j', (changes, expectedErrors) => {
  const values = {
    amount: '5',
    categoryId: 'food',
    note: '',
    frequency: 'weekly',
    nextDay: '2026-07-11',
    endDay: null,
  };

  expect(getErrors(createRepeatFormSchema(CONTEXT).safeParse({ ...values, ...changes }))).toEqual(expectedErrors);
});

test.each([
  ['  ', 'validation.nameRequired'],
  ['x'.repeat(21), 'validation.tooLong'],
  [' FOOD ', 'categories.errors.duplicate'],
  ['pets', 'categories.errors.duplicateArchived'],
])('the category name "%s" is refused with %s', (name, expectedError) => {
  const schema = createCategoryFormSchema(CONTEXT.t, [
    { label: 'Food', archived: false },
    { label: 'Pets', archived: true },
  ]);

  expect(getErrors(schema.safeParse({ name, icon: 'paw-outline' }))).toEqual({ name: expectedError });
});
