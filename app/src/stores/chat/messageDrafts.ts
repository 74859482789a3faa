import { omit } from 'es-toolkit/object/omit';
import { z } from 'zod';

import { createUserStore } from '../persistence';

/** The text in each thread's composer. */
export const useMessageDraftStore = createUserStore({
  name: 'messageDrafts',
  version: 1,
  schema: z.object({ draftsByThreadId: z.record(z.string(), z.string()) }),
  initialState: { draftsByThreadId: {} },
});

export function setMessageDraft(threadId: string, text: string): void {
  useMessageDraftStore.setState(({ draftsByThreadId }) => ({
    draftsByThreadId:
      text === '' ? omit(draftsByThreadId, [threadId]) : { ...draftsByThreadId, [threadId]: text },
  }));
}
