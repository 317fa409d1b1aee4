import { formatFirstIssue } from '@/core/api/errors';
import { type PushResult, recordDataSchema, SYNC_LIMITS } from '@/core/api/sync';
import { idSchema, offsetDateTimeSchema } from '@/core/records/fields';
import { RECORD_KINDS, RECORD_SCHEMAS } from '@/core/records/kinds';
import type { RecordVersion } from '@/core/records/versions';
import { z } from 'zod';

type Rejection = Extract<PushResult, { status: 'rejected' }>;

export type ParsedRecord = { status: 'valid'; version: RecordVersion } | Rejection;

/** A later time has no ISO 8601 representation with a four-digit year. */
const MAX_STAMP = Date.parse('9999-12-31T23:59:59.999Z');

const stampSchema = offsetDateTimeSchema
  .transform((text) => Date.parse(text))
  .refine((stamp) => stamp >= 0 && stamp <= MAX_STAMP, 'must be in the years 1970 to 9999');

const recordSchema = z.object({
  kind: z.enum(RECORD_KINDS),
  id: idSchema,
  updatedAt: stampSchema,
  deletedAt: stampSchema.nullable().default(null),
  data: recordDataSchema.nullable().default(null),
});

const recordWithIdSchema = z.object({ id: z.string() });

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}

function findDataError({ kind, data }: RecordVersion): string | undefined {
  const { maxRecordBytes, maxRecordDepth } = SYNC_LIMITS;
  // This check comes first because JSON.stringify overflows the stack on deeply nested values.
  if (exceedsDepth(data, maxRecordDepth)) return `record.data: must be nested at most ${maxRecordDepth} levels deep`;
  if (Buffer.byteLength(JSON.stringify(data)) > maxRecordBytes) {
    return `record.data: must be at most ${maxRecordBytes} bytes`;
  }

  const { error } = RECORD_SCHEMAS[kind].safeParse(data);
  return error && formatFirstIssue(error, 'record.data');
}

/** Validates a pushed record. The version holds `data` as it was sent: unknown fields are kept, no default is added. */
export function parseRecord(record: unknown): ParsedRecord {
  const { data: version, error } = recordSchema.safeParse(record);
  if (error) {
    const id = recordWithIdSchema.safeParse(record).data?.id ?? null;
    return { status: 'rejected', id, message: formatFirstIssue(error, 'record') };
  }

  const dataError = findDataError(version);
  if (dataError === undefined) return { status: 'valid', version };
  // A deletion needs no content, so one with missing, empty or invalid data is stored without any.
  if (version.deletedAt !== null) return { status: 'valid', version: { ...version, data: null } };
  return { status: 'rejected', id: version.id, message: dataError };
}
