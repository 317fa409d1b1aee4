import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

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
      <Box row gap="sm" style={styles.actions}>
        <Box style={styles.action}>
          <Button
            label={t('reminder.offer.decline')}
            variant="plain"
            onPress={() => updateReminderSettings({ isEnabled: false })}
          />
        </Box>
        <Box style={styles.action}>
          <Button label={t('reminder.offer.accept')} variant="secondary" onPress={acceptOffer} />
        </Box>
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

const styles = StyleSheet.create({
  // Buttons that do not fit side by side each take the full width, with the accepting one on top.
  actions: { flexWrap: 'wrap-reverse' },
  action: { flexGrow: 1, maxWidth: '100%' },
});
