import { createHash } from 'node:crypto';

import { screen, userEvent } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Linking, Platform } from 'react-native';

import { findAttachmentBytes } from '@/db/queries/attachments';

import { openFilledEditor, renderWithEntry, saveEntry } from './support/entryEditor';
import { pressButton } from './support/pressButton';
import { pressSheetButton } from './support/pressSheetButton';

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
