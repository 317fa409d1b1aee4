import { RECORD_SCHEMAS, type RecordKind, type RecordMetadata } from './kinds';

export interface RecordVersion extends RecordMetadata {
  kind: RecordKind;
  /** Null for a tombstone without content, such as a purged one. */
  data: Record<string, unknown> | null;
}

/**
 * Orders two versions of one record: positive if `first` wins, negative if `second` wins, and 0 if they are equal.
 * The later `updatedAt` wins. On a tie, a deletion wins, and then the content decides, so the result depends neither on
 * the order of arrival nor on where the comparison runs.
 */
export function compareVersions(first: RecordVersion, second: RecordVersion): number {
  if (first.updatedAt !== second.updatedAt) return first.updatedAt - second.updatedAt;
  if (first.deletedAt !== second.deletedAt) return (first.deletedAt ?? -1) - (second.deletedAt ?? -1);
  // A purged tombstone wins, so a device that still holds the content cannot upload it again.
  if (first.data === null || second.data === null) return Number(first.data === null) - Number(second.data === null);

  const firstContent = serializeContent(first);
  const secondContent = serializeContent(second);
  if (firstContent === secondContent) return 0;
  return firstContent > secondContent ? 1 : -1;
}

/** Parsing fixes the key order, fills in defaults and drops unknown fields, which a device may not have stored. */
function serializeContent({ kind, data }: RecordVersion): string {
  return JSON.stringify(RECORD_SCHEMAS[kind].safeParse(data).data ?? data);
}
