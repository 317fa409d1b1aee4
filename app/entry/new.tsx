export { NewEntryScreen as default } from '@/src/components/entries/NewEntryScreen';
