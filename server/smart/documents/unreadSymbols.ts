import { UNREADABLE_SYMBOL_CURRENCIES } from '../vocabulary/currencies';

import type { TextBox } from './positionedText';

/** Some receipts print the symbol only beside their totals. A lower rate is due to specks and creases. */
const MIN_SYMBOL_RATE = 0.25;

/** The characters that OCR returns for €, £ and ₹ when it does not skip them. */
const MISREAD_SYMBOL = /^[+-]? ?[fEFCcLT?{](?=\d)/;
const DECIMAL_AMOUNT = /^[+-]? ?\D?\d[\d,.]*[.,]\d\d$/;
const WHOLE_AMOUNT = /^[+-]? ?\D?\d{1,3}(?:,\d{2,3})*$/;

/** True when amounts follow a symbol that OCR cannot read, although it can read the symbol of `currency`. */
export function hasForeignSymbols(boxes: readonly TextBox[], currency: string): boolean {
  if (UNREADABLE_SYMBOL_CURRENCIES.includes(currency)) return false;
  const decimalAmounts = boxes.filter(({ text }) => DECIMAL_AMOUNT.test(text));
  const amounts = decimalAmounts.length > 0 ? decimalAmounts : boxes.filter(({ text }) => WHOLE_AMOUNT.test(text));
  const symbolCount = amounts.filter((box) => box.hasUnreadSymbol || MISREAD_SYMBOL.test(box.text)).length;
  return symbolCount > MIN_SYMBOL_RATE * amounts.length;
}
