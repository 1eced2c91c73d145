import { colorScheme as nativeColorScheme, vars } from 'nativewind';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useColorScheme, View } from 'react-native';

import { useAppStore } from '@/hooks/use-app-store';
import { ColorSchemeContext } from '@/hooks/use-theme';
import { PALETTES } from '@/lib/theme';

const CSS_VARIABLES = { light: vars(PALETTES.light), dark: vars(PALETTES.dark) };

/** Provides the palette both as CSS variables, for class names, and through `useTheme`. */
export const ThemeProvider = ({ children }: PropsWithChildren): ReactNode => {
  const preference = useAppStore('preferences', (state) => state.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;

  // Applies the preference to the keyboard and the system dialogs.
  useEffect(() => nativeColorScheme.set(preference), [preference]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <View className="flex-1 bg-page" style={CSS_VARIABLES[colorScheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
};
