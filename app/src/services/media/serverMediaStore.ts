import {
  getMediaUrlsContract,
  MEDIA_URL_BATCH_SIZE,
  Refusal,
  uploadMediaContract,
  type ContractOutput,
  type MediaKey,
} from '@bulbit/domain';
import { delay } from 'es-toolkit/promise/delay';

import type { Backend } from '../core/backend';
import type { MediaStore } from './types';

/** Long enough for the rows of one list to mount, and too short to notice. */
const BATCH_WINDOW_MS = 30;

interface UrlBatch {
  keys: Set<MediaKey>;
  reply: Promise<ContractOutput<typeof getMediaUrlsContract>>;
}

export function createServerMediaStore(
  backend: Pick<Backend, 'call'>,
  readBase64: (uri: string) => Promise<string>,
): MediaStore {
  let openBatch: UrlBatch | null = null;

  function startBatch(): UrlBatch {
    const keys = new Set<MediaKey>();
    const reply = delay(BATCH_WINDOW_MS).then(() => {
      if (openBatch?.keys === keys) openBatch = null;
      return backend.call(getMediaUrlsContract, { keys: [...keys] });
    });
    return { keys, reply };
  }

  return {
    async upload({ id, uri }, kind) {
      const base64 = await readBase64(uri);
      return (await backend.call(uploadMediaContract, { id, kind, base64 })).key;
    },
    async urlFor(key, variant = 'full') {
      if (!openBatch || openBatch.keys.size >= MEDIA_URL_BATCH_SIZE) openBatch = startBatch();
      openBatch.keys.add(key);
      const urls = (await openBatch.reply)[key];
      if (!urls) throw new Refusal('photo_unavailable');
      return urls[variant];
    },
  };
}
