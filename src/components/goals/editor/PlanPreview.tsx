import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { getEditedTerms } from '@/core/goals/changes';
import type { GoalHistory } from '@/core/goals/goalDays';
import { getGoalProgress } from '@/core/goals/progress';
import { parseAmount } from '@/core/money/parseAmount';
import { Notice } from '@/src/components/ui';
import { useToday } from '@/src/hooks/useClock';
import type { GoalFormControl } from '@/src/hooks/useGoalForm';
import { useLocale } from '@/src/hooks/useLocale';
import { useMoneyFormat } from '@/src/hooks/useMoneyFormat';

interface PlanPreviewProps {
  control: GoalFormControl;
  /** Undefined for a new goal. */
  history: GoalHistory | undefined;
}

/** The daily plan that Home will show once the form is saved. */
export function PlanPreview({ control, history }: PlanPreviewProps): ReactNode {
  const { t } = useLocale();
  const format = useMoneyFormat();
  const today = useToday();
  const [targetText, startText, deadline] = useWatch({ control, name: ['target', 'start', 'deadline'] });

  function getPlanText(): string {
    const target = parseAmount(targetText, format);
    if (!target.ok) return t('goals.editor.planEmpty');

    const start = parseAmount(startText, format, 0);
    const values = { targetMinor: target.amountMinor, startMinor: start.ok ? start.amountMinor : 0, deadline };
    const terms = getEditedTerms(history?.goal, values, today);
    const { remainingMinor, daysLeft, requiredTodayMinor } = getGoalProgress(terms, history?.dayTotals ?? [], today);
    if (remainingMinor === 0) return t('goals.editor.planReached');
    if (deadline < today) return t('goals.editor.planExpired');
    return t('goals.editor.plan', { count: daysLeft, amount: format.formatMoney(requiredTodayMinor) });
  }

  return <Notice icon="sparkles-outline" message={getPlanText()} />;
}
