import { screen, userEvent } from '@testing-library/react-native';

import type { Entry } from '@/core/records/kinds';
import { createApiClient } from '@/src/services/api/apiClient';
import { useEntitlementStore } from '@/src/store/entitlementStore';
import { createFakeServer } from '@/test/fakeServer/createFakeServer';
import { FAKE_PROOF } from '@/test/fakeServer/fixedData';
import { buildEntry } from '@/test/support/testDevice';

import { renderApp } from './support/renderApp';

/** Opens Tips for a ledger with ten expenses of 4.50 and `otherEntries`. */
async function renderTips(otherEntries: Partial<Entry>[] = []) {
  const server = createFakeServer();
  await renderApp({
    initialUrl: '/tips',
    isVip: true,
    services: { api: createApiClient({ baseUrl: server.url, fetch: server.fetch }) },
    async seedData(writer, ledgerId) {
      useEntitlementStore.setState({ proof: FAKE_PROOF });
      const smallPurchases = Array.from({ length: 10 }, () => ({ amountMinor: 450, note: 'Coffee' }));
      const entries = [...smallPurchases, ...otherEntries].map((fields) => buildEntry(ledgerId, fields));
      await writer.saveRecords('entry', entries);
    },
  });
}

test('a tip loads from the server and opens its entries', async () => {
  await renderTips();

  await userEvent.press(await screen.findByText(/10 purchases of \$5.00 or less in Food have added up to \$45.00/));

  expect(await screen.findByRole('heading', { name: 'History' })).toBeOnTheScreen();
});

test("a repeating charge's tip opens only that charge's entries", async () => {
  const chargeDays = ['2026-01-10', '2026-02-10', '2026-03-10'];
  await renderTips(
    chargeDays.map((day) => ({ amountMinor: 4900, note: 'Meal kit', occurredAt: `${day}T09:00:00+00:00` }))
  );

  await userEvent.press(await screen.findByText(/“Meal kit” costs/));

  expect(await screen.findAllByText('Meal kit')).toHaveLength(3);
  expect(screen.queryByText('Coffee')).toBeNull();
});
