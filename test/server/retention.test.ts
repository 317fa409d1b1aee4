import { eq } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { photos, rateLimits, sessions, signInCodes } from '@/server/db/schema';
import { DAY_MS } from '@/server/durations';
import type { SignedInClient } from '@/test/support/apiClient';
import { createEntryRecord, createPng, deleteRecord, editRecord } from '@/test/support/syncRecords';
import { startTestServer } from '@/test/support/testServer';

const server = await startTestServer();
const { clock, database } = server;
let user: SignedInClient;

beforeEach(async () => {
  clock.set(Date.now());
  user = await server.createUser();
});
afterAll(server.close);

async function purgeAfterDays(dayCount: number) {
  clock.advance(dayCount * DAY_MS);
  await server.purge();
}

describe('photos', () => {
  async function countPhotosAfterDays(dayCount: number) {
    await purgeAfterDays(dayCount);
    return database.$count(photos, eq(photos.userId, user.userId));
  }

  async function pushEntryWithPhoto() {
    const record = createEntryRecord(clock.now() - 1, { attachmentKey: await user.uploadPhoto(createPng()) });
    await user.push([record]);
    return record;
  }

  it('stores a repeated upload once', async () => {
    await Promise.all([user.uploadPhoto(createPng()), user.uploadPhoto(createPng())]);
    expect(await countPhotosAfterDays(0)).toBe(1);
  });

  it('purges a photo that no entry refers to after 30 days', async () => {
    await user.uploadPhoto(createPng());
    expect([await countPhotosAfterDays(29), await countPhotosAfterDays(1)]).toEqual([1, 0]);
  });

  it('purges the photo of a deleted entry together with its content', async () => {
    await user.push([deleteRecord(await pushEntryWithPhoto(), clock.now())]);
    expect([await countPhotosAfterDays(29), await countPhotosAfterDays(1)]).toEqual([1, 0]);
  });

  it('keeps a photo that another entry still refers to', async () => {
    await pushEntryWithPhoto();
    await user.push([deleteRecord(await pushEntryWithPhoto(), clock.now())]);
    expect(await countPhotosAfterDays(60)).toBe(1);
  });

  it('keeps a photo for 30 days after an edit removes it', async () => {
    const record = await pushEntryWithPhoto();
    await purgeAfterDays(60);
    await user.push([editRecord(record, clock.now(), { attachmentKey: null })]);
    expect([await countPhotosAfterDays(29), await countPhotosAfterDays(1)]).toEqual([1, 0]);
  });
});

describe('sessions', () => {
  async function getStatusAfterDays(dayCount: number) {
    clock.advance(dayCount * DAY_MS);
    return (await user.send('GET', '/sync/pull')).status;
  }

  it('expires a session after 90 days without use', async () => {
    expect(await getStatusAfterDays(90)).toBe(401);
  });

  it('extends a session that is in use', async () => {
    expect([await getStatusAfterDays(89), await getStatusAfterDays(89)]).toEqual([200, 200]);
  });
});

it('purges a tombstone whose deletedAt is in the future', async () => {
  await user.push([{ ...createEntryRecord(clock.now()), deletedAt: '2999-01-01T00:00:00Z' }]);
  await purgeAfterDays(30);
  expect(await user.pullAll()).toMatchObject([{ data: null }]);
});

it('purges expired sessions, codes and rate limit counters', async () => {
  await user.send('POST', '/auth/otp/request', { email: user.email });
  await purgeAfterDays(1000);
  const rowCounts = await Promise.all([sessions, signInCodes, rateLimits].map((table) => database.$count(table)));
  expect(rowCounts).toEqual([0, 0, 0]);
});
