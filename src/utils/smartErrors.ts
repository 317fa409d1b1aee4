import type { TFunction } from 'i18next';

import { INPUT_ERROR_CODES, SMART_LIMITS, type InputErrorCode, type SmartSource } from '@/core/api/smart';
import { hasErrorCode, RequestError } from '@/src/services/api/requestError';

const EXPLAINED_REFUSAL_CODES = [
  'network_error',
  'timeout',
  'entitlement_required',
  'quota_exceeded',
  'rate_limited',
  'server_busy',
  'smart_entry_unavailable',
] as const;

/** The interpolation values of the texts that state a limit. */
export const LIMIT_VALUES = {
  ...SMART_LIMITS,
  maxMegabytes: SMART_LIMITS.maxFileBytes / 1024 / 1024,
  maxMegapixels: SMART_LIMITS.maxPixelCount / 1_000_000,
};

export interface SmartErrorText {
  message: string;
  detail?: string;
  /** False if the server read the input, so that sending it again would give the same answer. */
  isRetryable: boolean;
}

export function getInputErrorText(t: TFunction, code: InputErrorCode): string {
  return t(`smart.inputErrors.${code}`, LIMIT_VALUES);
}

export function describeSmartError(t: TFunction, error: Error, source?: SmartSource): SmartErrorText {
  if (!(error instanceof RequestError)) return { message: t('common.actionFailed'), isRetryable: true };
  if (hasErrorCode(error, 'canceled')) return { message: t('smart.canceled'), isRetryable: true };
  // A recording that was stopped at once is an empty or truncated file.
  if (source === 'voice' && hasErrorCode(error, 'empty_input', 'corrupt_file', 'unsupported_file')) {
    return { message: getInputErrorText(t, 'no_speech'), isRetryable: false };
  }

  const inputErrorCode = INPUT_ERROR_CODES.find((code) => code === error.code);
  if (inputErrorCode) return { message: getInputErrorText(t, inputErrorCode), isRetryable: false };

  const refusalCode = EXPLAINED_REFUSAL_CODES.find((code) => code === error.code) ?? 'other';
  return { message: t('smart.offline'), detail: t(`smart.refusals.${refusalCode}`), isRetryable: true };
}
