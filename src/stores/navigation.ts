import { createStore, type StoreApi } from 'zustand/vanilla';

export type ScreenRequest = { screen: 'sos'; sosId: string } | { screen: 'permissions' };

export interface NavigationState {
  /** Screens that a service asks for, bottom of the stack first. The navigator empties the list. */
  requestedScreens: ScreenRequest[];
}

export const createNavigationStore = (): StoreApi<NavigationState> =>
  createStore<NavigationState>(() => ({ requestedScreens: [] }));
