import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Theme } from '@/constants/palette';
import { RADII, SCREEN_PADDING } from '@/constants/spacing';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const FLOATING_ACTION_BUTTON_SIZE = 62;

type Props = { label: string; onPress: () => void };

export function FloatingActionButton({ label, onPress }: Props): ReactNode {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { bottom: insets.bottom + SCREEN_PADDING }]}
    >
      <Icon name="plus" size={30} color="onPrimary" />
    </Touchable>
  );
}

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    button: {
      position: 'absolute',
      right: SCREEN_PADDING,
      width: FLOATING_ACTION_BUTTON_SIZE,
      height: FLOATING_ACTION_BUTTON_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      backgroundColor: colors.primary,
      boxShadow: shadows.floating,
    },
  });
