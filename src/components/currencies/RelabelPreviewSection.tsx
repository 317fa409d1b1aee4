import type { ReactNode } from 'react';

import { formatMoney } from '@/core/money/formatMoney';
import { getDecimalShift, shiftAmount, type RelabelPreview } from '@/core/money/relabel';
import { Box, Card, Divider, Notice, Section, Text } from '@/src/components/ui';
import type { ColorToken } from '@/src/constants/theme';
import { useLocale } from '@/src/hooks/useLocale';
import { useMoneyFormat } from '@/src/hooks/useMoneyFormat';

interface RelabelPreviewSectionProps {
  preview: RelabelPreview;
  /** The currency that the current ledger would change to. */
  currency: string;
}

export function RelabelPreviewSection({ preview, currency }: RelabelPreviewSectionProps): ReactNode {
  const { t } = useLocale();
  const currentFormat = useMoneyFormat();
  const { amounts, blockedAmounts } = preview;
  const decimalShift = getDecimalShift(currentFormat.currency, currency);

  if (blockedAmounts.count > 0) {
    const message = t(decimalShift < 0 ? 'currencies.blocked.tooManyDecimals' : 'currencies.blocked.tooLarge', {
      count: blockedAmounts.count,
      example: currentFormat.formatMoney(blockedAmounts.exampleMinor),
      currency,
    });
    return <Notice color="danger" message={message} detail={t('currencies.blocked.advice', { currency })} />;
  }

  const relabeledText = formatMoney(shiftAmount(amounts.exampleMinor, decimalShift), {
    locale: currentFormat.locale,
    currency,
  });
  return (
    <Section title={t('currencies.preview')}>
      <Card>
        <AmountLine
          label={t('currencies.before')}
          amountText={currentFormat.formatMoney(amounts.exampleMinor)}
          color="muted"
        />
        <AmountLine label={t('currencies.after')} amountText={relabeledText} color="primary" />
        <Divider />
        <Text color="muted">{t('currencies.affected', { count: amounts.count, currency })}</Text>
      </Card>
    </Section>
  );
}

function AmountLine({ label, amountText, color }: { label: string; amountText: string; color: ColorToken }): ReactNode {
  return (
    <Box row wrap justify="space-between" gap="sm">
      <Text variant="label">{label}</Text>
      <Text variant="headline" color={color} tabular>
        {amountText}
      </Text>
    </Box>
  );
}
