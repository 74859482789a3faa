import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { TONES, type Tone } from '../../constants/colors';
import { RADIUS, SPACE } from '../../constants/layout';
import { usePalette } from '../../hooks/ui/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** The app reads at most ten unread documents, so a higher count is only a lower bound. */
const MAX_SHOWN_COUNT = 9;

function formatBadgeCount(count: number): string {
  return count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(count);
}

/** The accessible name of a control that has a `CountBadge`. */
export function formatBadgeLabel(label: string, count: number): string {
  return count > 0 ? `${label}, ${formatBadgeCount(count)}` : label;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactElement {
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: usePalette()[background] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** Renders nothing for 0. */
export function CountBadge({
  count,
  style,
}: {
  count: number;
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const palette = usePalette();
  if (count <= 0) return null;
  return (
    <View style={[styles.count, { backgroundColor: palette.dangerFill }, style]}>
      <Text variant="tabLabel" color="onDanger">
        {formatBadgeCount(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.badge,
  },
  label: { flexShrink: 1 },
  count: {
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
