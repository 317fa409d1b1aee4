export { EditDraftScreen as default } from '@/src/components/drafts/EditDraftScreen';
