import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SHADOWS } from '@/src/constants/theme';

import { Box, type BoxProps } from './box';

export function Card({ style, ...boxProps }: BoxProps): ReactNode {
  return <Box background="card" radius="card" padding="lg" gap="md" {...boxProps} style={[styles.card, style]} />;
}

export function Divider(): ReactNode {
  return <Box background="divider" style={styles.divider} />;
}

/** A card of rows with a divider between them. The rows provide their own padding. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <Box background="card" radius="card" style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  card: { boxShadow: SHADOWS.card },
  divider: { height: StyleSheet.hairlineWidth },
});
