import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { decodeClip, SAMPLE_RATE } from '@/server/smart/voice/decodeClip';
import { findSpeechSegments } from '@/server/smart/voice/findSpeechSegments';
import { resampleAudio } from '@/server/smart/voice/resampleAudio';

import { createSilence, createTone, joinSamples } from './synthesizeAudio';

function measureSegments(...parts: Float32Array[]) {
  return findSpeechSegments(joinSamples(...parts)).map(({ length }) => Math.round(length / SAMPLE_RATE));
}

function measureResampledPeak(frequency: number) {
  return Math.max(...resampleAudio(createTone(0.1, frequency, 44_100), 44_100, SAMPLE_RATE).subarray(100, -100));
}

describe('findSpeechSegments', () => {
  it('trims the silence around a sound', () => {
    expect(measureSegments(createSilence(3), createTone(1), createSilence(3))).toEqual([1]);
  });

  it('splits at a long pause', () => {
    expect(measureSegments(createTone(1), createSilence(2), createTone(2))).toEqual([1, 2]);
  });

  it('splits long speech at its short pause', () => {
    expect(measureSegments(createSilence(1), createTone(5), createSilence(0.25), createTone(8))).toEqual([5, 8]);
  });

  it('ignores a click', () => {
    expect(measureSegments(createSilence(1), createTone(0.05), createSilence(1))).toEqual([]);
  });
});

describe('resampleAudio', () => {
  it('keeps a frequency that the output rate can hold', () => {
    expect(measureResampledPeak(1000)).toBeCloseTo(0.5, 2);
  });

  it('removes a frequency that the output rate cannot hold', () => {
    expect(measureResampledPeak(12_000)).toBeLessThan(0.01);
  });
});

it('decodes a WAV file from a Buffer at an odd byte offset, as a worker can receive it', async () => {
  const file = readFileSync('test/fixtures/voice/lunch.wav');
  const unalignedFile = Buffer.concat([Buffer.alloc(1), file]).subarray(1);

  expect(await decodeClip(unalignedFile)).toEqual(await decodeClip(file));
});
