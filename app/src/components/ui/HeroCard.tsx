import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { RADIUS, SPACE } from '../../constants/layout';
import { usePalette } from '../../hooks/ui/theme';
import { DarkSurface } from './Surface';

/** The one dark card of a screen, which holds its main number or next action. */
export function HeroCard({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const palette = usePalette();
  const gradientId = useId();
  return (
    <View style={[styles.card, { backgroundColor: palette.hero }, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <RadialGradient id={gradientId} cx="92" cy="0" r="85" gradientUnits="userSpaceOnUse">
              <Stop offset="0" stopColor={palette.brand} stopOpacity={0.22} />
              <Stop offset="0.5" stopColor={palette.brand} stopOpacity={0.08} />
              <Stop offset="1" stopColor={palette.brand} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width="100" height="100" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <DarkSurface>{children}</DarkSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, padding: SPACE.xl, borderRadius: RADIUS.hero, overflow: 'hidden' },
});
