import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { combineDayAndTime } from '@/core/calendar/dateTime';
import { toLocalDay } from '@/core/calendar/day';
import { getGoalDay } from '@/core/goals/goalDays';
import { applyGoalAction, createGoal, editGoal, findGoalDetail, listGoalsWithProgress } from '@/db/queries/goals';
import { createLedger } from '@/db/queries/ledgers';
import { buildEntry, createOnboardedDevice, VIP_ENTITLEMENT } from '@/test/support/testDevice';

const FIELDS = { name: 'Road bike', targetMinor: 120_000, startMinor: 0, deadline: '2026-05-31', backgroundId: 'sea' };

let device;
let goalId;

function setToday(day) {
  device.state.nowMs = Date.parse(combineDayAndTime(day, '12:00'));
}

async function logEntry(type, amountMinor, day, time = '09:00') {
  const entry = buildEntry(device.ledgerId, { type, amountMinor, occurredAt: combineDayAndTime(day, time) });
  await device.write((writer) => writer.saveRecords('entry', [entry]));
  return entry.id;
}

function setAmount(entryId, amountMinor) {
  return device.write((writer) => writer.updateRecord('entry', entryId, { amountMinor }));
}

function applyActionOn(day, action) {
  setToday(day);
  return device.write((writer) => applyGoalAction(writer, goalId, action));
}

function editGoalOn(day, changes) {
  setToday(day);
  return device.write((writer) => editGoal(writer, goalId, { ...FIELDS, ...changes }));
}

function getDetail(today = toLocalDay(device.state.nowMs)) {
  return findGoalDetail(device.db, device.ledgerId, goalId, today);
}

beforeEach(async () => {
  device = await createOnboardedDevice();
  setToday('2026-03-01');
  goalId = await device.write((writer) => createGoal(writer, device.ledgerId, FIELDS));
});

afterEach(() => vi.unstubAllEnvs());

test('a corrected expense changes the credit once, and renaming keeps the start date', async () => {
  await logEntry('income', 10_000, '2026-03-01');
  const expenseId = await logEntry('expense', 3000, '2026-03-01');
  expect((await getDetail('2026-03-02')).progress.savedMinor).toBe(7000);
  expect((await getDetail('2026-03-03')).progress.savedMinor).toBe(7000);

  await setAmount(expenseId, 4000);
  await editGoalOn('2026-03-03', { name: 'Gravel bike' });

  expect(await getDetail()).toMatchObject({
    goal: { name: 'Gravel bike', startDate: '2026-03-01' },
    progress: { savedMinor: 6000 },
  });
});

test('correcting a mistyped income undoes the achievement', async () => {
  const incomeId = await logEntry('income', 500_000, '2026-03-01');
  expect((await getDetail('2026-03-02')).progress.state).toBe('achieved');

  await setAmount(incomeId, 5000);

  expect((await getDetail('2026-03-02')).progress.state).toBe('active');
});

test('each active goal gets the whole credit of a day', async () => {
  await device.write((writer) => createGoal(writer, device.ledgerId, FIELDS));
  await logEntry('income', 7000, '2026-03-01');

  const goals = await listGoalsWithProgress(device.db, device.ledgerId, '2026-03-02');

  expect(goals.map(({ progress }) => progress.savedMinor)).toEqual([7000, 7000]);
});

test('a running goal is listed before an expired one', async () => {
  await device.write((writer) => createGoal(writer, device.ledgerId, { ...FIELDS, deadline: '2026-03-05' }));

  const goals = await listGoalsWithProgress(device.db, device.ledgerId, '2026-03-10');

  expect(goals.map(({ progress }) => progress.state)).toEqual(['active', 'expired']);
});

test('a deleted goal is not found', async () => {
  await device.write((writer) => writer.deleteRecord('goal', goalId));
  expect(await getDetail()).toBeNull();
});

describe('another ledger', () => {
  let otherLedgerId;

  beforeEach(async () => {
    device.state.entitlement = VIP_ENTITLEMENT;
    otherLedgerId = await device.write((writer) => createLedger(writer, { name: 'Work', currency: 'USD' }));
  });

  test('does not credit the goal', async () => {
    await device.write((writer) => writer.saveRecords('entry', [buildEntry(otherLedgerId, { type: 'income' })]));
    expect((await getDetail('2026-04-01')).progress.savedMinor).toBe(0);
  });

  test('does not find the goal', async () => {
    expect(await findGoalDetail(device.db, otherLedgerId, goalId, '2026-03-01')).toBeNull();
  });
});

