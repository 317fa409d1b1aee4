import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { InputError } from '@/server/smart/common/InputError';
import { decodeClip } from '@/server/smart/voice/decodeClip';
import { parseVoice } from '@/server/smart/voice/parseVoice';

import { PASTE_OPTIONS } from '../messages/readPaste';

import { createSilence, createTone, encodeWav, joinSamples } from './synthesizeAudio';

function readFixture(name: string) {
  return readFileSync(new URL(`../../fixtures/voice/${name}`, import.meta.url));
}

function readClip(file: Uint8Array) {
  return parseVoice(file, { ...PASTE_OPTIONS, source: 'voice' });
}

describe('speech', () => {
  it('reads the amount, the day and the transcript of a WAV clip', async () => {
    expect(await readClip(readFixture('lunch.wav'))).toMatchObject({
      drafts: [
        {
          type: 'expense',
          amountMinor: 1420,
          occurredAt: '2026-06-16T12:00:00-04:00',
          categoryKey: 'food',
          warnings: [],
        },
      ],
      transcript: expect.stringMatching(/^lunch yesterday/i),
    });
  });

  it('reads income from stereo AAC', async () => {
    expect((await readClip(readFixture('bonus.m4a'))).drafts).toMatchObject([{ type: 'income', amountMinor: 30_000 }]);
  });

  it("reads two entries from Chromium's WebM", async () => {
    expect((await readClip(readFixture('two-entries.webm'))).drafts).toMatchObject([
      { amountMinor: 700 },
      { amountMinor: 2600 },
    ]);
  });

  it('reads quiet speech between long silences', async () => {
    const [lunch, bonus] = await Promise.all([
      decodeClip(readFixture('lunch.wav')),
      decodeClip(readFixture('bonus.m4a')),
    ]);
    const samples = joinSamples(createSilence(4), lunch, createSilence(4), bonus, createSilence(4));
    const { drafts } = await readClip(encodeWav(samples.map((sample) => sample / 10)));
    expect(drafts).toMatchObject([{ amountMinor: 1420 }, { amountMinor: 30_000 }]);
  });
});

describe('unusable clips', () => {
  it.each([
    ['silence', 'no_speech', encodeWav(createSilence(2))],
    ['a steady hum', 'no_speech', encodeWav(createTone(2, 100))],
    ['a clip of 10 ms', 'no_speech', encodeWav(createTone(0.01))],
    ['a long WAV clip', 'audio_too_long', encodeWav(createSilence(70))],
    ['a long M4A clip', 'audio_too_long', readFixture('ninety-seconds.m4a')],
    ['a long WebM clip that states no duration', 'audio_too_long', readFixture('ninety-seconds.webm')],
    ['a truncated M4A clip', 'corrupt_file', readFixture('bonus.m4a').subarray(0, 4000)],
    ['a text file', 'unsupported_file', Buffer.from('lunch 14.20')],
  ])('rejects %s with %s', async (_, code, file) => {
    await expect(readClip(file)).rejects.toMatchObject({ code });
  });

  it('decodes a damaged clip or rejects it with an InputError', async () => {
    const fixtureName = fc.constantFrom('lunch.wav', 'bonus.m4a', 'two-entries.webm');
    // Headers and indexes are at the start and at the end of a file.
    const edits = fc.array(fc.tuple(fc.oneof(fc.nat(200), fc.integer({ min: -1400, max: -1 })), fc.nat(255)), {
      minLength: 1,
    });
    await fc.assert(
      fc.asyncProperty(fixtureName, edits, async (name, byteEdits) => {
        const file = readFixture(name);
        for (const [offset, value] of byteEdits) file[(offset + file.length) % file.length] = value;
        const outcome = await decodeClip(file).catch((error: unknown) => error);
        expect(outcome).toSatisfy((value) => value instanceof Float32Array || value instanceof InputError);
      }),
      { seed: 1, numRuns: 20 }
    );
  });
});
