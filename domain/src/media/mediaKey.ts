import { z } from 'zod';

import type { Role, User } from '../account/types';
import { MEDIA_KINDS, type MediaKey, type MediaKind } from './types';

const KEY_PATTERN = new RegExp(`^(?!__)([\\w-]{1,128}):(${MEDIA_KINDS.join('|')}):[0-9a-f]{32}$`);

const UPLOADER_ROLES: Record<MediaKind, readonly Role[]> = {
  request: ['customer'],
  license: ['pro'],
  identity: ['pro'],
  job: ['pro'],
  dispute: ['customer', 'pro'],
  chat: ['customer', 'pro'],
  material: ['operator'],
};

const CONFIDENTIAL_KINDS: readonly MediaKind[] = ['license', 'identity'];

export const mediaKeySchema = z.string().regex(KEY_PATTERN);

/** `token` is 32 hexadecimal digits. */
export function formatMediaKey(ownerId: string, kind: MediaKind, token: string): MediaKey {
  return `${ownerId}:${kind}:${token}`;
}

export function parseMediaKey(key: string): { ownerId: string; kind: MediaKind } | null {
  const [, ownerId, kind] = KEY_PATTERN.exec(key) ?? [];
  return ownerId ? { ownerId, kind: kind as MediaKind } : null;
}

export function canUploadMedia(role: Role, kind: MediaKind): boolean {
  return UPLOADER_ROLES[kind].includes(role);
}

export function isConfidentialMedia(key: MediaKey): boolean {
  return CONFIDENTIAL_KINDS.some((kind) => kind === parseMediaKey(key)?.kind);
}

/** Holding a key is the permission, because only the documents that a user may read contain it. */
export function canViewMedia(user: Pick<User, 'id' | 'role'>, key: MediaKey): boolean {
  const ownerId = parseMediaKey(key)?.ownerId;
  if (!ownerId) return false;
  return !isConfidentialMedia(key) || ownerId === user.id || user.role === 'operator';
}
