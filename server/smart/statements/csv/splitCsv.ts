import { SMART_LIMITS } from '@/core/api/smart';
import Papa from 'papaparse';

import { decodeText } from '../../common/decodeText';
import { InputError } from '../../common/InputError';
import { normalizeText } from '../../common/text';
import { hasDateAndAmount, type CellParser } from '../cells';
import { countWhere, findMaxBy, getFraction } from '../collections';
import { createRowLimitError } from '../statement';

import { isKnownHeader } from './findCsvTables';

// The comma is last because it also occurs inside the amounts and descriptions of other dialects.
const DELIMITERS = ['\t', ';', '|', '~', '^', ','];
const SAMPLE_LENGTH = 20_000;
const SAMPLE_ROW_COUNT = 100;
/** Leaves room for title, header and footer rows, which do not count toward the row limit. */
const MAX_LINE_COUNT = SMART_LIMITS.maxRowCount + 1000;
const MAX_LINE_FEEDS_PER_ROW = 3;
const LINE_FEED = 0x0a;
const MAX_COLUMN_COUNT = 128;
const MAX_CELL_LENGTH = 500;

/** Removes the wrappers that keep a spreadsheet from reformatting a value: ="0012" and '0012. */
function normalizeCell(cell: string): string {
  const text = normalizeText(cell.slice(0, MAX_CELL_LENGTH)).trim();
  return /^['"=]/.test(text) ? text.replace(/^=?"(.*)"$|^'(.*?)'?$/s, '$1$2').trim() : text;
}

function splitLine(line: string, delimiter: string): string[] {
  const { data, errors } = Papa.parse<string[]>(line, { delimiter });
  return errors.length === 0 ? (data[0] ?? []) : line.split(delimiter);
}

function splitRows(text: string, delimiter: string, maxRowCount: number): string[][] {
  // A quote opens a field only directly after the delimiter.
  const csv = text.replace(new RegExp(`\\${delimiter}(?: {1,20}|=)"(?=[^\\${delimiter}\n])`, 'g'), `${delimiter}"`);
  const { data, errors } = Papa.parse<string[]>(csv, { delimiter, newline: '\n', preview: maxRowCount });
  // An unbalanced quote would absorb the rows after it.
  const rows = errors.length === 0 ? data : csv.split('\n', maxRowCount).map((line) => splitLine(line, delimiter));
  return rows.map((row) => {
    // A spreadsheet that expected another delimiter saves each line as one quoted cell.
    const cells = row.length === 1 && row[0]?.includes(delimiter) ? splitLine(row[0], delimiter) : row;
    return cells.slice(0, MAX_COLUMN_COUNT).map(normalizeCell);
  });
}

/** Papa Parse chooses by uniform row length, which title rows and decimal commas defeat. */
function detectDelimiter(text: string, parser: CellParser): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scoreDelimiter = (delimiter: string): number => {
    const rows = splitRows(sample, delimiter, SAMPLE_ROW_COUNT).filter(
      (row) => hasDateAndAmount(row, parser) || isKnownHeader(row, parser)
    );
    return rows.length + countWhere(rows, (row) => row.length > 2);
  };
  const candidates = DELIMITERS.filter((delimiter) => sample.includes(delimiter));
  return findMaxBy(candidates, scoreDelimiter) ?? ',';
}

/** False for formats with one field on each line, such as OFX, QIF and MT940. */
function isDelimited(rows: readonly string[][], parser: CellParser): boolean {
  return getFraction(rows, (row) => row.length > 1) >= 0.5 || rows.some((row) => hasDateAndAmount(row, parser));
}

function countLineFeeds(file: Uint8Array): number {
  return file.reduce((count, byte) => (byte === LINE_FEED ? count + 1 : count), 0);
}

/** Returns the rows of a delimited text file, without the empty ones. */
export function splitCsv(file: Uint8Array, parser: CellParser): string[][] {
  // Decoding takes seconds for the largest files, so one that is far past the limit is refused before it.
  if (countLineFeeds(file) > MAX_LINE_FEEDS_PER_ROW * MAX_LINE_COUNT) throw createRowLimitError();
  const text = decodeText(file)
    .replace(/\r\n?/g, '\n')
    .replace(/^[,;|\t ]*\n/gm, '')
    .trimEnd();
  if (text === '') throw new InputError('empty_input', 'file has no text');
  const rows = splitRows(text, detectDelimiter(text, parser), MAX_LINE_COUNT + 1);
  if (rows.length > MAX_LINE_COUNT) throw createRowLimitError();
  if (!isDelimited(rows, parser)) throw new InputError('unsupported_file', 'file is text without delimited columns');
  return rows.filter((row) => row.some((cell) => /[\p{L}\d]/u.test(cell)));
}
