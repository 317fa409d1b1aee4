import { useEffect, useRef, useState, type ComponentRef, type PropsWithChildren, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '@/src/constants/theme';

import { Box } from './box';
import { Divider } from './card';
import { GradientHeader, StatusBarBackdrop } from './gradient-header';
import { KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';
import { TitleBar, type TitleBarProps } from './title-bar';

// The space kept below a focused input, so that its error is visible too.
const FOCUSED_INPUT_MARGIN = SPACE.xxl * 2;

interface ScreenProps extends PropsWithChildren<TitleBarProps> {
  /** Content inside the gradient, below the title. A header with a hero scrolls with the page. */
  hero?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Set to false when the content is a list that scrolls itself. It then gets no padding. */
  scrollable?: boolean;
  /** The page scrolls to its top when this becomes true, so that a new notice there is in view. */
  hasTopNotice?: boolean;
}

export function Screen({
  hero,
  footer,
  scrollable = true,
  hasTopNotice,
  children,
  ...titleBarProps
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  // The tab bar already covers the bottom inset.
  const bottomInset = titleBarProps.isTab ? 0 : insets.bottom;

  useEffect(() => {
    if (hasTopNotice) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [hasTopNotice]);

  const header = (
    <GradientHeader>
      <TitleBar {...titleBarProps} />
      {hero}
    </GradientHeader>
  );

  return (
    <Box fill background="page">
      {!hero && header}
      {scrollable ? (
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          bottomOffset={footerHeight + FOCUSED_INPUT_MARGIN}
          keyboardShouldPersistTaps="handled"
          bounces={!hero}
          scrollEventThrottle={16}
          onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
          contentContainerStyle={{ paddingBottom: footer ? 0 : bottomInset }}
        >
          {hero && header}
          <Box padding="gutter" gap="gutter">
            {children}
          </Box>
        </KeyboardAwareScrollView>
      ) : (
        <Box fill>{children}</Box>
      )}
      {hero && isScrolled && <StatusBarBackdrop />}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <Divider />
          <Box
            background="card"
            gap="sm"
            paddingHorizontal="gutter"
            paddingVertical="md"
            style={{ paddingBottom: bottomInset + SPACE.md }}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </Box>
        </KeyboardStickyView>
      )}
    </Box>
  );
}
