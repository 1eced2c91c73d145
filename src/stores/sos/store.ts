import { createStore, type StoreApi } from 'zustand/vanilla';

import { sosEventSchema } from '@/api/response-schemas';
import type { SosEvent } from '@/api/types';

import {
  decodeStoredValue,
  type PersistencePlatform,
  writeStoredValue,
} from '../persistence/stored-value';

const KEY_PREFIX = 'sos.';

/** A Map, because the main app chooses the ids and "constructor" is a valid one. */
export type EventsById = ReadonlyMap<string, SosEvent>;

export interface SosState {
  /** The server's state, without queued actions. */
  eventsById: EventsById;
}

const loadEvents = (platform: PersistencePlatform): EventsById => {
  const eventsById = new Map<string, SosEvent>();
  for (const key of platform.storage.getAllKeys()) {
    if (!key.startsWith(KEY_PREFIX)) continue;
    const event = decodeStoredValue(platform.storage.getItem(key) ?? '', sosEventSchema);
    if (event) eventsById.set(event.id, event);
    else writeStoredValue(platform, key, null);
  }
  return eventsById;
};

/** Each event has its own storage key, so a position update writes that event alone. */
export const createSosStore = (platform: PersistencePlatform): StoreApi<SosState> => {
  const store = createStore<SosState>(() => ({ eventsById: new Map() }));
  store.setState({ eventsById: loadEvents(platform) });

  store.subscribe(({ eventsById }, previous) => {
    for (const [id, event] of eventsById) {
      if (event !== previous.eventsById.get(id)) writeStoredValue(platform, KEY_PREFIX + id, event);
    }
    for (const id of previous.eventsById.keys()) {
      if (!eventsById.has(id)) writeStoredValue(platform, KEY_PREFIX + id, null);
    }
  });
  return store;
};
