import { ApiError } from '@/server/http/ApiError';

export interface Cursor {
  epoch: string;
  /** The last sequence number that the device has pulled. */
  position: number;
  /** The highest counter value that the device has observed, through a pull or the acknowledgement of a push. */
  observedCounter: number;
}

export interface SyncState {
  syncEpoch: string;
  syncCounter: number;
}

const CURSOR_PATTERN = /^([0-9a-f-]{36})\.(\d{1,15})\.(\d{1,15})$/;

export function formatCursor({ epoch, position, observedCounter }: Cursor): string {
  return `${epoch}.${position}.${observedCounter}`;
}

/** Returns undefined for a device that has no cursor yet. */
export function parseCursor(text: string | undefined): Cursor | undefined {
  if (!text) return undefined;
  const [, epoch, position, observedCounter] = CURSOR_PATTERN.exec(text) ?? [];
  if (!epoch) throw new ApiError('invalid_cursor', 'the cursor must be empty or a value returned by this server');
  return { epoch, position: Number(position), observedCounter: Number(observedCounter) };
}

/** True if the database has lost writes in the current epoch: it was restored without the restore command. */
export function isCursorAhead(cursor: Cursor, state: SyncState): boolean {
  return cursor.epoch === state.syncEpoch && Math.max(cursor.position, cursor.observedCounter) > state.syncCounter;
}

/**
 * Returns the cursor that covers a push. A device that had pulled everything skips its own records. The epoch is kept,
 * so the next pull reports a reset if that epoch has ended.
 */
export function advanceCursor(cursor: Cursor, stateBeforePush: SyncState, observedCounter: number): Cursor {
  const wasUpToDate = cursor.epoch === stateBeforePush.syncEpoch && cursor.position === stateBeforePush.syncCounter;
  return { epoch: cursor.epoch, position: wasUpToDate ? observedCounter : cursor.position, observedCounter };
}
