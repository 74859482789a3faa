import type { Area } from '../core/area';
import { deleteUnattachedMedia } from './deleteMedia';
import { getMediaUrls, serveMedia } from './signedUrls';
import { uploadMedia } from './uploadMedia';

export const mediaArea: Area = {
  callables: [uploadMedia, getMediaUrls],
  sweeps: [deleteUnattachedMedia],
  endpoints: [serveMedia],
};
