export { CurrencyScreen as default } from '@/src/components/currencies/CurrencyScreen';
