export const MEDIA_KINDS = ['request', 'license', 'identity', 'job', 'dispute', 'chat', 'material'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

/** Names the owner and kind of a stored photo, and ends in an unguessable part. */
export type MediaKey = string;
