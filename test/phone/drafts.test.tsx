import { FlashList } from '@shopify/flash-list';
import { act, screen, userEvent, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import type { ParsedDraft } from '@/core/api/smart';
import { createDraftBatch } from '@/db/queries/draftBatches';
import { DOUBLE_PRESS_INTERVAL_MS } from '@/src/hooks/useIsScreenSettled';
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
  await act(() => jest.advanceTimersByTimeAsync(DOUBLE_PRESS_INTERVAL_MS));
}

test.each([
  { occurredAt: '2026-03-05T12:00:00+00:00', expectedCaption: /· Mar 5$/ },
  { occurredAt: '2026-03-05T12:41:00+00:00', expectedCaption: /· Mar 5, 12:41/ },
])('a draft at $occurredAt shows a time only if its document has one', async ({ occurredAt, expectedCaption }) => {
  await renderReview([{ occurredAt }]);

  expect(await screen.findByText(expectedCaption)).toBeOnTheScreen();
});

describe('Save selected, with a transfer in the selection', () => {
  const CONFIRMATION_TITLE = 'This could count money twice';

  beforeEach(async () => {
    await renderReview([{ merchant: 'Florist' }, { merchant: 'Card bill', isTransfer: true }]);
    await userEvent.press(screen.getByRole('checkbox', { name: 'Select all' }));
  });

  test('asks for a confirmation that can be canceled', async () => {
    await pressButton('Save selected');
    await screen.findByText(CONFIRMATION_TITLE);

    await pressButton('Cancel');

    expect(screen.queryByText(CONFIRMATION_TITLE)).toBeNull();
  });

  test("ignores the second press of a double press on the editor's Done button", async () => {
    await pressButton(/^Edit Florist/);
    await pressButton('Done');

    await pressButton('Save selected');

    expect(screen.queryByText(CONFIRMATION_TITLE)).toBeNull();
  });
});

test('with large text, the totals scroll with the list', async () => {
  Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale: 2 } });
  await renderReview([{}]);

  const list = screen.UNSAFE_getAllByType(FlashList).at(-1);

  expect(within(list).getByText('1 of 1 selected')).toBeOnTheScreen();
});
