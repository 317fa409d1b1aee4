import { createHash } from 'node:crypto';

import { beforeEach, expect, it } from 'vitest';

import { MAX_PHOTO_BYTES } from '@/core/api/media';
import { createFormData, readResponse, type SignedInClient } from '@/test/support/apiClient';
import { createEntryRecord, createPng } from '@/test/support/syncRecords';

import { type ContractServer, NOW_MS } from './contractServer';

export function defineMediaTests(server: ContractServer) {
  const photo = createPng();
  let user: SignedInClient;

  beforeEach(async () => {
    user = await server.createUser();
  });

  const uploadFile = (content?: Uint8Array) => readResponse(user.send('POST', '/media', createFormData({}, content)));

  it('uses the SHA-256 of the bytes as the key', async () => {
    expect(await user.uploadPhoto(photo)).toBe(createHash('sha256').update(photo).digest('hex'));
  });

  it('returns the uploaded bytes with the detected type', async () => {
    const response = await user.send('GET', `/media/${await user.uploadPhoto(photo)}`);
    expect(response.headers.get('content-type')).toBe('image/png');
    expect(Buffer.from(await response.arrayBuffer())).toEqual(photo);
  });

  it('hides a photo from another user, even one whose entry refers to it', async () => {
    const attachmentKey = await user.uploadPhoto(photo);
    const otherUser = await server.createUser();
    await otherUser.push([createEntryRecord(NOW_MS, { attachmentKey })]);
    const response = await readResponse(otherUser.send('GET', `/media/${attachmentKey}`));
    expect(response).toMatchObject({ status: 404, code: 'not_found' });
  });

  it('keeps a photo when another account with the same photo is deleted', async () => {
    const attachmentKey = await user.uploadPhoto(photo);
    const otherUser = await server.createUser();
    await otherUser.uploadPhoto(photo);
    await otherUser.send('DELETE', '/account');
    expect((await user.send('HEAD', `/media/${attachmentKey}`)).status).toBe(200);
  });

  it.each(['', '<svg xmlns="http://www.w3.org/2000/svg"/>', '%PDF-1.7'])('rejects the file %j', async (content) => {
    expect(await uploadFile(Buffer.from(content))).toMatchObject({ status: 415, code: 'unsupported_media_type' });
  });

  it('rejects a body without a file', async () => {
    expect(await uploadFile()).toMatchObject({ status: 400, code: 'invalid_request' });
  });

  it('rejects a photo that is one byte over the limit', async () => {
    expect(await uploadFile(createPng(MAX_PHOTO_BYTES + 1))).toMatchObject({ status: 413, code: 'file_too_large' });
  });
}
