import type { SosFlag } from '@/api/types';
import { normalizeText } from '@/lib/input-rules';
import { isActionApplied } from '@/stores/action-queue/apply-actions';
import { appendAction, type GuardAction, type QueuedAction } from '@/stores/action-queue/store';
import { getPermissionState } from '@/stores/device';

import type { ServiceContext } from '../context';
import { requestScreen } from '../navigation';
import type { DisplayedEvents } from '../sos/displayed-events';

/** Each action is stored before the call returns, and sent by the action replay. */
export interface GuardActions {
  /** Without location permission, opens the permission gate instead. */
  startResponding: (sosId: string) => void;
  markArrived: (sosId: string) => void;
  withdrawResponse: (sosId: string) => void;
  setFlag: (sosId: string, flag: SosFlag, value: boolean) => void;
  resolveEvent: (sosId: string, note: string) => void;
  dismissRefusal: (actionId: number) => void;
  dismissUnreadableQueueMessage: () => void;
}

export const createGuardActions = (
  { serverClock, stores }: ServiceContext,
  displayedEvents: DisplayedEvents
): GuardActions => {
  const enqueueAction = (sosId: string, guardAction: GuardAction): void => {
    const { isSignedIn, sessionId } = stores.session.getState();
    const event = displayedEvents.getEvent(sosId);
    const source =
      event ?? stores.alarmHistory.getState().pushMessages.find((item) => item.sosId === sosId);
    if (!isSignedIn || !source) return;

    const action: QueuedAction = {
      ...guardAction,
      id: Math.floor(Math.random() * Number.MAX_SAFE_INTEGER),
      sosId,
      personName: source.personName,
      createdAt: new Date(serverClock.getTime()).toISOString(),
    };
    if (event && isActionApplied(event, action, sessionId)) return;
    stores.actionQueue.setState((state) => appendAction(state, action));
  };

  /** Stops the movement warning for `sosId`, which applies only while the guard navigates. */
  const clearDirectionsTarget = (sosId: string): void => {
    if (stores.warnings.getState().directionsTarget?.sosId !== sosId) return;
    stores.warnings.setState({ directionsTarget: null });
  };

  return {
    startResponding: (sosId) => {
      const isLocationDenied =
        getPermissionState(stores.device.getState(), 'location') === 'denied';
      if (isLocationDenied) requestScreen(stores, { screen: 'permissions' });
      else enqueueAction(sosId, { type: 'respond' });
    },
    markArrived: (sosId) => {
      clearDirectionsTarget(sosId);
      enqueueAction(sosId, { type: 'arrive' });
    },
    withdrawResponse: (sosId) => {
      clearDirectionsTarget(sosId);
      enqueueAction(sosId, { type: 'withdraw' });
    },
    setFlag: (sosId, flag, value) => enqueueAction(sosId, { type: 'setFlag', flag, value }),
    resolveEvent: (sosId, note) =>
      enqueueAction(sosId, { type: 'resolve', note: normalizeText(note) }),
    dismissRefusal: (actionId) =>
      stores.actionQueue.setState(({ refusals }) => ({
        refusals: refusals.filter(({ action }) => action.id !== actionId),
      })),
    dismissUnreadableQueueMessage: () => stores.actionQueue.setState({ wasUnreadable: false }),
  };
};
