import { paths } from '@bulbit/domain';

import type { Transaction } from '../core/transaction';
import { createMessagePreview } from './appendMessage';

/** Removes the content itself, because rules cannot hide a field from the parties. */
export async function hideMessage(
  transaction: Transaction,
  threadId: string,
  messageId: string,
): Promise<void> {
  const thread = await transaction.get(paths.thread(threadId));
  const message = await transaction.get(paths.message(threadId, messageId));
  const hiddenMessage = { ...message, body: '', image_key: null, is_masked: false, is_hidden: true };
  transaction.set(paths.message(threadId, messageId), hiddenMessage);
  if (thread.last_message?.id === messageId) {
    transaction.update(paths.thread(threadId), { last_message: createMessagePreview(hiddenMessage) });
  }
}
