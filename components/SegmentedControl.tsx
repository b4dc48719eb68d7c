import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/palette';
import { MIN_TOUCH_SIZE, RADII } from '@/constants/spacing';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { AppText } from './AppText';
import { TabList } from './TabList';
import { Touchable } from './Touchable';

type Props<Value> = {
  segments: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
};

export function SegmentedControl<Value>({
  segments,
  selectedValue,
  onSelect,
}: Props<Value>): ReactNode {
  const styles = useThemedStyles(createStyles);
  return (
    <TabList style={styles.track}>
      {segments.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={String(value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="label"
              align="center"
              color={isSelected ? 'onPrimary' : 'textSecondary'}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </TabList>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: 3,
      borderRadius: RADII.tile,
      backgroundColor: colors.surfaceMuted,
    },
    segment: {
      flexGrow: 1,
      minWidth: MIN_TOUCH_SIZE,
      maxWidth: '100%',
      minHeight: MIN_TOUCH_SIZE,
      justifyContent: 'center',
      paddingHorizontal: 6,
      borderRadius: RADII.input,
    },
    selected: { backgroundColor: colors.primary },
  });
