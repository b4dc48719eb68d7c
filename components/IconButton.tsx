import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { Theme } from '@/constants/palette';
import { MIN_TOUCH_SIZE, RADII } from '@/constants/spacing';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'plain';
  badgeCount?: number;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  badgeCount = 0,
  isDisabled = false,
}: Props): ReactNode {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variant === 'filled' && styles.filled, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={24} />
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: {
      width: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
    },
    filled: { backgroundColor: colors.surfaceMuted },
    disabled: { opacity: 0.35 },
  });
