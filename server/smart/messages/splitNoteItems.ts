import { hasRole, isDescriptive, isVerb, type NoteWord } from './noteWords';
import { splitAfter } from './spans';
import { isFormattedAsMoney, listMoney, type MoneyToken } from './tokens';

const MAX_QUANTITY_DIGITS = 2;
const MAX_TOTAL_DISTANCE = 6;

export function listItemMoney(words: readonly NoteWord[]): MoneyToken[] {
  return listMoney(words.flatMap(({ token }) => token ?? []));
}

function isSeparator(word: NoteWord): boolean {
  return hasRole(word, 'comma', 'conjunction', 'sentenceEnd', 'lineEnd');
}

/** True for the price in "3 tickets, $23", which belongs to the clause before it. */
function isLonePrice(words: readonly NoteWord[], index: number): boolean {
  const [word, nextWord] = words.slice(index, index + 3).filter(({ role }) => role !== 'pricePreposition');
  if (word?.token?.kind !== 'money' || word.token.currency === null) return false;
  return !nextWord || isSeparator(nextWord) || hasRole(nextWord, 'dateOrTime');
}

/** True when the first number counts what the second one pays for: "2 coffees 7", but not "5 metro 40 lunch". */
function startsWithQuantity(clause: readonly NoteWord[]): boolean {
  const [first, second] = listItemMoney(clause);
  if (!first || !second || first.numberText.length > MAX_QUANTITY_DIGITS) return false;
  if (clause.some((word) => word.start < first.start && isDescriptive(word))) return false;
  const wordBeforePrice = clause.findLast(({ start }) => start < second.start);
  const lastWord = clause.findLast((word) => isDescriptive(word) || word.role === 'number');
  return hasRole(wordBeforePrice, 'pricePreposition') || hasRole(lastWord, 'number');
}

/** Turns the numbers of a clause that are not prices into text: "2 tickets $28", "bus 42 2.50", "5 kg rice 9". */
function markQuantities(clause: readonly NoteWord[]): NoteWord[] {
  const numbers = listItemMoney(clause);
  const hasCurrency = numbers.some(({ currency }) => currency !== null);
  const leadingQuantity = startsWithQuantity(clause) ? numbers[0] : undefined;
  return clause.map((word, index) => {
    if (word.token?.kind !== 'money' || word.token.currency !== null) return word;
    const nextWord = clause[index + 1];
    const isCount =
      hasCurrency ||
      word.token === leadingQuantity ||
      hasRole(nextWord, 'number') ||
      (hasRole(clause[index - 1], 'pricePreposition', 'filler') && hasRole(clause[index - 2], 'number'));
    const isQuantity = hasRole(nextWord, 'unit') || (isCount && !isFormattedAsMoney(word.token));
    return isQuantity ? { role: 'text', start: word.start, end: word.end } : word;
  });
}

/** Turns the price of one unit into text when the next price is the total: "8 each, total 24". */
function markUnitPrices(line: readonly NoteWord[]): NoteWord[] {
  return line.map((word, index) => {
    if (word.role !== 'number' || !hasRole(line[index + 1], 'perUnit')) return word;
    const [nextPrice] = listItemMoney(line.slice(index + 1, index + MAX_TOTAL_DISTANCE));
    return nextPrice?.label === 'total' ? { role: 'text', start: word.start, end: word.end } : word;
  });
}

/** Returns how many of the words between two prices belong to the first one. */
function countTrailingWords(words: readonly NoteWord[], isPriceFirst: boolean): number {
  const separatorIndex = [
    // "lunch 12, yesterday. Taxi 5"
    words.findIndex((word, index) => hasRole(word, 'sentenceEnd') && hasRole(words[index - 1], 'dateOrTime')),
    words.findIndex((word) => hasRole(word, 'comma', 'sentenceEnd')),
    isPriceFirst ? words.findLastIndex(isSeparator) : words.findIndex(isSeparator),
    isPriceFirst ? words.findIndex(isVerb) : -1,
  ].find((index) => index >= 0);
  if (separatorIndex !== undefined) return separatorIndex;
  if (isPriceFirst) return words.length;
  return hasRole(words[0], 'dateOrTime') ? 1 : 0;
}

/** Splits the words of one line into items with one price each. A line without a price is one item. */
export function splitNoteItems(line: readonly NoteWord[]): NoteWord[][] {
  const words = splitAfter(
    markUnitPrices(line),
    (word, index) => isSeparator(word) && !isLonePrice(line, index + 1)
  ).flatMap(markQuantities);
  const priceIndexes = words.flatMap(({ role }, index) => (role === 'number' ? index : []));
  const items: NoteWord[][] = [];
  let startIndex = 0;
  for (const [position, priceIndex] of priceIndexes.slice(0, -1).entries()) {
    const isPriceFirst = !words.slice(startIndex, priceIndex).some(isDescriptive);
    const wordsBetween = words.slice(priceIndex + 1, priceIndexes[position + 1]);
    const endIndex = priceIndex + 1 + countTrailingWords(wordsBetween, isPriceFirst);
    items.push(words.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return [...items, words.slice(startIndex)];
}
