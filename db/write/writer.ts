import type { Clock } from '@/core/clock';
import { getActivePlan, type Entitlement, type Plan } from '@/core/plans';
import { RECORD_SCHEMAS, type RecordData, type RecordKind, type StoredRecord } from '@/core/records/kinds';
import { getNextStamp, SEED_STAMP } from '@/core/records/stamps';

import type { Database, DataTopic, QueryBuilder, Transaction } from '../database';
import { redirectMergedReferences } from '../ledgerMerge/mergeTargets';
import { enqueueRecords, findRecords, storeRecords } from '../queries/records';
import { trackEdits } from '../sync/editStamps';
import { findSyncState } from '../sync/state';
import { findRawVersions, findVersions, getIds } from '../sync/versions';

import { assertLedgerCapacity, assertLedgersWritable } from './planRules';

/** The kinds that can be saved to a merged ledger's target, because their ids never derive from the ledger's. */
const REDIRECTED_KINDS: readonly RecordKind[] = ['entry', 'goal', 'repeatRule'];

export interface WriteContext {
  database: Database;
  clock: Clock;
  createId(): string;
  getEntitlement(): Entitlement;
}

export type RecordInput<Kind extends RecordKind> = RecordData<Kind> & { id: string; deletedAt?: number | null };

/** The write path for user edits. Each method checks the plan, validates, stamps and queues for sync. */
export class Writer implements Transaction {
  readonly db: QueryBuilder;
  /** The device's time at the start of the transaction. */
  readonly nowMs: number;
  readonly plan: Plan;

  constructor(
    private readonly context: WriteContext,
    private readonly transaction: Transaction,
    private readonly clockOffsetMs: number
  ) {
    this.db = transaction.db;
    this.nowMs = context.clock.now();
    this.plan = getActivePlan(context.getEntitlement(), this.nowMs);
  }

  /** The device's time corrected by the server's clock. Stamps use it. */
  get serverNowMs(): number {
    return this.nowMs + this.clockOffsetMs;
  }

  createId(): string {
    return this.context.createId();
  }

  markChanged(topic: DataTopic): void {
    this.transaction.markChanged(topic);
  }

  /** Creates or replaces records. A record without `deletedAt` is stored as not deleted. */
  async saveRecords<Kind extends RecordKind>(kind: Kind, inputs: readonly RecordInput<Kind>[]): Promise<void> {
    const storedRecords = await findRecords(this.db, kind, getIds(inputs));
    const rawVersions = await findRawVersions(this.db, kind, getIds(inputs));
    const records = inputs.map((input) => ({
      ...input,
      updatedAt: getNextStamp(this.serverNowMs, (storedRecords.get(input.id) ?? rawVersions.get(input.id))?.updatedAt),
      deletedAt: input.deletedAt ?? null,
    }));
    await this.writeEdits(kind, records, [...storedRecords.values()]);
  }

  /** Creates generated records with the oldest stamp. An id that exists, even as deleted, is left unchanged. */
  async seedRecords<Kind extends RecordKind>(kind: Kind, inputs: readonly RecordInput<Kind>[]): Promise<void> {
    const storedVersions = await findVersions(this.db, kind, getIds(inputs));
    const records = inputs
      .filter(({ id }) => !storedVersions.has(id))
      .map((input) => ({ ...input, updatedAt: SEED_STAMP, deletedAt: null }));
    await this.writeRecords(kind, records, []);
  }

  /** Deletes generated records with the lowest stamp that replaces them, so a user's edit on any device still wins. */
  retractRecords<Kind extends RecordKind>(kind: Kind, storedRecords: readonly StoredRecord<Kind>[]): Promise<void> {
    const records = storedRecords.map((record) => ({
      ...record,
      updatedAt: record.updatedAt + 1,
      deletedAt: this.serverNowMs,
    }));
    return this.writeRecords(kind, records, storedRecords);
  }

  async updateRecord<Kind extends RecordKind>(
    kind: Kind,
    id: string,
    changes: Partial<RecordData<Kind>> | { deletedAt: number | null }
  ): Promise<void> {
    const storedRecord = (await findRecords(this.db, kind, [id])).get(id);
    if (!storedRecord) throw new Error(`${kind} ${id} does not exist`);
    const updatedAt = getNextStamp(this.serverNowMs, storedRecord.updatedAt);
    await this.writeEdits(kind, [{ ...storedRecord, ...changes, updatedAt }], [storedRecord]);
  }

  deleteRecord(kind: RecordKind, id: string): Promise<void> {
    return this.updateRecord(kind, id, { deletedAt: this.serverNowMs });
  }

  restoreRecord(kind: RecordKind, id: string): Promise<void> {
    return this.updateRecord(kind, id, { deletedAt: null });
  }

  private async writeEdits<Kind extends RecordKind>(
    kind: Kind,
    records: readonly StoredRecord<Kind>[],
    replacedRecords: readonly StoredRecord<Kind>[]
  ): Promise<void> {
    await trackEdits(this.db, { kind, ids: getIds(records), replacedRecords, editedAt: this.serverNowMs });
    if (!REDIRECTED_KINDS.includes(kind)) return this.writeRecords(kind, records, replacedRecords);
    const redirectedRecords = await redirectMergedReferences(this.db, [...records, ...replacedRecords]);
    return this.writeRecords(kind, redirectedRecords.slice(0, records.length), redirectedRecords.slice(records.length));
  }

  private async writeRecords<Kind extends RecordKind>(
    kind: Kind,
    records: readonly StoredRecord<Kind>[],
    replacedRecords: readonly StoredRecord<Kind>[]
  ): Promise<void> {
    if (records.length === 0) return;
    records.forEach((record) => RECORD_SCHEMAS[kind].parse(record));

    if (kind === 'ledger') {
      await assertLedgerCapacity(this.db, records.length - replacedRecords.length, this.plan);
      await assertLedgersWritable(this.db, replacedRecords.map(getLedgerId), this.plan);
    } else {
      await assertLedgersWritable(this.db, [...records, ...replacedRecords].map(getLedgerId), this.plan);
    }

    await storeRecords(this, kind, records);
    await enqueueRecords(this, kind, getIds(records));
  }
}

function getLedgerId(record: { id: string; ledgerId?: string }): string {
  return record.ledgerId ?? record.id;
}

/** Runs `work` in one transaction: its records and their sync queue rows commit together or not at all. */
export function runWrite<Result>(context: WriteContext, work: (writer: Writer) => Promise<Result>): Promise<Result> {
  return context.database.runTransaction(async (transaction) => {
    const state = await findSyncState(transaction.db);
    return work(new Writer(context, transaction, state?.clockOffsetMs ?? 0));
  });
}
