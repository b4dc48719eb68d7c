import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { CONTROL_HEIGHT } from '@/constants/spacing';
import { useStackedLayout } from '@/hooks/useStackedLayout';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  value?: string;
  isBusy?: boolean;
  onPress: () => void;
};

export function ListRow({ icon, label, value, isBusy = false, onPress }: Props): ReactNode {
  const { colors } = useTheme();
  const isStacked = useStackedLayout();
  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={styles.row}
    >
      {!isStacked && <Icon name={icon} color="accent" />}
      <Row
        grow
        wrap
        justify="space-between"
        style={[styles.labels, !isStacked && styles.besideIcon]}
      >
        <AppText>{label}</AppText>
        {value !== undefined && (
          <AppText variant="secondary" color="textSecondary">
            {value}
          </AppText>
        )}
      </Row>
      {isBusy ? (
        <ActivityIndicator color={colors.accent} aria-hidden />
      ) : (
        <Icon name="chevron-right" size={20} color="textSecondary" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT,
    paddingVertical: 8,
  },
  labels: { rowGap: 0, marginRight: 4 },
  besideIcon: { marginLeft: 12 },
});
