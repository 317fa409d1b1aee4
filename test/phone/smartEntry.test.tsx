import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Linking, ScrollView } from 'react-native';

import { SMART_LIMITS } from '@/core/api/smart';
import { listRecentEntries } from '@/db/queries/entries';
import { DOUBLE_PRESS_INTERVAL_MS } from '@/src/hooks/useIsScreenSettled';
import { createApiClient } from '@/src/services/api/apiClient';
import { useEntitlementStore } from '@/src/store/entitlementStore';
import { createFakeServer } from '@/test/fakeServer/createFakeServer';
import { FAKE_PROOF } from '@/test/fakeServer/fixedData';
import { createTestBilling } from '@/test/support/testBilling';
import { VIP_ENTITLEMENT } from '@/test/support/testDevice';

import {
  fakeRecorder,
  getRecordingPermissionsAsync,
  RECORDING_URI,
  requestRecordingPermissionsAsync,
} from './support/fakeAudio';
import { fileContents } from './support/memoryFileSystem';
import { renderApp } from './support/renderApp';

jest.mock('expo-file-system', () => {
  const fileSystem = jest.requireActual('./support/memoryFileSystem');
  class File extends fileSystem.File {
    bytes = async () => new Uint8Array(fileSystem.fileContents.get(this.uri));
  }
  return { ...fileSystem, File };
});
jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchCameraAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() }, SaveFormat: {} }));

const PICKED_FILE_URI = 'file:///cache/DocumentPicker/copy.csv';

beforeEach(() => fileContents.set(RECORDING_URI, Buffer.from('audio bytes')));

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function renderAsVip(initialUrl: string, serverOptions = {}) {
  const server = createFakeServer(serverOptions);
  const api = createApiClient({ baseUrl: server.url, fetch: server.fetch });
  const billing = createTestBilling({ getEntitlement: async () => ({ ...VIP_ENTITLEMENT, proof: FAKE_PROOF }) });
  const app = await renderApp({ initialUrl, isVip: true, services: { api, billing } });
  const listUploads = () =>
    server.requests.filter(({ path }) => path === '/smart/parse').map(({ body }) => Buffer.from(body).toString());
  return { ...app, server, listUploads };
}

async function pickFile({ buttonName = 'Choose a file', size = 10 } = {}) {
  fileContents.set(PICKED_FILE_URI, Buffer.from('file bytes'));
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: PICKED_FILE_URI, name: 'march.csv', size }] });
  await pressButton(buttonName);
}

const findFirstDraft = () => screen.findByRole('checkbox', { name: /^Corner Bakery/ });

test('the accessibility action of "+" opens the Smart Entry menu', async () => {
  await renderApp();

  fireEvent(await screen.findByRole('button', { name: 'Add entry' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'longpress' },
  });

  expect(await screen.findByText('Scan receipt')).toBeVisible();
});

describe('a statement', () => {
  test('is uploaded, reviewed and saved', async () => {
    const { db, ledgerId, listUploads } = await renderAsVip('/smart/statement');
    await pickFile();
    expect(await screen.findByText('Check whether this is an expense or income.')).toBeOnTheScreen();
    await act(async () => jest.advanceTimersByTime(DOUBLE_PRESS_INTERVAL_MS));

    await pressButton('Save selected');

    await screen.findByRole('button', { name: 'Add entry' });
    const notes = (await listRecentEntries(db, ledgerId)).map(({ note }) => note);
    expect(notes.sort()).toEqual(['Book Exchange', 'Corner Bakery', 'Harbour Ferry (17.00 GBP)']);
    expect(listUploads()).toEqual([expect.stringContaining('file bytes')]);
    expect(fileContents.has(PICKED_FILE_URI)).toBe(false);
  });

  test('over the size limit is refused before the upload', async () => {
    const { listUploads } = await renderAsVip('/smart/statement');

    await pickFile({ size: SMART_LIMITS.maxFileBytes + 1 });

    expect(await screen.findByText(/larger than 20 MB/)).toBeVisible();
    expect(listUploads()).toEqual([]);
  });

  test('that is refused scrolls its message into view', async () => {
    await renderAsVip('/smart/statement');

    await pickFile({ size: SMART_LIMITS.maxFileBytes + 1 });

    await screen.findByText(/larger than 20 MB/);
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: false });
  });

  test('that the server refused is sent again without a second pick', async () => {
    const { server } = await renderAsVip('/smart/statement');
    server.setFailure('server_busy');
    await pickFile();
    await screen.findByText("You're offline — smart entry needs a connection.");
    expect(screen.getByText(/The server is busy/)).toBeVisible();
    server.setFailure(undefined);

    await pressButton('Try again');

    expect(await findFirstDraft()).toBeChecked();
  });

  test('is sent again with a new proof if the cached one has expired', async () => {
    const { server } = await renderAsVip('/smart/statement');
    await waitFor(() => expect(useEntitlementStore.getState().proof).toBe(FAKE_PROOF));
    await act(async () => useEntitlementStore.setState({ proof: 'expired' }));

    await pickFile();

    await findFirstDraft();
    expect(server.requests.flatMap(({ headers }) => headers.get('x-entitlement') ?? [])).toEqual([
      'expired',
      FAKE_PROOF,
    ]);
  });
});

