import { isCurrencyCode } from '@/core/money/currency';

import { findDates } from '../common/dates';
import { createKeywordMatcher, listKeywords } from '../common/text';
import type { TextBox } from '../documents/positionedText';
import { BUYER_KEYWORDS, COMPANY_KEYWORDS, NON_MERCHANT_KEYWORDS, SELLER_PREFIXES } from '../vocabulary/receiptDetails';

import { getColumnText, type ReceiptLine } from './receiptLines';

const HEADER_LINE_COUNT = 10;
const BUYER_ADDRESS_LINE_COUNT = 5;
const MIN_LETTER_RATIO = 0.6;

const COMPANY_SCORE = 2;
const LOWER_CASE_SCORE = -2;
const LINE_INDEX_SCORE = -0.6;
const CONFIDENCE_SCORE = 6;
const HEIGHT_SCORE = 2;

const SELLER_PREFIX = new RegExp(`^\\W*(?:${listKeywords(SELLER_PREFIXES).join('|')})\\b[ :]+`, 'i');
/** A registration number or a branch number after the name. */
const TRAILING_NUMBER = /\s*(?:\([^)]*\d{4}.*|#\s?\d+|\b\d{5,}.*)$/;

const ITEM_WITH_PRICE = /\p{L}{3}.*(?<![\d.,])\d+[.,]\d\d(?![\d.,])|\p{L}.*\p{Sc} ?[\d,.]+$/u;

const hasCompanyKeyword = createKeywordMatcher(COMPANY_KEYWORDS);
const hasNonMerchantKeyword = createKeywordMatcher(NON_MERCHANT_KEYWORDS);
const hasBuyerKeyword = createKeywordMatcher(BUYER_KEYWORDS);

function isPossibleName(text: string): boolean {
  const letterCount = text.match(/\p{L}/gu)?.length ?? 0;
  const isAddressOrAmount = /^\d{2,}\s|\d[.,]\d\d|[:@]/.test(text);
  const isOnlyLegalForm = text.includes(' ') && text.split(' ').every(hasCompanyKeyword);
  if (letterCount < Math.max(2, MIN_LETTER_RATIO * text.length) || isAddressOrAmount) return false;
  if (isOnlyLegalForm || isCurrencyCode(text)) return false;
  return hasCompanyKeyword(text) || (!hasNonMerchantKeyword(text) && findDates(text).length === 0);
}

function isInBuyerAddress(lines: ReceiptLine[], lineIndex: number, cell: TextBox): boolean {
  return lines
    .slice(Math.max(0, lineIndex - BUYER_ADDRESS_LINE_COUNT), lineIndex + 1)
    .some((line) => hasBuyerKeyword(getColumnText(line, cell)));
}

/** Returns the name after a phrase such as "Sold by". */
function findIntroducedName(lines: ReceiptLine[]): string | undefined {
  return lines
    .filter(({ text }) => SELLER_PREFIX.test(text))
    .map(({ text }) => text.replace(SELLER_PREFIX, '').replace(/!+$/, '').replace(TRAILING_NUMBER, ''))
    .find((name) => /^\p{Lu}/u.test(name) && isPossibleName(name));
}

/** Returns the most prominent name: near the top, in large print, or with a legal form. */
function findProminentName(lines: ReceiptLine[]): string | undefined {
  const candidates = lines
    .flatMap(({ cells }, lineIndex) =>
      cells.map((cell) => ({ cell, lineIndex, name: cell.text.replace(TRAILING_NUMBER, '') }))
    )
    .filter(({ cell, lineIndex, name }) => isPossibleName(name) && !isInBuyerAddress(lines, lineIndex, cell));
  const maxHeight = Math.max(...candidates.map(({ cell }) => cell.height));

  return candidates
    .map(({ cell, lineIndex, name }) => ({
      name,
      score:
        (hasCompanyKeyword(name) ? COMPANY_SCORE : 0) +
        // A line of only lower-case words is usually a handwritten note.
        (/^[a-z ]+$/.test(name) ? LOWER_CASE_SCORE : 0) +
        LINE_INDEX_SCORE * lineIndex +
        CONFIDENCE_SCORE * cell.confidence +
        (HEIGHT_SCORE * cell.height) / maxHeight,
    }))
    .sort((first, second) => second.score - first.score)[0]?.name;
}

/** Returns the merchant's name, or an empty string if no line can be one. */
export function findMerchant(lines: ReceiptLine[]): string {
  const firstItemIndex = lines.findIndex(({ text }) => ITEM_WITH_PRICE.test(text));
  const header = lines.slice(0, Math.min(HEADER_LINE_COUNT, firstItemIndex < 0 ? Infinity : firstItemIndex));
  return findIntroducedName(header) ?? findProminentName(header) ?? findIntroducedName(lines) ?? '';
}
