import { randomUUID } from 'node:crypto';

import type { SyncRecord } from '@/core/api/sync';

/** A 1 x 1 PNG. */
const PNG_BASE64 = 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

export const toIsoString = (timeMs: number) => new Date(timeMs).toISOString();

export function createEntryRecord(updatedAtMs: number, data: Record<string, unknown> = {}): SyncRecord {
  return {
    kind: 'entry',
    id: randomUUID(),
    updatedAt: toIsoString(updatedAtMs),
    deletedAt: null,
    data: {
      ledgerId: '0b0e5c0e-6a53-4a0c-9d53-0f6f4f1a7c01',
      type: 'expense',
      amountMinor: 1250,
      categoryId: '5d1f7a52-3b0a-5f0e-8a7e-2c9b6d4e8f02',
      occurredAt: '2026-03-02T08:00:00+09:00',
      note: 'Lunch',
      source: 'manual',
      attachmentKey: null,
      ...data,
    },
  };
}

export function createEntryRecords(count: number, updatedAtMs: number) {
  return Array.from({ length: count }, () => createEntryRecord(updatedAtMs));
}

export function editRecord(record: SyncRecord, updatedAtMs: number, data: Record<string, unknown>): SyncRecord {
  return { ...record, updatedAt: toIsoString(updatedAtMs), data: { ...record.data, ...data } };
}

export function deleteRecord(record: SyncRecord, deletedAtMs: number): SyncRecord {
  return { ...record, updatedAt: toIsoString(deletedAtMs), deletedAt: toIsoString(deletedAtMs) };
}

/** Returns a PNG, padded with trailing zeros if `byteCount` is given. */
export function createPng(byteCount?: number) {
  return Buffer.concat([Buffer.from(PNG_BASE64, 'base64')], byteCount);
}
