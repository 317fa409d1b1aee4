export { EditRepeatScreen as default } from '@/src/components/repeats/EditRepeatScreen';
