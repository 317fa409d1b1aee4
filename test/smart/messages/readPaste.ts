import type { ParseOptions } from '@/core/api/smart';
import { parseMessages } from '@/server/smart/messages/parseMessages';

/** `now` is a Wednesday. */
export const PASTE_OPTIONS: ParseOptions = {
  source: 'paste',
  locale: 'en-US',
  currency: 'USD',
  now: '2026-06-17T15:00:00-04:00',
};

export function readPaste(text: string, options: Partial<ParseOptions> = {}) {
  return parseMessages(text, { ...PASTE_OPTIONS, ...options });
}

/** Returns the drafts' minor units, negative for an expense. */
export function readAmounts(text: string, options: Partial<ParseOptions> = {}) {
  return readPaste(text, options).drafts.map(({ type, amountMinor }) =>
    type === 'expense' ? -amountMinor : amountMinor
  );
}

export function readDays(text: string, options: Partial<ParseOptions> = {}) {
  return readPaste(text, options).drafts.map(({ occurredAt }) => occurredAt.slice(0, 10));
}
