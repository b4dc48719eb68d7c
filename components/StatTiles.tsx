import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/palette';
import { RADII } from '@/constants/spacing';
import { useCompactLayout } from '@/hooks/useCompactLayout';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Row } from './Stack';

export type StatTile = { value: string; label: string; tone?: Tone };

/** Up to three tiles across. A tile whose text does not fit moves to the next line. */
export function StatTiles({ tiles }: { tiles: StatTile[] }): ReactNode {
  const { tints } = useTheme();
  const minWidth = useCompactLayout() ? '24%' : '30%';
  return (
    <Row wrap align="stretch">
      {tiles.map(({ value, label, tone = 'good' }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.tile, { minWidth, backgroundColor: tints[tone] }]}
        >
          <AppText variant="subtitle" weight="bold" color={tone} align="center">
            {value}
          </AppText>
          <AppText variant="caption" weight="medium" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingVertical: 10,
    borderRadius: RADII.tile,
  },
});
