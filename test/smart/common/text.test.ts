import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';

import { decodeText } from '@/server/smart/common/decodeText';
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

describe('decodeText', () => {
  it.each(['utf8', 'windows-1252'])('decodes %s whose first non-ASCII character is far from the start', (encoding) => {
    const text = `${'2026-03-14,Card payment to the corner store,-4.50\n'.repeat(2000)}Café`;
    expect(decodeText(iconv.encode(text, encoding)).slice(-4)).toBe('Café');
  });
});
