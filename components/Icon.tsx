import type { ReactNode } from 'react';

import { IconSet } from '@/constants/icon-set';
import type { IconName } from '@/constants/icons';
import type { ColorToken } from '@/constants/palette';
import { useTheme } from '@/hooks/useTheme';

type Props = { name: IconName; size?: number; color?: ColorToken };

/** Always decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 22, color = 'text' }: Props): ReactNode {
  const { colors } = useTheme();
  return <IconSet name={name} size={size} color={colors[color]} aria-hidden />;
}
