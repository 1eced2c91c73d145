import type { SosEvent } from '@/api/types';

import { createCancelledEvent, createEvent } from '../../../../test/screens/fixtures';
import { mergeEvents, removeEvents } from '../transitions';

const createState = (...events: SosEvent[]) => ({
  eventsById: new Map(events.map((event) => [event.id, event])),
});

describe('mergeEvents', () => {
  it('adds a new event and keeps the others', () => {
    const [first, second] = [createEvent({ id: 'first' }), createEvent({ id: 'second' })];

    expect(mergeEvents(createState(first), [second])).toEqual(createState(first, second));
  });

  it('applies a higher version', () => {
    const newerEvent = createEvent({ version: 7 });

    expect(mergeEvents(createState(createEvent({ version: 3 })), [newerEvent])).toEqual(
      createState(newerEvent)
    );
  });

  it.each([2, 3])('returns the same state for version %i after version 3', (version) => {
    const state = createState(createEvent({ version: 3 }));

    expect(mergeEvents(state, [createEvent({ version, medicalNeeded: true })])).toBe(state);
  });

  it('applies a closure regardless of its version', () => {
    const closedEvent = createCancelledEvent({ version: 2 });

    expect(mergeEvents(createState(createEvent({ version: 9 })), [closedEvent])).toEqual(
      createState(closedEvent)
    );
  });

  it('never reopens a closed event', () => {
    const state = createState(createCancelledEvent({ version: 2 }));

    expect(mergeEvents(state, [createEvent({ version: 9 })])).toBe(state);
  });
});

describe('removeEvents', () => {
  it('removes only the given ids', () => {
    const [first, second] = [createEvent({ id: 'first' }), createEvent({ id: 'second' })];

    expect(removeEvents(createState(first, second), ['first'])).toEqual(createState(second));
  });

  it('returns the same state for unknown ids', () => {
    const state = createState(createEvent());

    expect(removeEvents(state, ['constructor'])).toBe(state);
  });
});
