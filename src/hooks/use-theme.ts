import { createContext, useContext } from 'react';

import { type ColorScheme, type Palette, PALETTES } from '@/lib/theme';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export const useTheme = (): { colorScheme: ColorScheme; colors: Palette } => {
  const colorScheme = useContext(ColorSchemeContext);
  return { colorScheme, colors: PALETTES[colorScheme] };
};
