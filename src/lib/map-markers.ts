import type { SosEvent } from '@/api/types';
import type { MapMarker } from '@/platform/map-view';

import { getCoordinates } from './geo';

/** Returns the person's pin, or null while `event` has no position. */
export const getPersonMarker = (event: SosEvent, color: string): MapMarker | null => {
  const coordinates = getCoordinates(event);
  const { id, accuracyM, personName } = event;
  return coordinates && { id, kind: 'person', coordinates, accuracyM, color, label: personName };
};

/** Returns a marker for each responder with a position, except `ownSessionId`. */
export const getResponderMarkers = (
  event: SosEvent,
  ownSessionId: string,
  color: string
): MapMarker[] =>
  event.responders.flatMap((responder) => {
    const coordinates = getCoordinates(responder);
    const { sessionId, label } = responder;
    if (!coordinates || sessionId === ownSessionId) return [];
    return [{ id: sessionId, kind: 'responder', coordinates, accuracyM: null, color, label }];
  });
