import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Theme } from '@/constants/palette';
import { CONTROL_HEIGHT, RADII } from '@/constants/spacing';
import { useSheet } from '@/contexts/SheetContext';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

export type Choice<Value> = { value: Value; label: string; detail?: string };

type Props<Value> = {
  title: string;
  message?: string;
  choices: Choice<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
};

export function ChoiceSheet<Value>({
  title,
  message,
  choices,
  selectedValue,
  onSelect,
}: Props<Value>): ReactNode {
  const styles = useThemedStyles(createStyles);
  const { closeSheet } = useSheet();

  function handleSelect(value: Value): void {
    closeSheet();
    onSelect(value);
  }

  return (
    <BottomSheet title={title} message={message}>
      <Column role="radiogroup" aria-label={title}>
        {choices.map(({ value, label, detail }) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => handleSelect(value)}
              style={[styles.choice, isSelected && styles.selected]}
            >
              <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                color={isSelected ? 'good' : 'inputBorder'}
              />
              <Row grow wrap justify="space-between" style={styles.labels}>
                <AppText weight={isSelected ? 'semibold' : 'regular'}>{label}</AppText>
                {detail !== undefined && (
                  <AppText variant="secondary" color="textSecondary">
                    {detail}
                  </AppText>
                )}
              </Row>
            </Touchable>
          );
        })}
      </Column>
    </BottomSheet>
  );
}

const createStyles = ({ tints }: Theme) =>
  StyleSheet.create({
    choice: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      minHeight: CONTROL_HEIGHT,
      paddingHorizontal: 14,
      paddingVertical: 8,
      borderRadius: RADII.input,
    },
    selected: { backgroundColor: tints.good },
    labels: { rowGap: 0 },
  });
