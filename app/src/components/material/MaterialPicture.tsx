import type { Material } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '../../constants/layout';
import { usePalette } from '../../hooks/ui/theme';
import { localize } from '../../lib/i18n';
import { MediaImage } from '../media/MediaImage';

interface MaterialPictureProps {
  material: Pick<Material, 'name' | 'image_key'>;
  height: number;
  /** Defaults to `height`. */
  width?: number | '100%';
  isFullSize?: boolean;
}

/** The name always stands beside the picture, so the screen reader skips it. */
export function MaterialPicture({
  material,
  height,
  width = height,
  isFullSize,
}: MaterialPictureProps): ReactElement {
  const backgroundColor = usePalette().tile;
  return (
    <View
      aria-hidden
      style={{ width, height, backgroundColor, borderRadius: RADIUS.tile, overflow: 'hidden' }}
    >
      <MediaImage
        mediaKey={material.image_key}
        label={localize(material.name)}
        width={width}
        height={height}
        fit="contain"
        isFullSize={isFullSize}
      />
    </View>
  );
}
