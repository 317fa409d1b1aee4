import { SAMPLE_RATE } from './decodeClip';

/** A half-open range of frame indexes. */
interface FrameRange {
  start: number;
  end: number;
}

const FRAMES_PER_SECOND = 50;
const FRAME_LENGTH = SAMPLE_RATE / FRAMES_PER_SECOND;
const MIN_SPEECH_FRAMES = 0.2 * FRAMES_PER_SECOND;
const MIN_PAUSE_FRAMES = 0.8 * FRAMES_PER_SECOND;
const MARGIN_FRAMES = 0.2 * FRAMES_PER_SECOND;
// The model repeats itself on longer input.
const MAX_SEGMENT_FRAMES = 9 * FRAMES_PER_SECOND;
const MIN_SPEECH_LEVEL = 0.002;
const NORMALIZED_PEAK = 0.7;

/** Returns the root mean square of each frame. */
function measureLevels(samples: Float32Array): Float32Array {
  return new Float32Array(Math.floor(samples.length / FRAME_LENGTH)).map((_, frameIndex) => {
    const frame = samples.subarray(frameIndex * FRAME_LENGTH, (frameIndex + 1) * FRAME_LENGTH);
    return Math.sqrt(frame.reduce((sum, sample) => sum + sample * sample, 0) / FRAME_LENGTH);
  });
}

/** The threshold is relative to the clip's noise floor, so steady noise of any volume is not speech. */
function computeSpeechThreshold(levels: Float32Array): number {
  const sortedLevels = levels.toSorted();
  const noiseLevel = sortedLevels[Math.floor(levels.length * 0.05)] ?? 0;
  const speechLevel = sortedLevels.at(-MIN_SPEECH_FRAMES) ?? 0;
  return Math.max(MIN_SPEECH_LEVEL, noiseLevel * 2, speechLevel * 0.08);
}

function findSpeechRanges(levels: Float32Array): FrameRange[] {
  const threshold = computeSpeechThreshold(levels);
  const ranges: FrameRange[] = [];
  levels.forEach((level, frameIndex) => {
    if (!(level > threshold)) return;
    const lastRange = ranges.at(-1);
    if (lastRange && frameIndex - lastRange.end < MIN_PAUSE_FRAMES) lastRange.end = frameIndex + 1;
    else ranges.push({ start: frameIndex, end: frameIndex + 1 });
  });
  return ranges
    .filter(
      ({ start, end }) => levels.subarray(start, end).filter((level) => level > threshold).length >= MIN_SPEECH_FRAMES
    )
    .map(({ start, end }) => ({ start: Math.max(0, start - MARGIN_FRAMES), end: end + MARGIN_FRAMES }));
}

/** Splits `range` at the quietest window of its middle half until every part fits the model. */
function splitLongRange(range: FrameRange, levels: Float32Array): FrameRange[] {
  const { start, end } = range;
  if (end - start <= MAX_SEGMENT_FRAMES) return [range];
  const quarter = Math.floor((end - start) / 4);
  const windowLevels = Array.from({ length: 2 * quarter }, (_, offset) =>
    levels.subarray(start + quarter + offset, start + quarter + offset + MARGIN_FRAMES).reduce((a, b) => a + b, 0)
  );
  const splitIndex = start + quarter + windowLevels.indexOf(Math.min(...windowLevels)) + MARGIN_FRAMES / 2;
  return [...splitLongRange({ start, end: splitIndex }, levels), ...splitLongRange({ start: splitIndex, end }, levels)];
}

function normalizeVolume(samples: Float32Array): Float32Array {
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return samples.map((sample) => (sample * NORMALIZED_PEAK) / peak);
}

/** Returns the spoken parts of a clip. The model transcribes nothing when silence surrounds the speech. */
export function findSpeechSegments(samples: Float32Array): Float32Array[] {
  const levels = measureLevels(samples);
  return findSpeechRanges(levels)
    .flatMap((range) => splitLongRange(range, levels))
    .map(({ start, end }) => normalizeVolume(samples.subarray(start * FRAME_LENGTH, end * FRAME_LENGTH)));
}
