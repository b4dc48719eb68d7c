import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SECTION_GAP } from '@/constants/spacing';
import { useCompactLayout } from '@/hooks/useCompactLayout';

type Props = PropsWithChildren<{
  /** The relative width of each field. Defaults to equal widths. */
  widthRatios?: number[];
  /** Stacks the fields, so that an error text gets the full width. */
  hasError?: boolean;
}>;

/** Fields side by side, or stacked in the compact layout. */
export function FieldRow({ widthRatios = [], hasError = false, children }: Props): ReactNode {
  const isStacked = useCompactLayout() || hasError;
  return (
    <View style={isStacked ? styles.column : styles.row}>
      {Children.map(children, (field, index) => (
        <View style={!isStacked && { flex: widthRatios[index] ?? 1 }}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SECTION_GAP },
  row: { flexDirection: 'row', gap: 12 },
});
