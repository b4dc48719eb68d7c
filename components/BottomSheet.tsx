import { type PropsWithChildren, type ReactNode, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import type { Theme } from '@/constants/palette';
import { MIN_TOUCH_SIZE, RADII, SCREEN_PADDING, SECTION_GAP } from '@/constants/spacing';
import { BackgroundColorContext } from '@/contexts/BackgroundColorContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useSheet } from '@/contexts/SheetContext';
import { useScreenReaderFocus } from '@/hooks/useScreenReaderFocus';
import { useStackedLayout } from '@/hooks/useStackedLayout';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { AppText } from './AppText';
import { getFontScaleLimit } from './font-scale-limit';
import { SheetScrollView } from './SheetScrollView';
import { Touchable } from './Touchable';

type Props = PropsWithChildren<{
  title: string;
  message?: string;
  /** Actions pinned above the keyboard. With very large text, they scroll with the content. */
  footer?: ReactNode;
  /** Called on drag, scrim tap and Android back. Defaults to closing the sheet. */
  onDismiss?: () => void;
}>;

const SLIDE_IN_DURATION_MS = 260;
const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 900;

/** Open it with `useSheet().openSheet`. */
export function BottomSheet({ title, message, footer, onDismiss, children }: Props): ReactNode {
  const { t } = useLocalization();
  const { closeSheet } = useSheet();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const dismissSheet = onDismiss ?? closeSheet;
  const titleRef = useScreenReaderFocus(SLIDE_IN_DURATION_MS);
  const isStacked = useStackedLayout();
  const titleWidth = useWindowDimensions().width - 2 * SCREEN_PADDING;

  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(dismissSheet);
      }
      dragOffset.set(withSpring(0));
    });

  // Subscribing only once keeps the topmost sheet's handler first in BackHandler's order.
  const handleBackPress = useEffectEvent(() => {
    dismissSheet();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => subscription.remove();
  }, []);

  // The full-screen view slides, not the panel: an entering animation ends at the position that its
  // view had on mount, which is behind the keyboard if a field has `autoFocus`.
  return (
    <Animated.View
      entering={SlideInDown.duration(SLIDE_IN_DURATION_MS)}
      exiting={SlideOutDown.duration(200)}
      style={styles.container}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <Touchable
          aria-label={t('common.close')}
          onPress={() => dismissSheet()}
          style={[styles.backdrop, { minHeight: insets.top + MIN_TOUCH_SIZE }]}
        />
        <Animated.View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={dismissSheet}
          style={[styles.panel, { paddingBottom: insets.bottom + SECTION_GAP }, dragStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View style={styles.header} collapsable={false}>
              <View style={styles.handle} />
              <AppText
                ref={titleRef}
                variant="subtitle"
                role="heading"
                maxFontSizeMultiplier={getFontScaleLimit(title, 'subtitle', titleWidth)}
              >
                {title}
              </AppText>
            </View>
          </GestureDetector>
          <BackgroundColorContext value="surface">
            <SheetScrollView>
              {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
              {children !== undefined && <View style={styles.children}>{children}</View>}
              {footer && isStacked && <View style={styles.footer}>{footer}</View>}
            </SheetScrollView>
            {footer && !isStacked && <View style={[styles.footer, styles.pinned]}>{footer}</View>}
          </BackgroundColorContext>
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { flex: 1 },
    backdrop: { flexGrow: 1 },
    panel: {
      flexShrink: 1,
      borderTopLeftRadius: RADII.card,
      borderTopRightRadius: RADII.card,
      backgroundColor: colors.surface,
    },
    header: { gap: 16, paddingTop: 10, paddingBottom: 2, paddingHorizontal: SCREEN_PADDING },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 5,
      borderRadius: RADII.pill,
      backgroundColor: colors.divider,
    },
    children: { gap: SECTION_GAP, paddingTop: SECTION_GAP },
    footer: { gap: 8, paddingTop: SECTION_GAP },
    pinned: { paddingHorizontal: SCREEN_PADDING },
  });
