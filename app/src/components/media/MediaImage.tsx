import type { MediaKey } from '@bulbit/domain';
import type { ReactNode } from 'react';

// PENDING: its owner replaces this body.
/** A stored photo: the thumbnail unless `isFullSize`. */
export function MediaImage(props: {
  mediaKey: MediaKey;
  label: string;
  width: number | '100%';
  height: number;
  isFullSize?: boolean;
  fit?: 'cover' | 'contain';
}): ReactNode {
  return null;
}
