import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays, type DayRange } from '@/core/calendar/day';
import { getPeriod, PERIOD_UNITS, type PeriodUnit } from '@/core/calendar/period';
import { MAX_AMOUNT_MINOR, sumAmounts } from '@/core/money/amount';
import { ENTRY_TYPES, type EntryType } from '@/core/records/fields';
import type { Report } from '@/core/reports/report';
import { createLedger } from '@/db/queries/ledgers';
import { loadReport } from '@/db/queries/reports';
import type { RecordInput } from '@/db/write/writer';
import { createBudgetDevice, type BudgetDevice } from '@/test/support/budgetDevice';
import { VIP_ENTITLEMENT } from '@/test/support/testDevice';

const TODAY = '2026-03-15';
const SUNDAY = 0;
const MONDAY = 1;

function loadDeviceReport(device: BudgetDevice, unit: PeriodUnit, day: string, firstWeekday = MONDAY) {
  return loadReport(device.db, device.ledgerId, getPeriod(unit, day, firstWeekday), TODAY);
}

test.each<[PeriodUnit, string, number, number]>([
  ['month', '2026-02-01', MONDAY, 0],
  ['month', '2026-03-01', MONDAY, 1000],
  ['week', '2026-02-23', MONDAY, 1000],
  ['week', '2026-03-02', MONDAY, 0],
  ['week', '2026-02-22', SUNDAY, 0],
  ['week', '2026-03-01', SUNDAY, 1000],
])(
  'with an expense on Sunday 1 March at 00:00, the %s from %s (first weekday %i) totals %i',
  async (unit, startDay, firstWeekday, expectedMinor) => {
    const device = await createBudgetDevice();
    await device.saveEntries([{ amountMinor: 1000, occurredAt: '2026-03-01T00:00:00+01:00' }]);
    expect((await loadDeviceReport(device, unit, startDay, firstWeekday)).totals.expense.totalMinor).toBe(
      expectedMinor
    );
  }
);

test('a month in progress is compared with the same days of the previous month', async () => {
  const device = await createBudgetDevice();
  await device.saveEntries([
    { amountMinor: 10_000, occurredAt: '2026-02-15T23:59:00+00:00' },
    { amountMinor: 90_000, occurredAt: '2026-02-16T00:00:00+00:00' },
    { amountMinor: 15_000 },
  ]);

  const { totals } = await loadDeviceReport(device, 'month', TODAY);

  const change = { differenceMinor: 5000, percent: 50 };
  expect(totals.expense).toMatchObject({ change, categories: [{ change }] });
  expect(totals.net.change).toEqual({ differenceMinor: -5000, percent: null });
});

test('a year in progress is compared with the whole months and the part of a month that correspond', async () => {
  const device = await createBudgetDevice();
  await device.saveEntries([
    { amountMinor: 1, occurredAt: '2025-01-01T00:00:00+00:00' },
    { amountMinor: 20, occurredAt: '2025-03-15T23:59:00+00:00' },
    { amountMinor: 300, occurredAt: '2025-03-16T00:00:00+00:00' },
  ]);
  expect((await loadDeviceReport(device, 'year', TODAY)).totals.expense.change?.differenceMinor).toBe(-21);
});

test('nothing is compared when the previous period has no entries', async () => {
  const device = await createBudgetDevice();
  await device.saveEntries([{ amountMinor: 15_000 }]);
  const { totals } = await loadDeviceReport(device, 'month', TODAY);
  expect(totals).toMatchObject({ income: { change: null }, expense: { change: null }, net: { change: null } });
});

test("another ledger's entries are excluded", async () => {
  const device = await createBudgetDevice();
  device.state.entitlement = VIP_ENTITLEMENT;
  const ledgerId = await device.write((writer) => createLedger(writer, { name: 'Travel', currency: 'EUR' }));
  await device.saveEntries([{ amountMinor: 100 }, { amountMinor: 2000, ledgerId }]);
  expect((await loadDeviceReport(device, 'year', TODAY)).totals.expense.totalMinor).toBe(100);
});

const dayArbitrary = fc.nat(45).map((dayCount) => addDays('2025-12-22', dayCount));

const entryArbitrary = fc.record({
  type: fc.constantFrom(...ENTRY_TYPES),
  categoryId: fc.constantFrom('first', 'second', 'third'),
  amountMinor: fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }),
  occurredAt: fc
    .tuple(dayArbitrary, fc.constantFrom('T00:00:00', 'T23:59:59'), fc.constantFrom('-11:00', '+00:00', '+14:00'))
    .map((parts) => parts.join('')),
});

/** Ids repeat, so a later operation edits, deletes or restores the entry of an earlier one. */
const operationArbitrary = fc.record({ id: fc.nat(11).map(String), values: fc.option(entryArbitrary, { freq: 4 }) });

function filterEntries(entries: RecordInput<'entry'>[], type: EntryType, { startDay, endDay }: DayRange) {
  return entries.filter((entry) => {
    const day = entry.occurredAt.slice(0, 10);
    return entry.type === type && day >= startDay && day <= endDay;
  });
}

function sumEntries(entries: RecordInput<'entry'>[]) {
  return sumAmounts(entries.map(({ amountMinor }) => amountMinor));
}

function expectReportToMatch({ period, totals, trend }: Report, entries: RecordInput<'entry'>[]) {
  for (const type of ENTRY_TYPES) {
    const matches = filterEntries(entries, type, period);
    const expectedCategories = matches.map(({ categoryId }) => [
      categoryId,
      sumEntries(matches.filter((entry) => entry.categoryId === categoryId)),
    ]);
    const actualCategories = totals[type].categories.map(({ categoryId, totalMinor }) => [categoryId, totalMinor]);
    const trendValues = trend.map((point) => point[`${type}Minor`]);

    expect(totals[type].totalMinor).toBe(sumEntries(matches));
    expect(Object.fromEntries(actualCategories)).toEqual(Object.fromEntries(expectedCategories));
    expect(period.unit === 'year' ? sumAmounts(trendValues) : trendValues.at(-1)).toBe(sumEntries(matches));
  }
  expect(totals.net.totalMinor).toBe(totals.income.totalMinor - totals.expense.totalMinor);
}

test('reports equal the sums of their entries after any sequence of saves, edits and deletes', async () => {
  const operationsArbitrary = fc.array(operationArbitrary, { minLength: 15, maxLength: 30 });
  const property = fc.asyncProperty(
    operationsArbitrary,
    dayArbitrary,
    fc.nat(6),
    async (operations, day, firstWeekday) => {
      const device = await createBudgetDevice();
      const entriesById = new Map<string, RecordInput<'entry'>>();
      for (const { id, values } of operations) {
        if (values) (await device.saveEntries([{ ...values, id }])).forEach((entry) => entriesById.set(id, entry));
        else if (entriesById.delete(id)) await device.write((writer) => writer.deleteRecord('entry', id));
      }

      for (const unit of PERIOD_UNITS) {
        expectReportToMatch(await loadDeviceReport(device, unit, day, firstWeekday), [...entriesById.values()]);
      }
    }
  );
  await fc.assert(property, { seed: 1, numRuns: 40 });
});
