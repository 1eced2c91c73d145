import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';

import { useAppStore } from '@/hooks/use-app-store';
import { useTheme } from '@/hooks/use-theme';
import { PALETTES } from '@/lib/theme';

export { ErrorScreen as ErrorBoundary } from '@/components/shell/error-screen';

/** The navigator's background is visible during transitions. */
const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: PALETTES.light.page } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: PALETTES.dark.page } },
};

const RootLayout = (): ReactNode => {
  const { colorScheme } = useTheme();
  const isSignedIn = useAppStore('session', (state) => state.isSignedIn);
  const isSubmitting = useAppStore('signIn', (state) => state.isSubmitting);
  const isSignInComplete = isSignedIn && !isSubmitting;

  return (
    <ThemeProvider value={NAVIGATION_THEMES[colorScheme]}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isSignInComplete}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignInComplete}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
};

export default RootLayout;
