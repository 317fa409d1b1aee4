import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SmartEntryMenu } from '@/src/components/smart/SmartEntryMenu';
import { Box, Icon, Touchable } from '@/src/components/ui';
import { RADII, SHADOWS, SIZES, SPACE } from '@/src/constants/theme';
import { useLocale } from '@/src/hooks/useLocale';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = SIZES.floatingButton + SPACE.gutter * 2;

export function AddEntryButton(): ReactNode {
  const { t } = useLocale();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const openMenu = (): void => setIsMenuVisible(true);

  return (
    <>
      <Touchable
        aria-label={t('entry.add')}
        onPress={() => router.navigate('/entry/new')}
        onLongPress={openMenu}
        accessibilityActions={[{ name: 'longpress', label: t('smart.title') }]}
        onAccessibilityAction={openMenu}
        style={styles.position}
      >
        <Box background="primary" radius="pill" align="center" justify="center" style={styles.circle}>
          <Icon name="add" size="xl" color="onFill" />
        </Box>
      </Touchable>
      <SmartEntryMenu visible={isMenuVisible} onClose={() => setIsMenuVisible(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', right: SPACE.gutter, bottom: SPACE.gutter, borderRadius: RADII.pill },
  circle: { width: SIZES.floatingButton, height: SIZES.floatingButton, boxShadow: SHADOWS.raised },
});
