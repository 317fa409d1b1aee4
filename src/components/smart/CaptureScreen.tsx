import { Redirect } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';

import { getReviewHref } from '@/src/components/drafts/draftNavigation';
import { EmptyState, Screen, Text } from '@/src/components/ui';
import { useCurrentLedger } from '@/src/hooks/useCurrentLedger';
import { useLocale } from '@/src/hooks/useLocale';
import { usePlan } from '@/src/hooks/usePlan';
import type { SmartParse } from '@/src/hooks/useSmartParse';
import { openPaywall } from '@/src/utils/navigation';

import { ParseOutcome } from './ParseOutcome';
import { ParseProgress } from './ParseProgress';

interface CaptureScreenProps extends PropsWithChildren {
  parse: SmartParse;
  /** The main action. The progress replaces it during a request. */
  footer: ReactNode;
  /** True while the first child explains why the picker or the recorder gave no input. */
  hasInputNotice?: boolean;
}

/** The frame that the four sources share: the VIP check, progress, errors, and the move to Review Drafts. */
export function CaptureScreen({ parse, footer, hasInputNotice, children }: CaptureScreenProps): ReactNode {
  const { t } = useLocale();
  const ledger = useCurrentLedger();
  const plan = usePlan();
  const title = t(`smart.${parse.source}.title`);

  if (plan === 'free') {
    const action = { label: t('common.lock.action'), onPress: () => openPaywall('smartEntry') };
    return (
      <Screen title={title}>
        <EmptyState icon="diamond-outline" message={t('smart.vipRequired')} action={action} />
      </Screen>
    );
  }

  const isBusy = parse.isPending || parse.batchId !== undefined;
  return (
    <Screen
      title={title}
      subtitle={ledger.name}
      footer={isBusy ? <ParseProgress parse={parse} /> : footer}
      hasTopNotice={hasInputNotice || Boolean(parse.error ?? parse.emptyResult)}
    >
      <ParseOutcome parse={parse} />
      {children}
      <Text variant="caption" color="muted" align="center">
        {t('smart.privacy')}
      </Text>
      {parse.batchId && <Redirect href={getReviewHref(parse.batchId)} />}
    </Screen>
  );
}
