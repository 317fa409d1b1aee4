import { act, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createDraftBatch } from '@/db/queries/draftBatches';
import { createLedger, listLedgers } from '@/db/queries/ledgers';
import type { Writer } from '@/db/write/writer';
import type { Billing, PurchaseResult } from '@/src/services/billing';
import { BILLING_TIMEOUT_MS } from '@/src/services/subscription';
import { updatePreferences } from '@/src/store/preferencesStore';
import { saveChildRecords } from '@/test/support/childRecords';
import { buildParsedDraft } from '@/test/support/draftDevice';
import { createTestBilling } from '@/test/support/testBilling';
import { VIP_ENTITLEMENT } from '@/test/support/testDevice';

import { pressButton } from './support/pressButton';
import { renderApp } from './support/renderApp';

const RETRY_MESSAGE = /Your plan hasn't changed. Please try again/;

function renderPaywall(billingOverrides?: Partial<Billing>) {
  return renderApp({ initialUrl: '/paywall', services: { billing: createTestBilling(billingOverrides) } });
}

test('without Billing, the Paywall says that subscriptions are unavailable', async () => {
  await renderApp({ initialUrl: '/paywall' });

  expect(await screen.findByText(/Subscriptions are unavailable/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

test('a slow purchase shows the retry message, and still takes effect when it completes', async () => {
  const result: PurchaseResult = { status: 'purchased', entitlement: VIP_ENTITLEMENT };
  await renderPaywall({
    purchase: () => new Promise((resolve) => setTimeout(resolve, 2 * BILLING_TIMEOUT_MS, result)),
    getEntitlement: () => Promise.reject(new Error('offline')),
  });
  await pressButton('Subscribe');

  await act(() => jest.advanceTimersByTimeAsync(BILLING_TIMEOUT_MS));
  expect(screen.getByText(RETRY_MESSAGE)).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(BILLING_TIMEOUT_MS));
  expect(screen.getByText("You're VIP")).toBeOnTheScreen();
});

test('a cancelled purchase shows no error', async () => {
  const purchase = jest.fn().mockResolvedValue({ status: 'cancelled' });
  await renderPaywall({ purchase });

  await pressButton('Subscribe');

  await screen.findByRole('button', { name: 'Subscribe', busy: false });
  expect(purchase).toHaveBeenCalledWith('monthly');
  expect(screen.queryByText(RETRY_MESSAGE)).toBeNull();
});

test('plans that failed to load appear after a retry', async () => {
  await renderPaywall({ getPlans: jest.fn(createTestBilling().getPlans).mockRejectedValueOnce(new Error('offline')) });

  await pressButton('Try again');

  expect(await screen.findByText('$3.99 / month')).toBeOnTheScreen();
});

test('restoring without a subscription says that none was found', async () => {
  await renderPaywall();

  await pressButton('Restore purchases');

  expect(await screen.findByText(/No active subscription was found/)).toBeOnTheScreen();
});

test('a VIP can restore the purchase', async () => {
  const billing = createTestBilling();
  await billing.purchase('monthly');
  await renderApp({ initialUrl: '/paywall', isVip: true, services: { billing } });

  await pressButton('Restore purchases');

  expect(await screen.findByText('Your purchase was restored.')).toBeOnTheScreen();
});

test('a purchase continues to the smart entry source that led to the Paywall', async () => {
  await renderApp({ services: { billing: createTestBilling() } });
  await pressButton('Smart Entry');
  await pressButton(/^Paste text/);
  await pressButton('Subscribe');

  await pressButton('Continue');

  expect(await screen.findByLabelText('Messages or notes')).toBeOnTheScreen();
});

test('a subscription bought elsewhere applies when the app returns to the foreground', async () => {
  const billing = createTestBilling();
  await renderApp({ initialUrl: '/settings', services: { billing } });
  await screen.findByText('Free plan');

  await billing.purchase('monthly');
  await act(async () =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active'))
  );

  expect(await screen.findByText('Dreamward VIP')).toBeOnTheScreen();
});

describe('a read-only ledger', () => {
  /** Opens `initialUrl` on the free plan, with a second ledger selected. */
  function renderReadOnlyLedger(
    initialUrl: string,
    seedLedger: (writer: Writer, ledgerId: string) => Promise<unknown>
  ) {
    return renderApp({
      initialUrl,
      async seedData(writer) {
        const ledgerId = await createLedger(writer, { name: 'Travel', currency: 'USD' });
        updatePreferences({ selectedLedgerId: ledgerId });
        await seedLedger(writer, ledgerId);
      },
    });
  }

  test('says that its repeats are paused', async () => {
    await renderReadOnlyLedger('/settings/repeats', saveChildRecords);

    expect(await screen.findByText('Paused until VIP returns')).toBeOnTheScreen();
  });

  test('does not offer to change its drafts', async () => {
    const result = { drafts: [buildParsedDraft()], skipped: [] };
    await renderReadOnlyLedger('/', (writer, ledgerId) =>
      createDraftBatch(writer, { ledgerId, source: 'paste', result, exchangeRates: { base: 'USD', rates: {} } })
    );

    await pressButton(/to review/);

    await screen.findByRole('checkbox', { name: /^Corner Bakery/ });
    expect(screen.queryByText(/Tap a draft to change/)).toBeNull();
  });
});

test('a VIP creates a ledger', async () => {
  const { db } = await renderApp({ initialUrl: '/settings/ledgers', isVip: true });

  await pressButton('Create ledger');
  await userEvent.paste(screen.getByLabelText('Name'), ' Travel ');
  await pressButton('Save');

  await screen.findByText('2 of 20 ledgers used');
  expect(await listLedgers(db)).toMatchObject([{ name: 'Personal' }, { name: 'Travel', isDefault: false }]);
});

test('a VIP with 20 ledgers is told the limit', async () => {
  async function seedData(writer) {
    for (let index = 1; index < 20; index += 1)
      await createLedger(writer, { name: `Ledger ${index}`, currency: 'USD' });
  }
  await renderApp({ initialUrl: '/settings/ledgers', isVip: true, seedData });

  expect(await screen.findByText(/reached the limit of 20 ledgers/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Create ledger')).toBeDisabled();
});
