import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../constants/layout';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import { retryUpload } from '../../hooks/media/queueActions';
import type { PhotoUpload } from '../../hooks/media/usePhotoUploads';
import { createStylesHook, usePalette } from '../../hooks/ui/theme';
import type { UploadStatus } from '../../lib/media/queuedPhoto';
import { Column, Icon, Row, Text, Touchable, type IconName } from '../ui';
import { MediaImage } from './MediaImage';

const IMAGE_HEIGHTS = { grid: 106, single: 200 };

const STATUS_MARKS: Record<UploadStatus, { icon: IconName; color: ColorName }> = {
  queued: { icon: 'clock', color: 'textSecondary' },
  uploaded: { icon: 'check', color: 'success' },
  failed: { icon: 'refresh-cw', color: 'danger' },
  refused: { icon: 'alert-circle', color: 'danger' },
  missing: { icon: 'alert-circle', color: 'danger' },
};

interface UploadTileProps {
  photo: PhotoUpload;
  label: string;
  /** A `single` photo shows large and whole, so that a document can be checked. */
  layout: keyof typeof IMAGE_HEIGHTS;
  onView: () => void;
  onRemove: () => void;
}

function StatusLine({ status }: { status: UploadStatus }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const isUploading = useIsOnline() && status === 'queued';
  const { icon, color } = STATUS_MARKS[status];
  return (
    <Row aria-live="polite" gap="xs" justify="center" style={styles.status}>
      {isUploading ? (
        <ActivityIndicator aria-hidden color={palette[color]} />
      ) : (
        <Icon name={icon} size={16} color={color} />
      )}
      <Text variant="secondaryStrong" color={color} style={styles.statusText}>
        {t(`media.status.${isUploading ? 'uploading' : status}`)}
      </Text>
    </Row>
  );
}

/** A photo of a `PhotoField`, with its upload status. */
export function UploadTile({ photo, label, layout, onView, onRemove }: UploadTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const height = IMAGE_HEIGHTS[layout];
  const fit = layout === 'single' ? 'contain' : 'cover';
  return (
    <View style={styles.tile}>
      {photo.status === 'missing' ? (
        <Column align="center" justify="center" style={[styles.image, { height }]}>
          <Icon name="image" size={28} color="textSecondary" />
        </Column>
      ) : (
        <Touchable aria-label={t('media.view', { label })} onPress={onView}>
          {photo.localUri || !photo.key ? (
            <Image
              accessibilityLabel=""
              source={photo.localUri}
              cachePolicy="memory"
              contentFit={fit}
              style={[styles.image, { height }, fit === 'contain' && styles.lightBackground]}
            />
          ) : (
            <MediaImage mediaKey={photo.key} label="" width="100%" height={height} fit={fit} />
          )}
        </Touchable>
      )}
      {photo.status === 'failed' ? (
        <Touchable aria-label={t('media.retry', { label })} onPress={() => retryUpload(photo.id)}>
          <StatusLine status={photo.status} />
        </Touchable>
      ) : (
        <StatusLine status={photo.status} />
      )}
      <Touchable aria-label={t('media.remove', { label })} onPress={onRemove} style={styles.remove}>
        <View style={styles.removeMark}>
          <Icon name="x" size={16} color="onText" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  tile: {
    flexGrow: 1,
    paddingTop: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  image: { borderRadius: RADIUS.tile, backgroundColor: palette.control },
  lightBackground: { backgroundColor: palette.tile },
  status: { minHeight: TOUCH_TARGET, padding: SPACE.xs },
  statusText: { flexShrink: 1 },
  remove: {
    position: 'absolute',
    top: SPACE.xxs,
    right: SPACE.xxs,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeMark: { padding: 6, borderRadius: RADIUS.round, backgroundColor: palette.text },
}));
