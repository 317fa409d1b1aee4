import { z } from 'zod';

import type { RecordVersion } from '../records/versions';

export const SYNC_LIMITS = {
  maxPushRecordCount: 1000,
  maxPushBytes: 8 * 1024 * 1024,
  /** The size of one record's `data` as UTF-8 JSON. */
  maxRecordBytes: 32 * 1024,
  maxRecordDepth: 16,
  pullPageSize: 1000,
  /** The server restamps a record whose `updatedAt` is further than this ahead of the server's clock. */
  maxClockSkewMs: 5 * 60 * 1000,
  /** The time after which a deleted record's content and an unreferenced photo are purged. */
  retentionDays: 30,
} as const;

const timestampSchema = z.iso.datetime();

/** Any JSON object. Unlike z.record, this does not copy the object, which is measurable in a page of 1,000 records. */
export const recordDataSchema = z.custom<Record<string, unknown>>(
  (value) => typeof value === 'object' && value !== null && !Array.isArray(value),
  'must be an object'
);

/** A record as the server returns it. Use `RECORD_SCHEMAS[kind]` to parse `data`. */
export const syncRecordSchema = z.object({
  /** A string, because a newer server can return kinds that this version of the app does not have. */
  kind: z.string(),
  id: z.string(),
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
  /** Null only for a tombstone: one that was purged, or pushed without valid content. */
  data: recordDataSchema.nullable(),
});

const cursorSchema = z.string().max(128);

/** POST /sync/push. Records are validated individually, so an invalid record blocks no other. */
export const pushRequestSchema = z.object({
  records: z.array(z.unknown()).max(SYNC_LIMITS.maxPushRecordCount),
  /** The device's current cursor. */
  cursor: cursorSchema.optional(),
});

const pushResultSchema = z.discriminatedUnion('status', [
  z.object({
    id: z.string(),
    status: z.literal('applied'),
    /** Present if the record was restamped. It replaces `updatedAt`, and also `deletedAt` for a deletion. */
    updatedAt: timestampSchema.optional(),
  }),
  z.object({
    id: z.string(),
    status: z.literal('stale'),
    /** The winning version. It replaces the pushed one even if its stamp is earlier, as it can be after a restamp. */
    record: syncRecordSchema,
  }),
  z.object({ id: z.string().nullable(), status: z.literal('rejected'), message: z.string() }),
]);

export const pushResponseSchema = z.object({
  /** One result for each pushed record, in the same order. */
  results: z.array(pushResultSchema),
  /**
   * Present if the request had a cursor, which it replaces. It covers this push, so the next pull detects a server that
   * has lost the push. If the device had pulled everything, the next pull omits the pushed records.
   */
  cursor: cursorSchema.optional(),
  serverTime: timestampSchema,
});

/** GET /sync/pull */
export const pullQuerySchema = z.object({
  since: cursorSchema.default(''),
  limit: z.coerce.number().int().min(1).max(SYNC_LIMITS.pullPageSize).default(SYNC_LIMITS.pullPageSize),
});

export const pullResponseSchema = z.object({
  records: z.array(syncRecordSchema),
  cursor: cursorSchema,
  hasMore: z.boolean(),
  /**
   * True if `since` was from another epoch or ahead of the server. This page then starts from the beginning, and the
   * device must queue all of its records again, in the transaction that stores `cursor`.
   */
  isReset: z.boolean(),
  serverTime: timestampSchema,
});

export type SyncRecord = z.output<typeof syncRecordSchema>;
export type PushRequest = z.output<typeof pushRequestSchema>;
export type PushResult = z.output<typeof pushResultSchema>;
export type PushResponse = z.output<typeof pushResponseSchema>;
export type PullQuery = z.output<typeof pullQuerySchema>;
export type PullResponse = z.output<typeof pullResponseSchema>;

/** A version whose kind may be one that only a newer app has. */
export type SyncVersion = Omit<RecordVersion, 'kind'> & { kind: string };

export function toSyncRecord({ kind, id, updatedAt, deletedAt, data }: SyncVersion): SyncRecord {
  return {
    kind,
    id,
    updatedAt: new Date(updatedAt).toISOString(),
    deletedAt: deletedAt === null ? null : new Date(deletedAt).toISOString(),
    data,
  };
}

export function toSyncVersion({ kind, id, updatedAt, deletedAt, data }: SyncRecord): SyncVersion {
  return {
    kind,
    id,
    updatedAt: Date.parse(updatedAt),
    deletedAt: deletedAt === null ? null : Date.parse(deletedAt),
    data,
  };
}
