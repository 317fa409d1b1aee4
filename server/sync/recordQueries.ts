import type { RecordVersion } from '@/core/records/versions';
import { and, eq, gt, sql } from 'drizzle-orm';

import type { QueryExecutor } from '@/server/db/database';
import { records, restamps } from '@/server/db/schema';

import type { Restamp } from './mergePush';

export interface SequencedVersion extends RecordVersion {
  sequence: number;
}

const versionColumns = {
  kind: records.kind,
  id: records.id,
  sequence: records.sequence,
  updatedAt: records.updatedAt,
  deletedAt: records.deletedAt,
  data: records.data,
};

export function getAttachmentKey({ kind, data }: RecordVersion): string | null {
  return kind === 'entry' && typeof data?.attachmentKey === 'string' ? data.attachmentKey : null;
}

export function findVersions(executor: QueryExecutor, userId: string, ids: string[]): Promise<RecordVersion[]> {
  return executor
    .select(versionColumns)
    .from(records)
    .where(and(eq(records.userId, userId), sql`${records.id} = any(${sql.param(ids)})`));
}

export function findRestamps(executor: QueryExecutor, userId: string, ids: string[]): Promise<Restamp[]> {
  return executor
    .select()
    .from(restamps)
    .where(and(eq(restamps.userId, userId), sql`${restamps.recordId} = any(${sql.param(ids)})`));
}

export function listVersionsAfter(
  executor: QueryExecutor,
  userId: string,
  position: number,
  limit: number
): Promise<SequencedVersion[]> {
  return executor
    .select(versionColumns)
    .from(records)
    .where(and(eq(records.userId, userId), gt(records.sequence, position)))
    .orderBy(records.sequence)
    .limit(limit);
}

/** Writes all versions in one statement, with one array parameter for each column. */
export async function upsertVersions(
  executor: QueryExecutor,
  userId: string,
  versions: SequencedVersion[]
): Promise<void> {
  await executor.execute(sql`
    insert into ${records} (user_id, id, kind, sequence, updated_at, deleted_at, data, attachment_key)
    select ${userId}::uuid, * from unnest(
      ${sql.param(versions.map(({ id }) => id))}::text[],
      ${sql.param(versions.map(({ kind }) => kind))}::text[],
      ${sql.param(versions.map(({ sequence }) => sequence))}::bigint[],
      ${sql.param(versions.map(({ updatedAt }) => updatedAt))}::bigint[],
      ${sql.param(versions.map(({ deletedAt }) => deletedAt))}::bigint[],
      ${sql.param(versions.map(({ data }) => data && JSON.stringify(data)))}::text[],
      ${sql.param(versions.map(getAttachmentKey))}::text[]
    )
    on conflict (user_id, id, kind) do update set
      sequence = excluded.sequence,
      updated_at = excluded.updated_at,
      deleted_at = excluded.deleted_at,
      data = excluded.data,
      attachment_key = excluded.attachment_key
  `);
}
