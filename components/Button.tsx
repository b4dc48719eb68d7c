import { Children, createContext, type PropsWithChildren, type ReactNode, use } from 'react';
import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { ColorToken, Theme } from '@/constants/palette';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADII } from '@/constants/spacing';
import { useStackedLayout } from '@/hooks/useStackedLayout';
import { useTheme } from '@/hooks/useTheme';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  tonal: 'good',
  neutral: 'textSecondary',
  surface: 'text',
  plain: 'accent',
  destructive: 'poor',
  plainDestructive: 'poor',
} satisfies Record<string, ColorToken>;

export type ButtonVariant = keyof typeof LABEL_COLORS;

type Props = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `small` is for actions inside a card or row. */
  size?: 'regular' | 'small';
  icon?: IconName;
  isBusy?: boolean;
  accessibilityLabel?: string;
};

/** The style that a `ButtonRow` gives each of its buttons. */
const RowItemStyleContext = createContext<ViewStyle | undefined>(undefined);

const ROW_ITEM_STYLE: ViewStyle = { flexGrow: 1, maxWidth: '100%' };
const PAIRED_ITEM_STYLE: ViewStyle = { ...ROW_ITEM_STYLE, minWidth: '47%' };

/** Lays buttons out side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  const isPair = Children.toArray(children).length === 2;
  return (
    <RowItemStyleContext value={isPair ? PAIRED_ITEM_STYLE : ROW_ITEM_STYLE}>
      <Row wrap align="stretch">
        {children}
      </Row>
    </RowItemStyleContext>
  );
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  accessibilityLabel = label,
}: Props): ReactNode {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const rowItemStyle = use(RowItemStyleContext);
  const isStacked = useStackedLayout();
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[variant], rowItemStyle]}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isBusy && !isStacked && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant={size === 'small' ? 'label' : 'button'}
        weight="semibold"
        color={color}
        align="center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({ colors, tints }: Theme) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 8,
      paddingVertical: 8,
    },
    regular: { minHeight: CONTROL_HEIGHT, paddingHorizontal: 14, borderRadius: RADII.button },
    small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 12, borderRadius: RADII.input },
    primary: { backgroundColor: colors.primary },
    tonal: { backgroundColor: tints.good },
    neutral: { backgroundColor: colors.surfaceMuted },
    surface: { backgroundColor: colors.surface },
    plain: {},
    destructive: { backgroundColor: tints.poor },
    plainDestructive: {},
  });
