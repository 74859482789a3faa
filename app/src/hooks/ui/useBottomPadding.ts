import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE, TAB_BAR_HEIGHT } from '../../constants/layout';

/** Returns the distance from the bottom edge to the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACE.md);
}

/** Returns the padding that keeps content clear of the home bar and, on a tab, of the tab bar. */
export function useBottomPadding(): number {
  const isOnTab = use(BottomTabBarHeightContext) !== undefined;
  return useTabBarOffset() + (isOnTab ? TAB_BAR_HEIGHT + SPACE.md : SPACE.xs);
}
