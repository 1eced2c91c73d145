import type { SosEvent } from '@/api/types';

import { createFakePlatform } from '../../../../dev/fakes/platform';
import {
  createCancelledEvent,
  createEvent,
  getPastTimestamp,
} from '../../../../test/screens/fixtures';
import {
  type AlarmHistoryState,
  createAlarmHistoryStore,
  pruneAlarmHistory,
} from '../history-store';
import { getAlarmQueue } from '../queue';

const createHistory = (fields: Partial<AlarmHistoryState>) => ({
  ...createAlarmHistoryStore(createFakePlatform({ os: 'android' })).getInitialState(),
  ...fields,
});

const indexEvents = (events: SosEvent[]) => new Map(events.map((event) => [event.id, event]));

const createPushMessages = (...sosIds: string[]) =>
  sosIds.map((sosId) => ({ sosId, personName: 'Naledi' }));

const getQueuedIds = (events: SosEvent[], history: Partial<AlarmHistoryState> = {}) =>
  getAlarmQueue(indexEvents(events), createHistory(history)).map(({ id }) => id);

const olderEvent = createEvent({ id: 'older', triggeredAt: getPastTimestamp(60) });
const newerEvent = createEvent({ id: 'newer', triggeredAt: getPastTimestamp(5) });
const closedEvent = createCancelledEvent({ id: 'closed' });

describe('getAlarmQueue', () => {
  it('lists the active events oldest first', () => {
    expect(getQueuedIds([newerEvent, closedEvent, olderEvent])).toEqual(['older', 'newer']);
  });

  it('appends a push only if its event is unknown', () => {
    const pushMessages = createPushMessages('pushed', 'newer', 'closed');

    expect(getQueuedIds([newerEvent, closedEvent], { pushMessages })).toEqual(['newer', 'pushed']);
  });

  it.each(['acknowledgedSosIds', 'timedOutSosIds'])('excludes %s', (field) => {
    const history = { pushMessages: createPushMessages('pushed'), [field]: ['older', 'pushed'] };

    expect(getQueuedIds([olderEvent, newerEvent], history)).toEqual(['newer']);
  });
});

describe('pruneAlarmHistory', () => {
  const eventsById = indexEvents([olderEvent, closedEvent]);

  it.each(['acknowledgedSosIds', 'timedOutSosIds'] as const)(
    'drops only closed events from %s',
    (field) => {
      const history = createHistory({ [field]: ['older', 'closed', 'unknown'] });

      expect(pruneAlarmHistory(history, eventsById)[field]).toEqual(['older', 'unknown']);
    }
  );

  it('drops the push messages whose event is known', () => {
    const history = createHistory({
      pushMessages: createPushMessages('older', 'closed', 'unknown'),
    });

    expect(pruneAlarmHistory(history, eventsById).pushMessages).toEqual(
      createPushMessages('unknown')
    );
  });

  it('returns the same state if there is nothing to drop', () => {
    const history = createHistory({ acknowledgedSosIds: ['older'] });

    expect(pruneAlarmHistory(history, eventsById)).toBe(history);
  });
});
