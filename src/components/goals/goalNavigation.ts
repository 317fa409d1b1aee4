import { router } from 'expo-router';

export function openNewGoal(): void {
  router.navigate('/goal/new');
}

export function openGoalDetail(id: string): void {
  router.navigate({ pathname: '/goal/[id]', params: { id } });
}

export function openGoalEditor(id: string): void {
  router.navigate({ pathname: '/goal/[id]/edit', params: { id } });
}
