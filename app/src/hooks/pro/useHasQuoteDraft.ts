import { useQuoteDraftsStore } from '../../stores/pro/quoteDrafts';

export function useHasQuoteDraft(requestId: string): boolean {
  return useQuoteDraftsStore((state) => requestId in state.drafts);
}
