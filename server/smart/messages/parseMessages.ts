import { SMART_LIMITS, type ParseOptions, type ParseResult } from '@/core/api/smart';

import { InputError } from '../common/InputError';

import { buildSkippedResult, mergeResults } from './buildResult';
import { listExtraAmounts } from './listExtraAmounts';
import { parseAlert } from './parseAlert';
import { parseNote } from './parseNote';
import { splitMessages, type Message } from './splitMessages';
import { tokenizeText } from './tokenizeText';

function parseMessage(message: Message, options: ParseOptions): ParseResult {
  if (message.isNote) return parseNote(message, options);
  return mergeResults([
    parseAlert(message, options),
    ...listExtraAmounts(message, options.currency).map((passage) => buildSkippedResult(passage, 'extraAmount')),
  ]);
}

/** Reads pasted bank messages, notifications, e-mails and notes. What gives no draft is listed as skipped. */
export function parseMessages(text: string, options: ParseOptions): ParseResult {
  if (text.length > SMART_LIMITS.maxTextLength) {
    throw new InputError('text_too_long', `text has more than ${SMART_LIMITS.maxTextLength} characters`);
  }
  const messages = splitMessages(tokenizeText(text, options));
  return mergeResults(messages.map((message) => parseMessage(message, options)));
}
