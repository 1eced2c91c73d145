import { type ExtractState, useStore } from 'zustand';

import type { AppStores } from '@/stores/app-stores';

import { useServices } from './use-services';

/** Subscribes to the value that `selector` reads from the store named `storeName`. */
export const useAppStore = <Name extends keyof AppStores, Value>(
  storeName: Name,
  selector: (state: ExtractState<AppStores[Name]>) => Value
): Value => useStore(useServices().stores[storeName], selector);
