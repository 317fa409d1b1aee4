import { screen } from '@testing-library/react-native';

import type { ParsedDraft } from '@/core/api/smart';
import { createDraftBatch } from '@/db/queries/draftBatches';
import { buildParsedDraft } from '@/test/support/draftDevice';

import { pressButton } from './support/pressButton';
import { renderApp } from './support/renderApp';

/** Stores one batch, and opens its Review Drafts from Home. */
async function renderReview(drafts: Partial<ParsedDraft>[]) {
  await renderApp({
    seedData: (writer, ledgerId) =>
      createDraftBatch(writer, {
        ledgerId,
        source: 'statement',
        result: { drafts: drafts.map(buildParsedDraft), skipped: [] },
        exchangeRates: { base: 'USD', rates: {} },
      }),
  });
  await pressButton(/to review/);
  await screen.findByRole('checkbox', { name: 'Select all' });
}

test.each([
  { occurredAt: '2026-03-05T12:00:00+00:00', expectedCaption: /· Mar 5$/ },
  { occurredAt: '2026-03-05T12:41:00+00:00', expectedCaption: /· Mar 5, 12:41/ },
])('a draft at $occurredAt shows a time only if its document has one', async ({ occurredAt, expectedCaption }) => {
  await renderReview([{ occurredAt }]);

  expect(await screen.findByText(expectedCaption)).toBeOnTheScreen();
});
