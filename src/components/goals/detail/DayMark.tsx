import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { GoalDay } from '@/core/goals/goalDays';
import { Box, Icon, Text, type IconName } from '@/src/components/ui';
import { CALENDAR_MAX_FONT_SCALE } from '@/src/constants/goals.config';
import type { ColorToken } from '@/src/constants/theme';

export const DAY_MARK_KINDS = ['credited', 'zeroCredit', 'missed', 'paused', 'pending'] as const;

type DayMarkKind = (typeof DAY_MARK_KINDS)[number];

const APPEARANCES: Record<
  DayMarkKind,
  { icon: IconName; color: ColorToken; background?: ColorToken; tint?: ColorToken }
> = {
  credited: { icon: 'arrow-up', color: 'onFill', background: 'positive' },
  zeroCredit: { icon: 'checkmark', color: 'positive', tint: 'positive' },
  missed: { icon: 'close', color: 'danger', tint: 'danger' },
  paused: { icon: 'pause', color: 'muted', background: 'inset' },
  pending: { icon: 'ellipsis-horizontal', color: 'primary', tint: 'primary' },
};

export function getDayMarkKind({ status, creditedMinor }: GoalDay): DayMarkKind {
  return status === 'credited' && creditedMinor === 0 ? 'zeroCredit' : status;
}

interface DayMarkProps {
  kind: DayMarkKind;
  dayNumber?: number;
  style: StyleProp<ViewStyle>;
}

/** A day's status as a color and an icon, in the calendar and in its legend. */
export function DayMark({ kind, dayNumber, style }: DayMarkProps): ReactNode {
  const { icon, color, background, tint } = APPEARANCES[kind];
  return (
    <Box align="center" justify="center" radius="control" background={background} tint={tint} style={style}>
      {dayNumber !== undefined && (
        <Text color={color} maxFontSizeMultiplier={CALENDAR_MAX_FONT_SCALE} bold tabular>
          {dayNumber}
        </Text>
      )}
      <Icon name={icon} size="sm" color={color} />
    </Box>
  );
}
