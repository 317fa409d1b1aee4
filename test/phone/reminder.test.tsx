import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';

import { loadPhoneReminders } from '@/src/services/reminders/loadPhoneReminders';
import { updatePreferences } from '@/src/store/preferencesStore';
import { updateReminderSettings } from '@/src/store/reminderStore';
import { buildGoal } from '@/test/support/goals';

import { pickDateTime } from './support/dateTimePicker';
import { renderApp } from './support/renderApp';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const NOW_MS = Date.parse('2026-03-15T12:00:00');
const OFFER_TITLE = 'Want a daily reminder?';

let scheduledRequests;

function setPermission(granted) {
  notifications.getPermissionsAsync.mockResolvedValue({ granted });
}

function renderPhone(options = {}) {
  return renderApp({ ...options, services: { reminders: loadPhoneReminders(), clock: { now: () => NOW_MS } } });
}

function renderWithGoal() {
  return renderPhone({ seedData: (writer, ledgerId) => writer.saveRecords('goal', [buildGoal({ ledgerId })]) });
}

async function renderWithReminder(initialUrl) {
  await renderPhone({ initialUrl, seedData: async () => updateReminderSettings({ isEnabled: true }) });
  await expectNextReminderAt('2026-03-15T20:00:00');
}

function expectNextReminderAt(localDateTime) {
  return waitFor(() => expect(scheduledRequests[0]?.trigger.date).toBe(Date.parse(localDateTime)));
}

async function toggleReminder(isEnabled) {
  fireEvent(await screen.findByLabelText('Remind me to log'), 'valueChange', isEnabled);
}

beforeEach(() => {
  scheduledRequests = [];
  setPermission(true);
  notifications.getLastNotificationResponse.mockReturnValue(null);
  notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    String(scheduledRequests.push(request))
  );
  notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
    scheduledRequests = [];
  });
});

test('the reminder is not offered before the first goal', async () => {
  await renderPhone();

  await screen.findByText('Set a goal');

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

test('accepting the offer asks for permission and schedules the reminder', async () => {
  setPermission(false);
  notifications.requestPermissionsAsync.mockImplementationOnce(async () => setPermission(true));
  await renderWithGoal();

  await userEvent.press(await screen.findByText('Remind me'));

  await screen.findByLabelText('Remind me to log');
  await expectNextReminderAt('2026-03-15T20:00:00');
});

test('declining the offer removes it without asking for permission', async () => {
  await renderWithGoal();

  await userEvent.press(await screen.findByText('No, thanks'));

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('picking a time moves the reminder', async () => {
  await renderWithReminder('/settings/reminder');

  await pickDateTime(/^Time/, new Date('2026-01-15T07:45:00'));

  await expectNextReminderAt('2026-03-16T07:45:00');
});

test('the time is shown but disabled while the reminder is off', async () => {
  await renderPhone({ initialUrl: '/settings/reminder' });

  expect(await screen.findByRole('button', { name: /^Time/ })).toBeDisabled();
});

test('turning the reminder off cancels every notification', async () => {
  await renderWithReminder('/settings/reminder');

  await toggleReminder(false);

  await waitFor(() => expect(scheduledRequests).toEqual([]));
});

test("logging an entry cancels today's reminder", async () => {
  await renderWithReminder('/entry/new');

  fireEvent.changeText(await screen.findByLabelText('Amount'), '4.50');
  await userEvent.press(await screen.findByRole('radio', { name: 'Food' }));
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  await expectNextReminderAt('2026-03-16T20:00:00');
});

test("the notification follows the app's language", async () => {
  await renderWithReminder('/settings/reminder');

  act(() => updatePreferences({ language: 'ja' }));

  await waitFor(() => expect(scheduledRequests[0]?.content.title).toBe('今日の記録はありますか？'));
});

test('only Android gets a notification channel', async () => {
  await renderWithReminder('/settings/reminder');

  const channel = [scheduledRequests[0].trigger.channelId, expect.objectContaining({ name: 'Daily reminder' })];
  expect(notifications.setNotificationChannelAsync.mock.calls).toEqual(Platform.OS === 'android' ? [channel] : []);
});

describe('after the permission is denied', () => {
  async function renderDeniedReminder() {
    setPermission(false);
    await renderPhone({ initialUrl: '/settings/reminder' });
    await toggleReminder(true);
    await screen.findByText(/^Notifications are turned off for Dreamward/);
  }

  test("the explanation links to the system's settings", async () => {
    jest.mocked(Linking.openSettings).mockResolvedValue();
    await renderDeniedReminder();

    await userEvent.press(screen.getByText('Open settings'));

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('the reminder is scheduled when the app returns with the permission', async () => {
    await renderDeniedReminder();
    expect(scheduledRequests).toEqual([]);

    setPermission(true);
    act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')));

    await expectNextReminderAt('2026-03-15T20:00:00');
  });
});

test('a tap opens the Entry Editor while the app is running', async () => {
  await renderWithReminder('/');
  const [reportResponse] = notifications.addNotificationResponseReceivedListener.mock.lastCall;

  act(() => reportResponse({ actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER }));

  expect(await screen.findByLabelText('Amount')).toBeOnTheScreen();
});

test('a tap that launches the app opens the Entry Editor', async () => {
  notifications.getLastNotificationResponse.mockReturnValue({
    actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER,
  });

  await renderPhone();

  expect(await screen.findByLabelText('Amount')).toBeOnTheScreen();
});
