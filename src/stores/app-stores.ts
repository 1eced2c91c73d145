import type { StoreApi } from 'zustand/vanilla';

import { type ActionQueueState, createActionQueueStore } from './action-queue/store';
import { type AlarmHistoryState, createAlarmHistoryStore } from './alarm/history-store';
import { type AlarmState, createAlarmStore } from './alarm/store';
import { type ConnectionState, createConnectionStore } from './connection';
import { createCredentialsStore, type CredentialsState } from './credentials';
import { createDeviceStore, type DeviceState } from './device';
import { createDrillStore, type DrillState } from './drill';
import { createLocationStore, type LocationState } from './location';
import { createLockoutStore, type LockoutState } from './lockout';
import { createNavigationStore, type NavigationState } from './navigation';
import type { PersistencePlatform } from './persistence/stored-value';
import { createPreferencesStore, type PreferencesState } from './preferences';
import { createSessionStore, type SessionState } from './session';
import { createSignInStore, type SignInState } from './sign-in';
import { createSosStore, type SosState } from './sos/store';
import { createSyncStore, type SyncState } from './sync';
import { createWarningsStore, type WarningsState } from './warnings';

export interface AppStores {
  actionQueue: StoreApi<ActionQueueState>;
  alarm: StoreApi<AlarmState>;
  alarmHistory: StoreApi<AlarmHistoryState>;
  connection: StoreApi<ConnectionState>;
  credentials: StoreApi<CredentialsState>;
  device: StoreApi<DeviceState>;
  drill: StoreApi<DrillState>;
  location: StoreApi<LocationState>;
  lockout: StoreApi<LockoutState>;
  navigation: StoreApi<NavigationState>;
  preferences: StoreApi<PreferencesState>;
  session: StoreApi<SessionState>;
  signIn: StoreApi<SignInState>;
  sos: StoreApi<SosState>;
  sync: StoreApi<SyncState>;
  warnings: StoreApi<WarningsState>;
}

export const createAppStores = (platform: PersistencePlatform): AppStores => ({
  actionQueue: createActionQueueStore(platform),
  alarm: createAlarmStore(),
  alarmHistory: createAlarmHistoryStore(platform),
  connection: createConnectionStore(),
  credentials: createCredentialsStore(),
  device: createDeviceStore(),
  drill: createDrillStore(),
  location: createLocationStore(),
  lockout: createLockoutStore(platform),
  navigation: createNavigationStore(),
  preferences: createPreferencesStore(platform),
  session: createSessionStore(platform),
  signIn: createSignInStore(),
  sos: createSosStore(platform),
  sync: createSyncStore(platform),
  warnings: createWarningsStore(platform),
});

const resetStore = <T>(store: StoreApi<T>): void => {
  store.setState(store.getInitialState(), true);
};

/** Clears the names, positions, acknowledgements and actions that belong to a session. */
export const clearSessionData = (stores: AppStores): void => {
  resetStore(stores.sos);
  resetStore(stores.actionQueue);
  resetStore(stores.alarmHistory);
  resetStore(stores.alarm);
  resetStore(stores.connection);
  resetStore(stores.drill);
  resetStore(stores.location);
  resetStore(stores.navigation);
  resetStore(stores.sync);
  resetStore(stores.warnings);
};
