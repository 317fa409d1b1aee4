import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, Platform, StyleSheet, useWindowDimensions } from 'react-native';

import { CELEBRATION_DURATION_MS } from '@/src/constants/goals.config';
import { SERIES_COLORS, SPACE } from '@/src/constants/theme';

const PIECE_COUNT = 48;
const COLORS = Object.values(SERIES_COLORS.dark);

interface Piece {
  color: string | undefined;
  leftPercentage: number;
  /** The vertical positions at the start and the end, in screen heights. */
  startY: number;
  endY: number;
  rotationDegrees: number;
}

function createPieces(): Piece[] {
  return Array.from({ length: PIECE_COUNT }, (_, index) => ({
    color: COLORS[index % COLORS.length],
    leftPercentage: (index * 100) / PIECE_COUNT,
    startY: -0.05 - Math.random(),
    endY: 1.05 + Math.random(),
    rotationDegrees: (Math.random() - 0.5) * 1800,
  }));
}

/** Falls once through its parent. All pieces share one native animation. */
export function Confetti(): ReactNode {
  const { height } = useWindowDimensions();
  const [pieces] = useState(createPieces);
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: CELEBRATION_DURATION_MS,
      easing: Easing.linear,
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return animation.stop;
  }, [progress]);

  return pieces.map(({ color, leftPercentage, startY, endY, rotationDegrees }) => {
    const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [startY * height, endY * height] });
    const rotate = progress.interpolate({ inputRange: [0, 1], outputRange: ['0deg', `${rotationDegrees}deg`] });
    return (
      <Animated.View
        key={leftPercentage}
        style={[
          styles.piece,
          { left: `${leftPercentage}%`, backgroundColor: color, transform: [{ translateY }, { rotate }] },
        ]}
      />
    );
  });
}

const styles = StyleSheet.create({ piece: { position: 'absolute', top: 0, width: SPACE.sm, height: SPACE.md } });
