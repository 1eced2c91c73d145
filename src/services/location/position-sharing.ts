import { shallow } from 'zustand/vanilla/shallow';

import type { ApiClient } from '@/api/client';
import { hasProblemCode } from '@/api/errors';
import { sendPosition } from '@/api/sos';
import type { SosEvent } from '@/api/types';
import { type Coordinates, getDistanceM } from '@/lib/geo';
import { getSharingEndTime } from '@/lib/sos-rules';
import { onFieldChange } from '@/stores/on-field-change';
import { mergeEvents } from '@/stores/sos/transitions';

import type { ServiceContext } from '../context';
import type { DisplayedEvents } from '../sos/displayed-events';
import { createServerTask } from '../tasks/server-task';
import { createTimer, getDelayUntilNext } from '../tasks/timer';

const UPLOAD_INTERVAL_MS = 10_000;
const UPLOAD_DISTANCE_M = 20;
/** An older fix is not uploaded, so that a responder whose GPS has stopped becomes stale. */
const MAX_FIX_AGE_MS = 2 * 60_000;

/** Sends the newest position every 10 s or 20 m to each event that the guard responds to. */
export const startPositionSharing = (
  context: ServiceContext,
  displayedEvents: DisplayedEvents
): void => {
  const { platform, serverClock, stores } = context;
  const intervalTimer = createTimer(platform.scheduler);
  const sharingEndTimer = createTimer(platform.scheduler);
  const dueSosIds = new Set<string>();
  let lastDuePosition: Coordinates | null = null;

  const getCurrentPosition = (): Coordinates | null => {
    const { position, fixTime } = stores.location.getState();
    return platform.clock.getMonotonicTime() - fixTime < MAX_FIX_AGE_MS ? position : null;
  };

  const uploadPosition = async (
    client: ApiClient,
    sosId: string,
    position: Coordinates
  ): Promise<void> => {
    dueSosIds.delete(sosId);
    try {
      await sendPosition(client, sosId, position);
    } catch (error) {
      if (!hasProblemCode(error, 'sos_closed', 'not_found', 'invalid_transition')) {
        dueSosIds.add(sosId);
        throw error;
      }
      const { sos } = error.problem;
      if (sos) stores.sos.setState((state) => mergeEvents(state, [sos]));
    }
  };

  const uploadTask = createServerTask(context, 'uploadPosition', async (client) => {
    const position = getCurrentPosition();
    // A queued action may be the one that creates the responder.
    if (!position || stores.actionQueue.getState().actions.length > 0) return;
    const sosIds = stores.location.getState().sharedSosIds.filter((id) => dueSosIds.has(id));
    await Promise.all(sosIds.map((sosId) => uploadPosition(client, sosId, position)));
  });

  const requestUpload = (): void => {
    const { sharedSosIds } = stores.location.getState();
    dueSosIds.clear();
    for (const sosId of sharedSosIds) dueSosIds.add(sosId);
    lastDuePosition = getCurrentPosition();
    intervalTimer.schedule(requestUpload, sharedSosIds.length > 0 ? UPLOAD_INTERVAL_MS : Infinity);
    uploadTask.run();
  };

  const getEndTime = (event: SosEvent): number => {
    const arrival = stores.actionQueue.getState().arrivals.find(({ sosId }) => sosId === event.id);
    return getSharingEndTime(event, stores.session.getState().sessionId, arrival?.time);
  };

  const updateSharedSosIds = (): void => {
    const now = serverClock.getTime();
    const sharedEvents = displayedEvents.getEvents().filter((event) => getEndTime(event) > now);
    const endTimes = sharedEvents.map(getEndTime);
    sharingEndTimer.schedule(updateSharedSosIds, getDelayUntilNext(endTimes, now));

    const sharedSosIds = sharedEvents.map(({ id }) => id);
    if (shallow(sharedSosIds, stores.location.getState().sharedSosIds)) return;
    stores.location.setState({ sharedSosIds });
  };

  onFieldChange(stores.location, 'sharedSosIds', requestUpload);
  onFieldChange(stores.location, 'position', (position) => {
    if (!position) return;
    if (!lastDuePosition || getDistanceM(lastDuePosition, position) >= UPLOAD_DISTANCE_M) {
      requestUpload();
    }
  });
  onFieldChange(stores.actionQueue, 'actions', uploadTask.run);
  onFieldChange(stores.session, 'sessionId', updateSharedSosIds);
  displayedEvents.subscribe(updateSharedSosIds);
  serverClock.onSync(updateSharedSosIds);
  updateSharedSosIds();
};
