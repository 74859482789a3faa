import {
  canViewMedia,
  getMediaUrlsContract,
  MEDIA_URL_LIFETIME_MS,
  MEDIA_VARIANTS,
  mediaKeySchema,
  SECOND_MS,
  type MediaKey,
  type MediaVariant,
} from '@bulbit/domain';
import { z } from 'zod';

import type { Endpoint } from '../core/area';
import { defineCallable } from '../core/callable';
import { createBlobStorage } from './blobStorage';
import { getBlobName } from './mediaRecord';
import { isSameSignature, signValues } from './signature';

const signedQuerySchema = z.object({
  key: mediaKeySchema,
  variant: z.enum(MEDIA_VARIANTS),
  expires: z.coerce.number(),
  signature: z.string(),
});

export const serveMedia: Endpoint = {
  name: 'serveMedia',
  async handle(request, response, { settings, clock, database }) {
    const query = signedQuerySchema.safeParse(request.query).data;
    const isAuthorized =
      query !== undefined &&
      query.expires > clock.getTime() &&
      isSameSignature(
        query.signature,
        signValues(settings, 'url', [query.key, query.variant, query.expires]),
      );
    if (!isAuthorized) {
      response.sendStatus(403);
      return;
    }
    const blob = await createBlobStorage(database).read(getBlobName(query.key, query.variant));
    if (!blob) {
      response.sendStatus(404);
      return;
    }
    response
      .set({
        'Content-Type': blob.contentType,
        'Cache-Control': `private, max-age=${MEDIA_URL_LIFETIME_MS / SECOND_MS}`,
        'X-Content-Type-Options': 'nosniff',
      })
      .send(blob.bytes);
  },
};

/** A key carries what authorization needs, so a batch of any size reads no media document. */
export const getMediaUrls = defineCallable(
  getMediaUrlsContract,
  async ({ keys }, { user, settings, clock }) => {
    const expires = clock.getTime() + MEDIA_URL_LIFETIME_MS;

    function createUrl(key: MediaKey, variant: MediaVariant): string {
      const signature = signValues(settings, 'url', [key, variant, expires]);
      const query = new URLSearchParams({ key, variant, expires: String(expires), signature });
      return `${settings.functionsUrl}/${serveMedia.name}?${query}`;
    }

    return Object.fromEntries(
      keys
        .filter((key) => canViewMedia(user, key))
        .map((key) => [key, { full: createUrl(key, 'full'), thumbnail: createUrl(key, 'thumbnail') }]),
    );
  },
);
