import { z } from 'zod';

import { draftSchema, type RequestDraft } from '../../lib/request/draft';
import { createUserStore } from '../persistence';

export const useDraftStore = createUserStore({
  name: 'request-draft',
  version: 1,
  schema: z.object({ draft: draftSchema.nullable() }),
  initialState: { draft: null },
});

/** Applies `change` to the latest draft and saves it. It does nothing without a draft. */
export function updateDraft(change: (draft: RequestDraft) => RequestDraft): void {
  useDraftStore.setState(({ draft }) => ({ draft: draft && change(draft) }));
}
