import type { MediaKind } from '@bulbit/domain';
import type { ReactNode } from 'react';

// PENDING: its owner replaces this body.
/** Takes or picks photos into the upload queue, with progress, retry, view and removal. `slots` name what to photograph. */
export function PhotoField(props: {
  kind: MediaKind;
  photoIds: string[];
  onChange: (photoIds: string[]) => void;
  maxCount: number;
  slots?: { label: string; illustration: import('../../constants/illustrations').IllustrationName }[];
}): ReactNode {
  return null;
}
