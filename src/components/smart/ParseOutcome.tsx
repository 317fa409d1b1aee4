import type { ReactNode } from 'react';

import type { ParseResult } from '@/core/api/smart';
import { SkippedList } from '@/src/components/drafts/SkippedList';
import { SkippedNotice } from '@/src/components/drafts/SkippedNotice';
import { TranscriptCard } from '@/src/components/drafts/TranscriptCard';
import { Box, Notice } from '@/src/components/ui';
import { useIsOnline } from '@/src/hooks/useIsOnline';
import { useLocale } from '@/src/hooks/useLocale';
import type { SmartParse } from '@/src/hooks/useSmartParse';
import { hasErrorCode } from '@/src/services/api/requestError';
import { describeSmartError } from '@/src/utils/smartErrors';

import { PasswordForm } from './PasswordForm';
import { SmartOfflineNotice } from './SmartOfflineNotice';

function EmptyResult({ result: { transcript, skipped } }: { result: ParseResult }): ReactNode {
  const { t } = useLocale();
  return (
    <Box gap="md">
      <Notice color="warning" message={t(transcript ? 'smart.voice.noDrafts' : 'smart.noDrafts')} />
      {transcript ? (
        <TranscriptCard transcript={transcript} />
      ) : (
        <SkippedNotice count={skipped.length}>
          <SkippedList rows={skipped} />
        </SkippedNotice>
      )}
    </Box>
  );
}

/** Explains why the last request gave no drafts, and offers the next step. */
export function ParseOutcome({ parse }: { parse: SmartParse }): ReactNode {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const { source, input, error, emptyResult, submitInput } = parse;

  if (emptyResult) return <EmptyResult result={emptyResult} />;
  if (!error || !input) return <SmartOfflineNotice />;

  const { message, detail, isRetryable } = describeSmartError(t, error, source);
  if (hasErrorCode(error, 'password_required', 'password_incorrect')) {
    return (
      <PasswordForm
        fileName={input.fileName}
        isIncorrect={hasErrorCode(error, 'password_incorrect')}
        onSubmit={(password) => submitInput({ ...input, password })}
      />
    );
  }
  if (!isRetryable) return <Notice color="danger" message={message} detail={input.fileName} />;

  // Pasted text can have been edited since, so its form sends it again.
  const action = source === 'paste' ? undefined : { label: t('common.retry'), onPress: () => submitInput(input) };
  return <Notice color="warning" message={message} detail={isOnline ? detail : undefined} action={action} />;
}
