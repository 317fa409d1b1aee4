import {
  DRAFT_WARNINGS,
  type DraftWarning,
  type ParsedDraft,
  type ParseOptions,
  type ParseResult,
  type SkipReason,
} from '@/core/api/smart';
import { getDay } from '@/core/calendar/dateTime';
import { MAX_AMOUNT_MINOR } from '@/core/money/amount';
import { getFractionDigits } from '@/core/money/currency';
import { truncateText } from '@/core/records/fields';

import { createDraft } from '../common/createDraft';
import { buildOccurredAt } from '../common/dates';
import {
  getLocaleDecimalSeparator,
  hasUnexpectedFraction,
  inferDecimalSeparator,
  isAmbiguousNumber,
  toMinorUnits,
} from '../common/numbers';
import { collapseWhitespace } from '../common/text';

import { MONTH_FIRST_CURRENCIES } from './findCalendarDays';
import { getText, isDayToken, listMoney, type MoneyToken, type Passage, type Token } from './tokens';

/** What the alert reader or the note reader has found in a passage. */
export interface Transaction extends Pick<ParsedDraft, 'type' | 'merchant'> {
  passage: Passage;
  money: MoneyToken;
  /** The tokens that can give the day and the time, from the most to the least likely. */
  dateTokens: readonly Token[];
  /** True for a transfer between the user's own accounts. */
  isTransfer?: boolean;
  guesses: Partial<Record<DraftWarning, boolean>>;
}

const MAX_SKIPPED_TEXT_LENGTH = 160;

export function buildSkippedResult(passage: Passage, reason: SkipReason): ParseResult {
  const text = truncateText(collapseWhitespace(getText(passage)), MAX_SKIPPED_TEXT_LENGTH);
  return { drafts: [], skipped: [{ text, reason }] };
}

export function mergeResults(results: readonly ParseResult[]): ParseResult {
  return { drafts: results.flatMap(({ drafts }) => drafts), skipped: results.flatMap(({ skipped }) => skipped) };
}

/** "1.250" has decimals only in a currency with three. Otherwise it is 1250, which is a guess in an English locale. */
function readAmount(
  { money, passage }: Transaction,
  currency: string,
  locale: string
): { amountMinor: number | null; isGuess: boolean } {
  const { numberText, multiplier } = money;
  if (multiplier > 1) {
    const value = Number(numberText.replace(',', '.')) * multiplier;
    return { amountMinor: toMinorUnits(value.toFixed(0), currency), isGuess: false };
  }
  if (!isAmbiguousNumber(numberText)) {
    return { amountMinor: toMinorUnits(numberText, currency), isGuess: hasUnexpectedFraction(numberText, currency) };
  }

  const numberTexts = listMoney(passage.tokens).map((token) => token.numberText);
  const separator = inferDecimalSeparator(numberTexts) ?? getLocaleDecimalSeparator(locale);
  const fractionDigits = getFractionDigits(currency);
  return {
    amountMinor: toMinorUnits(numberText, currency, fractionDigits === 3 ? separator : null),
    isGuess: fractionDigits === 2 && separator === '.' && numberText.includes('.'),
  };
}

/** Returns one draft, or one skipped row when the amount is out of range. */
export function buildDraftResult(transaction: Transaction, options: ParseOptions): ParseResult {
  const { passage, money, type, merchant, dateTokens, guesses } = transaction;
  const currency = money.currency?.currency ?? options.currency;
  const { amountMinor, isGuess: isAmountGuess } = readAmount(transaction, currency, options.locale);
  if (amountMinor === null) return buildSkippedResult(passage, 'missingAmount');
  if (amountMinor === 0) return buildSkippedResult(passage, 'zeroAmount');
  if (amountMinor > MAX_AMOUNT_MINOR) return buildSkippedResult(passage, 'amountTooLarge');

  // In "Monday, 4 January", the date is the more exact one.
  const days = dateTokens.filter(isDayToken);
  const dayToken = days.find(({ kind }) => kind === 'date') ?? days[0];
  const time = dateTokens.find((token) => token.kind === 'time')?.time ?? null;
  const occurredAt = buildOccurredAt(dayToken?.day ?? getDay(options.now), time, options.now);
  const canBeDayFirst = dayToken?.assumesMonthFirst && !MONTH_FIRST_CURRENCIES.includes(currency);
  const allGuesses = {
    ...guesses,
    amount: guesses.amount || isAmountGuess,
    date: guesses.date || dayToken?.isGuess || canBeDayFirst,
    currency: money.currency?.isGuess,
  };
  const warnings = DRAFT_WARNINGS.filter((warning) => allGuesses[warning]);
  const draft = createDraft({ type, amountMinor, currency, occurredAt, merchant, warnings, context: getText(passage) });
  return { drafts: [transaction.isTransfer ? { ...draft, isTransfer: true } : draft], skipped: [] };
}
