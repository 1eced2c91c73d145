import type { SosEvent } from '@/api/types';

import type { SosState } from './store';

/** Closure is final and takes precedence over `version`, which a database restore can decrease. */
const isNewer = (incoming: SosEvent, stored: SosEvent | undefined): boolean => {
  if (!stored) return true;
  if (incoming.status !== stored.status) return stored.status === 'active';
  return incoming.version > stored.version;
};

/** Merges socket messages, polls and write responses. Returns `state` if unchanged. */
export const mergeEvents = (state: SosState, events: SosEvent[]): SosState => {
  const newerEvents = events.filter((event) => isNewer(event, state.eventsById.get(event.id)));
  if (newerEvents.length === 0) return state;

  const eventsById = new Map(state.eventsById);
  for (const event of newerEvents) eventsById.set(event.id, event);
  return { eventsById };
};

/** Returns `state` if it holds none of `sosIds`. */
export const removeEvents = (state: SosState, sosIds: string[]): SosState => {
  if (!sosIds.some((sosId) => state.eventsById.has(sosId))) return state;

  const eventsById = new Map(state.eventsById);
  for (const sosId of sosIds) eventsById.delete(sosId);
  return { eventsById };
};
