import { describe, expect, it } from 'vitest';

import { scoreCase, type Label } from '@/bench/accuracyScore';
import { createDraft, type DraftFields } from '@/server/smart/common/createDraft';

const LABEL: Label = { type: 'expense', amountMinor: 500, date: '2026-03-04' };

function createExpense(overrides: Partial<DraftFields> = {}) {
  return createDraft({
    ...LABEL,
    currency: 'USD',
    occurredAt: '2026-03-04T12:00:00+00:00',
    merchant: '',
    ...overrides,
  });
}

describe('scoreCase', () => {
  it('needs one draft for each label', () => {
    expect(scoreCase([createExpense()], [LABEL, { ...LABEL }])).toMatchObject({
      isRight: false,
      isSilentMisread: false,
    });
  });

  it('reassigns a draft that matches two labels', () => {
    const drafts = [createExpense(), createExpense({ occurredAt: '2026-04-03T12:00:00+00:00' })];

    expect(scoreCase(drafts, [{ ...LABEL, altDate: '2026-04-03' }, LABEL]).isRight).toBe(true);
  });

  it.each([
    ['omitted', []],
    ['of the other type', [createExpense({ type: 'income' })]],
  ])('accepts a flagged row that is %s', (_, drafts) => {
    expect(scoreCase(drafts, [{ ...LABEL, flag: 'transfer' }]).isRight).toBe(true);
  });

  it('counts a wrong draft as silent only without a warning', () => {
    expect(scoreCase([createExpense({ amountMinor: 600 })], [LABEL]).isSilentMisread).toBe(true);
    expect(scoreCase([createExpense({ amountMinor: 600, warnings: ['amount'] })], [LABEL]).isSilentMisread).toBe(false);
  });
});
