import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/palette';
import { RADII } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

type Props = { /** From 0 to 1. */ fraction: number; tone: Tone };

/** Decorative: the text beside it states the value. */
export function ProgressBar({ fraction, tone }: Props): ReactNode {
  const { colors, fills } = useTheme();
  return (
    <View style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}>
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: fills[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: RADII.pill } });
