export { LedgersScreen as default } from '@/src/components/ledgers/LedgersScreen';
