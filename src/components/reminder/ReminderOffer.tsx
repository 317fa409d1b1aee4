import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Box, Button, Card, IconTile, Text } from '@/src/components/ui';
import { useGoalList } from '@/src/hooks/useGoalProgress';
import { useLocale } from '@/src/hooks/useLocale';
import { useEnableReminder } from '@/src/hooks/useReminder';
import { useServices } from '@/src/hooks/useServices';
import type { Reminders } from '@/src/services/reminders/reminders';
import { updateReminderSettings, useReminderStore } from '@/src/store/reminderStore';

function OfferCard({ reminders }: { reminders: Reminders }): ReactNode {
  const { t } = useLocale();
  const enableReminder = useEnableReminder(reminders);
  const hasGoal = Boolean(useGoalList().data?.length);

  async function acceptOffer(): Promise<void> {
    await enableReminder();
    router.navigate('/settings/reminder');
  }

  if (!hasGoal) return null;
  return (
    <Card>
      <Box row gap="md">
        <IconTile name="notifications-outline" />
        <Box fill>
          <Text variant="label">{t('reminder.offer.title')}</Text>
          <Text color="muted">{t('reminder.offer.message')}</Text>
        </Box>
      </Box>
      <Box row wrap justify="flex-end" gap="sm">
        <Button
          label={t('reminder.offer.decline')}
          variant="plain"
          onPress={() => updateReminderSettings({ isEnabled: false })}
        />
        <Button label={t('reminder.offer.accept')} variant="secondary" onPress={acceptOffer} />
      </Box>
    </Card>
  );
}

/** Offers the daily reminder on phones, from the first goal until the user answers. */
export function ReminderOffer(): ReactNode {
  const { reminders } = useServices();
  const isUnanswered = useReminderStore(({ isEnabled }) => isEnabled === null);
  return reminders && isUnanswered && <OfferCard reminders={reminders} />;
}
