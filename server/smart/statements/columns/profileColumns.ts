import type { CurrencyMatch } from '../../common/currencies';
import { isEmptyCell, isTimeCell, type CellParser } from '../cells';
import { getFraction } from '../collections';
import { interpretHeader, isAmountHeader, type HeaderMeaning } from '../headers';

export interface Column extends HeaderMeaning {
  index: number;
  header: string;
  headerCurrency: CurrencyMatch | null;
  content: 'date' | 'time' | 'number' | 'currency' | 'text' | 'empty';
  /** One cell for each transaction row. */
  cells: string[];
  /** Non-empty cells, evenly spaced over the table. */
  samples: string[];
  /** The fraction of `cells` that are not empty. */
  fillRate: number;
}

const MAX_SAMPLE_COUNT = 60;
const COMPACT_DATE = /^20\d{6}(?:\d{6})?$/;

function detectContent(samples: readonly string[], meaning: HeaderMeaning, parser: CellParser): Column['content'] {
  if (samples.length === 0) return 'empty';
  const numberRate = getFraction(samples, parser.parseAmount);
  const isNumeric = numberRate > 0.6 || (numberRate > 0.2 && isAmountHeader(meaning));
  // "12.05" and "120526" are valid as a number and as a date, so the header decides.
  const canBeDate =
    !isNumeric || meaning.isDate || (meaning.numberRole === null && samples.every((cell) => COMPACT_DATE.test(cell)));
  if (canBeDate && getFraction(samples, parser.parseDate) >= (meaning.isDate ? 0.5 : 0.8)) return 'date';
  if (isNumeric) return 'number';
  if (getFraction(samples, isTimeCell) > 0.8) return 'time';
  // Under another header, "FT" and "KR" are a transaction code and a country, not forints and kronor.
  const isCurrency = (cell: string): boolean =>
    parser.parseCurrency(cell) !== null && (meaning.isCurrency || !/^[A-Z]{1,2}$/.test(cell));
  return getFraction(samples, isCurrency) > 0.6 ? 'currency' : 'text';
}

/** Describes each column by its header and its content. `rows` are the rows that have a date and a number. */
export function profileColumns(header: readonly string[], rows: readonly string[][], parser: CellParser): Column[] {
  const columnCount = rows.reduce((count, cells) => Math.max(count, cells.length), header.length);
  const columns = Array.from({ length: columnCount }, (_, index): Column => {
    const cells = rows.map((row) => row[index] ?? '');
    const filledCells = cells.filter((cell) => !isEmptyCell(cell));
    const step = Math.ceil(filledCells.length / MAX_SAMPLE_COUNT);
    const samples = filledCells.filter((_cell, rowIndex) => rowIndex % step === 0);
    const label = header[index] ?? '';
    const meaning = interpretHeader(label);
    const content = detectContent(samples, meaning, parser);
    return {
      ...meaning,
      index,
      header: label,
      headerCurrency: parser.findCurrency(label),
      content,
      cells,
      samples,
      fillRate: filledCells.length / rows.length,
    };
  });

  if (columns.some(({ content }) => content === 'date')) return columns;
  const numericDateColumn = columns.find(
    ({ numberRole, samples, fillRate }) => numberRole === null && fillRate === 1 && samples.every(parser.parseDate)
  );
  return columns.map((column) => (column === numericDateColumn ? { ...column, content: 'date' } : column));
}
