import { createContext } from 'react';

import type { ColorToken } from '@/constants/palette';

/** The color behind a component. A floating label paints it over the input's outline. */
export const BackgroundColorContext = createContext<ColorToken>('background');
