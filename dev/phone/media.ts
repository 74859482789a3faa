import type { MediaServices } from '../../app/src/services/media/types';

// PENDING: with EXPO_PUBLIC_MEDIA_STORE=device, hand in the document-directory store.
export function createPhoneMedia(deviceMedia: MediaServices): MediaServices {
  return deviceMedia;
}
