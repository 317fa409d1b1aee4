import type { ReactNode } from 'react';

import { getEditedTerms } from '@/core/goals/changes';
import { getDeadlineForLength } from '@/core/goals/plan';
import { getGoalProgress, type GoalWithProgress } from '@/core/goals/progress';
import { GoalCover, type GoalCoverProps } from '@/src/components/goals/GoalCover';
import { HeroCard } from '@/src/components/goals/HeroCard';
import { Box } from '@/src/components/ui';
import type { ThemeId } from '@/src/constants/theme';
import type { GoalBackgroundId } from '@/src/constants/theme/goalBackgrounds';
import { useToday } from '@/src/hooks/useClock';
import { useLocale } from '@/src/hooks/useLocale';

const SAMPLE_AMOUNTS = { targetMinor: 120_000, startMinor: 48_000 };

interface ThemePreviewProps {
  themeId: ThemeId;
  backgroundId: GoalBackgroundId;
  /** Without one, the preview shows a sample. */
  previewedGoal: GoalWithProgress | undefined;
}

function useSampleGoal(): Omit<GoalCoverProps, 'backgroundId'> {
  const { t } = useLocale();
  const today = useToday();
  const terms = getEditedTerms(
    undefined,
    { ...SAMPLE_AMOUNTS, deadline: getDeadlineForLength('thirtyDays', today) },
    today
  );
  return { goal: { ...terms, name: t('themes.previewGoal') }, progress: getGoalProgress(terms, [], today) };
}

export function ThemePreview({ themeId, backgroundId, previewedGoal }: ThemePreviewProps): ReactNode {
  const { t } = useLocale();
  const sampleGoal = useSampleGoal();
  const label = t('themes.preview', {
    theme: t(`themes.names.${themeId}`),
    background: t(`themes.backgrounds.${backgroundId}`),
  });

  return (
    <Box accessible role="img" aria-label={label}>
      <HeroCard>
        <GoalCover {...(previewedGoal ?? sampleGoal)} backgroundId={backgroundId} />
      </HeroCard>
    </Box>
  );
}
