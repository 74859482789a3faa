import type { Backend } from '../../app/src/services/core/backend';
import { reencodePhoto } from '../../app/src/services/media/reencodePhoto';
import { createServerMediaStore } from '../../app/src/services/media/serverMediaStore';
import type { MediaServices, PhotoFiles, PhotoPicker } from '../../app/src/services/media/types';

const KEY_PREFIX = 'bulbit-files/';

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** A file input stands in for both the camera and the library. */
const picker: PhotoPicker = {
  async pickPhotos(source, maxCount) {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept: 'image/*', multiple: source === 'library' && maxCount > 1 });
    const files = await new Promise<File[]>((resolve) => {
      input.onchange = () => resolve(Array.from(input.files ?? []));
      input.oncancel = () => resolve([]);
      input.click();
    });
    return { status: 'picked', uris: await Promise.all(files.map(readDataUrl)) };
  },
  getPendingUris: async () => [],
};

/** Data URLs in localStorage stand in for the document directory. Its quota holds about a dozen photos. */
const files: PhotoFiles = {
  async save(sourceUri, fileName) {
    const response = await fetch(await reencodePhoto(sourceUri, fileName));
    localStorage.setItem(KEY_PREFIX + fileName, await readDataUrl(await response.blob()));
  },
  findUri: (fileName) => localStorage.getItem(KEY_PREFIX + fileName),
  delete: (fileName) => localStorage.removeItem(KEY_PREFIX + fileName),
  deleteDirectory(directoryName) {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(`${KEY_PREFIX}${directoryName}/`)) localStorage.removeItem(key);
    }
  },
};

export function createPreviewMedia(backend: Backend): MediaServices {
  return {
    store: createServerMediaStore(backend, async (dataUrl) => dataUrl.slice(dataUrl.indexOf(',') + 1)),
    picker,
    files,
    // expo-image has no cache of its own in a browser.
    imageCache: { findUri: async () => null, clear: async () => {} },
  };
}
