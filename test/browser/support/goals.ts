import { expect, type Page } from '@playwright/test';

import { en } from '@/src/constants/strings/en/catalog';

import { pressButton } from './app';
import { getTextField } from './entries';

interface GoalValues {
  name: string;
  /** Amounts are as the user types them. */
  target: string;
  start?: string;
  /** YYYY-MM-DD. The default is a 30-day plan. */
  deadline?: string;
}

/** The pressable cover of a goal card, which contains the name and the saved amount. */
export function getGoalCover(page: Page, goalName: string) {
  return page.getByRole('button').filter({ hasText: goalName });
}

export async function fillGoalForm(page: Page, { name, target, start, deadline }: GoalValues, strings = en) {
  await getTextField(page, strings.common.name).fill(name);
  await getTextField(page, strings.goals.editor.target).fill(target);
  if (start) await getTextField(page, strings.goals.editor.start).fill(start);
  if (deadline) await page.getByLabel(strings.goals.editor.deadline, { exact: true }).fill(deadline);
}

/** Presses Save and waits for the editor to close. */
export async function saveGoalForm(page: Page, strings = en) {
  await pressButton(page, strings.common.save);
  await expect(getTextField(page, strings.goals.editor.target)).toBeHidden();
}

/** Starts on a Home that has no goal, and ends on Home. */
export async function createFirstGoal(page: Page, values: GoalValues, strings = en) {
  await pressButton(page, strings.goals.prompt.action);
  await fillGoalForm(page, values, strings);
  await saveGoalForm(page, strings);
}
