import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

/**
 * Returns a function that registers one style per distinct list of prop values. A stable style object lets React
 * Native skip comparing it, and react-native-web compiles it to CSS classes once instead of on every render.
 */
export function createStyleCache<Style extends ViewStyle | TextStyle>(): (
  propValues: readonly (string | boolean | undefined)[],
  createStyle: () => Style
) => Style {
  const stylesByKey = new Map<string, Style>();
  return (propValues, createStyle) => {
    const cacheKey = propValues.join();
    const cachedStyle = stylesByKey.get(cacheKey);
    if (cachedStyle) return cachedStyle;

    const { style } = StyleSheet.create({ style: createStyle() });
    stylesByKey.set(cacheKey, style);
    return style;
  };
}
