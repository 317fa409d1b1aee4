import type { ReactNode } from 'react';

import { Box } from './box';
import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';
import { Sheet, type SheetProps } from './sheet';

type OptionContent = Pick<ListRowProps, 'label' | 'caption' | 'icon' | 'iconColor'>;

interface OptionRowProps extends OptionContent {
  selected: boolean;
  onPress: () => void;
}

export function OptionRow({ selected, ...rowProps }: OptionRowProps): ReactNode {
  const checkmark = selected ? <Icon name="checkmark-circle" size="lg" color="primary" /> : null;
  return <ListRow {...rowProps} role="radio" aria-checked={selected} trailing={checkmark} />;
}

interface OptionSheetProps<Value> extends Pick<SheetProps, 'title' | 'visible' | 'onClose' | 'onDismissed' | 'footer'> {
  options: readonly (OptionContent & { value: Value })[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A sheet that selects one option and closes. */
export function OptionSheet<Value extends string | null>({
  options,
  value: selectedValue,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  function selectOption(value: Value): void {
    sheetProps.onClose();
    onChange(value);
  }

  return (
    <Sheet {...sheetProps} padded={false}>
      <Box role="radiogroup" aria-label={sheetProps.title}>
        {options.map(({ value, ...content }) => (
          <OptionRow
            key={String(value)}
            {...content}
            selected={value === selectedValue}
            onPress={() => selectOption(value)}
          />
        ))}
      </Box>
    </Sheet>
  );
}
