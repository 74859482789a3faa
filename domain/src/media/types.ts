export const MEDIA_KINDS = ['request', 'license', 'identity', 'job', 'dispute', 'chat', 'material'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

/** Names the owner and kind of a stored photo, and ends in an unguessable part. */
export type MediaKey = string;

export const MEDIA_VARIANTS = ['full', 'thumbnail'] as const;
export type MediaVariant = (typeof MEDIA_VARIANTS)[number];

export type MediaUrls = Record<MediaVariant, string>;
