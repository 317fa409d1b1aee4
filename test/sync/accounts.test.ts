import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { afterAll, describe, expect, it, vi } from 'vitest';

import type { SignedInClient } from '@/test/support/apiClient';
import { startTestServer } from '@/test/support/testServer';

import { installApp } from './installedApp';

const POLL_OPTIONS = { timeout: 20_000 };

const server = await startTestServer();
afterAll(() => server.close());

async function listServerNotes(user: SignedInClient) {
  return (await user.pullAll()).flatMap(({ kind, data }) => (kind === 'entry' ? [data?.note] : [])).sort();
}

async function createSignedInApp() {
  const app = await installApp(server.url);
  const user = await server.createUser();
  await app.addEntry('synced');
  await app.signInAndSync(user);
  return { app, user, signInAgain: () => server.signIn(user.email!) };
}

describe('a session', () => {
  it('uploads the data from before the first sign-in', async () => {
    const { user } = await createSignedInApp();
    expect(await listServerNotes(user)).toEqual(['synced']);
  });

  it('syncs a change without a request, also after a restart', async () => {
    const { app, user } = await createSignedInApp();
    await app.restart();
    await app.manager.syncNow();
    await app.addEntry('new');
    await expect.poll(() => listServerNotes(user), POLL_OPTIONS).toEqual(['new', 'synced']);
  });

  it('is discarded if the keychain kept it through a reinstall', async () => {
    const { app } = await createSignedInApp();
    const reinstalledApp = await installApp(server.url, app.secureStorage);
    expect(reinstalledApp.getState().session).toBeNull();
  });

  it('is revoked on the server at sign-out', async () => {
    const { app, user } = await createSignedInApp();
    await app.manager.signOut();
    await expect.poll(async () => (await user.send('GET', '/sync/pull')).status, POLL_OPTIONS).toBe(401);
  });

  it('ends at a 401, and the queue waits for the next sign-in', async () => {
    const { app, user, signInAgain } = await createSignedInApp();
    await user.send('POST', '/auth/sign-out');
    await app.addEntry('queued');
    await app.manager.syncNow();
    await expect.poll(() => app.getState().isSessionExpired, POLL_OPTIONS).toBe(true);

    const newSession = await signInAgain();
    await app.signInAndSync(newSession);
    expect(await listServerNotes(newSession)).toEqual(['queued', 'synced']);
  });
});

describe('signing in as someone else', () => {
  async function signOutWithUnsyncedEntry() {
    const signedInApp = await createSignedInApp();
    await signedInApp.app.manager.signOut();
    await signedInApp.app.addEntry('unsynced');
    return { ...signedInApp, otherUser: await server.createUser() };
  }

  it("neither shows nor uploads the first account's data", async () => {
    const { app, otherUser } = await signOutWithUnsyncedEntry();
    await app.signInAndSync(otherUser);
    await app.restart();
    expect(await app.listVisibleNotes()).toEqual([]);
    expect(await otherUser.pullAll()).toEqual([]);
  });

  it("keeps the first account's queue for its return", async () => {
    const { app, otherUser, signInAgain } = await signOutWithUnsyncedEntry();
    await app.signInAndSync(otherUser);
    await app.addEntry('other');
    await app.manager.signOut();

    const firstUser = await signInAgain();
    await app.signInAndSync(firstUser);
    expect(await listServerNotes(firstUser)).toEqual(['synced', 'unsynced']);
  });

  it('loses nothing if the app is killed before the session is saved', async () => {
    const { app, otherUser, signInAgain } = await signOutWithUnsyncedEntry();
    vi.spyOn(app.secureStorage, 'setItem').mockRejectedValueOnce(new Error('killed'));
    await expect(app.signInAndSync(otherUser)).rejects.toThrow('killed');
    await app.restart();

    await app.signInAndSync(await signInAgain());
    expect(await app.listVisibleNotes()).toEqual(['synced', 'unsynced']);
  });

  it("combines the first account's file with the data that a deleted second account kept", async () => {
    const { app, otherUser, signInAgain } = await signOutWithUnsyncedEntry();
    await app.signInAndSync(otherUser);
    await app.addEntry('kept');
    await app.manager.deleteAccount();

    await app.signInAndSync(await signInAgain());
    expect(await app.listVisibleNotes()).toEqual(['kept', 'synced', 'unsynced']);
  });
});

describe('account deletion', () => {
  it('leaves data that uploads in full to the next account', async () => {
    const { app } = await createSignedInApp();
    await app.manager.deleteAccount();
    const nextUser = await server.createUser();
    await app.signInAndSync(nextUser);
    expect(await listServerNotes(nextUser)).toEqual(['synced']);
  });

  it('keeps the session if the request fails', async () => {
    const { app, user } = await createSignedInApp();
    app.network.isOnline = false;
    await expect(app.manager.deleteAccount()).rejects.toMatchObject({ code: 'network_error' });
    expect(app.getState().session).toMatchObject({ userId: user.userId });
  });

  it('can erase the content from the files', async () => {
    const { app } = await createSignedInApp();
    await app.addEntry('a private note');
    await app.manager.deleteAccount();
    await app.manager.eraseUnownedData();

    const contents = await Promise.all(
      (await readdir(app.directory)).map((name) => readFile(path.join(app.directory, name)))
    );
    expect(Buffer.concat(contents).includes('a private note')).toBe(false);
  });
});

describe('a new account with the address of an earlier one', () => {
  async function recreateAccount() {
    const { app, user, signInAgain } = await createSignedInApp();
    await user.send('DELETE', '/account');
    const newUser = await signInAgain();
    await app.signInAndSync(newUser);
    return { app, newUser };
  }

  it('receives nothing before the user decides', async () => {
    const { newUser } = await recreateAccount();
    expect(await newUser.pullAll()).toEqual([]);
  });

  it('receives the earlier data if the user adds it, also after a restart', async () => {
    const { app, newUser } = await recreateAccount();
    await app.restart();
    await app.manager.resolveEarlierData('add');
    await app.manager.syncNow();
    expect(await listServerNotes(newUser)).toEqual(['synced']);
  });

  it('is not offered the earlier data again after the user erases it', async () => {
    const { app } = await recreateAccount();
    await app.manager.resolveEarlierData('erase');
    await app.restart();
    await app.manager.syncNow();
    expect(app.getState().earlierFileIndexes).toEqual([]);
  });
});
