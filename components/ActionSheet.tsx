import type { ReactNode } from 'react';

import type { IconName } from '@/constants/icons';
import { useSheet } from '@/contexts/SheetContext';

import { BottomSheet } from './BottomSheet';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';

export type SheetAction = { icon: IconName; label: string; onPress: () => void };

type Props = { title: string; actions: SheetAction[] };

export function ActionSheet({ title, actions }: Props): ReactNode {
  const { closeSheet } = useSheet();
  return (
    <BottomSheet title={title}>
      <ListGroup>
        {actions.map(({ icon, label, onPress }) => (
          <ListRow
            key={label}
            icon={icon}
            label={label}
            onPress={() => {
              closeSheet();
              onPress();
            }}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
