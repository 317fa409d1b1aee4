import { describe, expect, it } from 'vitest';

import { createKeywordClassifier, createKeywordMatcher, normalizeText } from '@/server/smart/common/text';

describe('normalizeText', () => {
  it.each([
    ['１２．５０', '12.50'],
    ['١٢٫٥٠', '12.50'],
    ['\u200e\u22121\u202f200', '-1 200'],
  ])('maps %j to %j', (text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });
});

describe('createKeywordMatcher', () => {
  const hasKeyword = createKeywordMatcher({
    en: 'fee, top up',
    de: '*gebühr',
    ja: 'ガス',
    ko: '수수료',
    ru: ['платёж'],
  });

  it.each(['Monthly FEE', 'fee12.00', 'Top-Up', 'KONTOGEBUHR', '東京ｶﾞｽ料金', '이체수수료가', 'ПЛАТЕЖ'])(
    'matches %j',
    (text) => {
      expect(hasKeyword(text)).toBe(true);
    }
  );

  it.each(['coffee', 'feed', 'top', ''])('does not match %j', (text) => {
    expect(hasKeyword(text)).toBe(false);
  });
});

describe('createKeywordClassifier', () => {
  it('returns the label of the longest keyword', () => {
    const classifyText = createKeywordClassifier({ expense: { en: 'tax' }, income: { en: 'tax refund' } });
    expect(classifyText('2025 tax refund')).toEqual({ label: 'income', keyword: 'tax refund', isExact: false });
  });
});
