import { createInstance } from 'i18next';
import { expect, test } from 'vitest';

import { INPUT_ERROR_CODES } from '@/core/api/smart';
import { en } from '@/src/constants/strings/en/catalog';
import { RequestError } from '@/src/services/api/requestError';
import { describeSmartError } from '@/src/utils/smartErrors';

const t = await createInstance().init({ lng: 'en', resources: { en: { translation: en } }, showSupportNotice: false });

const describeCode = (code: string, source?) => describeSmartError(t, new RequestError(code, 'test'), source);

test('each input error has its own message', () => {
  const messages = INPUT_ERROR_CODES.map((code) => describeCode(code).message);

  expect(new Set(messages).size).toBe(INPUT_ERROR_CODES.length);
});

test.each([
  ['file_too_large', '20 MB'],
  ['text_too_long', '100,000 characters'],
  ['too_many_rows', '50,000 rows'],
  ['too_many_pages', '100 pages'],
  ['image_too_large', '50 megapixels'],
  ['audio_too_long', '60 seconds'],
])('%s names its limit and offers no retry', (code, limitText) => {
  expect(describeCode(code)).toEqual({ message: expect.stringContaining(limitText), isRetryable: false });
});

test.each([
  ['timeout', /took too long/],
  ['quota_exceeded', /today's smart entry limit/],
  ['server_busy', /busy/],
  ['code_of_a_newer_server', /had a problem/],
])('%s shows the offline sentence with its reason', (code, reason) => {
  expect(describeCode(code)).toEqual({
    message: en.smart.offline,
    detail: expect.stringMatching(reason),
    isRetryable: true,
  });
});

test('a truncated recording is reported as silence, not as a damaged file', () => {
  expect(describeCode('corrupt_file', 'voice').message).toMatch(/^No speech was heard/);
});
