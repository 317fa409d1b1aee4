import { MILLISECONDS_PER_DAY } from '@/core/calendar/day';
import { Badge, Box, Card, Chip, Text } from '@/src/components/ui';
import { useClockValue } from '@/src/hooks/useClock';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';

import { useDevSettings } from '../devSettings';

const CLOCK_STEPS = [
  { label: '+1 hour', stepMs: MILLISECONDS_PER_DAY / 24 },
  { label: '+1 day', stepMs: MILLISECONDS_PER_DAY },
  { label: '+31 days', stepMs: 31 * MILLISECONDS_PER_DAY },
  { label: '-1 day', stepMs: -MILLISECONDS_PER_DAY },
];

function setClockOffset(clockOffsetMs: number): void {
  useDevSettings.setState({ clockOffsetMs });
}

export function ClockControls(): ReactNode {
  const clockOffsetMs = useDevSettings((settings) => settings.clockOffsetMs);
  const timeText = useClockValue((nowMs) => dayjs(nowMs).format('YYYY-MM-DD HH:mm'));
  return (
    <Card>
      <Box row wrap gap="sm">
        <Text variant="label" tabular>
          Clock: {timeText}
        </Text>
        {clockOffsetMs !== 0 && <Badge label="Moved" color="warning" />}
      </Box>
      <Box row wrap gap="sm">
        {CLOCK_STEPS.map(({ label, stepMs }) => (
          <Chip key={label} role="button" label={label} onPress={() => setClockOffset(clockOffsetMs + stepMs)} />
        ))}
        <Chip role="button" label="Reset clock" disabled={clockOffsetMs === 0} onPress={() => setClockOffset(0)} />
      </Box>
    </Card>
  );
}
