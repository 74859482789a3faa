import { LIMITS, messageBodySchema } from '@bulbit/domain';

import { setMessageDraft, useMessageDraftStore } from '../../stores/chat/messageDrafts';
import { useMessageActions } from './useMessageActions';

interface Composer {
  draft: string;
  setDraft: (text: string) => void;
  /** The number of characters above the limit. A long paste is kept whole until the user shortens it. */
  excessLength: number;
  canSend: boolean;
  sendDraft: () => void;
}

function parseBody(draft: string | undefined): string | null {
  return messageBodySchema.safeParse(draft).data || null;
}

export function useComposer(threadId: string): Composer {
  const draft = useMessageDraftStore((state) => state.draftsByThreadId[threadId] ?? '');
  const { sendText } = useMessageActions(threadId);
  return {
    draft,
    setDraft: (text) => setMessageDraft(threadId, text),
    excessLength: Math.max(0, draft.trim().normalize('NFC').length - LIMITS.messageLength),
    canSend: parseBody(draft) !== null,
    sendDraft() {
      // The store is current even before the next render, so a double tap sends once.
      const body = parseBody(useMessageDraftStore.getState().draftsByThreadId[threadId]);
      if (body === null) return;
      sendText(body);
      setMessageDraft(threadId, '');
    },
  };
}
