import type { EntryType } from '@/core/records/fields';

import { createKeywordClassifier } from '../../common/text';
import { DIRECTION_FLAGS, DIRECTION_LETTER_PAIRS } from '../../vocabulary/statementDirections';
import { countWhere, findMaxBy, getFraction, memoize } from '../collections';

import type { Column } from './profileColumns';

export type DirectionFlag = EntryType | 'neutral';

export interface FlagColumn {
  index: number;
  parseFlag: (cell: string) => DirectionFlag | null;
}

const MAX_SAMPLE_COUNT = 100;
const MAX_FLAG_LENGTH = 16;
const NEUTRAL_SYMBOL = '/';

const findFlagWord = createKeywordClassifier(DIRECTION_FLAGS);

function createFlagParser(column: Column, samples: readonly string[]): FlagColumn['parseFlag'] {
  const countMatches = (pair: readonly string[]): number =>
    countWhere(samples, (cell) => pair.includes(cell.toUpperCase()));
  const pair = findMaxBy(DIRECTION_LETTER_PAIRS, countMatches);
  // Without a header, a column of "-" or "C" alone is more likely a placeholder or a status.
  const isPlausible =
    column.textRole === 'direction' ||
    pair?.every((letter) => countMatches([letter]) > 0) ||
    (pair?.[0] === 'D' && countMatches(['D']) > 0);
  const [expenseLetter, incomeLetter] = pair && isPlausible ? pair : [];

  return memoize((cell) => {
    if (cell.toUpperCase() === expenseLetter) return 'expense';
    if (cell.toUpperCase() === incomeLetter) return 'income';
    const match = cell.length <= MAX_FLAG_LENGTH ? findFlagWord(cell) : null;
    const flag = match?.isExact ? match.label : null;
    if (flag !== 'neutral' && cell !== NEUTRAL_SYMBOL) return flag;
    return column.textRole === 'direction' ? 'neutral' : null;
  });
}

/** Finds the column whose cells state each row's direction, such as "Debit" and "Credit", or "S" and "H". */
export function selectFlagColumn(columns: readonly Column[]): FlagColumn | undefined {
  const candidates = columns
    .filter(
      ({ content, textRole }) =>
        (content === 'text' || content === 'empty') && textRole !== 'status' && textRole !== 'other'
    )
    .map((column) => {
      const samples = column.cells.slice(0, MAX_SAMPLE_COUNT);
      const parseFlag = createFlagParser(column, samples);
      const matchRate = getFraction(samples, parseFlag);
      // Some card statements flag only their credits.
      const isSparse = column.samples.every(parseFlag);
      const minMatchRate = column.textRole === 'direction' || column.textRole === 'type' || isSparse ? 0 : 0.5;
      return { index: column.index, parseFlag, matchRate, minMatchRate };
    });
  return findMaxBy(
    candidates.filter(({ matchRate, minMatchRate }) => matchRate > minMatchRate),
    ({ matchRate }) => matchRate
  );
}
