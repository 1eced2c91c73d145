import { z } from 'zod/v3';
import type { StoreApi } from 'zustand/vanilla';

import { createPersistedStore } from '../persistence/persisted-store';
import type { PersistencePlatform } from '../persistence/stored-value';
import type { EventsById } from '../sos/store';

const alarmHistorySchema = z.object({
  acknowledgedSosIds: z.array(z.string()),
  timedOutSosIds: z.array(z.string()),
  /** Push messages whose event has not been fetched yet. */
  pushMessages: z.array(z.object({ sosId: z.string(), personName: z.string() })),
  /** Events whose receipt the server has not confirmed. */
  pendingReceiptSosIds: z.array(z.string()),
  /** The latest alarm, so that a restarted process can finish its 3 minutes or cancel it. */
  sirenProgress: z.object({ alarmId: z.string(), remainingMs: z.number() }).nullable(),
  receivedDrillIds: z.array(z.string()),
});

export type AlarmHistoryState = z.infer<typeof alarmHistorySchema>;

export const createAlarmHistoryStore = (
  platform: PersistencePlatform
): StoreApi<AlarmHistoryState> =>
  createPersistedStore(platform, {
    key: 'alarm-history',
    schema: alarmHistorySchema,
    initialState: {
      acknowledgedSosIds: [],
      timedOutSosIds: [],
      pushMessages: [],
      pendingReceiptSosIds: [],
      sirenProgress: null,
      receivedDrillIds: [],
    },
  });

export const hasSirenEnded = (state: AlarmHistoryState, sosId: string): boolean =>
  state.acknowledgedSosIds.includes(sosId) || state.timedOutSosIds.includes(sosId);

/** Drops the entries that `eventsById` makes redundant. Returns `state` if there are none. */
export const pruneAlarmHistory = (
  state: AlarmHistoryState,
  eventsById: EventsById
): AlarmHistoryState => {
  const canAlarm = (sosId: string): boolean =>
    (eventsById.get(sosId)?.status ?? 'active') === 'active';
  const acknowledgedSosIds = state.acknowledgedSosIds.filter(canAlarm);
  const timedOutSosIds = state.timedOutSosIds.filter(canAlarm);
  const pushMessages = state.pushMessages.filter(({ sosId }) => !eventsById.has(sosId));

  const isUnchanged =
    acknowledgedSosIds.length === state.acknowledgedSosIds.length &&
    timedOutSosIds.length === state.timedOutSosIds.length &&
    pushMessages.length === state.pushMessages.length;
  return isUnchanged ? state : { ...state, acknowledgedSosIds, timedOutSosIds, pushMessages };
};
