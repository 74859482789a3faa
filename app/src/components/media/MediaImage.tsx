import type { MediaKey } from '@bulbit/domain';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/layout';
import { useMediaSource } from '../../hooks/media/useMediaSource';
import { usePalette } from '../../hooks/ui/theme';
import { Icon } from '../ui';

const FADE_DURATION_MS = 150;

interface MediaImageProps {
  mediaKey: MediaKey;
  /** Empty when the text beside the image already names it. */
  label: string;
  width: number | '100%';
  height: number;
  isFullSize?: boolean;
  /** `contain` has a light background in both themes, for catalog pictures with dark strokes. */
  fit?: 'cover' | 'contain';
}

/** A stored photo: the thumbnail unless `isFullSize`. */
export function MediaImage({
  mediaKey,
  label,
  width,
  height,
  isFullSize = false,
  fit = 'cover',
}: MediaImageProps): ReactElement {
  const palette = usePalette();
  const { source, cachePolicy, hasFailed, reportError } = useMediaSource(
    mediaKey,
    isFullSize ? 'full' : 'thumbnail',
  );
  const backgroundColor = fit === 'contain' && !hasFailed ? palette.tile : palette.control;
  const accessibility = label
    ? ({ accessible: true, role: 'img', 'aria-label': label } as const)
    : { 'aria-hidden': true };

  return (
    <View {...accessibility} style={[styles.frame, { width, height, backgroundColor }]}>
      {source && (
        <Image
          accessibilityLabel=""
          source={source}
          recyclingKey={mediaKey}
          cachePolicy={cachePolicy}
          contentFit={fit}
          transition={FADE_DURATION_MS}
          onError={reportError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {hasFailed && <Icon name="cloud-off" color="textSecondary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: RADIUS.tile },
});
