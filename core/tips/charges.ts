import type { ChargeSummary } from '../api/tips';
import { addDays, addMonths, countDaysBetween, type LocalDay } from '../calendar/day';
import { getMerchantKeys } from '../drafts/merchantKeys';
import type { RepeatRule } from '../records/kinds';
import { listOccurrenceDays } from '../repeats';

export type RepeatingCharge = Omit<ChargeSummary, 'categoryName'>;

export interface Payment {
  day: LocalDay;
  note: string;
}

/** The expenses that have the same category and amount. */
export interface PaymentGroup {
  categoryId: string;
  amountMinor: number;
  payments: Payment[];
}

export const MIN_OCCURRENCE_COUNT = 3;

/** The intervals have a tolerance, because banks move a charge that is due on a weekend. */
const CADENCES = [
  { frequency: 'weekly', minIntervalDays: 6, maxIntervalDays: 8, yearlyCount: 52 },
  { frequency: 'biweekly', minIntervalDays: 12, maxIntervalDays: 16, yearlyCount: 26 },
  { frequency: 'monthly', minIntervalDays: 26, maxIntervalDays: 34, yearlyCount: 12 },
] as const;

type Cadence = (typeof CADENCES)[number];

/** Returns the cadence that fits every interval of the sorted `days`, unless its next occurrence is overdue. */
function findCadence(days: readonly LocalDay[], today: LocalDay): Cadence | undefined {
  if (days.length < MIN_OCCURRENCE_COUNT) return undefined;
  const intervals = days.map((day, index) => countDaysBetween(day, days[index + 1] ?? today));
  const closedIntervals = intervals.slice(0, -1);
  return CADENCES.find(
    ({ minIntervalDays, maxIntervalDays }) =>
      Math.min(...closedIntervals) >= minIntervalDays && Math.max(...intervals) <= maxIntervalDays
  );
}

function groupByMerchant(payments: readonly Payment[]): Payment[][] {
  const paymentsByMerchant = new Map<string, Payment[]>();
  for (const payment of payments) {
    const { nameKey } = getMerchantKeys(payment.note);
    paymentsByMerchant.set(nameKey, [...(paymentsByMerchant.get(nameKey) ?? []), payment]);
  }
  return [...paymentsByMerchant.values()];
}

function detectCharges({ categoryId, amountMinor, payments }: PaymentGroup, today: LocalDay): RepeatingCharge[] {
  const sortedPayments = [...payments].sort((first, second) => countDaysBetween(second.day, first.day));
  return groupByMerchant(sortedPayments).flatMap((merchantPayments) => {
    const days = merchantPayments.map(({ day }) => day);
    const cadence = findCadence(days, today);
    if (!cadence) return [];
    const note = merchantPayments.at(-1)?.note ?? '';
    return [{ categoryId, amountMinor, note, frequency: cadence.frequency, yearlyCount: cadence.yearlyCount }];
  });
}

function listRuleCharges(rules: readonly RepeatRule[], today: LocalDay): RepeatingCharge[] {
  const nextYear = { startDay: addDays(today, 1), endDay: addMonths(today, 12) };
  return rules.flatMap((rule) => {
    const { type, categoryId, amountMinor, note, frequency } = rule;
    const yearlyCount = listOccurrenceDays(rule, nextYear).length;
    return type === 'expense' && yearlyCount > 0 ? [{ categoryId, amountMinor, note, frequency, yearlyCount }] : [];
  });
}

export function getYearlyCostMinor(charge: Pick<ChargeSummary, 'amountMinor' | 'yearlyCount'>): number {
  return charge.amountMinor * charge.yearlyCount;
}

/** Returns the charges of running rules and those that recur without a rule, the highest yearly cost first. */
export function findRepeatingCharges(
  rules: readonly RepeatRule[],
  paymentGroups: readonly PaymentGroup[],
  today: LocalDay
): RepeatingCharge[] {
  const ruleCharges = listRuleCharges(rules, today);
  const hasRule = ({ categoryId, amountMinor }: PaymentGroup): boolean =>
    ruleCharges.some((charge) => charge.categoryId === categoryId && charge.amountMinor === amountMinor);
  const detectedCharges = paymentGroups.flatMap((group) => (hasRule(group) ? [] : detectCharges(group, today)));
  return [...ruleCharges, ...detectedCharges].sort(
    (first, second) => getYearlyCostMinor(second) - getYearlyCostMinor(first)
  );
}
