import { getPhotoDirectoryName } from '../../lib/media/queuedPhoto';
import { useServices } from '../core/useServices';

/** Returns the function that deletes the signed-in user's photo files and image cache, for sign-out. */
export function useDeleteLocalPhotos(): (userId: string) => Promise<void> {
  const { files, imageCache } = useServices().media;
  return async (userId) => {
    files.deleteDirectory(getPhotoDirectoryName(userId));
    await imageCache.clear();
  };
}
