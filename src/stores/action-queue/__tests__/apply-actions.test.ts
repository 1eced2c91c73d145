import type { SosEvent } from '@/api/types';

import {
  createCancelledEvent,
  createEvent,
  createResolvedEvent,
  createResponder,
  getPastTimestamp,
  OWN_SESSION_ID,
} from '../../../../test/screens/fixtures';
import { applyQueuedActions, isActionApplied } from '../apply-actions';
import type { GuardAction, QueuedAction } from '../store';

const GUARD = { sessionId: OWN_SESSION_ID, label: 'Gate 2' };
const CREATED_AT = getPastTimestamp(3);
const RESPOND: GuardAction = { type: 'respond' };
const ARRIVE: GuardAction = { type: 'arrive' };
const WITHDRAW: GuardAction = { type: 'withdraw' };
const SET_POLICE: GuardAction = { type: 'setFlag', flag: 'policeNeeded', value: true };
const RESOLVE: GuardAction = { type: 'resolve', note: 'All safe' };

const otherResponder = createResponder();
const activeEvent = createEvent({ responders: [otherResponder] });

const toQueuedAction = (action: GuardAction): QueuedAction => ({
  ...action,
  id: 1,
  sosId: activeEvent.id,
  personName: activeEvent.personName,
  createdAt: CREATED_AT,
});

const applyActions = (event: SosEvent, ...actions: GuardAction[]) =>
  applyQueuedActions(event, actions.map(toQueuedAction), GUARD);

describe('applyQueuedActions', () => {
  it('adds the guard once, last and without a position', () => {
    expect(applyActions(activeEvent, RESPOND, RESPOND).responders).toMatchObject([
      otherResponder,
      { ...GUARD, state: 'responding', lat: null, lng: null, startedAt: CREATED_AT },
    ]);
  });

  it('marks only the guard as arrived', () => {
    expect(applyActions(activeEvent, RESPOND, ARRIVE).responders).toMatchObject([
      otherResponder,
      { state: 'arrived', arrivedAt: CREATED_AT },
    ]);
  });

  it('removes only the guard on withdrawal', () => {
    expect(applyActions(activeEvent, RESPOND, WITHDRAW).responders).toEqual([otherResponder]);
  });

  it('ignores an arrival without a response', () => {
    expect(applyActions(activeEvent, ARRIVE)).toBe(activeEvent);
  });

  it.each([RESPOND, WITHDRAW])('ignores $type after an arrival', (action) => {
    const arrivedEvent = applyActions(activeEvent, RESPOND, ARRIVE);

    expect(applyActions(arrivedEvent, action)).toBe(arrivedEvent);
  });

  it('sets only the given flag, to its last value', () => {
    const event = createEvent({ medicalNeeded: true });

    expect(applyActions(event, SET_POLICE, { ...SET_POLICE, value: false })).toEqual(event);
  });

  it("resolves with the guard's label", () => {
    expect(applyActions(activeEvent, RESOLVE)).toMatchObject({
      status: 'resolved',
      resolvedAt: CREATED_AT,
      resolvedByLabel: 'Gate 2',
      resolveNote: 'All safe',
    });
  });

  it.each([
    ['another event', createEvent({ id: 'other' })],
    ['a closed event', createCancelledEvent()],
  ])('returns %s itself', (_name, event) => {
    expect(applyActions(event, RESPOND, SET_POLICE, RESOLVE)).toBe(event);
  });
});

describe('isActionApplied', () => {
  const respondedEvent = applyActions(activeEvent, RESPOND);

  it.each([
    [RESPOND, activeEvent],
    [ARRIVE, respondedEvent],
    [WITHDRAW, respondedEvent],
    [SET_POLICE, activeEvent],
    [RESOLVE, activeEvent],
  ])('is false before %j and true after it', (action, event) => {
    const queuedAction = toQueuedAction(action);

    expect(isActionApplied(event, queuedAction, OWN_SESSION_ID)).toBe(false);
    expect(isActionApplied(applyActions(event, action), queuedAction, OWN_SESSION_ID)).toBe(true);
  });

  it('is false for a Resolve by another session with the same label', () => {
    const event = createResolvedEvent({ resolvedByLabel: GUARD.label });

    expect(isActionApplied(event, toQueuedAction(RESOLVE), OWN_SESSION_ID)).toBe(false);
  });
});
