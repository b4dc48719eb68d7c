import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeOutUp, SlideInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TonedIcon } from '@/constants/icons';
import type { Theme } from '@/constants/palette';
import { RADII, SCREEN_PADDING } from '@/constants/spacing';
import { useLocalization } from '@/contexts/LocalizationContext';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { Banner } from './Banner';
import { Button } from './Button';
import { Touchable } from './Touchable';

export type ToastContent = {
  kind: 'success' | 'error';
  message: string;
  action?: { label: string; onPress: () => void };
};

type Props = ToastContent & {
  /** Adds a Close button, for a toast that has no timeout. */
  isPersistent: boolean;
  onDismiss: () => void;
};

const TOAST_ICONS: Record<ToastContent['kind'], TonedIcon> = {
  success: { icon: 'check-circle', tone: 'good' },
  error: { icon: 'alert-circle-outline', tone: 'poor' },
};

export function Toast({ kind, message, action, isPersistent, onDismiss }: Props): ReactNode {
  const { t } = useLocalization();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();

  function handleAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <Animated.View
      entering={SlideInUp.springify()}
      exiting={FadeOutUp}
      style={[styles.toast, { top: insets.top + 8 }]}
    >
      <Touchable role="alert" accessible={false} onPress={onDismiss}>
        <Banner
          {...TOAST_ICONS[kind]}
          message={message}
          action={action && { label: action.label, onPress: handleAction }}
        />
      </Touchable>
      {isPersistent && (
        <Button label={t('common.close')} variant="plain" size="small" onPress={onDismiss} />
      )}
    </Animated.View>
  );
}

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    toast: {
      position: 'absolute',
      left: SCREEN_PADDING,
      right: SCREEN_PADDING,
      borderRadius: RADII.button,
      backgroundColor: colors.surfaceRaised,
      boxShadow: shadows.floating,
    },
  });
