import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';

import { OPACITIES, RADII, SIZES, type ColorToken } from '@/src/constants/theme';
import { useAppTheme } from '@/src/hooks/useAppTheme';

import { Box } from './box';

interface ProgressBarProps {
  /** The bar's name for screen readers. */
  label: string;
  /** The filled part. All fractions are clamped to the range 0 to 1. */
  fraction: number;
  /** The end of a lighter segment that follows the filled part. */
  pendingFraction?: number;
  /** The position of a vertical marker. */
  markerFraction?: number;
  color?: ColorToken;
  /** Makes the fill a gradient from `color` to this color. */
  endColor?: ColorToken;
  trackColor?: ColorToken;
}

function toPercentage(fraction: number): number {
  return Math.min(1, Math.max(0, fraction)) * 100;
}

function toDimension(fraction: number): DimensionValue {
  return `${toPercentage(fraction)}%`;
}

export function ProgressBar({
  label,
  fraction,
  pendingFraction,
  markerFraction,
  color = 'primary',
  endColor = color,
  trackColor = 'inset',
}: ProgressBarProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Box
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(toPercentage(fraction))}
    >
      <Box background={trackColor} radius="pill" style={styles.track}>
        {pendingFraction !== undefined && (
          <Box background={color} style={[styles.segment, styles.pending, { width: toDimension(pendingFraction) }]} />
        )}
        <LinearGradient
          colors={[colors[color], colors[endColor]]}
          start={[0, 0]}
          end={[1, 0]}
          style={[styles.segment, { width: toDimension(fraction) }]}
        />
      </Box>
      {markerFraction !== undefined && (
        <Box background="text" radius="pill" style={[styles.marker, { left: toDimension(markerFraction) }]} />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  track: { height: SIZES.progressBar, overflow: 'hidden' },
  segment: { position: 'absolute', top: 0, bottom: 0, left: 0, borderRadius: RADII.pill },
  pending: { opacity: OPACITIES.disabled },
  marker: { position: 'absolute', top: -3, bottom: -3, width: 2, marginLeft: -1 },
});
