import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Coordinates } from '@/lib/geo';

export interface LocationState {
  /** This phone's newest fix. */
  position: Coordinates | null;
  /** The monotonic time at which `position` was received. */
  fixTime: number;
  /** The events that this phone shares its position with. */
  sharedSosIds: string[];
}

export const createLocationStore = (): StoreApi<LocationState> =>
  createStore<LocationState>(() => ({ position: null, fixTime: 0, sharedSosIds: [] }));
