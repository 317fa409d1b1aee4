import type { ParsedDraft } from '@/core/api/smart';
import type { DraftEdit } from '@/core/drafts/edits';
import { listSelectedDrafts, reviewDrafts } from '@/core/drafts/review';
import { listCategories } from '@/db/queries/categories';
import { saveDrafts, updateDraft } from '@/db/queries/draftActions';
import { createDraftBatch, type DraftBatchInput } from '@/db/queries/draftBatches';
import { loadDraftReview } from '@/db/queries/draftReview';

import type { TestDevice } from './testDevice';

type ImportOptions = Partial<
  Pick<DraftBatchInput, 'source' | 'photo'> & Pick<DraftBatchInput['result'], 'skipped' | 'assumedDateOrder'>
>;

const USD_RATES = { base: 'USD', rates: { EUR: 0.8 } };

export function buildParsedDraft(overrides: Partial<ParsedDraft> = {}): ParsedDraft {
  return {
    type: 'expense',
    amountMinor: 350,
    currency: 'USD',
    occurredAt: '2026-03-05T12:00:00+00:00',
    merchant: 'Corner Bakery',
    confidence: 0.95,
    warnings: [],
    categoryKey: null,
    isTransfer: false,
    ...overrides,
  };
}

/** Stores drafts in a USD ledger, and returns the steps of Review Drafts for their batch. */
export async function importDrafts(
  { db, write, clock, ledgerId }: TestDevice & { ledgerId: string },
  drafts: Partial<ParsedDraft>[],
  { source = 'statement', photo, skipped = [], assumedDateOrder }: ImportOptions = {}
) {
  const result = { drafts: drafts.map(buildParsedDraft), skipped, assumedDateOrder };
  const batchId = await write((writer) =>
    createDraftBatch(writer, { ledgerId, source, result, photo, exchangeRates: USD_RATES })
  );

  async function listRows() {
    const review = await loadDraftReview(db, ledgerId, batchId);
    const context = { currency: 'USD', categories: await listCategories(db, ledgerId), nowMs: clock.now() };
    return review ? reviewDrafts(review.drafts, review.matchingEntries, context) : [];
  }

  const saveByIds = (draftIds: string[]) =>
    write((writer) => saveDrafts(writer, { batchId, draftIds, locale: 'en-US' }));
  return {
    batchId,
    listRows,
    saveByIds,
    listIds: async () => (await listRows()).map(({ draft }) => draft.id),
    saveSelected: async () => saveByIds(listSelectedDrafts(await listRows()).map(({ id }) => id)),
    async editDraft(rowIndex: number, changes: Partial<DraftEdit>) {
      const { draft } = (await listRows())[rowIndex]!;
      const edit = { ...draft, categoryId: draft.categoryId!, currency: 'USD', ...changes };
      await write((writer) => updateDraft(writer, { draftId: draft.id, edit }));
    },
  };
}
