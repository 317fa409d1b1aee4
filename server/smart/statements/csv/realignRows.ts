import type { CellParser } from '../cells';
import { interpretHeader, isAmountHeader, isDescriptionHeader, type HeaderMeaning } from '../headers';
import type { Table } from '../statement';

const NUMBER_HEAD = /^\D{0,4}\d[\d.,]*$/;
const NUMBER_TAIL = /^(?:\d{1,2}|\d{3}(?:\.\d+)?)\)?$/;

function isMoneyHeader(meaning: HeaderMeaning): boolean {
  return (isAmountHeader(meaning) || meaning.numberRole === 'balance') && meaning.textRole !== 'direction';
}

/** Rejoins a description that was split, which leaves text in the first amount column. */
function joinDescription(cells: string[], meanings: readonly HeaderMeaning[], { parseAmount }: CellParser): string[] {
  const amountIndex = meanings.findIndex(isMoneyHeader);
  const textIndex = meanings.slice(0, Math.max(0, amountIndex)).findLastIndex(isDescriptionHeader);
  const shift = cells.slice(amountIndex).findIndex((cell) => cell === '' || parseAmount(cell));
  if (textIndex < 0 || shift <= 0 || shift > cells.length - meanings.length) return cells;
  return cells.toSpliced(textIndex, shift + 1, cells.slice(textIndex, textIndex + shift + 1).join(', '));
}

/** Rejoins amounts that were split at a decimal or a group comma. */
function joinNumbers(cells: string[], meanings: readonly HeaderMeaning[], { parseAmount }: CellParser): string[] {
  const joinedCells = [...cells];
  for (const [index, meaning] of meanings.entries()) {
    while (isMoneyHeader(meaning) && joinedCells.findLastIndex(Boolean) >= meanings.length) {
      const [head = '', tail = ''] = joinedCells.slice(index);
      if (!NUMBER_HEAD.test(head) || !NUMBER_TAIL.test(tail) || !parseAmount(`${head},${tail}`)) break;
      joinedCells.splice(index, 2, `${head},${tail}`);
    }
  }
  return joinedCells;
}

/** Repairs the rows that have more cells than the header because a value contains an unquoted delimiter. */
export function realignRows({ header, rows }: Table, parser: CellParser): Table {
  const meanings = header.map(interpretHeader);
  const realignCells = (cells: string[]): string[] =>
    joinNumbers(joinDescription(cells, meanings, parser), meanings, parser);
  return {
    header,
    rows: rows.map((row) => (row.cells.length > header.length ? { cells: realignCells(row.cells) } : row)),
  };
}
