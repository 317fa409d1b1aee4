import type { ParseOptions, ParseResult } from '@/core/api/smart';

import { getAmountContext, type AmountContext } from './amountContext';
import { buildDraftResult, buildSkippedResult } from './buildResult';
import { findMerchant } from './findMerchant';
import { findNoticeReason, findSkipReason } from './findSkipReason';
import { isUnconfirmed } from './isUnconfirmed';
import { readDirection } from './readDirection';
import { selectAmount } from './selectAmount';
import { countWords, hasLetters } from './spans';
import { getText, hasKind, isKind, type Passage, type Token, type TokenKind } from './tokens';

// "1405/10/13" or "260423 12:10", in a calendar or a format that gives no date token.
const DATE_SHAPE = /(?<![\w./-])(?:\d{1,4}([-/])\d\d?\1\d{2,4}(?![\d/-])|(?:\d{6}|\d{8})[ _-]\d\d:\d\d)/;

/** True when one of `kinds` introduces the token at `index`, with at most one word between them. */
function followsKeyword({ source, tokens }: Passage, index: number, kinds: readonly TokenKind[]): boolean {
  const keyword = tokens.slice(Math.max(0, index - 2), index).findLast((token) => isKind(token, [...kinds, 'lineEnd']));
  return isKind(keyword, kinds) && countWords(source.slice(keyword?.end, tokens[index]?.start)) <= 1;
}

/** Lists the amount's sentence first and a period ("for Oct-26") last, and omits delivery, expiry and due dates. */
function listDateTokens(message: Passage, { sentence }: AmountContext): Token[] {
  const { source, tokens } = message;
  const dateTokens = tokens.filter(
    (token, index) =>
      isKind(token, ['date', 'time', 'relativeDay']) && !followsKeyword(message, index, ['otherDate', 'reminder'])
  );
  const periodTokens = sentence.filter((token, index) => {
    const previous = sentence[index - 1];
    return (
      isKind(previous, ['purpose', 'period', 'sender', 'recipient']) &&
      !hasLetters(source.slice(previous?.end, token.start))
    );
  });
  const eventTokens = dateTokens.filter((token) => !periodTokens.includes(token));
  return [
    ...eventTokens.filter((token) => sentence.includes(token)),
    ...[...eventTokens, ...dateTokens].filter(({ kind }) => kind !== 'relativeDay'),
  ];
}

/** Reads one bank message, notification or e-mail, which gives one draft or one skipped row. */
export function parseAlert(message: Passage, options: ParseOptions): ParseResult {
  const selection = selectAmount(message.tokens);
  if (!selection) return buildSkippedResult(message, findNoticeReason(message.tokens));

  const { money } = selection;
  const context = getAmountContext(message.tokens, money);
  const skipReason = findSkipReason(context);
  if (skipReason) return buildSkippedResult(message, skipReason);

  const direction = readDirection(message.source, context);
  return buildDraftResult(
    {
      passage: message,
      money,
      type: direction.type,
      merchant: findMerchant(message, money, direction.type),
      dateTokens: listDateTokens(message, context),
      isTransfer:
        hasKind(context.sentence, ['sentByUser', 'fromOwnAccount']) && hasKind(context.sentence, ['toOwnAccount']),
      guesses: {
        amount: selection.isGuess,
        type: direction.isGuess,
        payment: !direction.isGuess && isUnconfirmed(message.source, context),
        date: !hasKind(message.tokens, ['date']) && DATE_SHAPE.test(getText(message)),
      },
    },
    options
  );
}
