import { MAX_PHOTO_BYTES } from '@/core/api/media';
import { computeSha256 } from '@/server/hashes';
import { ApiError } from '@/server/http/ApiError';

import { type FakeRoutes, readFilePart } from './fakeHttp';
import { type FakeState, requireAccount } from './fakeState';

const CONTENT_TYPES_BY_SIGNATURE: Record<string, string> = { ffd8ff: 'image/jpeg', '89504e': 'image/png' };

export function createMediaRoutes(state: FakeState): FakeRoutes {
  return {
    async 'POST /media'(request) {
      const { account } = requireAccount(state, request);
      const content = Buffer.from(await readFilePart(request));
      if (content.length > MAX_PHOTO_BYTES) throw new ApiError('file_too_large', 'the photo is too large');
      const contentType = CONTENT_TYPES_BY_SIGNATURE[content.toString('hex', 0, 3)];
      if (!contentType) throw new ApiError('unsupported_media_type', 'the file must be a JPEG or a PNG');

      const attachmentKey = computeSha256(content);
      account.photosByKey[attachmentKey] = { contentType, base64: content.toString('base64') };
      return { attachmentKey };
    },

    'GET /media/:key'(request) {
      const photo = requireAccount(state, request).account.photosByKey[request.path.replace('/media/', '')];
      if (!photo) throw new ApiError('not_found', 'this account has no photo with that key');
      return new Response(Buffer.from(photo.base64, 'base64'), { headers: { 'content-type': photo.contentType } });
    },
  };
}
