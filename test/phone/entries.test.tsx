import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { Snackbar } from 'react-native-snackbar';

import { FREE_ENTITLEMENT } from '@/core/plans';
import { createSchedule } from '@/core/repeats';
import { listRecentEntries } from '@/db/queries/entries';
import { createLedger } from '@/db/queries/ledgers';
import { entries } from '@/db/schema/records';
import { useEntitlementStore } from '@/src/store/entitlementStore';
import { updatePreferences } from '@/src/store/preferencesStore';
import { buildEntry } from '@/test/support/testDevice';

import { pickDateTime } from './support/dateTimePicker';
import { fillEditor, openFilledEditor, renderWithEntry, saveEntry, waitForEditorToClose } from './support/entryEditor';
import { pressButton } from './support/pressButton';
import { pressSheetButton } from './support/pressSheetButton';
import { renderApp } from './support/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
}));

/** The rule's first occurrence, on 10 March, is due when the app starts. */
function renderWithRepeat(initialUrl) {
  const schedule = createSchedule('2026-02-10T09:00:00+00:00', { frequency: 'monthly', endDay: null });
  const seedData = (writer, ledgerId) =>
    writer.saveRecords('repeatRule', [{ ...buildEntry(ledgerId, { note: 'Rent' }), ...schedule }]);
  return renderApp({ initialUrl, seedData });
}

test('a double tap on Save stores one entry and plays one haptic', async () => {
  const { db, ledgerId } = await openFilledEditor();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await waitForEditorToClose();

  expect(await listRecentEntries(db, ledgerId)).toMatchObject([{ type: 'expense', amountMinor: 1250 }]);
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test("the platform's pickers set the date and the time", async () => {
  const app = await openFilledEditor();

  await pickDateTime(/^Date:/, new Date(2026, 0, 20, 12));
  await pickDateTime(/^Time:/, new Date(2026, 0, 15, 23, 30));

  expect(await saveEntry(app)).toMatchObject([{ occurredAt: expect.stringMatching(/^2026-01-20T23:30:00/) }]);
});

test("the snackbar's Undo restores a deleted entry", async () => {
  const { db, ledgerId } = await renderWithEntry('/entry/lunch');
  await pressButton('Delete entry');
  await pressSheetButton('Delete');
  await waitFor(() => expect(Snackbar.show).toHaveBeenCalledWith(expect.objectContaining({ text: 'Entry deleted.' })));
  expect(await listRecentEntries(db, ledgerId)).toEqual([]);

  await act(async () => Snackbar.show.mock.lastCall[0].action.onPress());

  await waitFor(async () => expect(await listRecentEntries(db, ledgerId)).toMatchObject([{ note: 'Lunch' }]));
});

test('the editor locks when VIP ends while it is open', async () => {
  await openFilledEditor({
    isVip: true,
    seedData: async (writer) =>
      updatePreferences({ selectedLedgerId: await createLedger(writer, { name: 'Trip', currency: 'USD' }) }),
  });

  await act(async () => useEntitlementStore.setState(FREE_ENTITLEMENT));

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Unlock with VIP' })).toBeOnTheScreen();
});

test('a row of History opens its entry', async () => {
  await renderWithEntry('/history');

  await pressButton(/^Lunch, -\$10\.00/);

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('10.00');
});

test('History of one day adds an entry on that day', async () => {
  const app = await renderApp({ initialUrl: '/history?startDay=2026-03-02&endDay=2026-03-02' });
  await screen.findByText('Nothing was logged on this day.');

  await pressButton('Add an entry on Mar 2');
  await fillEditor();

  expect(await saveEntry(app)).toMatchObject([{ occurredAt: expect.stringMatching(/^2026-03-02/) }]);
});

test('a category with entries can be archived, and is then not offered for new entries', async () => {
  await renderWithEntry('/settings/categories');
  await pressButton('Food');
  await screen.findByText(/can't be deleted/);

  await pressButton('Archive');
  await screen.findByText('Archived');
  await pressButton('Back');
  await pressButton('Add entry');

  await screen.findByRole('radio', { name: 'Transport' });
  expect(screen.queryByRole('radio', { name: 'Food' })).toBeNull();
});

test('an occurrence generated at start can be confirmed', async () => {
  const { db } = await renderWithRepeat('/history');

  await pressButton(/^Rent, /);
  await pressButton('Confirm');

  await waitForEditorToClose();
  expect(await db.select().from(entries)).toMatchObject([{ isAutomatic: false }]);
});

test('a stopped repeat leaves the list', async () => {
  await renderWithRepeat('/settings/repeats');
  await pressButton(/Next on Apr 10, 2026/);

  await pressButton('Stop repeating');
  await pressSheetButton('Stop');

  expect(await screen.findByText(/set them once/)).toBeOnTheScreen();
});

test('a new category is selected after its sheet has disappeared', async () => {
  await renderApp({ initialUrl: '/entry/new' });
  await pressButton('New category');
  await userEvent.type(await screen.findByLabelText('Name'), 'Pets');

  await pressSheetButton('Add category');

  expect(await screen.findByRole('radio', { name: 'Pets', checked: true })).toBeOnTheScreen();
});

if (Platform.OS === 'ios') {
  test('a second sheet is presented after the first has closed', async () => {
    await renderApp({ initialUrl: '/entry/new' });
    await pressButton('Add photo');
    await pressButton('New category');
    expect(screen.queryByLabelText('Name')).toBeNull();

    await pressSheetButton('Close');

    expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
  });
}
