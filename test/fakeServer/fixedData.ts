import type { IdentityProvider } from '@/core/api/auth';
import type { ParsedDraft, ParseOptions, ParseResult } from '@/core/api/smart';

export const FAKE_PROOF = 'fake-vip-proof';

export const FAKE_PROVIDER: IdentityProvider = {
  id: 'example',
  name: 'Example ID',
  issuer: 'https://id.example',
  clientIds: { ios: 'example-ios', android: 'example-android', web: 'example-web' },
};

export const FAKE_EURO_RATES = { date: '2027-01-04', ratesPerEuro: { EUR: 1, USD: 1.1, GBP: 0.85, JPY: 160 } };

/** Returns a certain expense, an uncertain income and an expense in a foreign currency, all dated `now`. */
export function createFixedParseResult({ currency, now }: ParseOptions): ParseResult {
  const draft: ParsedDraft = {
    type: 'expense',
    amountMinor: 1250,
    currency,
    occurredAt: now,
    merchant: 'Corner Bakery',
    confidence: 0.95,
    warnings: [],
    categoryKey: null,
    isTransfer: false,
  };
  return {
    drafts: [
      draft,
      { ...draft, type: 'income', amountMinor: 4000, merchant: 'Book Exchange', confidence: 0.6, warnings: ['type'] },
      { ...draft, amountMinor: 1700, currency: currency === 'GBP' ? 'EUR' : 'GBP', merchant: 'Harbour Ferry' },
    ],
    skipped: [],
  };
}
