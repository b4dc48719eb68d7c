import { createContext, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME } from '@/constants/palette';

export const ThemeContext = createContext(LIGHT_THEME);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
