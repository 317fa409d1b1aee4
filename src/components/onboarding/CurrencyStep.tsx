import { useEffect, useState, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';

import { formatMoney } from '@/core/money/formatMoney';
import { CurrencyField } from '@/src/components/currencies/CurrencyField';
import { Button, Card, Text } from '@/src/components/ui';
import { useCreateFirstLedger } from '@/src/hooks/useLedgerActions';
import { useLocale } from '@/src/hooks/useLocale';
import { getDeviceCurrency } from '@/src/utils/currencies';

import { StepPage } from './StepPage';

const PREVIEW_AMOUNT_MINOR = 123_450;

export function CurrencyStep({ onBack }: { onBack: () => void }): ReactNode {
  const { t, numberLocale } = useLocale();
  const createLedger = useCreateFirstLedger();
  const [currency, setCurrency] = useState(getDeviceCurrency);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  return (
    <StepPage
      step={2}
      title={t('onboarding.currency.title')}
      description={t('onboarding.currency.description')}
      footer={
        <>
          <Button
            label={t('common.continue')}
            onPress={() => createLedger({ name: t('onboarding.ledgerName'), currency })}
          />
          <Button label={t('common.back')} variant="plain" onPress={onBack} />
        </>
      }
    >
      <CurrencyField value={currency} onChange={setCurrency} />
      <Card align="center" gap="xs">
        <Text color="muted">{t('onboarding.currency.preview')}</Text>
        <Text variant="title" tabular>
          {formatMoney(PREVIEW_AMOUNT_MINOR, { locale: numberLocale, currency })}
        </Text>
      </Card>
    </StepPage>
  );
}
