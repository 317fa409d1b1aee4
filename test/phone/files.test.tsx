import { readFileSync } from 'node:fs';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { previewBackup } from '@/db/backup/previewBackup';
import { listLedgers } from '@/db/queries/ledgers';
import { openBackupBytes } from '@/test/support/backupFiles';
import { buildEntry } from '@/test/support/testDevice';

import { fileContents } from './support/memoryFileSystem';
import { pressButton } from './support/pressButton';
import { renderApp } from './support/renderApp';

jest.mock('expo-file-system', () => jest.requireActual('./support/memoryFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
// The promise stays pending, as it does on iOS after a cancelled destination.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(() => new Promise(() => undefined)) }));

const PICKED_FILE_URI = 'file:///cache/DocumentPicker/copy.dreamward';

beforeEach(() => fileContents.clear());

function seedData(writer, ledgerId) {
  return writer.saveRecords('entry', [buildEntry(ledgerId, { note: 'Café' })]);
}

async function waitForSharedFile() {
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, options] = jest.mocked(shareAsync).mock.calls[0];
  return { uri, mimeType: options.mimeType, content: fileContents.get(uri) };
}

async function pickBackupFixture() {
  fileContents.set(PICKED_FILE_URI, readFileSync('test/fixtures/backup-v1.dreamward'));
  const assets = [{ uri: PICKED_FILE_URI, name: 'backup.dreamward', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  await pressButton('Choose a backup file');
  await screen.findByText('In this backup');
}

test('Export shares a CSV file', async () => {
  await renderApp({ initialUrl: '/settings', seedData });

  await pressButton(/Export as CSV/);

  const { uri, mimeType, content } = await waitForSharedFile();
  expect(uri).toMatch(/\/Dreamward-Personal-2026-03-\d\d\.csv$/);
  expect(mimeType).toBe('text/csv');
  expect(content.toString()).toContain('Expense,"Food",-10.00,USD,"Café"');
});

test('Create backup shares a valid backup file', async () => {
  const { db } = await renderApp({ initialUrl: '/settings/backup', seedData });

  await pressButton('Create backup');

  await screen.findByText(/The backup file is ready/);
  const { content } = await waitForSharedFile();
  expect(await previewBackup(db, openBackupBytes(content))).toMatchObject({ ledgers: [{ entryCount: 1 }] });
});

test('a picked backup is restored', async () => {
  const { db } = await renderApp({ initialUrl: '/settings/backup' });
  await pickBackupFixture();

  await pressButton('Restore backup');

  await screen.findByText('The backup was restored.');
  expect(await listLedgers(db)).toMatchObject([{ name: 'Personal' }, { name: '旅行' }]);
});

test('leaving the preview deletes the copy that the picker made', async () => {
  await renderApp({ initialUrl: '/settings/backup' });
  await pickBackupFixture();

  // `userEvent` advances timers outside `act`, where the mutation's reset would update the navigator.
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  await screen.findByText('Choose a backup file');
  expect(fileContents.has(PICKED_FILE_URI)).toBe(false);
});

test('cancelling the picker shows no error', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  await renderApp({ initialUrl: '/settings/backup' });

  await pressButton('Choose a backup file');

  await screen.findByRole('button', { name: 'Choose a backup file', disabled: false });
  expect(getDocumentAsync).toHaveBeenCalled();
  expect(screen.queryByText('Nothing on this device was changed.')).toBeNull();
});
