export { GoalListScreen as default } from '@/src/components/goals/GoalListScreen';
