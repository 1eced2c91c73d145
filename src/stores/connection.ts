import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ConnectionState {
  /**
   * `online`: the socket is synced, or the last poll succeeded. `offline`: the last poll failed.
   * `connecting`: the socket is down and no poll has finished since.
   */
  status: 'connecting' | 'online' | 'offline';
  /** The community's phones on duty, this one included. */
  onDutyCount: number | null;
}

export const createConnectionStore = (): StoreApi<ConnectionState> =>
  createStore<ConnectionState>(() => ({ status: 'connecting', onDutyCount: null }));
