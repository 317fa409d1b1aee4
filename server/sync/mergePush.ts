import { type PushResult, SYNC_LIMITS, toSyncRecord } from '@/core/api/sync';
import { getNextStamp } from '@/core/records/stamps';
import { compareVersions, type RecordVersion } from '@/core/records/versions';

import { computeSha256 } from '@/server/hashes';

import type { ParsedRecord } from './parseRecord';

export interface Restamp {
  recordId: string;
  /** The hash of the version as it was pushed. */
  versionHash: string;
  stamp: number;
}

interface MergeInput {
  parsedRecords: ParsedRecord[];
  /** The stored versions and earlier restamps of the pushed records. */
  storedVersions: RecordVersion[];
  storedRestamps: Restamp[];
  nowMs: number;
}

interface MergeOutcome {
  results: PushResult[];
  /** The versions to store: at most one for each record, even if the push holds several. */
  changedVersions: RecordVersion[];
  /** The stored versions that `changedVersions` replace. */
  replacedVersions: RecordVersion[];
  newRestamps: Restamp[];
}

export function getRecordKey({ kind, id }: RecordVersion): string {
  return `${kind}/${id}`;
}

function hashVersion(version: RecordVersion): string {
  return computeSha256(JSON.stringify(version));
}

function setStamp(version: RecordVersion, stamp: number): RecordVersion {
  return { ...version, updatedAt: stamp, deletedAt: version.deletedAt === null ? null : stamp };
}

/** Decides the result of each pushed record, in order, without any I/O. */
export function mergePush({ parsedRecords, storedVersions, storedRestamps, nowMs }: MergeInput): MergeOutcome {
  const storedByKey = new Map(storedVersions.map((version) => [getRecordKey(version), version]));
  const changedByKey = new Map<string, RecordVersion>();
  const stampsByHash = new Map(storedRestamps.map(({ versionHash, stamp }) => [versionHash, stamp]));
  const newRestamps: Restamp[] = [];

  /** Returns the stamp that replaces one far in the future, or undefined if the pushed stamp is kept. */
  function assignStamp(pushed: RecordVersion, current: RecordVersion | undefined): number | undefined {
    // A replay gets its earlier stamp, also if the pushed one is no longer in the future. With a later stamp, it would
    // overwrite the edits that other devices made since the first attempt.
    const earlierStamp = stampsByHash.size > 0 ? stampsByHash.get(hashVersion(pushed)) : undefined;
    if (earlierStamp !== undefined) return earlierStamp;
    if (pushed.updatedAt <= nowMs + SYNC_LIMITS.maxClockSkewMs) return undefined;

    const stamp = getNextStamp(nowMs, current?.updatedAt);
    const versionHash = hashVersion(pushed);
    stampsByHash.set(versionHash, stamp);
    newRestamps.push({ recordId: pushed.id, versionHash, stamp });
    return stamp;
  }

  function mergeVersion(pushed: RecordVersion): PushResult {
    const { id } = pushed;
    const key = getRecordKey(pushed);
    const current = changedByKey.get(key) ?? storedByKey.get(key);
    const stamp = assignStamp(pushed, current);
    const candidate = stamp === undefined ? pushed : setStamp(pushed, stamp);

    const order = current ? compareVersions(candidate, current) : 1;
    if (current && order < 0) return { id, status: 'stale', record: toSyncRecord(current) };
    // An equal version is a replay, which is acknowledged without a write.
    if (order > 0) changedByKey.set(key, candidate);
    if (stamp === undefined) return { id, status: 'applied' };
    return { id, status: 'applied', updatedAt: new Date(stamp).toISOString() };
  }

  const results = parsedRecords.map((record) => (record.status === 'valid' ? mergeVersion(record.version) : record));
  return {
    results,
    changedVersions: [...changedByKey.values()],
    replacedVersions: storedVersions.filter((version) => changedByKey.has(getRecordKey(version))),
    newRestamps,
  };
}
