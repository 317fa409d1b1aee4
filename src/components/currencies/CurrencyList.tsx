import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';

import { normalizeSearchText } from '@/core/searchText';
import { Box, EmptyState, Icon, OptionRow, TextField } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';
import { listCurrencyOptions } from '@/src/utils/currencies';

interface CurrencyListProps {
  value: string;
  onChange: (currency: string) => void;
}

/** A searchable list of currencies with the selected one first. */
export function CurrencyList({ value, onChange }: CurrencyListProps): ReactNode {
  const { t, language } = useLocale();
  const [searchText, setSearchText] = useState('');
  const options = useMemo(() => listCurrencyOptions(language), [language]);
  const matchingOptions = options
    .filter(({ code, name }) => normalizeSearchText(`${code} ${name}`).includes(normalizeSearchText(searchText)))
    .sort((first, second) => Number(second.code === value) - Number(first.code === value));

  return (
    <Box fill gap="sm">
      <Box paddingHorizontal="lg">
        <TextField
          label={t('common.search')}
          placeholder={t('currencies.searchPlaceholder')}
          value={searchText}
          onChangeText={setSearchText}
          autoCorrect={false}
          leading={<Icon name="search-outline" color="muted" />}
        />
      </Box>
      <FlashList
        data={matchingOptions}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <OptionRow
            label={item.name}
            caption={item.code}
            selected={item.code === value}
            onPress={() => onChange(item.code)}
          />
        )}
        ListEmptyComponent={<EmptyState icon="search-outline" message={t('currencies.noMatch')} />}
      />
    </Box>
  );
}
