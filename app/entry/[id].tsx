export { EditEntryScreen as default } from '@/src/components/entries/EditEntryScreen';
