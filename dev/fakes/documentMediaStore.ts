import { assertPhotoFile, formatMediaKey, type MediaKey } from '@bulbit/domain';
import { File, Paths } from 'expo-file-system';

import type { MediaStore } from '../../app/src/services/media/types';
import { useSessionStore } from '../../app/src/stores/session';
import { getMediaPath, type MediaRecord } from '../../functions/src/media/mediaRecord';
import type { Controls } from '../functions/controls';

function getFile(key: MediaKey): File {
  return new File(Paths.document, 'media-store', key.replace(/:/g, '_'));
}

/**
 * Keeps uploads in the document directory, so only this device can show them. The functions get a record
 * without bytes, which lets a document accept the key. `serverStore` serves the seeded pictures.
 */
export function createDocumentMediaStore(serverStore: MediaStore, controls: Controls): MediaStore {
  return {
    async upload({ id, uri }, kind) {
      const { user } = useSessionStore.getState();
      if (!user) throw new Error(`Uploading id=${id} needs a signed-in user`);
      const source = new File(uri);
      assertPhotoFile(await source.bytes());

      const key = formatMediaKey(user.id, kind, id.replace(/-/g, ''));
      const file = getFile(key);
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      if (!file.exists) await source.copy(file);
      const record: MediaRecord = { id: key, owner_id: user.id, kind, is_stored: true, expires_at: null };
      await controls.write({ [getMediaPath(key)]: record });
      return key;
    },
    async urlFor(key, variant) {
      const file = getFile(key);
      return file.exists ? file.uri : serverStore.urlFor(key, variant);
    },
  };
}
