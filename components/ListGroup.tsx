import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '@/constants/palette';
import { RADII } from '@/constants/spacing';
import { useThemedStyles } from '@/hooks/useThemedStyles';

/** A gray panel of rows with a divider between each two. */
export function ListGroup({ children }: PropsWithChildren): ReactNode {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <View key={index} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    group: { paddingHorizontal: 16, borderRadius: RADII.row, backgroundColor: colors.surfaceMuted },
    divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  });
