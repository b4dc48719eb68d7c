import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { Theme } from '@/constants/palette';
import { MIN_TOUCH_SIZE, RADII } from '@/constants/spacing';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  accessibilityLabel?: string;
  maxFontSizeMultiplier?: number;
};

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  role = 'button',
  isSelected,
  accessibilityLabel = label,
  maxFontSizeMultiplier,
}: Props): ReactNode {
  const styles = useThemedStyles(createStyles);
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="label" color={color} maxFontSizeMultiplier={maxFontSizeMultiplier}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      minWidth: MIN_TOUCH_SIZE,
      maxWidth: '100%',
      minHeight: MIN_TOUCH_SIZE,
      paddingHorizontal: 14,
      paddingVertical: 4,
      borderRadius: RADII.input,
      borderWidth: 1,
      borderColor: colors.divider,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
