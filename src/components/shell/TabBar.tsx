import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { Box, Divider, Icon, Text, Touchable } from '@/src/components/ui';
import { TABS } from '@/src/constants/tabs.config';
import { SIZES } from '@/src/constants/theme';
import { useLocale } from '@/src/hooks/useLocale';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useLocale();
  const activeRouteName = state.routes[state.index]?.name;

  return (
    <Box background="card" style={{ paddingBottom: insets.bottom }}>
      <Divider />
      <Box row role="tablist">
        {TABS.map(({ routeName, labelKey, icon }) => {
          const isActive = routeName === activeRouteName;
          const color = isActive ? 'primary' : 'muted';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-selected={isActive}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(labelKey)}
              onPress={() => navigation.navigate(routeName)}
              style={{ flex: 1, alignItems: 'center', minHeight: SIZES.tabBar }}
            >
              <Box paddingHorizontal="lg" paddingVertical="xs" radius="hero" tint={isActive ? 'primary' : 'card'}>
                <Icon name={isActive ? icon : `${icon}-outline`} color={color} />
              </Box>
              {/* Like the system's tab bars, the label keeps its size; a long press on iOS shows it enlarged. */}
              <Text variant="caption" color={color} numberOfLines={1} allowFontScaling={false}>
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </Box>
    </Box>
  );
}
