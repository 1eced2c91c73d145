import { router, useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { getSosHref } from '@/lib/routes';
import type { ScreenRequest } from '@/stores/navigation';

import { useAppStore } from './use-app-store';
import { useServices } from './use-services';

interface StackRoute {
  name: string;
  params?: { id?: string };
}

/** Opens `request` so that `routes` holds each screen at most once. Returns the resulting stack. */
const openScreen = (routes: StackRoute[], request: ScreenRequest): StackRoute[] => {
  const isSos = request.screen === 'sos';
  const href = isSos ? getSosHref(request.sosId) : '/permissions';
  const target: StackRoute = isSos
    ? { name: 'sos/[id]', params: { id: request.sosId } }
    : { name: 'permissions' };

  // A detail also replaces the permission gate, so that the gate is never below it.
  const index = routes.findIndex(({ name }) => name === target.name || name === 'permissions');
  if (index === -1) {
    router.push(href);
    return [...routes, target];
  }

  const dismissCount = routes.length - 1 - index;
  if (dismissCount > 0) router.dismiss(dismissCount);
  if (routes[index]?.params?.id !== target.params?.id) router.replace(href);
  return [...routes.slice(0, index), target];
};

/** Opens the screens that services request. Call it from the signed-in stack's anchor route. */
export const useScreenRequests = (): void => {
  const { stores } = useServices();
  const navigation = useNavigation();
  const requestedScreens = useAppStore('navigation', (state) => state.requestedScreens);

  useEffect(() => {
    if (requestedScreens.length === 0) return;
    stores.navigation.setState((state) => ({
      requestedScreens: state.requestedScreens.filter((item) => !requestedScreens.includes(item)),
    }));
    // The router queues its actions, so the navigator's state is stale after the first request.
    let routes: StackRoute[] = navigation.getState()?.routes ?? [];
    for (const request of requestedScreens) routes = openScreen(routes, request);
  }, [navigation, requestedScreens, stores]);
};
