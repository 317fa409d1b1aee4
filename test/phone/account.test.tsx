import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { deleteItemAsync, getItemAsync } from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { AppState } from 'react-native';

import { entries } from '@/db/schema/records';
import { createApiClient } from '@/src/services/api/apiClient';
import { SESSION_KEY } from '@/src/services/auth/storedSession';
import { createFakeServer, type FakeServer } from '@/test/fakeServer/createFakeServer';
import { createEntryRecord, toIsoString } from '@/test/support/syncRecords';
import { buildEntry, TEST_NOW_MS } from '@/test/support/testDevice';

import { renderApp } from './support/renderApp';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
// Only the provider's HTTP endpoints and the app's manifest are replaced. The request and its PKCE are the library's.
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  makeRedirectUri: ({ native }) => native,
  fetchDiscoveryAsync: async () => ({ authorizationEndpoint: 'https://id.example/authorize' }),
  exchangeCodeAsync: async ({ code }) => ({ idToken: code }),
}));

const EMAIL = 'alex@example.com';

beforeEach(() => deleteItemAsync(SESSION_KEY));

async function pressButton(name: string) {
  await userEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
}

async function openSignIn() {
  const server = createFakeServer();
  server.clock.set(TEST_NOW_MS);
  const app = await renderApp({
    initialUrl: '/settings/account',
    services: { api: createApiClient({ baseUrl: server.url, fetch: server.fetch }) },
    seedData: (writer, ledgerId) => writer.saveRecords('entry', [buildEntry(ledgerId, { note: 'Coffee' })]),
  });
  await pressButton('Sign in');
  return { ...app, server };
}

/** The system's autofill puts the whole code into the focused cell. */
async function autofillCode(server: FakeServer) {
  const [firstCell] = await screen.findAllByLabelText('6-digit code');
  fireEvent(firstCell, 'change', { nativeEvent: { text: server.readCode(EMAIL) } });
}

async function submitEmailAndCode(server: FakeServer) {
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), EMAIL);
  await pressButton('Send code');
  await autofillCode(server);
}

function returnToForeground() {
  return act(async () =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active'))
  );
}

async function signInWithCode() {
  const app = await openSignIn();
  await submitEmailAndCode(app.server);
  await screen.findByText('Synced');
  return app;
}

test('signing in uploads the entries of the device', async () => {
  const { server } = await signInWithCode();
  const records = await (await server.signIn(EMAIL)).pullAll();
  expect(records.filter(({ kind }) => kind === 'entry')).toMatchObject([{ data: { note: 'Coffee' } }]);
});

test("a provider's redirect to the app's scheme signs in", async () => {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, redirectUri) => ({
    type: 'success',
    url: `${redirectUri}?code=${EMAIL}&state=${new URL(url).searchParams.get('state')}`,
  }));
  await openSignIn();
  await pressButton('Continue with Example ID');
  expect(await screen.findByText('Synced')).toBeOnTheScreen();
});

test('the token is kept only in the secure store', async () => {
  await signInWithCode();
  const { token } = JSON.parse((await getItemAsync(SESSION_KEY))!);
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(token);
});

test('returning to the foreground pulls new entries', async () => {
  const { server, db, ledgerId } = await signInWithCode();
  await (await server.signIn(EMAIL)).push([createEntryRecord(TEST_NOW_MS, { ledgerId })]);

  await returnToForeground();
  await screen.findByText('Synced');
  expect(await db.$count(entries)).toBe(2);
});

test('a 401 signs out and keeps the data', async () => {
  const { server, db } = await signInWithCode();
  server.setFailure('unauthorized');
  await pressButton('Sync now');

  await screen.findByText(/belongs to alex@example.com/);
  expect(await getItemAsync(SESSION_KEY)).toBeNull();
  expect(await db.$count(entries)).toBe(1);
});

test('a 5xx response is shown, and retried without a press', async () => {
  const { server } = await signInWithCode();
  server.setFailure('database_unavailable');
  await pressButton('Sync now');
  await screen.findByText("Couldn't sync");

  server.setFailure(undefined);
  expect(await screen.findByText('Synced')).toBeOnTheScreen();
});

describe('a new device that signs in to an account without ledgers', () => {
  async function signInFromOnboarding() {
    const server = createFakeServer();
    server.clock.set(TEST_NOW_MS);
    const api = createApiClient({ baseUrl: server.url, fetch: server.fetch });
    await renderApp({ isOnboarded: false, services: { api } });
    await pressButton('I already have an account');
    await submitEmailAndCode(server);
    await screen.findByText("You're signed in. This account has no ledgers yet.");
    return server;
  }

  test('can try another address', async () => {
    await signInFromOnboarding();
    await pressButton('Use a different address');
    expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  });

  test('skips the currency step when a ledger arrives from another device', async () => {
    const server = await signInFromOnboarding();
    await pressButton('Get started');
    const createdAt = toIsoString(TEST_NOW_MS);
    const data = { name: 'Personal', currency: 'EUR', isDefault: true, archived: false, createdAt };
    const otherDevice = await server.signIn(EMAIL);
    await otherDevice.push([{ kind: 'ledger', id: randomUUID(), updatedAt: createdAt, deletedAt: null, data }]);

    await returnToForeground();
    expect(await screen.findByRole('button', { name: 'Create your first goal' })).toBeOnTheScreen();
  });
});

test('a build without a server says that sync is unavailable', async () => {
  await renderApp({ initialUrl: '/settings/account' });
  expect(await screen.findByText("Sync isn't available in this version")).toBeOnTheScreen();
});
