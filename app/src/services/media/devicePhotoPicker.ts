import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { PhotoPicker, PickResult } from './types';

function getUris(result: ImagePickerResult): string[] {
  return result.assets?.map((asset) => asset.uri) ?? [];
}

async function takePhoto(): Promise<PickResult> {
  const { granted, canAskAgain } = await requestCameraPermissionsAsync();
  if (!granted) return { status: canAskAgain ? 'denied' : 'blocked' };
  return { status: 'picked', uris: getUris(await launchCameraAsync({ mediaTypes: 'images' })) };
}

/** The system's picker runs outside the app, so it needs no permission. */
async function pickFromLibrary(maxCount: number): Promise<PickResult> {
  const result = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    // 0 means unlimited.
    selectionLimit: Math.max(1, maxCount),
    orderedSelection: true,
  });
  return { status: 'picked', uris: getUris(result) };
}

export const devicePhotoPicker: PhotoPicker = {
  pickPhotos: (source, maxCount) => (source === 'camera' ? takePhoto() : pickFromLibrary(maxCount)),
  async getPendingUris() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? getUris(result) : [];
  },
};
