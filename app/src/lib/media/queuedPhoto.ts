import {
  DAY_MS,
  DURATIONS_MS,
  isRetryable,
  MEDIA_KINDS,
  Refusal,
  type EpochMs,
  type MediaKind,
  type ReasonCode,
} from '@bulbit/domain';
import { z } from 'zod';

/** The server deletes an unattached upload after its lifetime, so an older key is uploaded again. */
const KEY_REFRESH_AGE_MS = DURATIONS_MS.unattachedMediaLifetime - DAY_MS;

/** A form that was left without submitting never releases its photos, so they leave the device by age. */
const LOCAL_LIFETIME_MS = 60 * DAY_MS;

export const queuedPhotoSchema = z.object({
  id: z.string(),
  kind: z.enum(MEDIA_KINDS),
  /** Relative to the document directory. */
  fileName: z.string(),
  isFileMissing: z.boolean(),
  /** The label of the slot that the photo was taken for. */
  slotLabel: z.string().nullable(),
  createdAt: z.number(),
  upload: z.object({ key: z.string(), uploadedAt: z.number() }).nullable(),
  failure: z.custom<ReasonCode>((value) => typeof value === 'string').nullable(),
});

export type QueuedPhoto = z.infer<typeof queuedPhotoSchema>;

/** `failed` can succeed on a retry, and `refused` cannot. */
export type UploadStatus = 'queued' | 'uploaded' | 'failed' | 'refused' | 'missing';

export function getPhotoDirectoryName(userId: string): string {
  return `photos/${userId}`;
}

/** A catalog picture keeps a PNG's transparency. */
export function getPhotoFileName(userId: string, id: string, kind: MediaKind, sourceUri: string): string {
  const isPng = kind === 'material' && /^data:image\/png|\.png$/i.test(sourceUri);
  return `${getPhotoDirectoryName(userId)}/${id}.${isPng ? 'png' : 'jpg'}`;
}

export function getUploadStatus({ upload, isFileMissing, failure }: QueuedPhoto): UploadStatus {
  if (upload) return 'uploaded';
  if (isFileMissing) return 'missing';
  if (!failure) return 'queued';
  return failure === 'upload_limit_reached' || isRetryable(new Refusal(failure)) ? 'failed' : 'refused';
}

/** The upload limit does not pass within minutes, so it starts no retry timer. */
export function hasTransientFailure(photo: QueuedPhoto): boolean {
  return getUploadStatus(photo) === 'failed' && photo.failure !== 'upload_limit_reached';
}

export function isPhotoAbandoned(photo: QueuedPhoto, now: EpochMs): boolean {
  return now - photo.createdAt >= LOCAL_LIFETIME_MS;
}

/** Returns `photo` as it should be when the queue resumes: retried, and checked against the file and the time. */
export function resumePhoto(photo: QueuedPhoto, hasFile: boolean, now: EpochMs): QueuedPhoto {
  const isKeyFresh = photo.upload !== null && now - photo.upload.uploadedAt < KEY_REFRESH_AGE_MS;
  return {
    ...photo,
    isFileMissing: !hasFile,
    upload: isKeyFresh ? photo.upload : null,
    failure: getUploadStatus(photo) === 'failed' ? null : photo.failure,
  };
}
