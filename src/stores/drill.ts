import { createStore, type StoreApi } from 'zustand/vanilla';

export interface DrillState {
  /** `notStarted`: the request failed. `missed`: the server accepted it and no alarm followed. */
  status: 'idle' | 'pending' | 'arrived' | 'missed' | 'notStarted';
}

export const createDrillStore = (): StoreApi<DrillState> =>
  createStore<DrillState>(() => ({ status: 'idle' }));
