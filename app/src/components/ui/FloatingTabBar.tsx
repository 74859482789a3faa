import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { CONTENT_COLUMN, RADIUS, SPACE, TAB_BAR_HEIGHT } from '../../constants/layout';
import { createStylesHook } from '../../hooks/ui/theme';
import { useTabBarOffset } from '../../hooks/ui/useBottomPadding';
import { animateTo } from '../../lib/motion';
import { CountBadge, formatBadgeLabel } from './Badge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TabItem {
  label: string;
  icon: IconName;
  badgeCount: number;
  onPress: () => void;
}

export function FloatingTabBar({
  items,
  selectedIndex,
}: {
  items: TabItem[];
  selectedIndex: number;
}): ReactElement {
  const styles = useStyles();
  const bottom = useTabBarOffset();
  const [barWidth, setBarWidth] = useState(0);
  const itemWidth = barWidth / items.length;

  const position = useSharedValue(selectedIndex);
  useEffect(() => position.set(animateTo(selectedIndex, 'tab')), [position, selectedIndex]);
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * itemWidth }],
  }));

  return (
    <View style={[styles.container, { paddingBottom: bottom }]}>
      <View style={styles.mask} />
      <View style={styles.bar}>
        <View
          role="tablist"
          onLayout={(event) => setBarWidth(event.nativeEvent.layout.width)}
          style={styles.items}
        >
          <Animated.View style={[styles.indicator, { width: itemWidth }, indicatorStyle]} />
          {items.map(({ label, icon, badgeCount, onPress }, index) => {
            const isSelected = index === selectedIndex;
            const color = isSelected ? 'text' : 'textSecondary';
            return (
              <Touchable
                key={label}
                role="tab"
                aria-selected={isSelected}
                aria-label={formatBadgeLabel(label, badgeCount)}
                haptic="selection"
                onPress={onPress}
                style={styles.item}
              >
                <View>
                  <Icon name={icon} color={color} />
                  <CountBadge count={badgeCount} style={styles.badge} />
                </View>
                <Text
                  variant="tabLabel"
                  color={color}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  style={styles.label}
                >
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACE.md,
    pointerEvents: 'box-none',
  },
  // Hides scrolling content from the bar's widest line down, where it would show again above the home bar.
  mask: {
    position: 'absolute',
    top: TAB_BAR_HEIGHT / 2,
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: palette.page,
  },
  bar: {
    ...CONTENT_COLUMN,
    height: TAB_BAR_HEIGHT,
    padding: SPACE.xs,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
    boxShadow: `0 8px 24px ${palette.shadow}`,
  },
  items: { flex: 1, flexDirection: 'row' },
  indicator: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: RADIUS.round,
    backgroundColor: palette.control,
  },
  item: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.xxs },
  // A long label may use its neighbors' spare width.
  label: { maxWidth: '130%' },
  badge: { position: 'absolute', top: -6, left: 13 },
}));
