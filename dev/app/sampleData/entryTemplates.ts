import { combineDayAndTime } from '@/core/calendar/dateTime';
import type { LocalDay } from '@/core/calendar/day';
import { DEFAULT_CATEGORIES, type DefaultCategoryKey } from '@/core/defaultCategories';
import { deriveCategoryId } from '@/core/records/derivedIds';
import type { Ledger, RecordData } from '@/core/records/kinds';

import { scalePrice } from './prices';
import { pickItem, type RandomSource } from './random';

export type SampleLedger = Pick<Ledger, 'id' | 'currency'>;

export interface EntryTemplate {
  category: DefaultCategoryKey;
  notes: readonly string[];
  dollars: readonly [minimum: number, maximum: number];
  hour: number;
}

/** `probability` is the chance of one such entry on any day. */
export const DAILY_TEMPLATES: readonly (EntryTemplate & { probability: number })[] = [
  {
    probability: 0.6,
    hour: 8,
    category: 'food',
    dollars: [3, 6],
    notes: ['Flat white', 'Coffee and a roll', 'Bakery'],
  },
  { probability: 0.4, hour: 9, category: 'transport', dollars: [2, 7], notes: ['Metro', 'Bus to work', 'Bike share'] },
  { probability: 0.4, hour: 12, category: 'food', dollars: [8, 15], notes: ['Ramen with Sam', 'Salad bar', 'Tacos'] },
  { probability: 0.2, hour: 18, category: 'food', dollars: [20, 60], notes: ['Groceries', 'Farmers market'] },
  {
    probability: 0.12,
    hour: 16,
    category: 'shopping',
    dollars: [12, 60],
    notes: ['Rain jacket', 'Gift for Mia', 'Lamp'],
  },
  {
    probability: 0.1,
    hour: 20,
    category: 'entertainment',
    dollars: [9, 24],
    notes: ['Cinema', 'Bowling', 'Quiz night'],
  },
  {
    probability: 0.08,
    hour: 10,
    category: 'bills',
    dollars: [25, 70],
    notes: ['Electricity', 'Phone plan', 'Internet'],
  },
  { probability: 0.07, hour: 17, category: 'health', dollars: [8, 35], notes: ['Pharmacy', 'Yoga class'] },
  { probability: 0.04, hour: 19, category: 'education', dollars: [15, 35], notes: ['Japanese lesson', 'Phrase book'] },
  { probability: 0.02, hour: 7, category: 'travel', dollars: [35, 90], notes: ['Train to the coast', 'Hostel'] },
  { probability: 0.08, hour: 15, category: 'freelance', dollars: [60, 180], notes: ['Logo design', 'Tutoring'] },
  { probability: 0.05, hour: 14, category: 'otherIncome', dollars: [30, 80], notes: ['Sold old books', 'Dog sitting'] },
];

export type EntryFactory = (template: EntryTemplate, day: LocalDay) => RecordData<'entry'>;

export function createEntryFactory(ledger: SampleLedger, random: RandomSource): EntryFactory {
  const categoriesByKey = new Map(
    DEFAULT_CATEGORIES.map(({ key, type }) => [key, { type, categoryId: deriveCategoryId(ledger.id, key) }])
  );

  return ({ category, notes, dollars: [minimum, maximum], hour }, day) => {
    const categoryFields = categoriesByKey.get(category);
    if (!categoryFields) throw new Error(`category "${category}" is not a default category`);
    const time = [hour, Math.floor(random() * 60)].map((part) => String(part).padStart(2, '0')).join(':');
    return {
      ...categoryFields,
      ledgerId: ledger.id,
      amountMinor: scalePrice(minimum + random() * (maximum - minimum), ledger.currency),
      occurredAt: combineDayAndTime(day, time),
      note: pickItem(random, notes),
      source: 'manual',
      attachmentKey: null,
      repeatRuleId: null,
      isAutomatic: false,
    };
  };
}
