import { expect, it } from 'vitest';

import { readHypotheses } from '@/server/smart/voice/readHypotheses';

import { PASTE_OPTIONS } from '../messages/readPaste';

/** Each argument maps the hypotheses of one segment to their probabilities. */
function readWarnings(...segments: Record<string, number>[]) {
  const hypothesesBySegment = segments.map((segment) =>
    Object.entries(segment).map(([text, probability]) => ({
      text,
      logProbability: Math.log(probability),
      score: Math.log(probability),
    }))
  );
  return readHypotheses(hypothesesBySegment, PASTE_OPTIONS).drafts.map(({ warnings }) => warnings);
}

it('warns when a likely hypothesis has another amount', () => {
  expect(readWarnings({ 'Taxi thirty dollars.': 0.5, 'Taxi thirteen dollars.': 0.3 })).toEqual([['transcript']]);
});

it('does not warn when the other amount is unlikely', () => {
  expect(readWarnings({ 'Taxi thirty dollars.': 0.8, 'Taxi thirteen dollars.': 0.01 })).toEqual([[]]);
});

it('does not warn when the hypotheses differ only in spelling', () => {
  expect(readWarnings({ 'Taxi thirty dollars.': 0.5, 'Taxi $30.': 0.4 })).toEqual([[]]);
});

it('warns when the best hypothesis is itself unlikely', () => {
  expect(readWarnings({ 'Taxi thirty dollars.': 0.001 })).toEqual([['transcript']]);
});

it('warns only about the entry whose hypotheses differ', () => {
  expect(
    readWarnings({ 'Tea two dollars.': 0.9 }, { 'Taxi thirty dollars.': 0.5, 'Taxi thirteen dollars.': 0.3 })
  ).toEqual([[], ['transcript']]);
});

it('reads an entry that a pause interrupts', () => {
  expect(readWarnings({ 'Taxi.': 0.9 }, { 'Thirty dollars.': 0.9 })).toEqual([[]]);
});
