import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { findNextClosedMonth, type LimitChange } from '@/core/budgets/limits';
import { formatAmountInput } from '@/core/money/formatMoney';
import { AmountField } from '@/src/components/common/AmountField';
import { FormSheet } from '@/src/components/common/FormSheet';
import { Button, Notice, Text } from '@/src/components/ui';
import { useToday } from '@/src/hooks/useClock';
import { useLocale } from '@/src/hooks/useLocale';
import { useMoneyFormat } from '@/src/hooks/useMoneyFormat';
import { useSaveLimit } from '@/src/hooks/useMonthBudget';
import { playSaveHaptic } from '@/src/services/haptics';
import { showSnackbar } from '@/src/services/snackbar';
import { formatMonth } from '@/src/utils/formatPeriod';
import { createLimitFormSchema } from '@/src/validation/limitForm';

interface LimitSheetProps {
  title: string;
  /** The limit to edit, with its current amount. */
  limit: LimitChange;
  onClose: () => void;
}

/** Sets, changes or removes one limit. Mount it to open it. */
export function LimitSheet({ title, limit, onClose }: LimitSheetProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const format = useMoneyFormat();
  const isSingleMonthEdit = findNextClosedMonth(limit.month, useToday()) !== null;
  const { mutate: saveLimit, isPending, isError } = useSaveLimit();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createLimitFormSchema(t, format)),
    defaultValues: { limit: limit.limitMinor === null ? '' : formatAmountInput(limit.limitMinor, format) },
  });

  function finishSave(): void {
    playSaveHaptic();
    onClose();
  }

  function finishRemoval(): void {
    onClose();
    showSnackbar({
      text: t('budgets.sheet.removed'),
      action: { label: t('common.undo'), onPress: () => saveLimit(limit) },
    });
  }

  const submitForm = handleSubmit((values) =>
    saveLimit({ ...limit, limitMinor: values.limit }, { onSuccess: finishSave })
  );
  const removeLimit = (): void => saveLimit({ ...limit, limitMinor: null }, { onSuccess: finishRemoval });

  return (
    <FormSheet
      visible
      isDirty={formState.isDirty}
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button label={t('common.save')} disabled={isPending} onPress={submitForm} />
          {limit.limitMinor !== null && (
            <Button
              label={t('budgets.sheet.remove')}
              variant="dangerSecondary"
              disabled={isPending}
              onPress={removeLimit}
            />
          )}
        </>
      }
    >
      <AmountField
        control={control}
        name="limit"
        label={t('budgets.sheet.limit')}
        large
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
      <Text color="muted">
        {t(isSingleMonthEdit ? 'budgets.sheet.appliesOnce' : 'budgets.sheet.appliesOnward', {
          month: formatMonth(limit.month, locale),
        })}
      </Text>
      {/* On a phone, the keyboard and the sheet can cover the snackbar. */}
      {isError && <Notice color="danger" message={t('common.actionFailed')} />}
    </FormSheet>
  );
}
