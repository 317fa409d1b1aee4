import { SAMPLE_RATE } from '@/server/smart/voice/decodeClip';

export function createSilence(seconds: number) {
  return new Float32Array(seconds * SAMPLE_RATE);
}

export function createTone(seconds: number, frequency = 440, sampleRate = SAMPLE_RATE) {
  return new Float32Array(seconds * sampleRate).map(
    (_, index) => 0.5 * Math.sin((2 * Math.PI * frequency * index) / sampleRate)
  );
}

export function joinSamples(...parts: Float32Array[]) {
  return Float32Array.from(parts.flatMap((part) => [...part]));
}

/** Encodes mono 16-bit PCM. */
export function encodeWav(samples: Float32Array) {
  const data = Buffer.from(Int16Array.from(samples, (sample) => sample * 32_767).buffer);
  const header = Buffer.alloc(44);
  header.write('RIFF');
  header.writeUInt32LE(36 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28); // bytes per second
  header.writeUInt16LE(2, 32); // bytes per frame
  header.writeUInt16LE(16, 34); // bits per sample
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}
