import { router, type Href } from 'expo-router';

export function getReviewHref(batchId: string): Href {
  return { pathname: '/smart/review/[batchId]', params: { batchId } };
}

export function openDraftEditor(id: string): void {
  router.navigate({ pathname: '/smart/draft/[id]', params: { id } });
}
