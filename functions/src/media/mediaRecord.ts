import {
  getDocumentPath,
  type CollectionPath,
  type DocumentPath,
  type EpochMs,
  type MediaKey,
  type MediaKind,
  type MediaVariant,
} from '@bulbit/domain';

export interface MediaRecord {
  id: MediaKey;
  owner_id: string;
  kind: MediaKind;
  /** False while the bytes are being written or deleted. The record exists first, so no bytes are orphaned. */
  is_stored: boolean;
  /** Null once a document refers to the photo. */
  expires_at: EpochMs | null;
}

export const MEDIA_RECORDS: CollectionPath<MediaRecord> = 'media';

export function getMediaPath(key: MediaKey): DocumentPath<MediaRecord> {
  return getDocumentPath(MEDIA_RECORDS, key);
}

export function getBlobName(key: MediaKey, variant: MediaVariant): string {
  return `${key}:${variant}`;
}
