import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme, Tone } from '@/constants/palette';
import { RADII } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { Touchable } from './Touchable';

type Props = PropsWithChildren<{ tone: Tone; onPress?: () => void }>;

export function StripedRow({ tone, onPress, children }: Props): ReactNode {
  const { fills } = useTheme();
  const styles = useThemedStyles(createStyles);
  const row = (
    <View style={styles.row}>
      <View style={[styles.stripe, { backgroundColor: fills[tone] }]} />
      <View style={styles.content}>{children}</View>
    </View>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{row}</Touchable> : row;
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      overflow: 'hidden',
      borderRadius: RADII.row,
      backgroundColor: colors.surfaceMuted,
    },
    stripe: { width: 8 },
    content: { flex: 1, gap: 2, paddingHorizontal: 14, paddingVertical: 12 },
  });