test('clipboard text without a payment is reported with the reason', async () => {
  const skipped = [{ text: 'Your code is 123456', reason: 'verificationCode' }];
  await renderAsVip('/smart/paste', { createParseResult: () => ({ drafts: [], skipped }) });
  getStringAsync.mockResolvedValue('Your code is 123456');
  await pressButton('Paste from clipboard');

  await pressButton('Create drafts');

  await screen.findByText(/No payments were found/);
  await pressButton(/See why/);
  expect(await screen.findByText('A verification code')).toBeOnTheScreen();
});

describe('the camera', () => {
  test('uploads a JPEG, which Review Drafts shows', async () => {
    const saveAsync = async () => ({ uri: 'file:///cache/scan.jpg', base64: btoa('jpeg bytes') });
    const image = { width: 1200, height: 1600, saveAsync, release: jest.fn() };
    ImageManipulator.manipulate.mockReturnValue({ renderAsync: async () => image, release: jest.fn() });
    requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    launchCameraAsync.mockResolvedValue({ assets: [{ uri: 'file:///camera.heic' }] });
    const { listUploads } = await renderAsVip('/smart/receipt');

    await pressButton('Take a photo');

    expect(await screen.findByText(/Compare with the photo/)).toBeOnTheScreen();
    expect(listUploads()).toEqual([expect.stringContaining('jpeg bytes')]);
  });

  test('is explained when denied, and a file can still be read', async () => {
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    await renderAsVip('/smart/receipt');
    await pressButton('Take a photo');
    await screen.findByRole('button', { name: 'Open settings' });

    await pickFile({ buttonName: 'Choose a PDF invoice' });

    expect(await findFirstDraft()).toBeChecked();
  });
});

describe('voice', () => {
  async function fireRecordEvents(...eventNames: string[]) {
    for (const eventName of eventNames) {
      const button = await screen.findByRole('button', { name: /^(Record|Stop recording)$/ });
      await act(async () => fireEvent(button, eventName));
    }
  }

  test.each([
    ['a hold', ['pressIn', 'longPress', 'pressOut']],
    ['two taps', ['pressIn', 'pressOut', 'press', 'pressIn', 'pressOut', 'press']],
    ['two screen reader activations', ['press', 'press']],
  ])('is recorded by %s, uploaded and deleted', async (_gesture, eventNames) => {
    const { listUploads } = await renderAsVip('/smart/voice');

    await fireRecordEvents(...eventNames);

    await findFirstDraft();
    expect(listUploads()).toEqual([expect.stringContaining('audio bytes')]);
    expect(fileContents.has(RECORDING_URI)).toBe(false);
  });

  test('stops at 60 seconds', async () => {
    await renderAsVip('/smart/voice');
    await fireRecordEvents('press');
    await act(async () => jest.advanceTimersByTime(59_000));
    expect(fakeRecorder.stop).not.toHaveBeenCalled();

    await act(async () => jest.advanceTimersByTime(1000));

    expect(fakeRecorder.stop).toHaveBeenCalledTimes(1);
    await findFirstDraft();
  });

  test('asks for a second hold after the permission prompt has interrupted the first', async () => {
    getRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await renderAsVip('/smart/voice');

    await fireRecordEvents('pressIn', 'pressOut');

    expect(await screen.findByText(/The microphone is ready/)).toBeVisible();
    expect(fakeRecorder.record).not.toHaveBeenCalled();
  });

  test('links to the system settings when the microphone is denied', async () => {
    getRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
    requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
    jest.mocked(Linking.openSettings).mockResolvedValue();
    await renderAsVip('/smart/voice');
    await fireRecordEvents('press');

    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('is discarded when the user leaves during the recording', async () => {
    const { listUploads } = await renderAsVip('/smart/voice');
    await fireRecordEvents('press');

    await pressButton('Back');

    await waitFor(() => expect(fileContents.has(RECORDING_URI)).toBe(false));
    expect(listUploads()).toEqual([]);
  });
});
