import { v5 as uuidV5 } from 'uuid';

import type { LocalDay, LocalMonth } from '../calendar/day';

// Records that two devices can create independently get the same id on both, so sync merges them.
// The namespace and the name formats are part of the stored data format and must not change.
const UUID_NAMESPACE = '6f1c2f0e-7d5b-4c53-9a57-3d8e1b0a64d2';

export function deriveCategoryId(ledgerId: string, defaultKey: string): string {
  return uuidV5(`category/${ledgerId}/${defaultKey}`, UUID_NAMESPACE);
}

export function deriveBudgetId(ledgerId: string, month: LocalMonth): string {
  return uuidV5(`budget/${ledgerId}/${month}`, UUID_NAMESPACE);
}

export function deriveCategoryLimitId(budgetId: string, categoryId: string): string {
  return uuidV5(`categoryLimit/${budgetId}/${categoryId}`, UUID_NAMESPACE);
}

export function deriveOccurrenceId(repeatRuleId: string, day: LocalDay): string {
  return uuidV5(`occurrence/${repeatRuleId}/${day}`, UUID_NAMESPACE);
}

/** The id of the rule that replaces `repeatRuleId` when the user changes it. */
export function deriveSuccessorRuleId(repeatRuleId: string): string {
  return uuidV5(`successorRule/${repeatRuleId}`, UUID_NAMESPACE);
}

const REPLACEMENT_SEPARATOR = '.replacement.';

/** Returns the same id for a ledger and for each ledger that has replaced it in a change of currency. */
export function getOriginalLedgerId(ledgerId: string): string {
  return ledgerId.split(REPLACEMENT_SEPARATOR)[0] ?? ledgerId;
}

/** The link is in the id, because the server purges the content of the replaced ledger. */
export function createReplacementLedgerId(ledgerId: string, randomId: string): string {
  return `${getOriginalLedgerId(ledgerId)}${REPLACEMENT_SEPARATOR}${randomId}`;
}
