import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { Backend } from '../core/backend';
import { devicePhotoPicker } from './devicePhotoPicker';
import { reencodePhoto } from './reencodePhoto';
import { createServerMediaStore } from './serverMediaStore';
import type { ImageCache, MediaServices, PhotoFiles } from './types';

/** The picker leaves a copy in the cache, which would outlast sign-out with its GPS tags or an ID card on it. */
function deletePickerCopy(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}

const devicePhotoFiles: PhotoFiles = {
  async save(sourceUri, fileName) {
    const temporaryUri = await reencodePhoto(sourceUri, fileName).finally(() => deletePickerCopy(sourceUri));
    const file = new File(Paths.document, fileName);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(temporaryUri).move(file);
  },
  findUri(fileName) {
    const file = new File(Paths.document, fileName);
    return file.exists ? file.uri : null;
  },
  delete(fileName) {
    const file = new File(Paths.document, fileName);
    if (file.exists) file.delete();
  },
  deleteDirectory(directoryName) {
    const directory = new Directory(Paths.document, directoryName);
    if (directory.exists) directory.delete();
  },
};

const deviceImageCache: ImageCache = {
  async findUri(cacheKey) {
    const path = await Image.getCachePathAsync(cacheKey);
    return path && `file://${path}`;
  },
  async clear() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};

export function createDeviceMedia(backend: Backend): MediaServices {
  return {
    store: createServerMediaStore(backend, (uri) => new File(uri).base64()),
    picker: devicePhotoPicker,
    files: devicePhotoFiles,
    imageCache: deviceImageCache,
  };
}
