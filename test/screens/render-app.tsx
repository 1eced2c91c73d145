import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import { AppShell } from '@/components/shell/app-shell';
import type { AppServices } from '@/services/app-services';

/** Renders the real shell and routes, as `registerApp` does. It turns Jest's fake timers on. */
export const renderApp = (services: AppServices, initialUrl = '/') =>
  renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }: PropsWithChildren) => (
      <AppShell services={services}>{children}</AppShell>
    ),
  });
