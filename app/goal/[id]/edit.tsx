export { EditGoalScreen as default } from '@/src/components/goals/editor/GoalEditorScreen';
