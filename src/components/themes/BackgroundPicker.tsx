import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GoalBackground } from '@/src/components/goals/GoalBackground';
import {
  DEFAULT_GOAL_BACKGROUND_ID,
  GOAL_BACKGROUND_IDS,
  type GoalBackgroundId,
} from '@/src/constants/theme/goalBackgrounds';

import { SwatchPicker, type SwatchSelectionProps } from './SwatchPicker';

export function BackgroundPicker(selectionProps: SwatchSelectionProps<GoalBackgroundId>): ReactNode {
  const { t } = useTranslation();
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
