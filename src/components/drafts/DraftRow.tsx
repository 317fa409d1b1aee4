import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DATE_ONLY_TIME } from '@/core/api/smart';
import { getDay } from '@/core/calendar/dateTime';
import type { ReviewRow } from '@/core/drafts/review';
import { getSignedAmount } from '@/core/entries';
import { formatMoney } from '@/core/money/formatMoney';
import { Box, Icon, Text, Touchable } from '@/src/components/ui';
import { SPACE } from '@/src/constants/theme';
import { useDateTimeLabel } from '@/src/hooks/useDateTimeLabel';
import { useDayLabel } from '@/src/hooks/useDayLabel';
import { useIsTextLarge } from '@/src/hooks/useIsTextLarge';
import { useLocale } from '@/src/hooks/useLocale';
import type { CategoryList } from '@/src/utils/categoryList';

import { Checkbox } from './Checkbox';
import { DraftFlags } from './DraftFlags';
import { openDraftEditor } from './draftNavigation';

interface DraftRowProps extends ReviewRow {
  categoryList: CategoryList;
  isReadOnly: boolean;
  onSelect: (draftIds: string[], isSelected: boolean) => void;
}

export const DraftRow = memo(function DraftRow({
  categoryList,
  isReadOnly,
  onSelect,
  ...row
}: DraftRowProps): ReactNode {
  const { t, numberLocale: locale } = useLocale();
  const { draft, blocker, isSelected } = row;
  const isTextLarge = useIsTextLarge();
  const dayLabel = useDayLabel(getDay(draft.occurredAt), 'short');
  const dateTimeLabel = useDateTimeLabel(draft.occurredAt);

  const category = categoryList.getAppearance(draft.categoryId ?? '');
  const isIncome = draft.type === 'income';
  const label = draft.note || category.label;
  const amountText = `${isIncome ? '+' : ''}${formatMoney(getSignedAmount(draft), { locale, currency: draft.currency })}`;
  const dateLabel = draft.occurredAt.includes(`T${DATE_ONLY_TIME}`) ? dayLabel : dateTimeLabel;
  const caption = draft.note ? `${category.label} · ${dateLabel}` : dateLabel;
  const description = `${label}, ${amountText}, ${caption}`;

  return (
    <>
      <Box row align="stretch">
        <Checkbox
          label={description}
          checked={isSelected}
          disabled={isReadOnly || blocker !== null}
          onChange={(checked) => onSelect([draft.id], checked)}
        />
        <Touchable
          aria-label={t('drafts.editRow', { description })}
          onPress={() => openDraftEditor(draft.id)}
          style={styles.button}
        >
          <Box fill gap="xs">
            <Box row wrap style={styles.titleLine}>
              <Text
                variant="label"
                numberOfLines={isTextLarge ? 2 : 1}
                style={isTextLarge ? styles.fullWidthLabel : styles.label}
              >
                {label}
              </Text>
              <Text
                variant="label"
                color={isIncome ? 'positive' : 'text'}
                bold
                tabular
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {amountText}
              </Text>
            </Box>
            <Box row gap="xs">
              <Icon name={category.icon} size="sm" color={category.color} />
              <Text variant="caption" color="muted">
                {caption}
              </Text>
            </Box>
          </Box>
          <Icon name="chevron-forward" size="sm" color="muted" />
        </Touchable>
      </Box>
      <DraftFlags row={row} categoryList={categoryList} />
    </>
  );
});

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
    paddingRight: SPACE.sm,
  },
  titleLine: { columnGap: SPACE.sm },
  // An amount that would leave the label less than its basis wraps below it.
  label: { flexGrow: 1, flexBasis: '40%' },
  fullWidthLabel: { flexBasis: '100%' },
});
