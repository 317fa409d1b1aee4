import type { ParseOptions, ParseResult } from '@/core/api/smart';

import { InputError } from '../common/InputError';

import { decodeClip } from './decodeClip';
import { findSpeechSegments } from './findSpeechSegments';
import { readHypotheses } from './readHypotheses';
import { transcribeSegment, type Hypothesis } from './transcribeSegment';

/** Transcribes a clip of English speech and reads the entries in it. Throws InputError for a clip that it cannot use. */
export async function parseVoice(file: Uint8Array, options: ParseOptions): Promise<ParseResult> {
  const hypothesesBySegment: Hypothesis[][] = [];
  for (const segment of findSpeechSegments(await decodeClip(file))) {
    hypothesesBySegment.push(await transcribeSegment(segment));
  }
  const result = readHypotheses(hypothesesBySegment, options);
  if (!result.transcript) throw new InputError('no_speech', 'file contains no speech');
  return result;
}
