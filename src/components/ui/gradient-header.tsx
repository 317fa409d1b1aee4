import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '@/src/hooks/useAppTheme';

/** The theme's gradient, extended behind the status bar. */
export function GradientHeader({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const { gradient } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient colors={gradient} start={[0, 0]} end={[1, 1]} style={[{ paddingTop: insets.top }, style]}>
      {children}
    </LinearGradient>
  );
}

/** Keeps the status bar legible after a header has scrolled out of view. Render it after the scroll view. */
export function StatusBarBackdrop(): ReactNode {
  return <GradientHeader style={styles.backdrop} />;
}

const styles = StyleSheet.create({ backdrop: { position: 'absolute', top: 0, left: 0, right: 0 } });
