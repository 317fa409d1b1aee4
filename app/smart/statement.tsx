export { StatementScreen as default } from '@/src/components/smart/StatementScreen';
