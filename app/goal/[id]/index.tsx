export { GoalDetailScreen as default } from '@/src/components/goals/detail/GoalDetailScreen';
