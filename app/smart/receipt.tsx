export { ReceiptScreen as default } from '@/src/components/smart/ReceiptScreen';
