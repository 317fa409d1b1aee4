import { useState, type ReactNode } from 'react';
import { Keyboard, ScrollView } from 'react-native';

import type { DayRange } from '@/core/calendar/day';
import { getSingleDay, type EntryFilter } from '@/core/entries';
import { ENTRY_TYPES, type EntryType } from '@/core/records/fields';
import { Box, Chip, OptionSheet, Sheet } from '@/src/components/ui';
import { useCategoryList } from '@/src/hooks/useCategoryList';
import { useLocale } from '@/src/hooks/useLocale';
import type { AppLocale } from '@/src/utils/locale';

import { DateRangeForm } from './DateRangeForm';

type FilterName = 'type' | 'category' | 'dates';

interface HistoryFiltersProps {
  filter: EntryFilter;
  onChange: (filter: EntryFilter) => void;
}

function describeDates(filter: EntryFilter, { formatDay }: AppLocale): string | undefined {
  const { startDay, endDay } = filter;
  const singleDay = getSingleDay(filter);
  if (singleDay) return formatDay(singleDay);
  if (!startDay && !endDay) return undefined;
  const startStyle = startDay?.slice(0, 4) === endDay?.slice(0, 4) ? 'monthDay' : 'medium';
  return `${startDay ? formatDay(startDay, startStyle) : '…'} – ${endDay ? formatDay(endDay) : '…'}`;
}

/** One chip per filter. A chip shows its filter's value and opens a sheet that changes it. */
export function HistoryFilters({ filter, onChange }: HistoryFiltersProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { list } = useCategoryList();
  const datesLabel = describeDates(filter, locale);
  const [openFilterName, setOpenFilterName] = useState<FilterName | null>(null);
  const closeSheet = (): void => setOpenFilterName(null);

  const categories = list?.categories ?? [];
  const selectedCategory = filter.categoryId ? list?.getAppearance(filter.categoryId) : undefined;
  const typeOptions = ENTRY_TYPES.map((type) => ({ value: type, label: t(`common.${type}`) }));
  const categoryOptions = categories
    .filter(({ type }) => !filter.type || type === filter.type)
    .map(({ id, type, label, icon, color }) => ({
      value: id,
      label,
      caption: t(`common.${type}`),
      icon,
      iconColor: color,
    }));

  function openSheet(filterName: FilterName): void {
    Keyboard.dismiss();
    setOpenFilterName(filterName);
  }

  function changeType(type: EntryType | null): void {
    const keepsCategory =
      type === null || categories.some((category) => category.id === filter.categoryId && category.type === type);
    onChange({ ...filter, type: type ?? undefined, categoryId: keepsCategory ? filter.categoryId : undefined });
  }

  function changeDates({ startDay, endDay }: Partial<DayRange>): void {
    closeSheet();
    onChange({ ...filter, startDay, endDay });
  }

  return (
    <Box>
      <ScrollView horizontal keyboardShouldPersistTaps="handled" showsHorizontalScrollIndicator={false}>
        <Box row gap="sm" paddingHorizontal="gutter" paddingVertical="sm">
          <Chip
            role="button"
            icon="calendar-outline"
            label={datesLabel ?? t('history.filters.dates')}
            selected={Boolean(datesLabel)}
            onPress={() => openSheet('dates')}
          />
          <Chip
            role="button"
            icon={selectedCategory?.icon ?? 'pricetags-outline'}
            label={selectedCategory?.label ?? t('common.category')}
            selected={Boolean(selectedCategory)}
            onPress={() => openSheet('category')}
          />
          <Chip
            role="button"
            icon="swap-vertical-outline"
            label={t(`common.${filter.type ?? 'type'}`)}
            selected={Boolean(filter.type)}
            onPress={() => openSheet('type')}
          />
        </Box>
      </ScrollView>
      <Sheet title={t('history.filters.dates')} visible={openFilterName === 'dates'} onClose={closeSheet}>
        <DateRangeForm value={filter} onSubmit={changeDates} />
      </Sheet>
      <OptionSheet
        title={t('common.category')}
        visible={openFilterName === 'category'}
        onClose={closeSheet}
        options={[
          { value: null, label: t('history.filters.allCategories'), icon: 'pricetags-outline' },
          ...categoryOptions,
        ]}
        value={filter.categoryId ?? null}
        onChange={(categoryId) => onChange({ ...filter, categoryId: categoryId ?? undefined })}
      />
      <OptionSheet
        title={t('common.type')}
        visible={openFilterName === 'type'}
        onClose={closeSheet}
        options={[{ value: null, label: t('history.filters.allTypes') }, ...typeOptions]}
        value={filter.type ?? null}
        onChange={changeType}
      />
    </Box>
  );
}
