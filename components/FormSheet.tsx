import type { ComponentProps, ReactNode } from 'react';

import { useSheet } from '@/contexts/SheetContext';
import { useConfirmation } from '@/hooks/useConfirmation';

import { BottomSheet } from './BottomSheet';

type Props = Omit<ComponentProps<typeof BottomSheet>, 'onDismiss'> & { isDirty: boolean };

/** A bottom sheet that asks before it discards what was entered. */
export function FormSheet({ isDirty, ...sheetProps }: Props): ReactNode {
  const { closeSheet } = useSheet();
  const { confirmDiscard } = useConfirmation();
  return <BottomSheet {...sheetProps} onDismiss={() => confirmDiscard(isDirty, closeSheet)} />;
}
