import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import type { RepeatFrequency } from '@/core/records/fields';
import { OptionSheet, PickerField } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';

interface FrequencyFieldProps<Frequency> {
  /** Null stands for "Never". */
  options: readonly Frequency[];
  value: Frequency;
  onChange: (frequency: Frequency) => void;
  hint?: string;
  disabled?: boolean;
}

export function FrequencyField<Frequency extends RepeatFrequency | null>({
  options,
  value,
  onChange,
  hint,
  disabled,
}: FrequencyFieldProps<Frequency>): ReactNode {
  const { t } = useLocale();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const getLabel = (frequency: RepeatFrequency | null): string => t(`repeats.frequencies.${frequency ?? 'never'}`);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <>
      <PickerField
        label={t('repeats.label')}
        valueText={getLabel(value)}
        hint={hint}
        disabled={disabled}
        onPress={openSheet}
      />
      <OptionSheet
        title={t('repeats.label')}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        options={options.map((frequency) => ({ value: frequency, label: getLabel(frequency) }))}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
