import '../global.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { AppShell } from '@/components/shell/app-shell';
import type { AppServices } from '@/services/app-services';

/** Registers the root component. An entry file calls it once, with that process's services. */
export const registerApp = (services: AppServices): void => {
  const routeContext = require.context('./app');
  const App = (): ReactNode => (
    <AppShell services={services}>
      <ExpoRoot context={routeContext} />
    </AppShell>
  );
  registerRootComponent(App);
};
