import type { ReactNode } from 'react';

import { GoalBackground } from '@/src/components/goals/GoalBackground';
import {
  DEFAULT_GOAL_BACKGROUND_ID,
  GOAL_BACKGROUND_IDS,
  type GoalBackgroundId,
} from '@/src/constants/theme/goalBackgrounds';
import { useLocale } from '@/src/hooks/useLocale';

import { SwatchPicker, type SwatchSelectionProps } from './SwatchPicker';

export function BackgroundPicker(selectionProps: SwatchSelectionProps<GoalBackgroundId>): ReactNode {
  const { t } = useLocale();
  return (
    <SwatchPicker
      {...selectionProps}
      label={t('themes.background')}
      ids={GOAL_BACKGROUND_IDS}
      freeId={DEFAULT_GOAL_BACKGROUND_ID}
      getName={(id) => t(`themes.backgrounds.${id}`)}
      renderSwatch={(id) => <GoalBackground backgroundId={id} />}
    />
  );
}
