import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '@/src/components/ui';
import { SHADOWS } from '@/src/constants/theme';

/** A raised card that clips its content to its corners. The outer view draws the shadow, which clipping would remove. */
export function HeroCard({ children }: PropsWithChildren): ReactNode {
  return (
    <Box radius="hero" style={styles.shadow}>
      <Box radius="hero" style={styles.clip}>
        {children}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  shadow: { flexGrow: 1, boxShadow: SHADOWS.raised },
  clip: { flexGrow: 1, overflow: 'hidden' },
});
