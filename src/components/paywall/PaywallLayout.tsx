import type { PropsWithChildren, ReactNode } from 'react';

import { LEDGER_LIMITS } from '@/core/plans';
import { Box, Card, Icon, IconTile, RowLayout, Screen, Text, type IconName } from '@/src/components/ui';
import { SPACE, type ColorToken } from '@/src/constants/theme';
import { useIsTextLarge } from '@/src/hooks/useIsTextLarge';
import { useLocale } from '@/src/hooks/useLocale';
import { usePlan } from '@/src/hooks/usePlan';
import { useVipExpiryText } from '@/src/hooks/useSubscription';
import type { PaywallReason } from '@/src/utils/navigation';

const BENEFITS: { name: Exclude<PaywallReason, 'lapsed'>; icon: IconName; color: ColorToken }[] = [
  { name: 'smartEntry', icon: 'scan-outline', color: 'violet' },
  { name: 'tips', icon: 'bulb-outline', color: 'gold' },
  { name: 'ledger', icon: 'library-outline', color: 'blue' },
  { name: 'theme', icon: 'color-palette-outline', color: 'pink' },
];

interface PaywallLayoutProps extends PropsWithChildren {
  reason?: PaywallReason;
  footer: ReactNode;
}

/** What every state of the Paywall shows: why the user came, and what VIP gives. */
export function PaywallLayout({ reason, footer, children }: PaywallLayoutProps): ReactNode {
  const { t } = useLocale();
  return (
    <Screen title={t('paywall.title')} hero={<PaywallHero reason={reason} />} footer={footer}>
      <BenefitList reason={reason} />
      {children}
    </Screen>
  );
}

function PaywallHero({ reason = 'general' }: { reason?: PaywallReason | 'general' }): ReactNode {
  const { t } = useLocale();
  const isVip = usePlan() === 'vip';
  const date = useVipExpiryText();
  const isTextLarge = useIsTextLarge();
  return (
    <Box row gap="lg" paddingHorizontal="gutter" style={{ paddingBottom: SPACE.xl }} aria-live="polite">
      <Box fill gap="xs">
        <Text variant="headline" color="onGradient" role="heading">
          {t(isVip ? 'paywall.hero.vipTitle' : `paywall.hero.${reason}.title`)}
        </Text>
        <Text color="onGradient">
          {isVip ? t('settings.plan.activeUntil', { date }) : t(`paywall.hero.${reason}.text`)}
        </Text>
      </Box>
      {!isTextLarge && (
        <Box background="gradientInset" radius="hero" padding="md">
          <Icon name={isVip ? 'diamond' : 'diamond-outline'} size="xxl" color="onGradient" />
        </Box>
      )}
    </Box>
  );
}

/** The benefit that the user came for is listed first. */
function BenefitList({ reason }: { reason?: PaywallReason }): ReactNode {
  const { t } = useLocale();
  const isVip = usePlan() === 'vip';
  const firstName = reason === 'lapsed' ? 'ledger' : reason;
  const benefits = [...BENEFITS].sort(
    (first, second) => Number(second.name === firstName) - Number(first.name === firstName)
  );
  return (
    <Card>
      {benefits.map(({ name, icon, color }) => (
        <RowLayout
          key={name}
          leading={<IconTile name={icon} color={color} />}
          trailing={isVip && <Icon name="checkmark-circle" size="lg" color="positive" />}
        >
          <Text variant="label">{t(`paywall.benefits.${name}.label`, { limit: LEDGER_LIMITS.vip })}</Text>
          <Text variant="caption" color="muted">
            {t(`paywall.benefits.${name}.caption`)}
          </Text>
        </RowLayout>
      ))}
    </Card>
  );
}
