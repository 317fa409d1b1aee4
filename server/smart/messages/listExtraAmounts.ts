import { toMinorUnits } from '../common/numbers';

import { isTypedNote, type Line } from './classifyLines';
import { selectAmount } from './selectAmount';
import type { Message } from './splitMessages';
import {
  COMPLETION_KINDS,
  getText,
  hasKind,
  hasLabel,
  listMoney,
  SECONDARY_KINDS,
  splitSentences,
  TOTAL_KINDS,
  type MoneyToken,
  type Passage,
  type Token,
} from './tokens';

// "Rent 850" and "2 teas: 7", but not a field ("To: 7031") or an address ("12 Elm St, 90210").
const WORDS_AND_INTEGER = /^(?:[\d/]+ )?[\p{L} ]+(?:: ?\d{1,3}|\d{1,4})\s*$/u;

function isEvidentNote(line: Line): boolean {
  return line.kind === 'note' && (isTypedNote(line) || WORDS_AND_INTEGER.test(getText(line)));
}

/** Returns the prices of `line`, without offers, balances, fees, and numbers that can be counts or codes. */
function listPrices(line: Line): MoneyToken[] {
  if (isEvidentNote(line)) return listMoney(line.tokens);
  if (line.tokens[0]?.kind === 'advertisement' && !hasKind(line.tokens, COMPLETION_KINDS)) return [];
  return listMoney(line.tokens)
    .filter(({ currency, sign, numberText }) => currency ?? sign ?? /[.,]\d\d$/.test(numberText))
    .filter((money) => /[1-9]/.test(money.numberText) && !hasLabel(money, [...SECONDARY_KINDS, 'threshold']));
}

/** An e-mail repeats its amount, but two alerts with their own verbs can also have equal amounts. */
function listOtherPrices({ lines, tokens }: Message, amount: MoneyToken | undefined): MoneyToken[] {
  if (!amount) return lines.filter(isEvidentNote).flatMap(listPrices);
  const isEmail = hasKind(tokens, ['greeting']);
  return lines.flatMap((line) => {
    const canRepeatAmount = isEmail || line.tokens.includes(amount) || !hasKind(line.tokens, COMPLETION_KINDS);
    return listPrices(line).filter(({ numberText }) => !canRepeatAmount || numberText !== amount.numberText);
  });
}

/** True when `prices` fit in the subtotal or the total of `message`. */
function areOrderItems({ lines, tokens }: Message, prices: ReadonlySet<MoneyToken>, currency: string): boolean {
  const getValue = ({ numberText }: MoneyToken): number => toMinorUnits(numberText, currency) ?? 0;
  const priceSum = [...prices].reduce((sum, price) => sum + getValue(price), 0);
  const totals = listMoney(tokens).filter((money) => hasLabel(money, [...TOTAL_KINDS, 'subtotal']));
  const hasOtherMessage = lines
    .filter((line) => listMoney(line.tokens).some((money) => prices.has(money)))
    .some((line) => isEvidentNote(line) || hasKind(line.tokens, ['card', ...COMPLETION_KINDS]));
  return !hasOtherMessage && totals.some((total) => priceSum <= getValue(total));
}

function isConversion(money: MoneyToken, amount: MoneyToken | undefined, sentence: readonly Token[]): boolean {
  if (!amount?.currency || !money.currency) return false;
  return money.currency.currency !== amount.currency.currency && sentence.includes(amount);
}

function listSentences({ source, start, end, tokens }: Passage): Passage[] {
  const sentences = splitSentences(tokens);
  return sentences.map((sentence, index) => ({
    source,
    start: sentences[index - 1]?.at(-1)?.end ?? start,
    end: index === sentences.length - 1 ? end : (sentence.at(-1)?.end ?? end),
    tokens: sentence,
  }));
}

/** Returns the sentences with an amount that has no role in `message`. Each can be a message that was not split off. */
export function listExtraAmounts(message: Message, currency: string): Passage[] {
  const amount = selectAmount(message.tokens)?.money;
  const prices = new Set(listOtherPrices(message, amount));
  if (amount && hasLabel(amount, TOTAL_KINDS) && areOrderItems(message, prices, currency)) return [];

  return listSentences(message).filter(({ tokens }) =>
    listMoney(tokens).some((money) => prices.has(money) && !isConversion(money, amount, tokens))
  );
}
