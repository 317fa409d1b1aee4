import { describe, expect, it } from 'vitest';

import { CONFIDENCE_THRESHOLD } from '@/core/api/smart';
import { createDraft, type DraftFields } from '@/server/smart/common/createDraft';

const FIELDS: DraftFields = {
  type: 'expense',
  amountMinor: 350,
  currency: 'USD',
  occurredAt: '2026-03-04T12:00:00+00:00',
  merchant: 'Acme',
};

describe('createDraft', () => {
  it('is confident without warnings', () => {
    expect(createDraft(FIELDS).confidence).toBeGreaterThanOrEqual(CONFIDENCE_THRESHOLD);
  });

  it('is below the threshold with a warning', () => {
    expect(createDraft({ ...FIELDS, warnings: ['date'] }).confidence).toBeLessThan(CONFIDENCE_THRESHOLD);
  });

  it('lists each warning once', () => {
    expect(createDraft({ ...FIELDS, warnings: ['date', 'amount', 'date'] }).warnings).toEqual(['amount', 'date']);
  });

  it('removes card numbers and references from the merchant', () => {
    expect(createDraft({ ...FIELDS, merchant: ' Acme\n Tools ****1234 000123456789 -' }).merchant).toBe('Acme Tools');
  });

  it.each([
    ['expense', 'Stadtbäckerei Nord', 'food'],
    ['expense', '城市地铁', 'transport'],
    ['income', 'ACME PAYROLL', 'salary'],
    ['expense', 'ACME PAYROLL', null],
    ['expense', 'POS STARBUCKS #1234', 'food'],
    ['expense', 'Amazon Prime Video', 'entertainment'],
    ['expense', 'Walmart Pharmacy', 'health'],
    ['income', 'Amazon', null],
  ] as const)('suggests for the %s %j the category %s', (type, merchant, expected) => {
    expect(createDraft({ ...FIELDS, type, merchant }).categoryKey).toBe(expected);
  });

  it.each([
    ['PAYMENT - THANK YOU', true],
    ['Transfer to savings', true],
    ['NORTHWIND CARD AUTOPAY', true],
    ['Transfer to Maria', false],
  ])('sets isTransfer for %j to %s', (merchant, expected) => {
    expect(createDraft({ ...FIELDS, merchant }).isTransfer).toBe(expected);
  });
});
