export { ReminderScreen as default } from '@/src/components/reminder/ReminderScreen';
