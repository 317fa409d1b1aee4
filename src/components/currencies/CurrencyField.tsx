import { useState, type ReactNode } from 'react';

import { PickerField, Sheet } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';
import { getCurrencyName } from '@/src/utils/currencies';

import { CurrencyList } from './CurrencyList';

interface CurrencyFieldProps {
  value: string;
  onChange: (currency: string) => void;
  disabled?: boolean;
}

export function CurrencyField({ value, onChange, disabled }: CurrencyFieldProps): ReactNode {
  const { t, language } = useLocale();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectCurrency(currency: string): void {
    setIsSheetVisible(false);
    onChange(currency);
  }

  return (
    <>
      <PickerField
        label={t('common.currency')}
        valueText={`${value} · ${getCurrencyName(value, language)}`}
        disabled={disabled}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        title={t('common.currency')}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        padded={false}
        scrollable={false}
      >
        <CurrencyList value={value} onChange={selectCurrency} />
      </Sheet>
    </>
  );
}