describe('pauses', () => {
  test('resuming on the day of the pause leaves no pause', async () => {
    await applyActionOn('2026-03-04', 'pause');
    await applyActionOn('2026-03-04', 'resume');
    expect((await getDetail()).goal.pauses).toEqual([]);
  });

  test('pausing a paused goal keeps the first pause', async () => {
    await applyActionOn('2026-03-04', 'pause');
    await applyActionOn('2026-03-06', 'pause');
    expect((await getDetail()).goal.pauses).toEqual([{ startDay: '2026-03-04', resumeDay: null }]);
  });

  test('the day of resuming is credited and the day of pausing is not', async () => {
    await logEntry('income', 100, '2026-03-04');
    await logEntry('income', 2000, '2026-03-06');
    await applyActionOn('2026-03-04', 'pause');
    await applyActionOn('2026-03-06', 'resume');
    expect((await getDetail('2026-03-07')).progress.savedMinor).toBe(2000);
  });

  test('extending an expired goal turns the days since its deadline into a pause', async () => {
    await editGoalOn('2026-06-10', { deadline: '2026-07-09' });
    expect((await getDetail()).goal.pauses).toEqual([{ startDay: '2026-06-01', resumeDay: '2026-06-10' }]);
  });

  test('extending on the day after the deadline leaves no pause', async () => {
    await editGoalOn('2026-06-01', { deadline: '2026-07-09' });
    expect((await getDetail()).goal.pauses).toEqual([]);
  });

  test('extending a goal that expired while paused resumes it', async () => {
    await applyActionOn('2026-05-20', 'pause');
    await editGoalOn('2026-06-10', { deadline: '2026-07-09' });
    expect((await getDetail()).progress).toMatchObject({ state: 'active', requiredTodayMinor: 4000 });
  });

  test('moving the deadline of a paused goal keeps it paused', async () => {
    await applyActionOn('2026-05-20', 'pause');
    await editGoalOn('2026-05-25', { deadline: '2026-07-09' });
    expect((await getDetail()).progress.state).toBe('paused');
  });

  test('reopening a completed goal neither credits nor misses the days in between', async () => {
    await applyActionOn('2026-03-04', 'complete');
    await logEntry('income', 5000, '2026-03-06');
    await applyActionOn('2026-03-10', 'reopen');
    expect((await getDetail()).progress).toMatchObject({ state: 'active', savedMinor: 0, isYesterdayMissed: false });
  });

  test('reopening on the day of completion leaves no pause', async () => {
    await applyActionOn('2026-03-04', 'complete');
    await applyActionOn('2026-03-04', 'reopen');
    expect((await getDetail()).goal).toMatchObject({ completedOn: null, pauses: [] });
  });
});

describe('time zones', () => {
  test('an entry at 07:30 in Hong Kong is credited on its local day', async () => {
    vi.stubEnv('TZ', 'Asia/Hong_Kong');
    await logEntry('income', 5000, '2026-04-29', '07:30');

    const { history } = await getDetail('2026-04-30');

    expect(['2026-04-28', '2026-04-29'].map((day) => getGoalDay(history, day).status)).toEqual(['missed', 'credited']);
  });

  test('an entry logged in Tokyo keeps its goal day in Los Angeles', async () => {
    vi.stubEnv('TZ', 'Asia/Tokyo');
    await logEntry('income', 5000, '2026-03-02', '08:00');
    vi.stubEnv('TZ', 'America/Los_Angeles');
    setToday('2026-03-03');

    const { history } = await getDetail();

    expect(['2026-03-01', '2026-03-02'].map((day) => getGoalDay(history, day).creditedMinor)).toEqual([0, 5000]);
  });

  test('a winter entry at 23:30 that is typed in a Berlin summer is credited on its own day', async () => {
    vi.stubEnv('TZ', 'Europe/Berlin');
    setToday('2026-07-10');
    await logEntry('income', 5000, '2026-03-15', '23:30');

    expect(getGoalDay((await getDetail()).history, '2026-03-15').creditedMinor).toBe(5000);
  });
});
