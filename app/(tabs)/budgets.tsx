export { BudgetsScreen as default } from '@/src/components/budgets/BudgetsScreen';
