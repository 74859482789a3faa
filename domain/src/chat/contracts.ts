import { z } from 'zod';

import { clientIdSchema, createTextSchema, defineContract, documentIdSchema, LIMITS } from '../core';
import type { ChatRequestState } from './closure';
import type { Message } from './types';

const MAX_MEDIA_KEY_LENGTH = 256;

export const messageBodySchema = createTextSchema(LIMITS.messageLength);

export const sendMessageContract = defineContract<Message>()({
  name: 'sendMessage',
  access: ['customer', 'pro'],
  input: z
    .object({
      thread_id: documentIdSchema,
      message_id: clientIdSchema,
      body: messageBodySchema,
      image_key: z.string().min(1).max(MAX_MEDIA_KEY_LENGTH).nullish(),
    })
    .refine(({ body, image_key }) => body !== '' || Boolean(image_key), { path: ['body'] }),
});

/** A professional cannot read the request document before their job exists. */
export const getChatRequestStateContract = defineContract<ChatRequestState>()({
  name: 'getChatRequestState',
  access: ['pro'],
  input: z.object({ thread_id: documentIdSchema }),
});

export const markThreadReadContract = defineContract()({
  name: 'markThreadRead',
  access: ['customer', 'pro'],
  /** `sequence` is that of the newest message on the reader's screen. */
  input: z.object({ thread_id: documentIdSchema, sequence: z.int().min(1) }),
});
