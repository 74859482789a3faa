import type { MediaServices } from '../../app/src/services/media/types';
import { createDocumentMediaStore } from '../fakes/documentMediaStore';
import type { Controls } from '../functions/controls';

/** `npm run dev -- --device-media` selects the document-directory store. */
export function createPhoneMedia(deviceMedia: MediaServices, controls: Controls): MediaServices {
  if (process.env.EXPO_PUBLIC_MEDIA_STORE !== 'device') return deviceMedia;
  return { ...deviceMedia, store: createDocumentMediaStore(deviceMedia.store, controls) };
}
