import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { Database } from '@/db/database';
import { buildEntry } from '@/test/support/testDevice';

import { pressButton } from './support/pressButton';
import { renderApp } from './support/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
}));

/** Returns a function that lets the next transaction start. */
function blockNextTransaction() {
  let unblockTransaction;
  const blocker = new Promise((resolve) => (unblockTransaction = resolve));
  const { runTransaction } = Database.prototype;
  jest.spyOn(Database.prototype, 'runTransaction').mockImplementationOnce(async function (work) {
    await blocker;
    return runTransaction.call(this, work);
  });
  return unblockTransaction;
}

test('a save that finishes after Back does not close the screen below', async () => {
  await renderApp({
    initialUrl: '/history',
    seedData: (writer, ledgerId) => writer.saveRecords('entry', [buildEntry(ledgerId, { note: 'Lunch' })]),
  });
  await userEvent.press(await screen.findByRole('button', { name: /^Lunch/ }));
  await screen.findByLabelText('Amount');
  const unblockTransaction = blockNextTransaction();
  await pressButton('Save');
  await pressButton('Back');

  await act(async () => unblockTransaction());
  await waitFor(() => expect(impactAsync).toHaveBeenCalled());

  expect(screen).toHavePathname('/history');
});
