import type { Area } from '../core/area';
import { deleteUnattachedMedia } from './deleteMedia';
import { getMediaUrls, serveMedia } from './signedUrls';
import { uploadMedia } from './uploadMedia';

export const mediaArea: Area = {
  // Decoding a photo at the pixel limit can take 160 MB, and an instance serves 80 calls by default.
  callables: [{ ...uploadMedia, resources: { memory: '1GiB', concurrency: 4 } }, getMediaUrls],
  sweeps: [deleteUnattachedMedia],
  endpoints: [serveMedia],
};
