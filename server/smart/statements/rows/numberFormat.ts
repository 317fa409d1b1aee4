import { getFractionDigits } from '@/core/money/currency';

import {
  getLocaleDecimalSeparator,
  hasUnexpectedFraction,
  inferDecimalSeparator,
  isAmbiguousNumber,
  toMinorUnits,
  type DecimalSeparator,
} from '../../common/numbers';
import { createKeywordMatcher } from '../../common/text';
import { MINOR_UNIT_HEADERS } from '../../vocabulary/statementAmountHeaders';
import type { AmountCell, CellParser } from '../cells';
import type { AmountColumns } from '../columns/numberColumn';

export interface NumberFormat {
  toMinor: (amount: AmountCell, currency: string) => number;
  /** True for a number such as "1.234" whose reading conflicts with the currency or, without evidence, the locale. */
  isUncertain: (amount: AmountCell, currency: string) => boolean;
}

const hasMinorUnitWord = createKeywordMatcher(MINOR_UNIT_HEADERS);

/** Determines a table's decimal separator from all of its amounts, or else from its balances. */
export function inferNumberFormat(
  { sources, balance }: AmountColumns,
  parser: CellParser,
  locale: string
): NumberFormat {
  const inferFromCells = (cells: readonly string[]): DecimalSeparator | null =>
    inferDecimalSeparator(cells.map((cell) => parser.parseAmount(cell)?.numberText ?? ''));
  const separator =
    inferFromCells(sources.flatMap(({ column }) => column.cells)) ?? inferFromCells(balance?.cells ?? []);
  const expectedSeparator = separator ?? getLocaleDecimalSeparator(locale);
  const isInMinorUnits = separator === null && sources.every(({ column }) => hasMinorUnitWord(column.header));
  return {
    toMinor: ({ numberText }, currency) =>
      isInMinorUnits ? Number(numberText.replace(/\D/g, '')) : (toMinorUnits(numberText, currency, separator) ?? 0),
    isUncertain: ({ numberText }, currency) =>
      hasUnexpectedFraction(numberText, currency, separator) ||
      (isAmbiguousNumber(numberText) && getFractionDigits(currency) === 2 && numberText.includes(expectedSeparator)),
  };
}
