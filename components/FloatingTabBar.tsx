import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { type ReactNode, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

import type { IconName } from '@/constants/icons';
import type { Theme } from '@/constants/palette';
import { RADII, SCREEN_PADDING } from '@/constants/spacing';
import { FIXED_LAYOUT_FONT_SCALE } from '@/constants/typography';
import { useCompactLayout } from '@/hooks/useCompactLayout';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { TabList } from './TabList';
import { Touchable } from './Touchable';

type Props = BottomTabBarProps & { iconsByRouteName: Record<string, IconName> };

/** A narrower tab has no room for an enlarged label or for fully round ends. */
const MIN_REGULAR_TAB_WIDTH = 76;
const CAPSULE_SPRING = { duration: 350, dampingRatio: 0.8 };

export function FloatingTabBar({
  state,
  descriptors,
  navigation,
  insets,
  iconsByRouteName,
}: Props): ReactNode {
  const styles = useThemedStyles(createStyles);
  const isCompact = useCompactLayout();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const [listWidth, setListWidth] = useState(0);
  const tabWidth = listWidth / state.routes.length;
  const hasNarrowTabs = isCompact && tabWidth < MIN_REGULAR_TAB_WIDTH;
  const selectedIndex = state.index;
  const capsuleIndex = useDerivedValue(() => withSpring(selectedIndex, CAPSULE_SPRING));
  const capsuleStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: capsuleIndex.get() * tabWidth }],
  }));

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.container,
        {
          paddingBottom: Math.max(insets.bottom + 4, 16),
          paddingHorizontal: isCompact ? 8 : SCREEN_PADDING,
        },
      ]}
    >
      <View style={[styles.pill, hasNarrowTabs && styles.narrowPill]}>
        <TabList
          onLayout={(event) => setListWidth(event.nativeEvent.layout.width)}
          style={styles.list}
        >
          <Animated.View
            style={[
              styles.capsule,
              hasNarrowTabs && styles.narrowCapsule,
              { width: tabWidth },
              capsuleStyle,
            ]}
          />
          {state.routes.map((route, index) => {
            const isSelected = index === selectedIndex;
            const color = isSelected ? 'onPrimary' : 'text';
            return (
              <Touchable
                key={route.key}
                role="tab"
                aria-selected={isSelected}
                onPress={() => navigation.navigate(route.name)}
                style={styles.tab}
              >
                <Icon name={iconsByRouteName[route.name]} color={color} />
                <AppText
                  variant="caption"
                  weight="medium"
                  color={color}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={hasNarrowTabs ? 1 : FIXED_LAYOUT_FONT_SCALE}
                >
                  {descriptors[route.key].options.title}
                </AppText>
              </Touchable>
            );
          })}
        </TabList>
      </View>
    </View>
  );
}

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    container: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
    pill: {
      padding: 6,
      borderRadius: RADII.pill,
      backgroundColor: colors.surfaceRaised,
      boxShadow: shadows.floating,
    },
    list: { flexDirection: 'row' },
    capsule: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      borderRadius: RADII.pill,
      backgroundColor: colors.primary,
    },
    narrowPill: { borderRadius: RADII.row },
    narrowCapsule: { borderRadius: RADII.input },
    tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1, minHeight: 58 },
  });
