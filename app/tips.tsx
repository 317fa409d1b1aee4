export { TipsScreen as default } from '@/src/components/tips/TipsScreen';
