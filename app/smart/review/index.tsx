export { BatchListScreen as default } from '@/src/components/drafts/BatchListScreen';
