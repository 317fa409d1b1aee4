import type { TFunction } from 'i18next';
import { z } from 'zod';

import { MAX_AMOUNT_MINOR } from '@/core/money/amount';
import { getFractionDigits } from '@/core/money/currency';
import { formatAmountInput, formatMoney, type MoneyFormat } from '@/core/money/formatMoney';
import { parseAmount, type AmountErrorCode } from '@/core/money/parseAmount';
import { countCodePoints } from '@/core/records/fields';

const EXAMPLE_AMOUNT_MINOR = 123_450;

function getAmountErrorText(t: TFunction, error: AmountErrorCode, format: MoneyFormat, minimumMinor: number): string {
  const fractionDigits = getFractionDigits(format.currency);
  const errorKey = error === 'tooManyDecimals' && fractionDigits === 0 ? 'noDecimals' : error;
  return t(`validation.amount.${errorKey}`, {
    currency: format.currency,
    digits: fractionDigits,
    example: formatAmountInput(EXAMPLE_AMOUNT_MINOR, format),
    minimum: formatMoney(minimumMinor, format),
    maximum: formatMoney(MAX_AMOUNT_MINOR, format),
  });
}

/** Converts the text of an amount field to minor units. With `minimumMinor` 0, an empty field is 0. */
export function createAmountFieldSchema(
  t: TFunction,
  format: MoneyFormat,
  minimumMinor = 1
): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const result = parseAmount(text, format, minimumMinor);
    if (result.ok) return result.amountMinor;
    if (result.error === 'empty' && minimumMinor === 0) return 0;
    context.addIssue({ code: 'custom', message: getAmountErrorText(t, result.error, format, minimumMinor) });
    return z.NEVER;
  });
}

export function createTextFieldSchema(t: TFunction, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) <= maxLength, t('validation.tooLong', { maxLength }));
}

export function createNameFieldSchema(t: TFunction, maxLength: number): z.ZodString {
  return createTextFieldSchema(t, maxLength).min(1, t('validation.nameRequired'));
}
