import { use } from 'react';

import type { Theme } from '@/constants/palette';
import { ThemeContext } from '@/contexts/ThemeContext';

export function useTheme(): Theme {
  return use(ThemeContext);
}
