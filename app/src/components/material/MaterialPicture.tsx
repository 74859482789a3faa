import type { Material } from '@bulbit/domain';
import type { ReactElement } from 'react';

import { useIsOnline } from '../../hooks/core/useIsOnline';
import { useMediaSource } from '../../hooks/media/useMediaSource';
import { MediaImage } from '../media/MediaImage';
import { IllustrationTile } from '../ui';

interface MaterialPictureProps {
  material: Pick<Material, 'image_key' | 'category'>;
  height: number;
  /** Defaults to `height`. */
  width?: number | '100%';
  isFullSize?: boolean;
}

/** Has no label, because the name stands beside it. Offline, an uncached picture gives way to its category's. */
export function MaterialPicture({
  material,
  height,
  width = height,
  isFullSize,
}: MaterialPictureProps): ReactElement {
  const isOnline = useIsOnline();
  const { source, hasFailed } = useMediaSource(material.image_key, isFullSize ? 'full' : 'thumbnail');
  if (hasFailed || (!isOnline && !source))
    return <IllustrationTile name={`task_${material.category}`} size={height} style={{ width }} />;
  return (
    <MediaImage
      mediaKey={material.image_key}
      label=""
      width={width}
      height={height}
      fit="contain"
      isFullSize={isFullSize}
    />
  );
}
