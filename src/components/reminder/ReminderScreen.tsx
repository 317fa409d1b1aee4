import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { NotFoundScreen } from '@/src/components/shell/NotFoundScreen';
import { DateTimeField, Notice, RowGroup, Screen, SwitchRow } from '@/src/components/ui';
import { useLocale } from '@/src/hooks/useLocale';
import { useEnableReminder, useHasReminderPermission } from '@/src/hooks/useReminder';
import { useServices } from '@/src/hooks/useServices';
import { showActionError } from '@/src/services/actionErrors';
import type { Reminders } from '@/src/services/reminders/reminders';
import { updateReminderSettings, useReminderStore } from '@/src/store/reminderStore';

function ReminderSettings({ reminders }: { reminders: Reminders }): ReactNode {
  const { t } = useLocale();
  const { isEnabled, time } = useReminderStore();
  const hasPermission = useHasReminderPermission(reminders);
  const enableReminder = useEnableReminder(reminders);

  function toggleReminder(shouldEnable: boolean): void {
    if (shouldEnable) enableReminder().catch(showActionError);
    else updateReminderSettings({ isEnabled: false });
  }

  return (
    <Screen title={t('reminder.title')}>
      <RowGroup>
        <SwitchRow
          icon="notifications-outline"
          label={t('reminder.enable')}
          value={isEnabled === true}
          onChange={toggleReminder}
        />
      </RowGroup>
      {isEnabled && hasPermission === false && (
        <Notice
          color="warning"
          icon="notifications-off-outline"
          message={t('reminder.denied')}
          action={{ label: t('reminder.openSettings'), onPress: () => Linking.openSettings().catch(showActionError) }}
        />
      )}
      <DateTimeField
        mode="time"
        label={t('common.time')}
        hint={t('reminder.explanation')}
        value={time}
        disabled={!isEnabled}
        onChange={(selectedTime) => updateReminderSettings({ time: selectedTime })}
      />
    </Screen>
  );
}

export function ReminderScreen(): ReactNode {
  const { reminders } = useServices();
  return reminders ? <ReminderSettings reminders={reminders} /> : <NotFoundScreen />;
}
