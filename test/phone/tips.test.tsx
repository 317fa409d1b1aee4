import { screen, userEvent } from '@testing-library/react-native';

import { createApiClient } from '@/src/services/api/apiClient';
import { useEntitlementStore } from '@/src/store/entitlementStore';
import { createFakeServer } from '@/test/fakeServer/createFakeServer';
import { FAKE_PROOF } from '@/test/fakeServer/fixedData';
import { buildEntry } from '@/test/support/testDevice';

import { renderApp } from './support/renderApp';

test('a tip loads from the server and opens its entries', async () => {
  const server = createFakeServer();
  await renderApp({
    initialUrl: '/tips',
    isVip: true,
    services: { api: createApiClient({ baseUrl: server.url, fetch: server.fetch }) },
    async seedData(writer, ledgerId) {
      useEntitlementStore.setState({ proof: FAKE_PROOF });
      const entries = Array.from({ length: 10 }, () => buildEntry(ledgerId, { amountMinor: 450 }));
      await writer.saveRecords('entry', entries);
    },
  });

  await userEvent.press(await screen.findByText(/10 purchases of \$5.00 or less in Food have added up to \$45.00/));

  expect(await screen.findByRole('heading', { name: 'History' })).toBeOnTheScreen();
});
