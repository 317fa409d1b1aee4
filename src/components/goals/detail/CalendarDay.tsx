import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { LocalDay } from '@/core/calendar/day';
import type { GoalDay } from '@/core/goals/goalDays';
import { Box, Text, Touchable } from '@/src/components/ui';
import { CALENDAR_MAX_FONT_SCALE } from '@/src/constants/goals.config';
import { SIZES, SPACE } from '@/src/constants/theme';
import { useLocale } from '@/src/hooks/useLocale';
import { useMoneyFormat } from '@/src/hooks/useMoneyFormat';

import { DayMark, getDayMarkKind } from './DayMark';

interface CalendarDayProps {
  day: LocalDay;
  /** Null for a day that does not count toward the goal. */
  goalDay: GoalDay | null;
}

/** A day of the goal opens History for that day. */
export function CalendarDay({ day, goalDay }: CalendarDayProps): ReactNode {
  const { t, formatDay } = useLocale();
  const { formatMoney } = useMoneyFormat();
  const dayNumber = Number(day.slice(-2));

  if (!goalDay) {
    return (
      <Box fill aria-hidden justify="center" style={styles.cell}>
        <Text color="muted" align="center" maxFontSizeMultiplier={CALENDAR_MAX_FONT_SCALE} tabular>
          {dayNumber}
        </Text>
      </Box>
    );
  }

  const kind = getDayMarkKind(goalDay);
  const label = t(kind === 'credited' ? 'goals.day.creditedLabel' : 'goals.day.label', {
    date: formatDay(day, 'weekdayLong'),
    status: t(`goals.day.${kind}`),
    amount: formatMoney(goalDay.creditedMinor),
  });

  return (
    <Touchable
      aria-label={label}
      onPress={() => router.navigate({ pathname: '/history', params: { startDay: day, endDay: day } })}
      style={styles.cell}
    >
      <DayMark kind={kind} dayNumber={dayNumber} style={styles.mark} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Seven cells of the minimum touch width do not fit the narrowest phones.
  cell: { flex: 1, minWidth: 0, minHeight: SIZES.control },
  mark: { flexGrow: 1, margin: SPACE.xs / 2 },
});
