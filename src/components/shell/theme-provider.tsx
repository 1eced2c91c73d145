import { colorScheme as nativeColorScheme } from 'nativewind';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { ColorSchemeScope } from '@/components/ui/color-scheme-scope';
import { useAppStore } from '@/hooks/use-app-store';

/** Follows the system's colour scheme unless the guard chose one in Settings. */
export const ThemeProvider = ({ children }: PropsWithChildren): ReactNode => {
  const preference = useAppStore('preferences', (state) => state.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;

  // Applies the preference to the keyboard and the system dialogs.
  useEffect(() => nativeColorScheme.set(preference), [preference]);

  return (
    <ColorSchemeScope colorScheme={colorScheme} className="flex-1 bg-page">
      {children}
    </ColorSchemeScope>
  );
};
