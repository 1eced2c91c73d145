import type { Coordinates } from '@/lib/geo';
import type { ExternalApps } from '@/platform/external-apps';

export interface FakeExternalApps extends ExternalApps {
  hasNavigationApp: boolean;
  destinations: Coordinates[];
  sharedTexts: string[];
}

export const createFakeExternalApps = (): FakeExternalApps => {
  const apps: FakeExternalApps = {
    hasNavigationApp: true,
    destinations: [],
    sharedTexts: [],
    openDirections: async (destination) => {
      if (!apps.hasNavigationApp) throw new Error('Cannot open directions: hasNavigationApp=false');
      apps.destinations.push(destination);
    },
    shareText: async (text) => {
      apps.sharedTexts.push(text);
    },
  };
  return apps;
};
