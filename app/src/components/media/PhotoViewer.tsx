import type { MediaKey } from '@bulbit/domain';
import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PALETTES } from '../../constants/colors';
import { GUTTER, SPACE } from '../../constants/layout';
import { useMediaSource } from '../../hooks/media/useMediaSource';
import { Button, Column, DarkSurface, Icon, IconButton, Row, Text } from '../ui';
import { ZoomableView } from './ZoomableView';

/** A stored photo, or a file on the device. */
export type ViewerPhoto = { mediaKey: MediaKey } | { uri: string };

interface PhotoViewerProps {
  photos: ViewerPhoto[];
  initialIndex?: number;
  label: string;
  onClose: () => void;
}

function StoredPhoto({ mediaKey, label }: { mediaKey: MediaKey; label: string }): ReactElement {
  const { t } = useTranslation();
  const { source, cachePolicy, hasFailed, reportError, retry } = useMediaSource(mediaKey, 'full');
  if (hasFailed) {
    return (
      <Column align="center" gap="lg" style={styles.bar}>
        <Icon name="cloud-off" size={32} color="textSecondary" />
        <Text align="center">{t('media.loadFailed')}</Text>
        <Button size="small" label={t('common.retry')} onPress={retry} />
      </Column>
    );
  }
  return (
    <>
      <ActivityIndicator aria-hidden color={PALETTES.dark.text} />
      {source && (
        <Image
          accessible
          accessibilityLabel={label}
          source={source}
          cachePolicy={cachePolicy}
          contentFit="contain"
          allowDownscaling={false}
          onError={reportError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}

/** Shows photos full screen. Buttons repeat every gesture, for those who cannot pinch or swipe. */
export function PhotoViewer({ photos, initialIndex = 0, label, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const photo = photos[index];
  const photoLabel = t('media.galleryPhoto', { label, number: index + 1, total: photos.length });

  function movePhoto(direction: 1 | -1): void {
    if (!photos[index + direction]) return;
    setIndex(index + direction);
    setIsZoomed(false);
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <DarkSurface>
        {/* A modal is a separate native window, which the app's gesture root does not reach. */}
        <GestureHandlerRootView
          style={[styles.page, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        >
          <Row style={styles.bar}>
            <Text grow role="heading" variant="title" numberOfLines={2}>
              {label}
            </Text>
            <IconButton
              icon={isZoomed ? 'zoom-out' : 'zoom-in'}
              label={t(isZoomed ? 'media.viewer.zoomOut' : 'media.viewer.zoomIn')}
              onPress={() => setIsZoomed(!isZoomed)}
            />
            <IconButton icon="x" label={t('common.close')} onPress={onClose} />
          </Row>
          <ZoomableView key={index} isZoomed={isZoomed} onZoomChange={setIsZoomed} onSwipe={movePhoto}>
            {photo && 'mediaKey' in photo ? (
              <StoredPhoto mediaKey={photo.mediaKey} label={photoLabel} />
            ) : (
              <Image
                accessible
                accessibilityLabel={photoLabel}
                source={photo}
                cachePolicy="none"
                contentFit="contain"
                allowDownscaling={false}
                style={StyleSheet.absoluteFill}
              />
            )}
          </ZoomableView>
          {photos.length > 1 && (
            <Row justify="center" gap="xxl" style={styles.bar}>
              <IconButton
                icon="chevron-left"
                shape="round"
                label={t('media.viewer.previous')}
                isDisabled={index === 0}
                onPress={() => movePhoto(-1)}
              />
              <Text aria-live="polite" variant="mono">{`${index + 1} / ${photos.length}`}</Text>
              <IconButton
                icon="chevron-right"
                shape="round"
                label={t('media.viewer.next')}
                isDisabled={index === photos.length - 1}
                onPress={() => movePhoto(1)}
              />
            </Row>
          )}
        </GestureHandlerRootView>
      </DarkSurface>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: PALETTES.dark.page },
  bar: { paddingHorizontal: GUTTER, paddingVertical: SPACE.md },
});
