export { ReportsScreen as default } from '@/src/components/reports/ReportsScreen';
