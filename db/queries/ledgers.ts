import { asc, desc, isNull } from 'drizzle-orm';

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
