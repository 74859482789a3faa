import { randomUUID } from 'node:crypto';

import { uploadMediaContract, type MediaKey, type MediaKind, type User } from '@bulbit/domain';

import type { Controls } from '../functions/controls';
import { SAMPLE_PHOTOS } from '../photos/samples';

const DEFAULT_PHOTOS: Record<MediaKind, string> = {
  request: SAMPLE_PHOTOS.ceiling,
  license: SAMPLE_PHOTOS.document,
  identity: SAMPLE_PHOTOS.document,
  job: SAMPLE_PHOTOS.ceiling,
  dispute: SAMPLE_PHOTOS.outlet,
  chat: SAMPLE_PHOTOS.breakers,
  material: SAMPLE_PHOTOS.outlet,
};

export async function uploadSamplePhoto(
  controls: Controls,
  user: Pick<User, 'id'>,
  kind: MediaKind,
  base64 = DEFAULT_PHOTOS[kind],
): Promise<MediaKey> {
  const { key } = await controls.call(user, uploadMediaContract, { id: randomUUID(), kind, base64 });
  return key;
}
