import type { ParseOptions, ParseResult } from '@/core/api/smart';

import { getAmountContext, type AmountContext } from './amountContext';
import { buildDraftResult, buildSkippedResult } from './buildResult';
import { findMerchant } from './findMerchant';
import { findNoticeReason, findSkipReason } from './findSkipReason';
import { readDirection } from './readDirection';
import { selectAmount } from './selectAmount';
import { countWords } from './spans';
import { hasKind, isKind, type Passage, type Token } from './tokens';

/** Lists the amount's sentence first, and omits delivery, expiry and due dates. */
function listDateTokens({ source, tokens }: Passage, { sentence }: AmountContext): Token[] {
  const dateTokens = tokens.filter((token, index) => {
    if (!isKind(token, ['date', 'time', 'relativeDay'])) return false;
    const keyword = tokens
      .slice(Math.max(0, index - 2), index)
      .findLast((other) => isKind(other, ['otherDate', 'reminder', 'lineEnd']));
    return !keyword || keyword.kind === 'lineEnd' || countWords(source.slice(keyword.end, token.start)) > 1;
  });
  return [
    ...dateTokens.filter((token) => sentence.includes(token)),
    ...dateTokens.filter(({ kind }) => kind !== 'relativeDay'),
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

  const direction = readDirection(context);
  return buildDraftResult(
    {
      passage: message,
      money,
      type: direction.type,
      merchant: findMerchant(message, money, direction.type),
      dateTokens: listDateTokens(message, context),
      isTransfer:
        hasKind(context.sentence, ['sentByUser', 'fromOwnAccount']) && hasKind(context.sentence, ['toOwnAccount']),
      guesses: { amount: selection.isGuess, type: direction.isGuess },
    },
    options
  );
}
