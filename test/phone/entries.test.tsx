import { createHash } from 'node:crypto';

import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Linking, Modal, Platform } from 'react-native';
import { Snackbar } from 'react-native-snackbar';

import { FREE_ENTITLEMENT } from '@/core/plans';
import { createSchedule } from '@/core/repeats';
import { findAttachmentBytes } from '@/db/queries/attachments';
import { listRecentEntries } from '@/db/queries/entries';
import { createLedger } from '@/db/queries/ledgers';
import { entries } from '@/db/schema/records';
import { useEntitlementStore } from '@/src/store/entitlementStore';
import { updatePreferences } from '@/src/store/preferencesStore';
import { buildEntry } from '@/test/support/testDevice';

import { pickDateTime } from './support/dateTimePicker';
import { pressButton } from './support/pressButton';
import { renderApp } from './support/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const JPEG_BYTES = Buffer.from([255, 216, 255, 217]);
const CAMERA_RESULT = { canceled: false, assets: [{ uri: 'file:///camera.heic' }] };

function findVisibleModal() {
  return screen.UNSAFE_queryAllByType(Modal).find(({ props }) => props.visible);
}

/** Presses a button that closes its sheet. On iOS the native modal then reports that it has disappeared. */
async function pressSheetButton(name) {
  const modal = findVisibleModal();
  await pressButton(name);
  await waitFor(() => expect(findVisibleModal() === modal).toBe(false));
  if (Platform.OS === 'ios') await act(async () => modal.props.onDismiss());
}

async function fillEditor() {
  await userEvent.type(await screen.findByLabelText('Amount'), '12.5');
  await userEvent.press(await screen.findByRole('radio', { name: 'Food' }));
}

async function openFilledEditor(options = {}) {
  const app = await renderApp({ initialUrl: '/entry/new', ...options });
  await fillEditor();
  return app;
}

function renderWithEntry(initialUrl, overrides = {}) {
  const seedData = (writer, ledgerId) =>
    writer.saveRecords('entry', [buildEntry(ledgerId, { id: 'lunch', note: 'Lunch', ...overrides })]);
  return renderApp({ initialUrl, seedData });
}

/** The rule's first occurrence, on 10 March, is due when the app starts. */
function renderWithRepeat(initialUrl) {
  const schedule = createSchedule('2026-02-10T09:00:00+00:00', { frequency: 'monthly', endDay: null });
  const seedData = (writer, ledgerId) =>
    writer.saveRecords('repeatRule', [{ ...buildEntry(ledgerId, { note: 'Rent' }), ...schedule }]);
  return renderApp({ initialUrl, seedData });
}

async function waitForEditorToClose() {
  await waitFor(() => expect(screen.queryByLabelText('Amount')).not.toBeOnTheScreen());
}

async function saveEntry({ db, ledgerId }) {
  await pressButton('Save');
  await waitForEditorToClose();
  return listRecentEntries(db, ledgerId);
}

function mockDecodedImage() {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///photo.jpg', base64: JPEG_BYTES.toString('base64') }));
  const image = { width: 800, height: 600, saveAsync, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: async () => image, release: jest.fn() });
  return image;
}

async function takePhoto({ granted }) {
  requestCameraPermissionsAsync.mockResolvedValue({ granted });
  launchCameraAsync.mockResolvedValue(CAMERA_RESULT);
  await pressButton('Add photo');
  await pressSheetButton('Take a photo');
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

test('a camera photo is stored as a JPEG under its SHA-256', async () => {
  const { saveAsync } = mockDecodedImage();
  const app = await openFilledEditor();

  await takePhoto({ granted: true });
  await screen.findByRole('button', { name: 'View photo' });
  const [{ attachmentKey }] = await saveEntry(app);

  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(attachmentKey).toBe(createHash('sha256').update(JPEG_BYTES).digest('hex'));
  expect(Buffer.from(await findAttachmentBytes(app.db, attachmentKey))).toEqual(JPEG_BYTES);
});

test('a photo that cannot be decoded gets a message at its field', async () => {
  ImageManipulator.manipulate.mockReturnValue({ renderAsync: () => Promise.reject(new Error('corrupt image')) });
  await openFilledEditor();

  await takePhoto({ granted: true });

  expect(await screen.findByText("That photo couldn't be opened. Try another one.")).toBeOnTheScreen();
});

test('a denied camera gets an explanation and a link to the system settings', async () => {
  jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openFilledEditor();

  await takePhoto({ granted: false });
  await screen.findByText(/needs the camera/);
  await pressButton('Open settings');

  expect(Linking.openSettings).toHaveBeenCalled();
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('an edit keeps a photo that sync has not delivered yet', async () => {
  const attachmentKey = 'a'.repeat(64);
  const app = await renderWithEntry('/entry/lunch', { attachmentKey });
  await screen.findByText(/This photo hasn't arrived yet/);

  await userEvent.type(screen.getByLabelText('Note'), '!');

  expect(await saveEntry(app)).toMatchObject([{ note: 'Lunch!', attachmentKey }]);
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

if (Platform.OS === 'android') {
  describe('when Android ends the app while the camera is open', () => {
    async function restartDuringCamera(app, { pendingResult = null, buttonName = 'Add photo' } = {}) {
      requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
      launchCameraAsync.mockReturnValue(new Promise(() => undefined));
      getPendingResultAsync.mockResolvedValue(pendingResult);
      await pressButton(buttonName);
      await pressSheetButton('Take a photo');
      await app.restartApp();
      await screen.findByRole('button', { name: 'Save', disabled: false });
    }

    test('a new entry reopens with its values', async () => {
      const app = await openFilledEditor();

      await restartDuringCamera(app);

      expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12.5');
      expect(await screen.findByRole('radio', { name: 'Food' })).toBeChecked();
    });

    test('a saved entry reopens with its changes', async () => {
      const app = await renderWithEntry('/entry/lunch');
      await userEvent.type(await screen.findByLabelText('Note'), '!');

      await restartDuringCamera(app);

      expect(await saveEntry(app)).toMatchObject([{ id: 'lunch', note: 'Lunch!' }]);
    });

    test('leaving the reopened editor needs a confirmation', async () => {
      await restartDuringCamera(await openFilledEditor());

      await pressButton('Back');

      expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
    });

    test("the picker's pending photo is attached", async () => {
      mockDecodedImage();
      const app = await openFilledEditor();

      await restartDuringCamera(app, { pendingResult: CAMERA_RESULT });
      await screen.findByRole('button', { name: 'View photo' });
      const [{ attachmentKey }] = await saveEntry(app);

      expect(Buffer.from(await findAttachmentBytes(app.db, attachmentKey))).toEqual(JPEG_BYTES);
    });

    test('the key of an earlier, unsaved photo is not restored', async () => {
      mockDecodedImage();
      const app = await openFilledEditor();
      await takePhoto({ granted: true });

      await restartDuringCamera(app, { buttonName: 'Replace photo' });

      expect(await saveEntry(app)).toMatchObject([{ attachmentKey: null }]);
    });

    test('the editor reopens only once', async () => {
      const app = await openFilledEditor();
      await restartDuringCamera(app);

      await app.restartApp();

      expect(await screen.findByRole('button', { name: 'Add entry' })).toBeOnTheScreen();
    });
  });

  test('the editor does not reopen after a restart if the camera had returned', async () => {
    mockDecodedImage();
    const app = await openFilledEditor();
    await takePhoto({ granted: true });
    await screen.findByRole('button', { name: 'View photo' });

    await app.restartApp();

    expect(await screen.findByRole('button', { name: 'Add entry' })).toBeOnTheScreen();
  });
}
