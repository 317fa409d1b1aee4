import type { DateOrder, DraftWarning, SmartSource } from '../api/smart';
import type { OffsetDateTime } from '../calendar/dateTime';
import type { EntryType } from '../records/fields';

/** A proposed entry. Only pending drafts are stored: saving or discarding one deletes it. */
export interface Draft {
  /** Becomes the id of the saved entry. */
  id: string;
  batchId: string;
  /** The position in the document. */
  rowIndex: number;
  type: EntryType;
  amountMinor: number;
  /** The currency of `amountMinor`. It differs from the ledger's until the draft has been converted. */
  currency: string;
  /** The amount as the document states it. */
  originalAmountMinor: number;
  originalCurrency: string;
  occurredAt: OffsetDateTime;
  /** The value of `occurredAt` in the other date order. Null if the date is unambiguous or was edited. */
  alternativeOccurredAt: OffsetDateTime | null;
  /** The merchant, until the user edits it. */
  note: string;
  categoryId: string | null;
  /** The fields that the server guessed. */
  warnings: DraftWarning[];
  isTransfer: boolean;
  /** The state that the user gave the checkbox. Null applies the default. */
  selectionOverride: boolean | null;
}

/** The drafts of one scan, paste, import or recording. */
export interface DraftBatch {
  id: string;
  ledgerId: string;
  source: SmartSource;
  createdAt: OffsetDateTime;
  fileName: string | null;
  transcript: string | null;
  assumedDateOrder: DateOrder | null;
  skippedCount: number;
  photoKey: string | null;
}

export type DraftBatchSummary = DraftBatch & { draftCount: number };
