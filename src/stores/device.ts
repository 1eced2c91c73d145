import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PermissionStatus } from '@/platform/permissions';

export interface DeviceState {
  isForeground: boolean;
  /** Whether the app may be showing over the lock screen. */
  isLocked: boolean;
  /** Empty until the first read. */
  permissions: PermissionStatus[];
  pushDeviceId: string | null;
  /** Whether the duty service or a location session keeps the process alive. Null until known. */
  runsInBackground: boolean | null;
}

export const createDeviceStore = (): StoreApi<DeviceState> =>
  createStore<DeviceState>(() => ({
    isForeground: false,
    isLocked: false,
    permissions: [],
    pushDeviceId: null,
    runsInBackground: null,
  }));

/** Returns undefined before the first read, and for a permission that the platform lacks. */
export const getPermissionState = (
  state: DeviceState,
  id: PermissionStatus['id']
): PermissionStatus['state'] | undefined =>
  state.permissions.find((status) => status.id === id)?.state;

/** Whether the guard can and should correct `status`. */
export const isPermissionMissing = ({ state }: PermissionStatus): boolean =>
  state !== 'granted' && state !== 'unavailable';
