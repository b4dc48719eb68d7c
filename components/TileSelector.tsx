import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { Theme } from '@/constants/palette';
import { RADII } from '@/constants/spacing';
import { useCompactLayout } from '@/hooks/useCompactLayout';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

type Props<Value extends string> = {
  label: string;
  tiles: { value: Value; label: string; icon: IconName }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
};

/** A single choice among a few icon tiles. */
export function TileSelector<Value extends string>({
  label,
  tiles,
  selectedValue,
  onSelect,
}: Props<Value>): ReactNode {
  const styles = useThemedStyles(createStyles);
  const columnCount = useCompactLayout() ? 2 : tiles.length;

  return (
    <Row wrap align="stretch" role="radiogroup" aria-label={label}>
      {tiles.map((tile) => {
        const isSelected = tile.value === selectedValue;
        const color = isSelected ? 'onPrimary' : 'text';
        return (
          <Touchable
            key={tile.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(tile.value)}
            style={[
              styles.tile,
              { minWidth: `${90 / columnCount}%` },
              isSelected && styles.selected,
            ]}
          >
            <Icon name={tile.icon} color={color} />
            <AppText variant="label" color={color} align="center">
              {tile.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    tile: {
      flexGrow: 1,
      maxWidth: '100%',
      alignItems: 'center',
      gap: 2,
      paddingHorizontal: 6,
      paddingVertical: 9,
      borderRadius: RADII.input,
      borderWidth: 1,
      borderColor: colors.divider,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
