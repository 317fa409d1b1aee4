import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg';

import { GOAL_BACKGROUNDS, type GoalBackgroundId } from '@/src/constants/theme/goalBackgrounds';
import { SCENE_HEIGHT, SCENE_WIDTH } from '@/src/constants/theme/svgPaths';

/** Fills its parent, which must clip it. A narrow parent crops the left side, because the subjects are at the right. */
export const GoalBackground = memo(function GoalBackground({
  backgroundId,
}: {
  backgroundId: GoalBackgroundId;
}): ReactNode {
  const gradientId = useId();
  const { sky, layers } = GOAL_BACKGROUNDS[backgroundId];

  return (
    <View aria-hidden style={styles.container}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
        preserveAspectRatio="xMaxYMid slice"
      >
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            {sky.map((color, index) => (
              <Stop key={index} offset={index / (sky.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={SCENE_WIDTH} height={SCENE_HEIGHT} fill={`url(#${gradientId})`} />
        {layers.map(([fill, path], index) => (
          <Path key={index} d={path} fill={fill} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ container: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
