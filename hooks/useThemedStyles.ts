import { useMemo } from 'react';

import type { Theme } from '@/constants/palette';

import { useTheme } from './useTheme';

export function useThemedStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
