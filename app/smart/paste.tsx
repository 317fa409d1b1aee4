export { PasteScreen as default } from '@/src/components/smart/PasteScreen';
