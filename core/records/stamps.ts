/** The `updatedAt` of a generated record, so that any user edit or deletion on any device supersedes it. */
export const SEED_STAMP = 0;

/** Returns an `updatedAt` that is later than the version being replaced, even if the clock has moved backward. */
export function getNextStamp(nowMs: number, previousStamp: number = SEED_STAMP): number {
  return Math.max(nowMs, previousStamp + 1);
}
