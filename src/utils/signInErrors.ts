import type { TFunction } from 'i18next';

import { hasErrorCode } from '@/src/services/api/requestError';
import { FileLimitError } from '@/src/services/auth/databaseFiles';

export function getSignInErrorText(t: TFunction, error: unknown): string {
  if (error instanceof FileLimitError) return t('signIn.errors.tooManyAccounts');
  if (hasErrorCode(error, 'code_incorrect')) return t('signIn.errors.codeIncorrect');
  if (hasErrorCode(error, 'code_expired')) return t('signIn.errors.codeExpired');
  if (hasErrorCode(error, 'rate_limited')) return t('signIn.errors.rateLimited');
  if (hasErrorCode(error, 'mail_unavailable')) return t('signIn.errors.mailUnavailable');
  if (hasErrorCode(error, 'network_error', 'timeout', 'invalid_response')) return t('signIn.errors.unreachable');
  return t('signIn.errors.failed');
}
