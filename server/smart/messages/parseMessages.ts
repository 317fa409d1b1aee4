import { SMART_LIMITS, type ParseOptions, type ParseResult } from '@/core/api/smart';

import { InputError } from '../common/InputError';

import { mergeResults } from './buildResult';
import { parseAlert } from './parseAlert';
import { parseNote } from './parseNote';
import { splitMessages } from './splitMessages';
import { tokenizeText } from './tokenizeText';

/** Reads pasted bank messages, notifications, e-mails and notes. A message without a draft is listed as skipped. */
export function parseMessages(text: string, options: ParseOptions): ParseResult {
  if (text.length > SMART_LIMITS.maxTextLength) {
    throw new InputError('text_too_long', `text has more than ${SMART_LIMITS.maxTextLength} characters`);
  }
  const messages = splitMessages(tokenizeText(text, options));
  return mergeResults(
    messages.map((message) => (message.isNote ? parseNote(message, options) : parseAlert(message, options)))
  );
}
