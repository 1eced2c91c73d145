import type { SosEvent } from '@/api/types';
import { getCoordinates, getDistanceM } from '@/lib/geo';
import { findResponder, SOS_FLAGS } from '@/lib/sos-rules';
import { onFieldChange } from '@/stores/on-field-change';

import type { ServiceContext } from '../context';
import { showClosureNotice, showNotice } from '../notices';
import type { DisplayedEvents } from '../sos/displayed-events';

const MOVEMENT_THRESHOLD_M = 100;

/** While the app is in the background, posts a notice for each change to a tracked event. */
export const startResponderUpdates = (
  context: ServiceContext,
  displayedEvents: DisplayedEvents
): void => {
  const { stores, t } = context;

  /** The event that Directions opened counts too: the guard may have skipped "I'm responding". */
  const isEventTracked = (event: SosEvent): boolean =>
    event.status === 'active' &&
    (findResponder(event, stores.session.getState().sessionId) !== undefined ||
      stores.warnings.getState().directionsTarget?.sosId === event.id);

  const showUpdate = (event: SosEvent, topic: string, title: string, body: string): void =>
    showNotice(context, {
      id: `${topic}-${event.id}`,
      title,
      body,
      isAudible: true,
      sosId: event.id,
    });

  const reportMovement = (event: SosEvent): void => {
    const target = stores.warnings.getState().directionsTarget;
    const position = getCoordinates(event);
    if (target?.sosId !== event.id || target.isMovementReported || !position) return;
    if (getDistanceM(target, position) <= MOVEMENT_THRESHOLD_M) return;
    stores.warnings.setState({ directionsTarget: { ...target, isMovementReported: true } });
    showUpdate(event, 'moved', t('moved.title', { personName: event.personName }), t('moved.body'));
  };

  const reportChanges = (previous: SosEvent): void => {
    const event = displayedEvents.getEvent(previous.id);
    if (!event) return;
    if (event.status !== 'active') {
      showClosureNotice(context, event, { isAudible: true });
      return;
    }
    for (const flag of SOS_FLAGS) {
      if (!event[flag] || previous[flag]) continue;
      showUpdate(event, flag, t(`flag.${flag}`, { personName: event.personName }), t('flag.body'));
    }
    reportMovement(event);
  };

  // The guard's own actions apply in the foreground, so their confirmation is no change.
  let trackedEvents = displayedEvents.getEvents().filter(isEventTracked);

  const checkForChanges = (): void => {
    const previousEvents = trackedEvents;
    trackedEvents = displayedEvents.getEvents().filter(isEventTracked);
    if (!stores.device.getState().isForeground) previousEvents.forEach(reportChanges);
  };

  displayedEvents.subscribe(checkForChanges);
  onFieldChange(stores.device, 'isForeground', checkForChanges);
};
