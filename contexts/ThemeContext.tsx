import { createContext, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { type ColorToken, DARK_THEME, LIGHT_THEME } from '@/constants/palette';

export const ThemeContext = createContext(LIGHT_THEME);

/** The colour behind a component. A floating label paints it over the input's outline. */
export const BackgroundColorContext = createContext<ColorToken>('background');

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
