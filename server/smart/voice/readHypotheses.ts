import type { ParsedDraft, ParseOptions, ParseResult } from '@/core/api/smart';
import { getDay } from '@/core/calendar/dateTime';

import { createDraft } from '../common/createDraft';
import { parseNote } from '../messages/parseNote';
import { countWords } from '../messages/spans';
import { tokenizeText } from '../messages/tokenizeText';

import { convertSpokenNumbers, hasAmbiguousAmount } from './convertSpokenNumbers';
import type { Hypothesis } from './transcribeSegment';

/** The share of a segment's probability that has to give the same draft. */
const MIN_AGREEMENT = 0.85;
const MIN_LOG_PROBABILITY_PER_WORD = -1;

function parseTranscript(segmentTexts: readonly string[], options: ParseOptions): ParseResult {
  return parseNote(tokenizeText(convertSpokenNumbers(segmentTexts.join(' '), options.currency), options), options);
}

function getDraftKey({ type, amountMinor, currency, occurredAt }: ParsedDraft): string {
  return [type, amountMinor, currency, getDay(occurredAt)].join();
}

function isUnclear({ text, logProbability }: Hypothesis): boolean {
  return hasAmbiguousAmount(text) || logProbability < MIN_LOG_PROBABILITY_PER_WORD * (countWords(text) + 1);
}

/** Returns the drafts that change under another likely hypothesis for one segment. */
function findUncertainDrafts(
  drafts: readonly ParsedDraft[],
  hypotheses: readonly Hypothesis[],
  parseAlternative: (segmentText: string) => ParseResult
): ParsedDraft[] {
  const [best] = hypotheses;
  if (!best) return [];
  // A low-confidence segment supports no draft, which is the same as an empty transcript.
  const alternatives = (isUnclear(best) ? [{ ...best, text: '' }] : hypotheses).map(({ text, score }) => ({
    weight: Math.exp(score - best.score),
    draftKeys: parseAlternative(text).drafts.map(getDraftKey),
  }));
  const sumWeights = (items: typeof alternatives): number => items.reduce((sum, { weight }) => sum + weight, 0);
  return drafts.filter((draft) => {
    const agreeing = alternatives.filter(({ draftKeys }) => draftKeys.includes(getDraftKey(draft)));
    return sumWeights(agreeing) < MIN_AGREEMENT * sumWeights(alternatives);
  });
}

function addTranscriptWarning(draft: ParsedDraft): ParsedDraft {
  const { confidence, warnings } = createDraft({ ...draft, warnings: [...draft.warnings, 'transcript'] });
  return { ...draft, confidence, warnings };
}

/** Reads the entries in each segment's best hypothesis, and warns about those that the other hypotheses contradict. */
export function readHypotheses(hypothesesBySegment: readonly Hypothesis[][], options: ParseOptions): ParseResult {
  const segmentTexts = hypothesesBySegment.map(([best]) => best?.text ?? '');
  const transcript = segmentTexts.join(' ').trim();
  const { drafts, skipped } = parseTranscript(segmentTexts, options);
  const uncertainDrafts = hypothesesBySegment.flatMap((hypotheses, segmentIndex) =>
    findUncertainDrafts(drafts, hypotheses, (text) => parseTranscript(segmentTexts.with(segmentIndex, text), options))
  );

  return {
    drafts: drafts.map((draft) => (uncertainDrafts.includes(draft) ? addTranscriptWarning(draft) : draft)),
    skipped,
    transcript,
  };
}
