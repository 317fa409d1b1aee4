import type { Draft } from '@/core/drafts/draft';

/** The props of a sheet that acts on some of a batch's drafts. It is visible while it is mounted. */
export interface DraftSheetProps {
  batchId: string;
  drafts: Draft[];
  onClose: () => void;
}
