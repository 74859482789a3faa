import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADIUS } from '../../constants/layout';
import { MediaImage } from '../media/MediaImage';
import { PhotoViewer, type ViewerPhoto } from '../media/PhotoViewer';
import { Touchable } from '../ui';

const PHOTO_SIZE = 168;

export function ChatPhoto({ photo }: { photo: ViewerPhoto }): ReactElement {
  const { t } = useTranslation();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={t('chat.message.viewPhoto')} onPress={() => setIsViewerOpen(true)}>
        {'uri' in photo ? (
          <Image accessibilityLabel="" source={photo.uri} cachePolicy="memory" style={styles.localPhoto} />
        ) : (
          <MediaImage mediaKey={photo.mediaKey} label="" width={PHOTO_SIZE} height={PHOTO_SIZE} />
        )}
      </Touchable>
      {isViewerOpen && (
        <PhotoViewer photos={[photo]} label={t('chat.photo')} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  localPhoto: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: RADIUS.tile },
});
