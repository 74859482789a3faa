import type { Coordinates } from '@bulbit/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/layout';
import { useServices } from '../../hooks/core/useServices';
import { createStylesHook, useSurfaceScheme } from '../../hooks/ui/theme';
import { useIsStacked } from '../../hooks/ui/typography';
import { joinParts } from '../../lib/format';
import { Column, Footnote, Text } from '../ui';
import { AreaDiagram } from './AreaDiagram';

/** About the size of an urban neighborhood. */
const APPROXIMATE_RADIUS_KM = 0.7;

interface AreaMapProps {
  center: Coordinates;
  label: string;
  radiusKm?: number;
  /** Draws a neighborhood-sized circle in place of the pin. */
  isApproximate?: boolean;
  /** Called for a tap on a real map. The diagram cannot be tapped. */
  onMoveCenter?: (center: Coordinates) => void;
}

/** A map with a circle or a pin, or a diagram where there is no map. */
export function AreaMap({
  center,
  label,
  radiusKm,
  isApproximate = false,
  onMoveCenter,
}: AreaMapProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices().location;
  const styles = useStyles();
  const scheme = useSurfaceScheme();
  const isStacked = useIsStacked();
  const shape = { radiusKm: isApproximate ? APPROXIMATE_RADIUS_KM : radiusKm, hasPin: !isApproximate };
  const caption = joinParts([label, radiusKm !== undefined && t('location.map.radius', { radiusKm })]);

  return (
    <Column gap="sm">
      <View accessible role="img" aria-label={t('location.map.label', { caption })} style={styles.frame}>
        <View style={[StyleSheet.absoluteFill, !onMoveCenter && styles.inert]}>
          {MapView ? (
            <MapView center={center} scheme={scheme} onPress={onMoveCenter} {...shape} />
          ) : (
            <AreaDiagram {...shape} />
          )}
        </View>
        {!isStacked && (
          <View style={[styles.caption, styles.inert]}>
            <Text variant="captionStrong" color="onText" numberOfLines={1}>
              {caption}
            </Text>
          </View>
        )}
        {!MapView && (
          <View style={styles.diagramNote}>
            <Text variant="tabLabel" color="textSecondary">
              {t('location.map.diagramNote')}
            </Text>
          </View>
        )}
      </View>
      {MapView && onMoveCenter && <Footnote icon="crosshair" text={t('location.map.moveHint')} />}
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  frame: {
    height: 180,
    alignItems: 'flex-start',
    padding: SPACE.sm,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.control,
  },
  diagramNote: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderTopLeftRadius: RADIUS.badge,
    backgroundColor: palette.card,
  },
  inert: { pointerEvents: 'none' },
  caption: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.round,
    backgroundColor: palette.text,
  },
}));
