import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TonedIcon } from '@/constants/icons';
import { RADII } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';

type Props = TonedIcon & { size?: number };

export function IconCircle({ icon, tone, size = 44 }: Props): ReactNode {
  const { tints } = useTheme();
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: tints[tone] }]}>
      <Icon name={icon} color={tone} size={Math.round(size * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
