import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { addDays, getMonth, type LocalDay } from '@/core/calendar/day';
import { listMonthWeeks } from '@/core/calendar/monthWeeks';
import { getPeriod, type Period } from '@/core/calendar/period';
import { getGoalDay, type GoalHistory } from '@/core/goals/goalDays';
import { PeriodStepper } from '@/src/components/common/PeriodStepper';
import { Box, Card, Section, Text } from '@/src/components/ui';
import { CALENDAR_MAX_FONT_SCALE, GOAL_SIZES } from '@/src/constants/goals.config';
import { useLocale } from '@/src/hooks/useLocale';

import { CalendarDay } from './CalendarDay';
import { DAY_MARK_KINDS, DayMark } from './DayMark';

function CalendarLegend(): ReactNode {
  const { t } = useLocale();
  return (
    <Box row wrap gap="md" padding="sm">
      {DAY_MARK_KINDS.map((kind) => (
        <Box key={kind} row shrink gap="xs">
          <DayMark kind={kind} style={styles.legendSwatch} />
          <Text variant="caption" color="muted">
            {t(`goals.day.${kind}`)}
          </Text>
        </Box>
      ))}
    </Box>
  );
}

/** The latest closed day, so that yesterday's result is visible on the first of a month too. */
function getInitialDay({ elapsedRange: { startDay, endDay }, today }: GoalHistory): LocalDay {
  const lastClosedDay = endDay < today ? endDay : addDays(today, -1);
  return lastClosedDay < startDay ? startDay : lastClosedDay;
}

export function GoalCalendar({ history }: { history: GoalHistory }): ReactNode {
  const { t, firstWeekday, formatDay } = useLocale();
  const [selectedPeriod, setSelectedPeriod] = useState<Period | null>(null);
  const period = selectedPeriod ?? getPeriod('month', getInitialDay(history), firstWeekday);
  const month = getMonth(period.startDay);
  const weeks = listMonthWeeks(month, firstWeekday);

  return (
    <Section title={t('goals.detail.calendar')}>
      <Card padding="sm" gap="xs">
        <PeriodStepper
          period={period}
          onChange={setSelectedPeriod}
          minDay={history.elapsedRange.startDay}
          maxDay={history.elapsedRange.endDay}
        />
        <Box row aria-hidden>
          {weeks[0]?.map((day) => (
            <Text
              key={day}
              variant="caption"
              color="muted"
              align="center"
              maxFontSizeMultiplier={CALENDAR_MAX_FONT_SCALE}
              style={styles.weekday}
            >
              {formatDay(day, 'weekdayNarrow')}
            </Text>
          ))}
        </Box>
        <Box>
          {weeks.map((week) => (
            <Box key={week[0]} row align="stretch">
              {week.map((day) =>
                getMonth(day) === month ? (
                  <CalendarDay key={day} day={day} goalDay={getGoalDay(history, day)} />
                ) : (
                  <Box key={day} fill />
                )
              )}
            </Box>
          ))}
        </Box>
        <CalendarLegend />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  weekday: { flex: 1 },
  legendSwatch: { width: GOAL_SIZES.legendSwatch, height: GOAL_SIZES.legendSwatch },
});
