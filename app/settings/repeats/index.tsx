export { RepeatsScreen as default } from '@/src/components/repeats/RepeatsScreen';
