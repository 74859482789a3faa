import { z } from 'zod';

import { ROLES } from '../account/types';
import { clientIdSchema, defineContract, MINUTE_MS } from '../core';
import { MEDIA_KINDS, type MediaKey, type MediaUrls } from './types';

export const MEDIA_URL_LIFETIME_MS = 15 * MINUTE_MS;
export const MEDIA_URL_BATCH_SIZE = 100;

const MAX_KEY_LENGTH = 200;

export const uploadMediaContract = defineContract<{ key: MediaKey }>()({
  name: 'uploadMedia',
  access: ROLES,
  input: z.object({ id: clientIdSchema, kind: z.enum(MEDIA_KINDS), base64: z.string() }),
  timeoutMs: MINUTE_MS,
});

/** A key that is malformed or that the caller may not view is left out, and does not fail the batch. */
export const getMediaUrlsContract = defineContract<Partial<Record<MediaKey, MediaUrls>>>()({
  name: 'getMediaUrls',
  access: ROLES,
  input: z.object({ keys: z.array(z.string().max(MAX_KEY_LENGTH)).min(1).max(MEDIA_URL_BATCH_SIZE) }),
});
