import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { toLocalDay } from '@/core/calendar/day';
import { listGoalsWithProgress } from '@/db/queries/goals';
import { Confetti } from '@/src/components/goals/celebration/Confetti';
import { buildGoal } from '@/test/support/goals';
import { buildEntry, TEST_NOW_MS } from '@/test/support/testDevice';

import { pickDateTime } from './support/dateTimePicker';
import { renderApp } from './support/renderApp';

function seedGoal(overrides = {}) {
  return (writer, ledgerId) => writer.saveRecords('goal', [buildGoal({ id: 'bike', ledgerId, ...overrides })]);
}

test("Home shows today's plan and the recent entries", async () => {
  await renderApp({
    seedData: async (writer, ledgerId) => {
      await seedGoal()(writer, ledgerId);
      await writer.saveRecords('entry', [
        buildEntry(ledgerId, { type: 'income', amountMinor: 7000, note: 'Tutoring' }),
      ]);
    },
  });

  expect(await screen.findByText('$75.00')).toBeOnTheScreen();
  expect(screen.getByText('Credited +$70.00')).toBeOnTheScreen();
  expect(await screen.findByText('Tutoring')).toBeOnTheScreen();
});

test("the Goal Editor saves a deadline from the phone's date picker", async () => {
  const { db, ledgerId } = await renderApp();
  await userEvent.press(await screen.findByRole('button', { name: 'Set a goal' }));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Piano');
  fireEvent.changeText(screen.getByLabelText('Target amount'), '1000');

  await pickDateTime(/^Deadline/, new Date('2026-03-24T12:00:00'));
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('10 days left');
  expect(await listGoalsWithProgress(db, ledgerId, toLocalDay(TEST_NOW_MS))).toMatchObject([
    { goal: { name: 'Piano', targetMinor: 100_000, deadline: '2026-03-24' } },
  ]);
});

test.each([
  { isMotionReduced: false, confettiCount: 1 },
  { isMotionReduced: true, confettiCount: 0 },
])('completing a goal is celebrated (reduced motion: $isMotionReduced)', async ({ isMotionReduced, confettiCount }) => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isMotionReduced);
  await renderApp({ initialUrl: '/goal/bike', seedData: seedGoal() });

  await userEvent.press(await screen.findByText('Complete goal'));
  await userEvent.press(screen.getByText('Mark as achieved'));

  expect(await screen.findByText('Goal achieved!')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(Confetti)).toHaveLength(confettiCount);
});

test('a link to an unknown goal shows the not-found screen', async () => {
  await renderApp({ initialUrl: '/goal/unknown/edit' });

  expect(await screen.findByRole('button', { name: 'Go to Home' })).toBeOnTheScreen();
});
