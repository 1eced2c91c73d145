import {
  createCancelledEvent,
  createEvent,
  createResolvedEvent,
  createResponder,
  getPastTimestamp,
  OWN_SESSION_ID,
  START_TIME,
} from '../../../test/screens/fixtures';
import { getHistoryExpiryTime, getSharingEndTime, getUnattendedTime } from '../sos-rules';

const ownResponder = createResponder({ sessionId: OWN_SESSION_ID });
const arrivedResponder = createResponder({ state: 'arrived', arrivedAt: getPastTimestamp(30) });
const ownArrivedResponder = { ...arrivedResponder, sessionId: OWN_SESSION_ID };

describe('getHistoryExpiryTime', () => {
  it.each([
    createResolvedEvent({ resolvedAt: getPastTimestamp(0) }),
    createCancelledEvent({ cancelledAt: getPastTimestamp(0) }),
  ])('is 12 hours after an event was $status', (event) => {
    expect(getHistoryExpiryTime(event)).toBe(START_TIME + 12 * 3_600_000);
  });

  it('is never reached by an active event', () => {
    expect(getHistoryExpiryTime(createEvent())).toBe(Infinity);
  });
});

describe('getUnattendedTime', () => {
  it('is 2 minutes after the newest update of the responders on the way', () => {
    const responders = [90, 30, 60].map((ageSeconds) =>
      createResponder({ updatedAt: getPastTimestamp(ageSeconds) })
    );

    expect(getUnattendedTime(createEvent({ responders }), OWN_SESSION_ID)).toBe(
      START_TIME + 90_000
    );
  });

  it.each([
    ['no responder', -Infinity, []],
    ['an arrived responder', Infinity, [arrivedResponder]],
    ["this phone's own response", Infinity, [ownResponder]],
  ])('with %s is %d', (_name, expectedTime, responders) => {
    expect(getUnattendedTime(createEvent({ responders }), OWN_SESSION_ID)).toBe(expectedTime);
  });
});

describe('getSharingEndTime', () => {
  it.each([
    ['on the way', Infinity, createEvent({ responders: [ownResponder] })],
    ['when only others respond', -Infinity, createEvent({ responders: [createResponder()] })],
    ['after closure', -Infinity, createResolvedEvent({ responders: [ownResponder] })],
  ])('%s is %d', (_name, expectedTime, event) => {
    expect(getSharingEndTime(event, OWN_SESSION_ID)).toBe(expectedTime);
  });

  it('is 2 minutes after the arrival', () => {
    const event = createEvent({ responders: [ownArrivedResponder] });

    expect(getSharingEndTime(event, OWN_SESSION_ID)).toBe(START_TIME + 90_000);
  });

  it('counts from `arrivalTime` if the server recorded the arrival later', () => {
    const event = createEvent({ responders: [ownArrivedResponder] });

    expect(getSharingEndTime(event, OWN_SESSION_ID, START_TIME - 120_000)).toBe(START_TIME);
  });

  it('ignores the `arrivalTime` of an arrival that the server refused', () => {
    const event = createEvent({ responders: [ownResponder] });

    expect(getSharingEndTime(event, OWN_SESSION_ID, START_TIME)).toBe(Infinity);
  });
});
