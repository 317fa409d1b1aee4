import Papa from 'papaparse';

import { getDay, getTime } from './calendar/dateTime';
import { formatAmountInput, getNumberSeparators, type MoneyFormat } from './money/formatMoney';
import type { EntryType } from './records/fields';
import type { Entry } from './records/kinds';

const COLUMNS = ['date', 'time', 'type', 'category', 'amount', 'currency', 'note'] as const;
const QUOTED_COLUMNS = COLUMNS.map((column) => column === 'category' || column === 'note');
const NEWLINE = '\r\n';

// Spreadsheets in East Asian locales also start a formula at the full-width characters.
const FORMULA_START = /^\s*[=+\-@＝＋－＠]/;

export type CsvEntry = Pick<Entry, 'id' | 'occurredAt' | 'type' | 'categoryId' | 'amountMinor' | 'note'>;

export interface CsvFormat extends MoneyFormat {
  getLabel(key: (typeof COLUMNS)[number] | EntryType): string;
  getCategoryName(categoryId: string): string;
}

/** Spreadsheets expect semicolons where the decimal separator is a comma, and in Switzerland (1’234.50). */
function getDelimiter(locale: string): string {
  const { decimalSeparator, groupSeparator } = getNumberSeparators(locale);
  return decimalSeparator === ',' || /['’]/.test(groupSeparator) ? ';' : ',';
}

/** Papa Parse's own option for this would also escape negative amounts. */
function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

/** Starts with a byte order mark, without which Excel does not read the file as UTF-8. */
export function formatCsvHeader({ locale, getLabel }: CsvFormat): string {
  return Papa.BYTE_ORDER_MARK + Papa.unparse([COLUMNS.map(getLabel)], { delimiter: getDelimiter(locale) }) + NEWLINE;
}

/** Expenses are negative, so that the sum of the amount column is the net amount. */
export function formatCsvRows(entries: readonly CsvEntry[], format: CsvFormat): string {
  const typeLabels = { expense: format.getLabel('expense'), income: format.getLabel('income') };
  const rows = entries.map(({ occurredAt, type, categoryId, amountMinor, note }) => [
    getDay(occurredAt),
    getTime(occurredAt),
    typeLabels[type],
    escapeFormula(format.getCategoryName(categoryId)),
    formatAmountInput(type === 'expense' ? -amountMinor : amountMinor, format),
    format.currency,
    escapeFormula(note),
  ]);
  return (
    Papa.unparse(rows, { delimiter: getDelimiter(format.locale), quotes: QUOTED_COLUMNS, newline: NEWLINE }) + NEWLINE
  );
}
