import type { MediaKey, MediaKind, MediaVariant } from '@bulbit/domain';

export interface MediaFile {
  /** A client id that stays the same across retries. */
  id: string;
  uri: string;
}

/** Every failure is a `Refusal`. */
export interface MediaStore {
  /** A repeat with the same `file.id` returns the first key. */
  upload(file: MediaFile, kind: MediaKind): Promise<MediaKey>;
  /** The URL can expire, so it is never stored. `variant` defaults to `full`. */
  urlFor(key: MediaKey, variant?: MediaVariant): Promise<string>;
}

export type PhotoSource = 'camera' | 'library';

/** After `denied` the system asks again; after `blocked` only its settings can grant the permission. */
export type CameraDenial = 'denied' | 'blocked';

/** `uris` is empty when the user cancels. */
export type PickResult = { status: 'picked'; uris: string[] } | { status: CameraDenial };

export interface PhotoPicker {
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PickResult>;
  /** Returns the result that was lost because Android destroyed the activity behind the picker. */
  getPendingUris(): Promise<string[]>;
}

/** Files go by a name relative to the document directory, whose path changes when iOS updates the app. */
export interface PhotoFiles {
  /** Re-encodes the picked image, as a PNG if `fileName` ends in `.png` and otherwise as a JPEG. It can delete the source. */
  save(sourceUri: string, fileName: string): Promise<void>;
  findUri(fileName: string): string | null;
  delete(fileName: string): void;
  deleteDirectory(directoryName: string): void;
}

export interface ImageCache {
  findUri(cacheKey: string): Promise<string | null>;
  clear(): Promise<void>;
}

export interface MediaServices {
  store: MediaStore;
  picker: PhotoPicker;
  files: PhotoFiles;
  imageCache: ImageCache;
}
