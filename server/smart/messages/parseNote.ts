import type { ParsedDraft, ParseOptions, ParseResult } from '@/core/api/smart';

import { buildDraftResult, buildSkippedResult, mergeResults } from './buildResult';
import { isTypedNote } from './classifyLines';
import { hasRole, isDescriptive, isVerb, listNoteWords, type NoteWord } from './noteWords';
import { countWords, splitAfter } from './spans';
import { listItemMoney, splitNoteItems } from './splitNoteItems';
import {
  getText,
  isDayToken,
  isFormattedAsMoney,
  isPriceList,
  type MoneyToken,
  type Passage,
  type Token,
} from './tokens';

type EntryType = ParsedDraft['type'];
type Item = readonly NoteWord[];

/** A plain integer in a longer text without a verb of payment is probably not a price. */
const MAX_PLAIN_ITEM_WORDS = 5;
const MIN_SENTENCE_WORDS = 4;
const FULL_NAME_AS_SUBJECT = /^ ?\p{Lu}\p{L}+ \p{Lu}[\p{L}.]+ \p{Ll}/u;
// In "3 x 4.50", the price can be that of one unit.
const QUANTITY_TIMES_PRICE = /\d ?[x×*@] ?\p{Sc}?\d/u;

function toPassage(source: string, item: Item): Passage {
  return {
    source,
    start: item[0]?.start ?? 0,
    end: item.at(-1)?.end ?? 0,
    tokens: item.flatMap(({ token }) => token ?? []),
  };
}

/** Returns the item's text without its price, day and verb, and without the fillers next to them. */
function describeItem(source: string, item: Item): string {
  return splitAfter(item, (word) => isVerb(word) || hasRole(word, 'number', 'dateOrTime'))
    .map((words) => getText(toPassage(source, words.filter(isDescriptive))))
    .join(' ');
}

function getWordBeforePrice(item: Item): NoteWord | undefined {
  return item[item.findIndex(({ role }) => role === 'number') - 1];
}

function readType(item: Item, money: MoneyToken, previousType: EntryType): EntryType {
  if (money.sign) return money.sign === '+' ? 'income' : 'expense';
  const wordBeforePrice = getWordBeforePrice(item);
  if (hasRole(wordBeforePrice, 'receivingVerb')) return 'income';
  const keyword = item.find((word) => hasRole(word, 'expenseVerb', 'expenseNoun', 'incomeVerb', 'incomeNoun'));
  if (keyword) return hasRole(keyword, 'incomeVerb', 'incomeNoun') ? 'income' : 'expense';
  const [first, second] = item.filter((word) => isDescriptive(word) || hasRole(word, 'number', 'sourcePreposition'));
  if (hasRole(first, 'number') && hasRole(second, 'sourcePreposition')) return 'income';
  // "earned 50 from tutoring and 20 from tips" has one verb for both items.
  return hasRole(wordBeforePrice, 'conjunction') ? previousType : 'expense';
}

function isUnitPrice(item: Item, passage: Passage, money: MoneyToken): boolean {
  return (
    money.label !== 'total' &&
    (item.some(({ role }) => role === 'perUnit') || QUANTITY_TIMES_PRICE.test(getText(passage)))
  );
}

function isUncertainPrice(item: Item, money: MoneyToken, description: string): boolean {
  if (isFormattedAsMoney(money) || item.some(isVerb)) return false;
  const wordCount = countWords(description);
  return wordCount === 0 || wordCount > MAX_PLAIN_ITEM_WORDS || hasRole(getWordBeforePrice(item), 'filler');
}

/** True for an item that reads like a notification, in which an unknown verb or another payer can mean income. */
function isUncertainExpense(item: Item, passage: Passage, money: MoneyToken): boolean {
  if (money.sign) return false;
  const hasVerb = item.some(isVerb);
  if (!hasVerb && item.some(({ role }) => role === 'objectPronoun')) return true;
  if (!money.currency || isTypedNote(passage)) return false;
  const isSentence = countWords(getText(passage)) >= MIN_SENTENCE_WORDS;
  if (FULL_NAME_AS_SUBJECT.test(getText(passage))) return hasVerb || isSentence;
  const wordAfterPrice = item.find(({ start }) => start >= money.end);
  return isSentence && !hasVerb && isDescriptive(item[0]) && hasRole(wordAfterPrice, 'text', 'sourcePreposition');
}

function findDay(item: Item | undefined): Token | undefined {
  return item?.find(({ token }) => token && isDayToken(token))?.token;
}

/** Items joined by "and" share their day: "14 on lunch and 6 on coffee yesterday". */
function findSharedDay(items: readonly Item[], index: number): Token | undefined {
  const previousDay = hasRole(items[index]?.[0], 'conjunction') ? findDay(items[index - 1]) : undefined;
  const nextItem = items[index + 1];
  return (
    previousDay ?? (hasRole(nextItem?.[0], 'conjunction') && !findLeadingDay(nextItem) ? findDay(nextItem) : undefined)
  );
}

/** A day that opens an item, as in "Yesterday: bus 3, lunch 9", also applies to the items after it. */
function findLeadingDay(item: Item = []): Token | undefined {
  const token = item.find((word) => isDescriptive(word) || hasRole(word, 'number', 'dateOrTime'))?.token;
  return token && isDayToken(token) ? token : undefined;
}

/** True for "total 45", but not for "groceries total 45". */
function isListTotal(money: MoneyToken, description: string): boolean {
  return money.label === 'total' && countWords(description) === 1;
}

/** Reads typed or transcribed notes, such as "metro 5, lunch 12.50 yesterday". Each price gives one draft. */
export function parseNote(note: Passage, options: ParseOptions): ParseResult {
  const items = splitAfter(listNoteWords(note), ({ role }) => role === 'lineEnd').flatMap(splitNoteItems);
  const hasItemsAndTotal = isPriceList(items.flatMap(listItemMoney));
  const results: ParseResult[] = [];
  let leadingDay: Token | undefined;
  let type: EntryType = 'expense';

  for (const [index, item] of items.entries()) {
    const passage = toPassage(note.source, item);
    const [money] = listItemMoney(item);
    leadingDay = findLeadingDay(item) ?? leadingDay;
    if (!money) {
      if (item.some(isDescriptive)) results.push(buildSkippedResult(passage, 'missingAmount'));
      continue;
    }
    const merchant = describeItem(note.source, item);
    if (hasItemsAndTotal && isListTotal(money, merchant)) {
      results.push(buildSkippedResult(passage, 'summary'));
      continue;
    }
    type = readType(item, money, type);
    const day = findDay(item) ?? findSharedDay(items, index) ?? leadingDay;
    const dateTokens = day ? [day, ...passage.tokens] : passage.tokens;
    const guesses = {
      amount: isUncertainPrice(item, money, merchant) || isUnitPrice(item, passage, money),
      type: type === 'expense' && isUncertainExpense(item, passage, money),
    };
    results.push(buildDraftResult({ passage, money, type, merchant, dateTokens, guesses }, options));
  }
  return results.length > 0 ? mergeResults(results) : buildSkippedResult(note, 'missingAmount');
}
