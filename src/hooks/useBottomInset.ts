import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACING } from '@/theme/tokens';

/** Returns the distance from the bottom of the screen to the tab bar or a footer button. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom + SPACING.xs, SPACING.lg);
}

/** Returns the padding that lets the last row scroll clear of the home indicator and any tab bar. */
export function useContentBottomPadding(): number {
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return useBottomInset() + (isInsideTabs ? SIZE.tabBar + SPACING.lg : 0);
}
