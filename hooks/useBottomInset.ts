import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACE } from '@/constants/theme';

/** How far the tab bar floats above the bottom edge. */
export function useTabBarOffset(): number {
  return useSafeAreaInsets().bottom + SPACE.md;
}

/** The room that content leaves at the bottom: the home bar, any tab bar, and a gutter. */
export function useBottomInset(): number {
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const tabBarTop = useTabBarOffset() + SIZE.tabBar;
  const { bottom } = useSafeAreaInsets();
  return (hasTabBar ? tabBarTop : bottom) + SPACE.lg;
}
