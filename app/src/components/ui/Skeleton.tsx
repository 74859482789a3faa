import { range } from 'es-toolkit/math/range';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { RADIUS, SPACE } from '../../constants/layout';
import { usePalette } from '../../hooks/ui/theme';
import { animatePulse } from '../../lib/motion';
import { Card } from './Card';
import { Column, Row } from './Stack';

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  radius?: keyof typeof RADIUS;
}

export function SkeletonBlock({
  height,
  width = '100%',
  radius = 'badge',
}: SkeletonBlockProps): ReactElement {
  return (
    <View style={{ height, width, borderRadius: RADIUS[radius], backgroundColor: usePalette().control }} />
  );
}

/** Pulses the blocks inside it, and announces that the content is loading. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(animatePulse(0.55)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: SPACE.md }, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

/** Stands in for cards with an `ItemRow`, under a hero card when `hasHero`. */
export function CardsSkeleton({
  cardCount = 3,
  hasHero,
}: {
  cardCount?: number;
  hasHero?: boolean;
}): ReactElement {
  return (
    <Skeleton>
      {hasHero && <SkeletonBlock height={156} radius="hero" />}
      {range(cardCount).map((index) => (
        <Card key={index}>
          <Row gap="md">
            <SkeletonBlock width={52} height={52} radius="tile" />
            <Column grow gap="sm">
              <SkeletonBlock width="65%" height={18} />
              <SkeletonBlock width="40%" height={14} />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}
