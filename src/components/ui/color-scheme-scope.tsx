import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ColorSchemeContext } from '@/hooks/use-theme';
import { type ColorScheme, PALETTES } from '@/lib/theme';

const CSS_VARIABLES = { light: vars(PALETTES.light), dark: vars(PALETTES.dark) };

interface ColorSchemeScopeProps {
  colorScheme: ColorScheme;
  className: string;
  children: ReactNode;
}

/** A view that provides a palette as CSS variables, for class names, and through `useTheme`. */
export const ColorSchemeScope = ({ colorScheme, ...props }: ColorSchemeScopeProps): ReactNode => (
  <ColorSchemeContext value={colorScheme}>
    <View style={CSS_VARIABLES[colorScheme]} {...props} />
  </ColorSchemeContext>
);
