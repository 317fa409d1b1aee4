import tokenizer from 'llama-tokenizer-js';

import { SAMPLE_RATE } from './decodeClip';
import { scoreWording } from './scoreWording';
import { END_TOKEN_ID, startDecoding, type Continuation } from './speechModel';

export interface Hypothesis {
  text: string;
  /** The model's natural log probability of the text. */
  logProbability: number;
  /** `logProbability` adjusted by `scoreWording`. */
  score: number;
}

type Candidate = Hypothesis & Continuation;

const BEAM_WIDTH = 6;
const MAX_HYPOTHESIS_COUNT = 12;
const MAX_TOKENS_PER_SECOND = 8;
const MIN_CHARACTERS_PER_SECOND = 4;
const MAX_CONTINUATION_COUNT = 30;
// A token or a hypothesis this far below the best one, in log probability, is discarded.
const TOKEN_MARGIN = 8;
const HYPOTHESIS_MARGIN = 6;

/** The text of each token that can occur in an English entry, by token id. */
const TOKEN_TEXTS = tokenizer.vocabById.map((piece, tokenId) => {
  if (tokenId === END_TOKEN_ID) return ' ';
  return /^▁?[a-z\d$£€.,:'?-]*$/i.test(piece) ? piece.replace('▁', ' ') : undefined;
});

function listLikelyTokens(logits: Float32Array): { tokenId: number; logProbability: number }[] {
  // Index loops, because this runs over the whole vocabulary for every row of every step.
  let maxLogit = -Infinity;
  for (let tokenId = 0; tokenId < logits.length; tokenId += 1)
    maxLogit = Math.max(maxLogit, logits[tokenId] ?? -Infinity);
  const tokens: { tokenId: number; weight: number }[] = [];
  for (let tokenId = 0; tokenId < logits.length; tokenId += 1) {
    const difference = (logits[tokenId] ?? -Infinity) - maxLogit;
    if (difference > -TOKEN_MARGIN) tokens.push({ tokenId, weight: Math.exp(difference) });
  }
  const totalWeight = tokens.reduce((sum, { weight }) => sum + weight, 0);
  return tokens
    .sort((a, b) => b.weight - a.weight)
    .slice(0, MAX_CONTINUATION_COUNT)
    .map(({ tokenId, weight }) => ({ tokenId, logProbability: Math.log(weight / totalWeight) }));
}

function extendHypothesis(
  hypothesis: Hypothesis,
  rowIndex: number,
  logits: Float32Array,
  minTextLength: number
): Candidate[] {
  return listLikelyTokens(logits).flatMap(({ tokenId, logProbability: tokenLogProbability }) => {
    const tokenText = TOKEN_TEXTS[tokenId];
    if (tokenText === undefined || (tokenId === END_TOKEN_ID && hypothesis.text.length < minTextLength)) return [];
    const text = hypothesis.text + tokenText;
    const logProbability = hypothesis.logProbability + tokenLogProbability;
    return { text, logProbability, score: logProbability + scoreWording(text), rowIndex, tokenId };
  });
}

/** Keeps the best of the candidates that differ only in case and commas, so that the beam holds real alternatives. */
function selectBeam(candidates: readonly Candidate[]): Candidate[] {
  const beam = new Map<string, Candidate>();
  for (const candidate of candidates.toSorted((a, b) => b.score - a.score)) {
    const key = candidate.text.toLowerCase().replace(/[,.]? |-(?=.)/g, ' ');
    if (!beam.has(key) && beam.size < BEAM_WIDTH) beam.set(key, candidate);
  }
  return [...beam.values()];
}

/** Transcribes one speech segment by beam search, and returns the hypotheses from the best to the worst. */
export async function transcribeSegment(samples: Float32Array): Promise<Hypothesis[]> {
  const seconds = samples.length / SAMPLE_RATE;
  const maxTokenCount = MAX_TOKENS_PER_SECOND * (seconds + 1);
  // In noise, the model prefers to end at once or after one word.
  const minTextLength = MIN_CHARACTERS_PER_SECOND * seconds;
  const finished: Hypothesis[] = [];
  let state = await startDecoding(samples);
  let beam: Hypothesis[] = [{ text: '', logProbability: 0, score: 0 }];

  for (let tokenCount = 0; tokenCount < maxTokenCount; tokenCount += 1) {
    const candidates = state.logits.flatMap((logits, rowIndex) =>
      beam[rowIndex] ? extendHypothesis(beam[rowIndex], rowIndex, logits, minTextLength) : []
    );
    const minScore = Math.max(...[...candidates, ...finished].map(({ score }) => score)) - HYPOTHESIS_MARGIN;
    const likelyCandidates = candidates.filter(({ score }) => score > minScore);
    finished.push(...likelyCandidates.filter(({ tokenId }) => tokenId === END_TOKEN_ID));

    const nextBeam = selectBeam(likelyCandidates.filter(({ tokenId }) => tokenId !== END_TOKEN_ID));
    if (nextBeam.length === 0) break;
    state = await state.advance(nextBeam);
    beam = nextBeam;
  }
  return (finished.length > 0 ? finished : beam)
    .map((hypothesis) => ({ ...hypothesis, text: hypothesis.text.trim() }))
    .sort((a, b) => b.score - a.score)
    .slice(0, MAX_HYPOTHESIS_COUNT);
}
