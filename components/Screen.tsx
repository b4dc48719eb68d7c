import type { PropsWithChildren, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';

import { Column } from './Stack';

/** The background and top safe area of a screen. `ScreenBody` handles the bottom. */
export function Screen({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Column grow style={{ paddingTop: insets.top, backgroundColor: colors.background }}>
      {children}
    </Column>
  );
}
