import type { DraftWarning, ParsedDraft, ParseOptions } from '@/core/api/smart';

import { createDraft } from '../common/createDraft';
import { InputError } from '../common/InputError';
import { createKeywordClassifier } from '../common/text';
import type { TextPage } from '../documents/positionedText';
import { RECEIPT_CATEGORY_KEYWORDS, REFUND_KEYWORDS } from '../vocabulary/receiptDetails';

import { findAmountFields, type AmountField } from './amountFields';
import { findCurrency } from './findCurrency';
import { findMerchant } from './findMerchant';
import { findPurchaseTime } from './findPurchaseTime';
import { findTotal, type ReceiptTotal } from './findTotal';
import { labelHeadlineAmount } from './paymentScreens';
import { toReceiptLines, type ReceiptLine } from './receiptLines';
import { hasOpenTipLine, removeTipSuggestions } from './tipLines';

const NAME_LINE_COUNT = 3;
const TITLE_LINE_COUNT = 12;
/** The end of a title such as "Credit note no. CN-2026-012". */
const DOCUMENT_NUMBER = /(?: n[°or]?\.?)?[ :#]+[\w-]*\d{3}[\w-]*$/i;

/** Bounds the lines and the amounts, because ranking compares every pair of amounts. */
const MAX_LIST_LENGTH = 600;

const findRefundKeyword = createKeywordClassifier({ refund: REFUND_KEYWORDS });
const findReceiptCategory = createKeywordClassifier(RECEIPT_CATEGORY_KEYWORDS);

/** The header and the totals of a long invoice are at its start and its end. */
function truncateMiddle<Item>(items: Item[]): Item[] {
  return items.toSpliced(MAX_LIST_LENGTH / 2, Math.max(0, items.length - MAX_LIST_LENGTH));
}

function joinText(lines: ReceiptLine[]): string {
  return lines.map(({ text }) => text).join('\n');
}

/** A return policy also mentions refunds, so the keyword must be a title, or the total must be negative. */
function showsRefund(lines: ReceiptLine[], total: ReceiptTotal): boolean {
  const hasRefundTitle = lines
    .slice(0, TITLE_LINE_COUNT)
    .some(({ text }) => findRefundKeyword(text.replace(DOCUMENT_NUMBER, ''))?.isExact);
  return hasRefundTitle || (total.isNegative && findRefundKeyword(joinText(lines)) !== null);
}

/** Returns the shop's name and the items. The address and the footer have misleading words, such as "shopping". */
function getCategoryText(lines: ReceiptLine[], fields: AmountField[]): string {
  const nameLines = lines.slice(0, NAME_LINE_COUNT).filter(({ text }) => !/\d/.test(text));
  const itemLines = fields.filter(({ role }) => role === null).flatMap(({ lineIndex }) => lines[lineIndex] ?? []);
  return joinText([...nameLines, ...itemLines]);
}

/** Builds the draft of one receipt or invoice. Throws InputError if `pages` do not show one. */
export function readReceipt(pages: TextPage[], options: ParseOptions): ParsedDraft {
  const lines = truncateMiddle(toReceiptLines(pages));
  const { currency, isGuess: isCurrencyGuess } = findCurrency(lines, options);
  const allFields = truncateMiddle(findAmountFields(lines, { currency, locale: options.locale }));
  const fields = labelHeadlineAmount(removeTipSuggestions(allFields, lines), lines);
  const total = findTotal(fields);
  const purchaseTime = findPurchaseTime(lines, currency, options);

  // A menu or a price tag has amounts too, but no total, and no date with a payment or a tax.
  const isDatedPayment = purchaseTime !== null && fields.some(({ role }) => role !== null && role !== 'unrelated');
  if (!total || (total.isGuess && !total.isLabelled && !isDatedPayment)) {
    throw new InputError('no_receipt', 'the input has no total');
  }

  const isRefund = showsRefund(lines, total);
  const type = isRefund || total.hasPlusSign ? 'income' : 'expense';
  const warnings: DraftWarning[] = [];
  if (total.isGuess || hasOpenTipLine(allFields, lines)) warnings.push('amount');
  if (total.isNegative !== isRefund && !total.hasPlusSign) warnings.push('type');
  if (!purchaseTime || purchaseTime.isGuess) warnings.push('date');
  if (isCurrencyGuess) warnings.push('currency');

  const draft = createDraft({
    type,
    amountMinor: total.amountMinor,
    currency,
    occurredAt: purchaseTime?.occurredAt ?? options.now,
    merchant: findMerchant(lines),
    warnings,
    context: getCategoryText(lines, fields),
  });
  const shopCategoryKey = type === 'expense' ? findReceiptCategory(joinText(lines))?.label : null;
  const categoryKey = isRefund ? 'refunds' : (draft.categoryKey ?? shopCategoryKey ?? null);
  return { ...draft, categoryKey, isTransfer: false };
}
