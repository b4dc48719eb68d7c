import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/spacing';
import { useStackedLayout } from '@/hooks/useStackedLayout';

import { AppText } from './AppText';
import { Column } from './Stack';
import { Touchable } from './Touchable';

type Props = PropsWithChildren<{ title: string; detail?: string; onPress: () => void }>;

/** One record in a card's list. `children` is its status at the trailing edge. */
export function EntryRow({ title, detail, onPress, children }: Props): ReactNode {
  const isStacked = useStackedLayout();
  return (
    <Touchable onPress={() => onPress()} style={isStacked ? styles.column : styles.row}>
      <Column grow={!isStacked}>
        <AppText numberOfLines={3}>{title}</AppText>
        {detail ? (
          <AppText variant="secondary" color="textSecondary" numberOfLines={3}>
            {detail}
          </AppText>
        ) : null}
      </Column>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: MIN_TOUCH_SIZE },
  column: { alignItems: 'flex-start', gap: 4 },
});
