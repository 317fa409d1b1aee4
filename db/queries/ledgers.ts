import { asc, desc, eq, isNull } from 'drizzle-orm';

import { DEFAULT_CATEGORIES } from '@/core/defaultCategories';
import { deriveCategoryId } from '@/core/records/derivedIds';
import type { Ledger } from '@/core/records/kinds';

import type { QueryBuilder } from '../database';
import { ledgers } from '../schema/records';
import type { Writer } from '../write/writer';

/** Returns the default ledger first, then the others from oldest to newest. Archived ledgers are included. */
export function listLedgers(db: QueryBuilder): Promise<Ledger[]> {
  return db
    .select()
    .from(ledgers)
    .where(isNull(ledgers.deletedAt))
    .orderBy(desc(ledgers.isDefault), asc(ledgers.createdAt), asc(ledgers.id));
}

/** Also returns a deleted ledger. */
export async function getLedger(db: QueryBuilder, ledgerId: string): Promise<Ledger> {
  const ledger = await db.select().from(ledgers).where(eq(ledgers.id, ledgerId)).get();
  if (!ledger) throw new Error(`ledger ${ledgerId} does not exist`);
  return ledger;
}

/** Creates a ledger with the default categories and returns its id. The first ledger becomes the default ledger. */
export async function createLedger(
  writer: Writer,
  { name, currency }: Pick<Ledger, 'name' | 'currency'>
): Promise<string> {
  const ledgerId = writer.createId();
  const isDefault = (await listLedgers(writer.db)).length === 0;
  const createdAt = new Date(writer.serverNowMs).toISOString();

  await writer.saveRecords('ledger', [{ id: ledgerId, name, currency, isDefault, archived: false, createdAt }]);
  await writer.seedRecords(
    'category',
    DEFAULT_CATEGORIES.map(({ key, type, icon }) => ({
      id: deriveCategoryId(ledgerId, key),
      ledgerId,
      type,
      name: null,
      defaultKey: key,
      icon,
      archived: false,
    }))
  );
  return ledgerId;
}

export function renameLedger(writer: Writer, { id, name }: Pick<Ledger, 'id' | 'name'>): Promise<void> {
  return writer.updateRecord('ledger', id, { name });
}

export async function setLedgerArchived(
  writer: Writer,
  { id, archived }: Pick<Ledger, 'id' | 'archived'>
): Promise<void> {
  const isDefault = (await listLedgers(writer.db)).some((ledger) => ledger.id === id && ledger.isDefault);
  if (archived && isDefault) throw new Error(`ledger ${id} is the default ledger and cannot be archived`);
  await writer.updateRecord('ledger', id, { archived });
}

/** Requires VIP, except to choose between two default ledgers that sync or a restore has brought together. */
export async function setDefaultLedger(writer: Writer, ledgerId: string): Promise<void> {
  const previousDefaults = (await listLedgers(writer.db)).filter(({ id, isDefault }) => isDefault && id !== ledgerId);
  await writer.updateRecord('ledger', ledgerId, { isDefault: true, archived: false });
  for (const { id } of previousDefaults) await writer.updateRecord('ledger', id, { isDefault: false });
}
