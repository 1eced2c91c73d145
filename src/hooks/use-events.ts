import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { SosEvent } from '@/api/types';
import { getClosureTime } from '@/lib/sos-rules';
import type { QueuedAction } from '@/stores/action-queue/store';

import { useAppStore } from './use-app-store';
import { useServices } from './use-services';

const selectActiveEvents = (events: SosEvent[]): SosEvent[] =>
  events
    .filter(({ status }) => status === 'active')
    .sort((first, second) => Date.parse(second.triggeredAt) - Date.parse(first.triggeredAt));

const selectClosedEvents = (events: SosEvent[]): SosEvent[] =>
  events
    .filter(({ status }) => status !== 'active')
    .sort((first, second) => getClosureTime(second) - getClosureTime(first));

/** Re-renders only when an item of the selected array changes. */
const useEventSelection = <Item>(selector: (events: SosEvent[]) => Item[]): Item[] => {
  const { displayedEvents } = useServices();
  const selectItems = useShallow(selector);
  return useSyncExternalStore(displayedEvents.subscribe, () =>
    selectItems(displayedEvents.getEvents())
  );
};

/** Newest first. */
export const useActiveEvents = (): SosEvent[] => useEventSelection(selectActiveEvents);

/** Newest first. An update to an event causes no re-render. */
export const useActiveSosIds = (): string[] =>
  useEventSelection((events) => selectActiveEvents(events).map(({ id }) => id));

/** Most recently closed first. */
export const useClosedEvents = (): SosEvent[] => useEventSelection(selectClosedEvents);

export const useEvent = (sosId: string): SosEvent | undefined => {
  const { displayedEvents } = useServices();
  return useSyncExternalStore(displayedEvents.subscribe, () => displayedEvents.getEvent(sosId));
};

export const useUnsentActions = (sosId: string): QueuedAction[] =>
  useAppStore(
    'actionQueue',
    useShallow(({ actions }) => actions.filter((action) => action.sosId === sosId))
  );
