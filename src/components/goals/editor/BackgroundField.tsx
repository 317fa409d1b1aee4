import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { BackgroundPicker } from '@/src/components/themes/BackgroundPicker';
import { Field } from '@/src/components/ui';
import { resolveGoalBackgroundId, type GoalBackgroundId } from '@/src/constants/theme/goalBackgrounds';
import type { GoalFormControl } from '@/src/hooks/useGoalForm';
import { useLocale } from '@/src/hooks/useLocale';
import { usePlan } from '@/src/hooks/usePlan';
import { openPaywall } from '@/src/utils/navigation';

export function BackgroundField({ control, disabled }: { control: GoalFormControl; disabled: boolean }): ReactNode {
  const { t } = useLocale();
  const plan = usePlan();
  const { field } = useController({ control, name: 'backgroundId' });

  function selectBackground(backgroundId: GoalBackgroundId): void {
    if (resolveGoalBackgroundId(backgroundId, plan) === backgroundId) field.onChange(backgroundId);
    else openPaywall('theme');
  }

  return (
    <Field label={t('themes.background')}>
      <BackgroundPicker
        value={resolveGoalBackgroundId(field.value, plan)}
        onChange={selectBackground}
        disabled={disabled}
      />
    </Field>
  );
}
