import type { Image } from 'paddleocr';

import { detectLines } from './detectLines';
import type { OcrEngine } from './engine';
import { normalizeAxisAngle, type LineRegion } from './geometry';
import { recognizeLine } from './recognizeLine';

/** The second size is tried only if no line was legible at the first, as with very small print. */
const PREVIEW_PIXEL_COUNTS = [500_000, 1_800_000];

const SAMPLE_COUNT = 10;
const MIN_SAMPLE_ASPECT_RATIO = 2;
const MAX_SAMPLE_ASPECT_RATIO = 6;
const MIN_LEGIBLE_CONFIDENCE = 0.8;
const MIN_LEGIBLE_LENGTH = 3;

/** The score at which a direction is accepted without reading the remaining samples. */
const DECISIVE_SCORE = 0.6;

/** Lines within this many degrees of each other have the same direction. */
const ANGLE_TOLERANCE = 20;

interface DirectionVote {
  angle: number;
  score: number;
}

function alignWithLongSide(region: LineRegion): LineRegion {
  const { center, width, height, angle } = region;
  return width >= height ? region : { center, width: height, height: width, angle: angle + 90 };
}

/** Returns evenly spaced lines, each shortened to its middle, because the time to read a line grows with its length. */
function selectSamples(lines: LineRegion[]): LineRegion[] {
  const longLines = lines.filter(({ width, height }) => width >= MIN_SAMPLE_ASPECT_RATIO * height);
  const step = Math.ceil(longLines.length / SAMPLE_COUNT);
  return longLines
    .filter((_, index) => index % step === 0)
    .map((line) => ({ ...line, width: Math.min(line.width, MAX_SAMPLE_ASPECT_RATIO * line.height) }));
}

/** Reads `sample` in both directions. The recognizer is less confident of inverted text. */
async function voteOnDirection(engine: OcrEngine, image: Image, sample: LineRegion): Promise<DirectionVote | null> {
  const forward = await recognizeLine(engine, image, sample);
  const backward = await recognizeLine(engine, image, { ...sample, angle: sample.angle + 180 });
  const isForward = forward.confidence >= backward.confidence;
  const { text, confidence } = isForward ? forward : backward;
  if (confidence < MIN_LEGIBLE_CONFIDENCE || text.length < MIN_LEGIBLE_LENGTH) {
    return null;
  }
  return { angle: sample.angle + (isForward ? 0 : 180), score: Math.abs(forward.confidence - backward.confidence) };
}

function isSameDirection(first: number, second: number): boolean {
  const difference = first - second;
  return Math.abs(difference - 360 * Math.round(difference / 360)) <= ANGLE_TOLERANCE;
}

async function findReadingAngle(engine: OcrEngine, image: Image, lines: LineRegion[]): Promise<number | undefined> {
  const votes: DirectionVote[] = [];
  let best: DirectionVote | undefined;
  for (const sample of selectSamples(lines)) {
    const vote = await voteOnDirection(engine, image, sample);
    if (!vote) {
      continue;
    }
    votes.push(vote);
    const agreeingVotes = votes.filter(({ angle }) => isSameDirection(angle, vote.angle));
    const score = agreeingVotes.reduce((sum, agreeingVote) => sum + agreeingVote.score, 0);
    if (!best || score > best.score) {
      best = { angle: vote.angle, score };
    }
    if (score >= DECISIVE_SCORE && agreeingVotes.length > 1) {
      break;
    }
  }
  return best?.angle;
}

/** Returns the approximate lines of the main text in `image`, each with its angle in the direction of reading. */
export async function findTextLayout(engine: OcrEngine, image: Image): Promise<LineRegion[]> {
  for (const pixelCount of PREVIEW_PIXEL_COUNTS) {
    const lines = (await detectLines(engine, image, pixelCount)).map(alignWithLongSide);
    const readingAngle = await findReadingAngle(engine, image, lines);
    if (readingAngle !== undefined) {
      return lines
        .map((line) => ({ ...line, angle: readingAngle + normalizeAxisAngle(line.angle - readingAngle) }))
        .filter(({ angle }) => isSameDirection(angle, readingAngle));
    }
  }
  return [];
}
