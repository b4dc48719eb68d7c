import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

type Props = ViewProps & {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  grow?: boolean;
};

export function Column({ gap, align, justify, grow, style, ...viewProps }: Props): ReactNode {
  return (
    <View
      style={[{ gap, alignItems: align, justifyContent: justify }, grow && styles.grow, style]}
      {...viewProps}
    />
  );
}

export function Row({ wrap, style, ...props }: Props & { wrap?: boolean }): ReactNode {
  return (
    <Column gap={8} align="center" style={[styles.row, wrap && styles.wrap, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
