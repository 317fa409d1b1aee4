export { ReviewDraftsScreen as default } from '@/src/components/drafts/ReviewDraftsScreen';
