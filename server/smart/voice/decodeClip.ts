import { SMART_LIMITS } from '@/core/api/smart';
import { decodeChunked, type AudioData } from 'audio-decode';
import { fileTypeFromBuffer } from 'file-type';

import { InputError } from '../common/InputError';

import { resampleAudio } from './resampleAudio';

type AudioFormat = Parameters<typeof decodeChunked>[1];

/** The sample rate that the speech model expects, in hertz. */
export const SAMPLE_RATE = 16_000;

// A recorder that is stopped at the limit delivers slightly more.
const MAX_CLIP_SECONDS = SMART_LIMITS.maxAudioSeconds + 5;
// Small, because a few kilobytes of compressed silence decode to many seconds.
const CHUNK_BYTES = 16 * 1024;

const FORMATS_BY_EXTENSION: Readonly<Record<string, AudioFormat>> = {
  wav: 'wav',
  m4a: 'm4a',
  mp4: 'm4a',
  '3gp': 'm4a',
  aac: 'aac',
  webm: 'webm',
  opus: 'opus',
  mp3: 'mp3',
};

function assertDuration(seconds: number): void {
  if (seconds > MAX_CLIP_SECONDS) {
    throw new InputError('audio_too_long', `file has more than ${SMART_LIMITS.maxAudioSeconds} seconds of audio`);
  }
}

async function detectFormat(file: Uint8Array): Promise<AudioFormat> {
  const format = FORMATS_BY_EXTENSION[(await fileTypeFromBuffer(file))?.ext ?? ''];
  if (!format) throw new InputError('unsupported_file', 'file is not WAV, M4A, AAC, WebM, Opus or MP3 audio');
  return format;
}

/** Returns the seconds that the movie header box states, or 0 for a fragmented file, which states none. */
function readMp4Duration(file: Uint8Array): number {
  const bytes = Buffer.from(file.buffer, file.byteOffset, file.length);
  const header = bytes.subarray(bytes.lastIndexOf('mvhd'));
  const hasLongFields = header.readUInt8(4) === 1;
  return hasLongFields
    ? Number(header.readBigInt64BE(28)) / header.readUInt32BE(24)
    : header.readInt32BE(20) / header.readUInt32BE(16);
}

async function* readChunks(file: Uint8Array, format: AudioFormat): AsyncGenerator<Uint8Array> {
  // Phones write the MP4 sample index last, so the decoder emits the whole clip at once, whatever the chunk size.
  const statedSeconds = format === 'm4a' ? readMp4Duration(file) : 0;
  assertDuration(statedSeconds);
  const chunkBytes = statedSeconds > 0 ? file.length : CHUNK_BYTES;
  for (let offset = 0; offset < file.length; offset += chunkBytes) {
    // The WAV decoder aligns samples with `slice`, which copies a Uint8Array but not a Buffer.
    yield new Uint8Array(file.subarray(offset, offset + chunkBytes));
  }
}

/** Stops at the duration limit. The samples are counted because a browser's WebM states no duration. */
async function decodeBlocks(file: Uint8Array): Promise<AudioData[]> {
  const format = await detectFormat(file);
  const blocks: AudioData[] = [];
  let seconds = 0;
  for await (const block of decodeChunked(readChunks(file, format), format)) {
    seconds += countFrames(block) / block.sampleRate;
    assertDuration(seconds);
    blocks.push(block);
  }
  return blocks;
}

function countFrames({ channelData }: AudioData): number {
  return channelData[0]?.length ?? 0;
}

function mixToMono(blocks: readonly AudioData[]): Float32Array {
  const samples = new Float32Array(blocks.reduce((frameCount, block) => frameCount + countFrames(block), 0));
  let offset = 0;
  for (const block of blocks) {
    for (const channel of block.channelData) {
      channel.forEach((sample, index) => {
        samples[offset + index] = (samples[offset + index] ?? 0) + sample / block.channelData.length;
      });
    }
    offset += countFrames(block);
  }
  return samples;
}

/** Decodes an audio file to mono samples at SAMPLE_RATE. */
export async function decodeClip(file: Uint8Array): Promise<Float32Array> {
  const blocks = await decodeBlocks(file).catch((error: unknown) => {
    throw error instanceof InputError ? error : new InputError('corrupt_file', 'file cannot be decoded as audio');
  });
  return resampleAudio(mixToMono(blocks), blocks[0]?.sampleRate ?? SAMPLE_RATE, SAMPLE_RATE);
}
