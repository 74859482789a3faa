import type { EpochMs } from '@bulbit/domain';
import { omit } from 'es-toolkit/object/omit';
import { z } from 'zod';

import { quoteDraftSchema, type QuoteDraft } from '../../lib/pro/quoteDraft';
import { createUserStore } from '../persistence';

/** The unsent quotes, by request id. */
export const useQuoteDraftsStore = createUserStore({
  name: 'quote-drafts',
  version: 1,
  schema: z.object({ drafts: z.record(z.string(), quoteDraftSchema) }),
  initialState: { drafts: {} },
});

/** Also drops the drafts of expired requests. */
export function saveQuoteDraft(requestId: string, draft: QuoteDraft, now: EpochMs): void {
  useQuoteDraftsStore.setState(({ drafts }) => {
    const liveEntries = Object.entries(drafts).filter(([, { expiresAt }]) => expiresAt > now);
    return { drafts: { ...Object.fromEntries(liveEntries), [requestId]: draft } };
  });
}

export function deleteQuoteDraft(requestId: string): void {
  useQuoteDraftsStore.setState(({ drafts }) => ({ drafts: omit(drafts, [requestId]) }));
}
