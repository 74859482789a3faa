import { SAMPLE_PHOTOS } from '../../../dev/photos/samples';

const mockCacheDirectory = 'file:///cache';
const FIRST_DOCUMENT_DIRECTORY = 'file:///container-1/documents';
const mockJpegBase64 = SAMPLE_PHOTOS.ceiling;

/** The state behind the mocked file system, picker, manipulator and image cache. It outlives `launchApp`. */
const mockDevice = {};

beforeEach(() => {
  Object.assign(mockDevice, {
    documentDirectory: FIRST_DOCUMENT_DIRECTORY,
    files: new Map(),
    fileCount: 0,
    cameraPermission: 'granted',
    nextPick: null,
    pendingPick: null,
    cachePathsByKey: new Map(),
  });
});

function mockCreateCacheFile(content, extension = 'jpg') {
  mockDevice.fileCount += 1;
  const uri = `${mockCacheDirectory}/${mockDevice.fileCount}.${extension}`;
  mockDevice.files.set(uri, content);
  return uri;
}

/** Without a prepared result, the user picks one 4032 × 3024 photo. */
async function mockLaunchPicker() {
  const { photos = [{}], isInterrupted = false } = mockDevice.nextPick ?? {};
  mockDevice.nextPick = null;
  const assets = photos.map(({ extension, ...photo }) => ({
    uri: mockCreateCacheFile({ base64: mockJpegBase64, width: 4032, height: 3024, ...photo }, extension),
  }));
  const result = assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
  if (!isInterrupted) return result;
  mockDevice.pendingPick = result;
  return new Promise(() => {});
}

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({
    granted: mockDevice.cameraPermission === 'granted',
    canAskAgain: mockDevice.cameraPermission !== 'blocked',
  }),
  launchCameraAsync: mockLaunchPicker,
  launchImageLibraryAsync: mockLaunchPicker,
  async getPendingResultAsync() {
    const result = mockDevice.pendingPick;
    mockDevice.pendingPick = null;
    return result;
  },
}));

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate(uri) {
      const { isCorrupt, ...source } = mockDevice.files.get(uri);
      let { width, height } = source;
      return {
        resize(size) {
          const ratio = size.width ? size.width / width : size.height / height;
          [width, height] = [Math.round(width * ratio), Math.round(height * ratio)];
        },
        async renderAsync() {
          if (isCorrupt) throw new Error(`Cannot decode uri=${uri}`);
          const saveAsync = async ({ format }) => ({
            uri: mockCreateCacheFile({ base64: mockJpegBase64, width, height, format }, format),
          });
          return { width, height, saveAsync, release() {} };
        },
        release() {},
      };
    },
  },
}));

jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
  }
  class Directory extends Entry {
    listUris() {
      return [...mockDevice.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    }
    get exists() {
      return this.listUris().length > 0;
    }
    create() {}
    delete() {
      for (const uri of this.listUris()) mockDevice.files.delete(uri);
    }
  }
  class File extends Entry {
    get exists() {
      return mockDevice.files.has(this.uri);
    }
    get parentDirectory() {
      return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
    }
    get size() {
      return Buffer.byteLength(this.readContent().base64, 'base64');
    }
    readContent() {
      if (!this.exists) throw new Error(`No file has uri=${this.uri}`);
      return mockDevice.files.get(this.uri);
    }
    async base64() {
      return this.readContent().base64;
    }
    async bytes() {
      return new Uint8Array(Buffer.from(this.readContent().base64, 'base64'));
    }
    async copy(destination) {
      mockDevice.files.set(destination.uri, this.readContent());
    }
    async move(destination) {
      await this.copy(destination);
      this.delete();
    }
    delete() {
      this.readContent();
      mockDevice.files.delete(this.uri);
    }
  }
  return {
    Directory,
    File,
    Paths: {
      get cache() {
        return new Directory(mockCacheDirectory);
      },
      get document() {
        return new Directory(mockDevice.documentDirectory);
      },
    },
  };
});

// A rendered image enters the disk cache, as a loaded one does on a phone.
jest.mock('expo-image', () => {
  const { View } = require('react-native');
  function Image({ source, cachePolicy, ...props }) {
    if (source?.cacheKey && cachePolicy === 'memory-disk') {
      mockDevice.cachePathsByKey.set(source.cacheKey, `/image-cache/${source.cacheKey}`);
    }
    return <View testID="image" uri={source?.uri ?? source} {...props} />;
  }
  Image.getCachePathAsync = async (cacheKey) => mockDevice.cachePathsByKey.get(cacheKey) ?? null;
  Image.clearMemoryCache = async () => {};
  Image.clearDiskCache = async () => mockDevice.cachePathsByKey.clear();
  return { Image };
});

/**
 * Sets what the next camera or library launch returns: one `{ width?, height?, base64?, isCorrupt? }` per
 * photo, or none for a cancellation. With `isInterrupted` the result arrives only as Android's pending result.
 */
export function setNextPick(photos, { isInterrupted = false } = {}) {
  mockDevice.nextPick = { photos, isInterrupted };
}

/** `permission` is `granted`, `denied` or `blocked`. */
export function setCameraPermission(permission) {
  mockDevice.cameraPermission = permission;
}

export function createCacheFile(base64) {
  return mockCreateCacheFile({ base64 });
}

/** Returns `{ uri, base64, width, height, format }` for each file in the document directory, oldest first. */
export function listDocumentFiles() {
  return [...mockDevice.files]
    .filter(([uri]) => uri.startsWith(mockDevice.documentDirectory))
    .map(([uri, content]) => ({ uri, ...content }));
}

/** Returns the URIs in the cache directory and the paths in the image cache. */
export function listCachedFiles() {
  const uris = [...mockDevice.files.keys()].filter((uri) => uri.startsWith(mockCacheDirectory));
  return [...uris, ...mockDevice.cachePathsByKey.values()];
}

export function deleteDocumentFile(index) {
  mockDevice.files.delete(listDocumentFiles()[index].uri);
}

export function clearCacheDirectory() {
  mockDevice.files = new Map([...mockDevice.files].filter(([uri]) => !uri.startsWith(mockCacheDirectory)));
  mockDevice.cachePathsByKey.clear();
}

/** Gives the document directory a new path and keeps its files, as an app update does on iOS. */
export function moveDocumentDirectory() {
  const previousDirectory = mockDevice.documentDirectory;
  mockDevice.documentDirectory = previousDirectory.replace(/\d+/, (number) => Number(number) + 1);
  mockDevice.files = new Map(
    [...mockDevice.files].map(([uri, content]) => [
      uri.replace(previousDirectory, mockDevice.documentDirectory),
      content,
    ]),
  );
}

export function hasPendingPick() {
  return mockDevice.pendingPick !== null;
}
