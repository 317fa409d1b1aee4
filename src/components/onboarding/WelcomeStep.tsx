import type { ReactNode } from 'react';

import { EmptyAccountNotice } from '@/src/components/signIn/EmptyAccountNotice';
import { ExistingAccountButton } from '@/src/components/signIn/ExistingAccountButton';
import { Button, ListRow, RowGroup } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';

import { StepPage } from './StepPage';

const HIGHLIGHTS = [
  { key: 'log', icon: 'flash-outline', color: 'orange' },
  { key: 'progress', icon: 'trending-up-outline', color: 'violet' },
  { key: 'offline', icon: 'shield-checkmark-outline', color: 'teal' },
] as const;

export function WelcomeStep({ onContinue }: { onContinue: () => void }): ReactNode {
  const { t } = useLocale();
  return (
    <StepPage
      step={1}
      title={t('onboarding.welcome.title')}
      description={t('onboarding.welcome.description')}
      footer={
        <>
          <Button label={t('onboarding.welcome.start')} onPress={onContinue} />
          <ExistingAccountButton />
        </>
      }
    >
      <EmptyAccountNotice />
      <RowGroup>
        {HIGHLIGHTS.map(({ key, icon, color }) => (
          <ListRow
            key={key}
            icon={icon}
            iconColor={color}
            label={t(`onboarding.welcome.${key}.label`)}
            caption={t(`onboarding.welcome.${key}.caption`)}
          />
        ))}
      </RowGroup>
    </StepPage>
  );
}
