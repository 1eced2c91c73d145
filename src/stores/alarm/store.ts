import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SosAlarm {
  kind: 'sos';
  /** The SOS id. The SOS store lacks the event if only its push has been received. */
  id: string;
  personName: string;
}

export type Alarm = SosAlarm | { kind: 'drill'; id: string };

export type CurrentAlarm = Alarm & { status: 'sounding' | 'silenced' | 'timedOut' };

export interface AlarmState {
  /** The Alarm screen is shown exactly while this is set. */
  currentAlarm: CurrentAlarm | null;
  /** The number of SOS events that have yet to finish sounding, the current one included. */
  queueLength: number;
  /** True briefly after one alarm replaces another, so that a double tap cannot dismiss both. */
  isInputBlocked: boolean;
  /** The event of the latest SOS alarm. Its detail may be shown over the lock screen. */
  lastAlarmSosId: string | null;
  isTestPlaying: boolean;
}

export const createAlarmStore = (): StoreApi<AlarmState> =>
  createStore<AlarmState>(() => ({
    currentAlarm: null,
    queueLength: 0,
    isInputBlocked: false,
    lastAlarmSosId: null,
    isTestPlaying: false,
  }));
