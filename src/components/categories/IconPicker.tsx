import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Box, Field, Icon, Touchable } from '@/src/components/ui';
import { CATEGORY_ICONS } from '@/src/constants/categories.config';
import { SIZES } from '@/src/constants/theme';
import { useLocale } from '@/src/hooks/useLocale';

const COLUMN_COUNT = 6;

interface IconPickerProps {
  value: string;
  onChange: (icon: string) => void;
}

export function IconPicker({ value, onChange }: IconPickerProps): ReactNode {
  const { t } = useLocale();
  return (
    <Field label={t('categories.icon')}>
      <Box row wrap role="radiogroup" aria-label={t('categories.icon')} background="inset" radius="card" padding="xs">
        {CATEGORY_ICONS.map(({ labelKey, name }) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`categories.icons.${labelKey}`)}
            aria-checked={name === value}
            onPress={() => onChange(name)}
            style={styles.cell}
          >
            <Box
              align="center"
              justify="center"
              radius="control"
              background={name === value ? 'primary' : undefined}
              style={styles.tile}
            >
              <Icon name={name} size="lg" color={name === value ? 'onFill' : 'muted'} />
            </Box>
          </Touchable>
        ))}
      </Box>
    </Field>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexBasis: `${Math.floor(100 / COLUMN_COUNT)}%` },
  tile: { height: SIZES.touchTarget },
});
