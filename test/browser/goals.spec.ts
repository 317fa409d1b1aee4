import { completeOnboarding, expectAccessible, pressButton } from './support/app';
import { fillEntryForm, getEntryRows, getTextField, logEntry, saveEntryForm, selectOption } from './support/entries';
import { expect, test } from './support/fixtures';
import { createFirstGoal, fillGoalForm, getGoalCover, saveGoalForm } from './support/goals';

const GOAL = { name: 'Road bike', target: '1,200.00' };

/** Screens below the current one stay in the document. */
function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

function setToday(page, day) {
  return page.clock.setSystemTime(`${day}T12:00:00Z`);
}

test.beforeEach(({ page }) => setToday(page, '2026-03-10'));

test('acceptance 1: a fresh install creates a goal and shows its daily plan', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Get started');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Create your first goal');
  await fillGoalForm(page, { ...GOAL, start: '0', deadline: '2026-04-09' });
  await expect(page.getByText('31 days, today included · $38.71 a day')).toBeVisible();
  await selectOption(page, '30 days');
  await expect(page.getByText('30 days, today included · $40.00 a day')).toBeVisible();
  await expectAccessible(page);

  await saveGoalForm(page);

  await expect(getGoalCover(page, GOAL.name)).toContainText('$0.00/ $1,200.00');
  await expect(getVisibleText(page, 'To save today$40.00')).toBeVisible();
  await expect(page.getByText('No entries yet — log your first one.')).toBeVisible();
  await expectAccessible(page);
});

test('the Goal Editor explains bad input and keeps it', async ({ page }) => {
  await completeOnboarding(page);
  await pressButton(page, 'Set a goal');
  await fillGoalForm(page, { name: ' ', target: '12.345', deadline: '2026-03-09' });
  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toHaveText(['Enter a name.', /./, 'Pick today or a later day.']);
  await expect(getTextField(page, 'Target amount')).toHaveValue('12.345');

  await fillGoalForm(page, { ...GOAL, start: '1200', deadline: '2026-03-10' });
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Enter less than the target amount.');
});

