import type { ReactNode } from 'react';

import { GoalLoader } from '../GoalLoader';

import { GoalForm } from './GoalForm';

export function NewGoalScreen(): ReactNode {
  return <GoalForm />;
}

export function EditGoalScreen(): ReactNode {
  return <GoalLoader>{(detail) => <GoalForm key={detail.goal.id} detail={detail} />}</GoalLoader>;
}
