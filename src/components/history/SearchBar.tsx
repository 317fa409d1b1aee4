import type { ReactNode } from 'react';

import { Box, Icon, IconButton, TextField } from '@/src/components/ui';
import { MAX_SEARCH_LENGTH } from '@/src/constants/history.config';
import { SPACE } from '@/src/constants/theme';
import { useLocale } from '@/src/hooks/useLocale';

interface SearchBarProps {
  value: string;
  onChange: (text: string) => void;
}

export function SearchBar({ value, onChange }: SearchBarProps): ReactNode {
  const { t } = useLocale();
  return (
    <Box paddingHorizontal="gutter" style={{ paddingTop: SPACE.md }}>
      <TextField
        hidesLabel
        label={t('common.search')}
        placeholder={t('history.searchPlaceholder')}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        leading={<Icon name="search-outline" color="muted" />}
        trailing={
          value !== '' && (
            <IconButton
              icon="close-circle"
              color="muted"
              label={t('history.clearSearch')}
              onPress={() => onChange('')}
            />
          )
        }
      />
    </Box>
  );
}
