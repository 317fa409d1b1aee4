import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Animated, Platform, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION_DURATION_MS, RADII, SIZES, SPACE } from '@/src/constants/theme';
import { useAppTheme } from '@/src/hooks/useAppTheme';
import { useLocale } from '@/src/hooks/useLocale';
import { useReducedMotion } from '@/src/hooks/useReducedMotion';

import { Box } from './box';
import { IconButton } from './icon-button';
import { KeyboardAvoidingView } from './keyboard';
import { Modal } from './modal';
import { Text } from './text';

export interface SheetProps extends PropsWithChildren {
  title: string;
  visible: boolean;
  /** Called for the close button, the scrim and Android's Back button. */
  onClose: () => void;
  /** Called after the sheet has disappeared. iOS cannot present a picker before that. */
  onDismissed?: () => void;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  /** Set to false for rows, which have their own padding. */
  padded?: boolean;
  /** Set to false when the content is a list that scrolls itself. The sheet then has its full height. */
  scrollable?: boolean;
}

export function Sheet({ visible, onDismissed, ...panelProps }: SheetProps): ReactNode {
  const { colors } = useAppTheme();
  const wasVisibleRef = useRef(visible);

  // Modal does not call onDismiss on Android.
  useEffect(() => {
    if (Platform.OS === 'android' && wasVisibleRef.current && !visible) onDismissed?.();
    wasVisibleRef.current = visible;
  }, [visible, onDismissed]);

  return (
    <Modal
      transparent
      visible={visible}
      aria-label={panelProps.title}
      onRequestClose={panelProps.onClose}
      onDismiss={onDismissed}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={panelProps.onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <SheetPanel {...panelProps} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

type SheetPanelProps = Omit<SheetProps, 'visible' | 'onDismissed'>;

function SheetPanel({
  title,
  onClose,
  footer,
  padded = true,
  scrollable = true,
  children,
}: SheetPanelProps): ReactNode {
  const { t } = useLocale();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : SPACE.xxl));

  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    const animation = Animated.timing(translateY, { toValue: 0, duration: MOTION_DURATION_MS, useNativeDriver });
    animation.start();
    return animation.stop;
  }, [translateY]);

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        {
          flexGrow: scrollable ? 0 : 1,
          backgroundColor: colors.card,
          marginTop: insets.top + SPACE.xxl,
          paddingBottom: insets.bottom + SPACE.md,
          transform: [{ translateY }],
        },
      ]}
    >
      <Box row justify="space-between" padding="sm" style={{ paddingLeft: SPACE.lg }}>
        <Text variant="section" role="heading">
          {title}
        </Text>
        <IconButton icon="close" label={t('common.close')} color="muted" onPress={onClose} />
      </Box>
      {scrollable ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={padded && styles.paddedContent}>
          {children}
        </ScrollView>
      ) : (
        <Box fill style={padded && styles.paddedContent}>
          {children}
        </Box>
      )}
      {footer && (
        <Box gap="sm" paddingHorizontal="lg" paddingVertical="sm">
          {footer}
        </Box>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
  },
  paddedContent: { gap: SPACE.lg, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
