import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { addDays } from '@/core/calendar/day';
import { formatAmountInput } from '@/core/money/formatMoney';
import { REPEAT_FREQUENCIES } from '@/core/records/fields';
import type { RepeatRuleChanges, RunningRule } from '@/core/repeats';
import { CategoryPicker } from '@/src/components/categories/CategoryPicker';
import { AmountField } from '@/src/components/common/AmountField';
import { DiscardChangesSheet } from '@/src/components/common/DiscardChangesSheet';
import { FormTextField } from '@/src/components/common/FormTextField';
import { LockNotice } from '@/src/components/common/LockNotice';
import { DeleteButton } from '@/src/components/entries/DeleteButton';
import { Button, DateTimeField, Notice, Screen } from '@/src/components/ui';
import { useToday } from '@/src/hooks/useClock';
import { useIsLedgerReadOnly } from '@/src/hooks/useCurrentLedger';
import { useDiscardGuard } from '@/src/hooks/useDiscardGuard';
import { useLocale } from '@/src/hooks/useLocale';
import { useChangeRepeatRule, useStopRepeatRule } from '@/src/hooks/useRepeatRules';
import { useValidationContext } from '@/src/hooks/useValidationContext';
import { playSaveHaptic } from '@/src/services/haptics';
import { createRepeatFormSchema } from '@/src/validation/repeatForm';

import { EndDayField } from './EndDayField';
import { FrequencyField } from './FrequencyField';

export function RepeatEditor({ rule, nextDay: initialNextDay }: RunningRule): ReactNode {
  const { t } = useLocale();
  const today = useToday();
  const isReadOnly = useIsLedgerReadOnly();
  const validationContext = useValidationContext();
  const changeMutation = useChangeRepeatRule(rule);
  const stopMutation = useStopRepeatRule(rule);

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createRepeatFormSchema(validationContext)),
    defaultValues: {
      ...rule,
      amount: formatAmountInput(rule.amountMinor, validationContext.format),
      nextDay: initialNextDay,
    },
  });
  const frequency = useController({ control, name: 'frequency' });
  const nextDay = useController({ control, name: 'nextDay' });
  const endDay = useController({ control, name: 'endDay' });
  const category = useController({ control, name: 'categoryId' });
  const discardGuard = useDiscardGuard(formState.isDirty);

  async function saveRule(changes: RepeatRuleChanges): Promise<void> {
    if (formState.isDirty) await changeMutation.mutateAsync(changes);
    playSaveHaptic();
    discardGuard.closeScreen();
  }

  async function stopRule(): Promise<void> {
    await stopMutation.mutateAsync();
    discardGuard.closeScreen();
  }

  return (
    <Screen
      title={t('repeats.editTitle')}
      subtitle={t(`common.${rule.type}`)}
      headerActions={
        <DeleteButton
          label={t('repeats.stop.action')}
          title={t('repeats.stop.title')}
          message={t('repeats.stop.message')}
          confirmLabel={t('repeats.stop.confirm')}
          onConfirmed={stopRule}
        />
      }
      footer={<Button label={t('common.save')} disabled={isReadOnly} onPress={handleSubmit(saveRule)} />}
    >
      {isReadOnly ? <LockNotice /> : <Notice message={t('repeats.futureOnly')} />}
      <AmountField large control={control} name="amount" label={t('common.amount')} editable={!isReadOnly} />
      <FormTextField
        control={control}
        name="note"
        label={t('common.note')}
        editable={!isReadOnly}
        enterKeyHint="done"
      />
      <FrequencyField
        options={REPEAT_FREQUENCIES}
        value={frequency.field.value}
        onChange={frequency.field.onChange}
        disabled={isReadOnly}
      />
      <DateTimeField
        mode="date"
        label={t('repeats.nextDay')}
        value={nextDay.field.value}
        minimumDay={addDays(today, 1)}
        onChange={nextDay.field.onChange}
        error={nextDay.fieldState.error?.message}
        disabled={isReadOnly}
      />
      <EndDayField
        value={endDay.field.value}
        nextDay={nextDay.field.value}
        onChange={endDay.field.onChange}
        error={endDay.fieldState.error?.message}
        disabled={isReadOnly}
      />
      <CategoryPicker
        type={rule.type}
        value={category.field.value}
        onChange={category.field.onChange}
        disabled={isReadOnly}
      />
      <DiscardChangesSheet guard={discardGuard} />
    </Screen>
  );
}
