import type { AudioRecorder } from 'expo-audio';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SMART_LIMITS } from '@/core/api/smart';
import { Box, Text } from '@/src/components/ui';
import { SIZES, SPACE } from '@/src/constants/theme';
import { useLocale } from '@/src/hooks/useLocale';

const SAMPLE_INTERVAL_MS = 100;
const BAR_COUNT = 32;
const SILENCE_DECIBELS = -55;

/** Maps dBFS to the range 0 to 1. */
function toLevel(decibels = SILENCE_DECIBELS): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** The elapsed time and the input level of the last few seconds. */
export function RecordingMeter({ recorder }: { recorder: AudioRecorder }): ReactNode {
  const { t } = useLocale();
  const [levels, setLevels] = useState(() => Array<number>(BAR_COUNT).fill(0));
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    const timer = setInterval(() => {
      const { metering, durationMillis } = recorder.getStatus();
      setLevels((previousLevels) => [...previousLevels.slice(1), toLevel(metering)]);
      setElapsedSeconds(Math.floor(durationMillis / 1000));
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [recorder]);

  return (
    <Box align="center" gap="sm">
      <Text variant="headline" role="timer" tabular>
        {formatDuration(elapsedSeconds)}
        <Text variant="label" color="muted">{` / ${formatDuration(SMART_LIMITS.maxAudioSeconds)}`}</Text>
      </Text>
      <Box row gap="xs" accessible role="img" aria-label={t('smart.voice.level')} style={styles.meter}>
        {levels.map((level, index) => (
          <Box key={index} background="primary" radius="pill" style={[styles.bar, { height: `${level * 100}%` }]} />
        ))}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({ meter: { height: SIZES.control }, bar: { width: SPACE.xs, minHeight: SPACE.xs } });
