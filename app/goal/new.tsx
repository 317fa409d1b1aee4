export { NewGoalScreen as default } from '@/src/components/goals/editor/GoalEditorScreen';
