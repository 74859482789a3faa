import { paths, type Message, type MessagePreview, type Thread } from '@bulbit/domain';

import type { Transaction } from '../core/transaction';

const PREVIEW_LENGTH = 100;

type MessageContent = Pick<Message, 'id' | 'sender_id'> &
  Partial<Pick<Message, 'body' | 'image_key' | 'job_event' | 'is_masked'>>;

export function createMessagePreview(message: Message): MessagePreview {
  const { id, sender_id, image_key, job_event, is_hidden } = message;
  const body = Array.from(message.body).slice(0, PREVIEW_LENGTH).join('');
  return { id, sender_id, body, image_key, job_event, is_hidden };
}

/** Every append writes the thread, so concurrent appends get distinct, consecutive sequences. */
export function appendMessage(transaction: Transaction, thread: Thread, content: MessageContent): Message {
  const message: Message = {
    body: '',
    image_key: null,
    job_event: null,
    is_masked: false,
    ...content,
    thread_id: thread.id,
    sequence: thread.last_sequence + 1,
    is_hidden: false,
    // `transaction.now` is taken before the thread's lock, so it can precede the previous message.
    sent_at: Math.max(transaction.now, thread.updated_at),
    read_at: null,
  };
  transaction.set(paths.message(thread.id, message.id), message);
  transaction.update(paths.thread(thread.id), {
    last_sequence: message.sequence,
    last_message: createMessagePreview(message),
    updated_at: message.sent_at,
  });
  return message;
}