test.describe('with a goal', () => {
  test.beforeEach(async ({ page }) => {
    await completeOnboarding(page);
    await createFirstGoal(page, GOAL);
  });

  test('acceptance 2: a day without entries is missed', async ({ page }) => {
    await setToday(page, '2026-03-11');
    await page.reload();

    await getGoalCover(page, GOAL.name).click();

    await expect(page.getByRole('button', { name: 'Tuesday, March 10: Missed, $0.00 credited' })).toBeVisible();
    await expectAccessible(page);
  });

  test('acceptance 3: net income is credited when the day closes while the app is open', async ({ page }) => {
    await logEntry(page, { type: 'income', amount: '100.00' });
    await logEntry(page, { amount: '30.00' });
    await expect(page.getByText('Credited +$70.00')).toBeVisible();
    await expect(getGoalCover(page, GOAL.name)).toContainText('$0.00/');

    await page.clock.setSystemTime('2026-03-10T23:59:59Z');

    await expect(getGoalCover(page, GOAL.name)).toContainText('$70.00/ $1,200.00');
    await expect(getVisibleText(page, 'Pending')).toBeVisible();
  });

  test('filling in a missed day credits it, and the calendar leads to its entries', async ({ page }) => {
    await setToday(page, '2026-03-11');
    await pressButton(page, /Yesterday was missed/);
    await fillEntryForm(page, { type: 'income', amount: '55', note: 'Tutoring' });
    await saveEntryForm(page);

    await getGoalCover(page, GOAL.name).click();
    await pressButton(page, 'Tuesday, March 10: $55.00 credited');

    await expect(page).toHaveURL(/history\?startDay=2026-03-10&endDay=2026-03-10/);
    await expect(getEntryRows(page, 'Tutoring')).toBeVisible();
  });

  test('Goal Detail shows the streak, the net savings, the forecast and the plan', async ({ page }) => {
    await setToday(page, '2026-03-20');
    await expect(page.getByText('20 days left')).toBeVisible();
    await logEntry(page, { type: 'income', amount: '500', day: '2026-03-18' });
    await logEntry(page, { amount: '200', day: '2026-03-19' });

    await getGoalCover(page, GOAL.name).click();

    await expect(getVisibleText(page, '2 days')).toBeVisible();
    await expect(getVisibleText(page, 'Income minus expenses during this goal$300.00')).toBeVisible();
    await expect(
      page.getByText('Apr 18, 2026After the deadline, at your recent net savings of $30.00 a day.')
    ).toBeVisible();
    await expect(page.getByRole('img', { name: '$500.00 saved, where the plan expects $400.00.' })).toBeVisible();
  });

  test('reaching the target is celebrated once', async ({ page }) => {
    await logEntry(page, { type: 'income', amount: '1200' });

    await setToday(page, '2026-03-11');
    await expect(page.getByText('Goal achieved!')).toBeVisible();

    await page.reload();
    await expect(page.getByText('You made it on Mar 10, 2026.')).toBeVisible();
    await expect(getEntryRows(page, 'Salary')).toBeVisible();
    // A retrying assertion would also pass after a second celebration had ended.
    expect(await page.getByText('Goal achieved!').count()).toBe(0);
  });

  test('a paused goal is resumed from its card', async ({ page }) => {
    await getGoalCover(page, GOAL.name).click();
    await pressButton(page, 'Pause goal');
    await expect(page.getByRole('button', { name: /March 10: Paused/ })).toBeVisible();
    await setToday(page, '2026-03-16');
    await pressButton(page, 'Back');

    await pressButton(page, 'Resume goal');

    await expect(getVisibleText(page, 'To save today$50.00')).toBeVisible();
  });

  test('an expired goal continues after its deadline is extended', async ({ page }) => {
    await setToday(page, '2026-04-20');

    await pressButton(page, 'Extend deadline');
    await selectOption(page, '30 days');
    await saveGoalForm(page);

    await expect(getGoalCover(page, GOAL.name)).toContainText('30 days left');
  });

  test('an archived goal leaves Home and stays in the list', async ({ page }) => {
    await getGoalCover(page, GOAL.name).click();
    await pressButton(page, 'Archive goal');
    await pressButton(page, 'Back');
    await expect(page.getByRole('button', { name: 'Set a goal' })).toBeVisible();

    await pressButton(page, 'All goals');

    await expect(getGoalCover(page, GOAL.name)).toContainText('Archived');
    await expectAccessible(page);
  });

  test('a deleted goal can be restored from the snackbar', async ({ page }) => {
    await getGoalCover(page, GOAL.name).click();
    await pressButton(page, 'Delete goal');
    await pressButton(page, 'Delete');
    await expect(page.getByRole('button', { name: 'Set a goal' })).toBeVisible();

    await pressButton(page, 'Undo');

    await expect(getGoalCover(page, GOAL.name)).toBeVisible();
  });

  test('a second goal explains the shared credit and keeps its own page on Home past midnight', async ({ page }) => {
    await pressButton(page, 'All goals');
    await pressButton(page, 'New goal');
    await expect(page.getByText(/^Each active goal gets a day’s whole credit/)).toBeVisible();
    await fillGoalForm(page, { name: 'Piano', target: '5000', deadline: '2026-12-31' });
    await saveGoalForm(page);
    await pressButton(page, 'Back');

    await pressButton(page, /^Goal 1 of 2/);

    await expect(getGoalCover(page, 'Piano')).toBeInViewport({ ratio: 1 });

    await setToday(page, '2026-03-11');
    await expect(getGoalCover(page, GOAL.name)).toContainText('29 days left');
    await expect(getGoalCover(page, 'Piano')).toBeInViewport({ ratio: 1 });
  });

  test('Home shows a new goal instead of the achieved one', async ({ page }) => {
    await logEntry(page, { type: 'income', amount: '1200' });
    await setToday(page, '2026-03-11');
    await pressButton(page, 'Close');

    await pressButton(page, 'New goal');
    await fillGoalForm(page, { name: 'Piano', target: '5000' });
    await saveGoalForm(page);

    await expect(getGoalCover(page, 'Piano')).toBeInViewport({ ratio: 1 });
  });
});
