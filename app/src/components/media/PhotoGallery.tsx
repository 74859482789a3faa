import type { MediaKey } from '@bulbit/domain';
import type { ReactNode } from 'react';

// PENDING: its owner replaces this body.
/** A row of thumbnails that open a zoomable full-screen viewer. */
export function PhotoGallery(props: { mediaKeys: MediaKey[]; label: string }): ReactNode {
  return null;
}
