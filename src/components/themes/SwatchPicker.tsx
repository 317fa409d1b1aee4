import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Box } from '@/src/components/ui';
import { SPACE } from '@/src/constants/theme';
import { useContentWidth } from '@/src/hooks/useContentWidth';
import { usePlan } from '@/src/hooks/usePlan';

import { SwatchOption } from './SwatchOption';

/** The half-visible option shows that the row scrolls. */
const VISIBLE_OPTION_COUNT = 3.5;

export interface SwatchSelectionProps<Id> {
  value: Id;
  onChange: (id: Id) => void;
  disabled?: boolean;
}

interface SwatchPickerProps<Id> extends SwatchSelectionProps<Id> {
  /** The group's name for screen readers. */
  label: string;
  ids: readonly Id[];
  /** Every other option is marked with a lock on the free plan. */
  freeId: Id;
  getName: (id: Id) => string;
  /** The result must fill its parent. */
  renderSwatch: (id: Id) => ReactNode;
}

/** One horizontally scrolling row of options. It extends into the screen's gutters. */
export function SwatchPicker<Id extends string>({
  label,
  ids,
  freeId,
  getName,
  renderSwatch,
  value,
  onChange,
  disabled,
}: SwatchPickerProps<Id>): ReactNode {
  const isFreePlan = usePlan() === 'free';
  const scrollViewRef = useRef<ScrollView>(null);
  const optionStride = (useContentWidth() - SPACE.lg) / VISIBLE_OPTION_COUNT;

  function scrollToSelection(): void {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, ids.indexOf(value) - 1) * optionStride, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={scrollToSelection}
      style={styles.scrollView}
    >
      <Box row align="flex-start" gap="xs" paddingHorizontal="lg" role="radiogroup" aria-label={label}>
        {ids.map((id) => (
          <SwatchOption
            key={id}
            name={getName(id)}
            width={optionStride - SPACE.xs}
            isSelected={id === value}
            isLocked={isFreePlan && id !== freeId}
            disabled={disabled}
            onPress={() => onChange(id)}
          >
            {renderSwatch(id)}
          </SwatchOption>
        ))}
      </Box>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scrollView: { marginHorizontal: -SPACE.gutter } });
