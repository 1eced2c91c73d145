import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AlarmHost } from '@/components/alarm/alarm-host';
import { ToastHost } from '@/components/toast/toast-host';
import { ServicesContext } from '@/hooks/use-services';
import { FONT_FAMILIES } from '@/lib/theme';
import type { AppServices } from '@/services/app-services';

import { ThemeProvider } from './theme-provider';

const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.semibold]: Inter_600SemiBold,
  [FONT_FAMILIES.bold]: Inter_700Bold,
};

interface AppShellProps {
  services: AppServices;
  /** The router. */
  children: ReactNode;
}

/** Wraps the router, so that no navigation state or error in a route can hide the Alarm screen. */
export const AppShell = ({ services, children }: AppShellProps): ReactNode => {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  // The splash screen stays until the first view is rendered.
  if (!areFontsLoaded && !fontError) return null;

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={services.i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider preload={false}>
              <ThemeProvider>
                <AlarmHost>
                  <ToastHost>{children}</ToastHost>
                </AlarmHost>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
};
