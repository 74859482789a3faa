import type { LocalizedText } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { IllustrationName } from '../../constants/illustrations';
import { RADIUS, SPACE } from '../../constants/layout';
import { createStylesHook, usePalette, useSurfaceScheme } from '../../hooks/ui/theme';
import { localizeText } from '../../lib/i18n';
import { Icon, Illustration, IllustrationTile, Text, Touchable } from '../ui';

export interface PhotoSlot {
  label: LocalizedText;
  illustration: IllustrationName;
}

/** Opens the camera, for the subject that `slot` names or for any. */
export function CameraTile({ slot, onPress }: { slot?: PhotoSlot; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDark = useSurfaceScheme() === 'dark';
  return (
    <Touchable
      aria-label={slot && t('media.takeSlot', { label: localizeText(slot.label) })}
      onPress={onPress}
      style={[styles.tile, styles.camera]}
    >
      {!slot && <Icon name="camera" size={28} />}
      {slot && isDark && <IllustrationTile name={slot.illustration} size={72} />}
      {slot && !isDark && <Illustration name={slot.illustration} size={72} />}
      <Text variant="secondaryStrong" align="center">
        {slot ? localizeText(slot.label) : t('media.source.camera')}
      </Text>
      {slot && (
        <View style={styles.cameraMark}>
          <Icon name="camera" size={16} color="onBrand" />
        </View>
      )}
    </Touchable>
  );
}

export function LibraryTile({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={[styles.tile, styles.filled]}>
      <Icon name="image" size={28} />
      <Text variant="secondaryStrong" align="center">
        {t('media.source.library')}
      </Text>
    </Touchable>
  );
}

export function PreparingTile(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-live="polite" style={[styles.tile, styles.filled]}>
      <ActivityIndicator aria-hidden color={usePalette().text} />
      <Text variant="secondary" color="textSecondary" align="center">
        {t('media.preparing')}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  tile: {
    flexGrow: 1,
    minHeight: 156,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
  },
  camera: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  filled: { backgroundColor: palette.control },
  cameraMark: {
    position: 'absolute',
    top: SPACE.sm,
    right: SPACE.sm,
    padding: SPACE.sm,
    borderRadius: RADIUS.round,
    backgroundColor: palette.brand,
  },
}));
