import { afterAll, expect, it } from 'vitest';

import { findAttachmentBytes, storeAttachment } from '@/db/queries/attachments';
import { countPendingChanges } from '@/db/sync/state';
import { computeSha256 } from '@/server/hashes';
import type { Interceptor } from '@/test/support/syncDevice';
import { createPng } from '@/test/support/syncRecords';
import { TEST_NOW_MS } from '@/test/support/testDevice';
import { startTestServer } from '@/test/support/testServer';

import { createSyncedPair, syncInOrder } from './syncedAccount';

const PHOTO = { bytes: createPng(), key: computeSha256(createPng()) };

const server = await startTestServer({ now: TEST_NOW_MS });
afterAll(() => server.close());

const failUpload: Interceptor = (url, send) => (url.endsWith('/media') ? Promise.reject(new Error('offline')) : send());

async function createPairWithPhoto() {
  const pair = await createSyncedPair(server);
  await pair.phone.addEntry({ note: 'photo', attachmentKey: PHOTO.key });
  await pair.phone.write((writer) => storeAttachment(writer, PHOTO));
  const readTabletPhoto = async () => Buffer.from((await findAttachmentBytes(pair.tablet.db, PHOTO.key)) ?? []);
  return { ...pair, readTabletPhoto };
}

it('delivers a photo to the other device', async () => {
  const { phone, tablet, readTabletPhoto } = await createPairWithPhoto();
  await syncInOrder(phone, tablet);
  expect(await readTabletPhoto()).toEqual(PHOTO.bytes);
});

it('counts a photo as pending until it is uploaded', async () => {
  const { phone } = await createPairWithPhoto();
  await expect(phone.runSync(failUpload)).rejects.toThrow();
  expect(await countPendingChanges(phone.db)).toMatchObject({ pendingCount: 1 });
});

it('downloads a photo that is uploaded after its entry arrived', async () => {
  const { phone, tablet, readTabletPhoto } = await createPairWithPhoto();
  await expect(phone.runSync(failUpload)).rejects.toThrow();
  await syncInOrder(tablet, phone, tablet);
  expect(await readTabletPhoto()).toEqual(PHOTO.bytes);
});

it('uploads a photo again to a server that lost it', async () => {
  const { phone, tablet, readTabletPhoto } = await createPairWithPhoto();
  const backup = await server.createBackup();
  await phone.runSync();
  await server.restoreBackup(backup);
  await syncInOrder(phone, tablet);
  expect(await readTabletPhoto()).toEqual(PHOTO.bytes);
});

it('completes a sync in which the server refuses a photo', async () => {
  const { phone } = await createPairWithPhoto();
  const bytes = Buffer.from('not an image');
  await phone.write((writer) => storeAttachment(writer, { bytes, key: computeSha256(bytes) }));
  await phone.runSync();
  expect(await countPendingChanges(phone.db)).toMatchObject({ pendingCount: 1 });
});
