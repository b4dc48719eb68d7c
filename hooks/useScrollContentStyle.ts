import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_PADDING, SECTION_GAP } from '@/constants/spacing';

/** The content style of a screen's scroll view or list, clear of the tab bar and the home bar. */
export function useScrollContentStyle(): ViewStyle {
  const insets = useSafeAreaInsets();
  const bottomInset = use(BottomTabBarHeightContext) ?? insets.bottom;
  return {
    flexGrow: 1,
    gap: SECTION_GAP,
    paddingTop: 8,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: bottomInset + 24,
  };
}
