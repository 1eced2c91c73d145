import { fireEvent, screen } from '@testing-library/react-native';

import { ProblemError, RequestError } from '@/api/errors';

import {
  createCancelledEvent,
  createEvent,
  createResolvedEvent,
  createResponder,
  getPastTimestamp,
  NO_FIX,
  OWN_POSITION,
  OWN_SESSION_ID,
} from './fixtures';
import {
  advanceTime,
  applyUpdate,
  pressButton,
  queryButton,
  renderDetail,
  renderPhone,
} from './render-phone';

describe('an event that is not loaded', () => {
  const renderLookup = (getEvent: () => Promise<unknown>) =>
    renderPhone({ url: '/sos/sos-1', responses: { 'GET /sos/sos-1': getEvent } });

  it('shows that it is loading', async () => {
    await renderLookup(() => new Promise(() => undefined));
    expect(screen.getByText('Loading this SOS')).toBeVisible();
  });

  it('says that it was not found', async () => {
    const error = new ProblemError({ code: 'not_found', status: 404, title: '', detail: '' }, null);
    await renderLookup(() => Promise.reject(error));
    expect(screen.getByText('SOS not found')).toBeVisible();
  });

  it('loads on a retry after a failure', async () => {
    const getEvent = jest
      .fn<Promise<unknown>, []>()
      .mockRejectedValueOnce(new RequestError('Request timed out'));
    await renderLookup(getEvent.mockResolvedValue(createResolvedEvent()));
    expect(screen.getByText("Couldn't load this SOS")).toBeVisible();
    await pressButton('Try again');
    expect(screen.getByText('Resolved by Patrol 1')).toBeVisible();
  });

  it('accepts a response when a push announced it', async () => {
    const { platform } = await renderPhone();
    await applyUpdate(() =>
      platform.pushGateway.emitMessage({ sosId: 'sos-9', personName: 'Sam Reid' })
    );
    await pressButton('View');
    await pressButton("I'm responding");
    expect(screen.getByText("I'm responding: not sent yet")).toBeVisible();
  });
});

describe('location', () => {
  it('shows the trigger time, the distance, the fix and its age', async () => {
    await renderDetail(createEvent());
    expect(screen.getByText('SOS at 02:13 · 40 s ago')).toBeVisible();
    expect(screen.getByText('324 m NE · 14 Kudu Close')).toBeVisible();
    expect(screen.getByText('-25.99412, 28.03277 · ±12 m')).toBeVisible();
    expect(screen.getByText('Location updated 4 s ago')).toBeVisible();
  });

  it('maps the person, the accuracy, the other responders and this phone', async () => {
    await renderDetail(
      createEvent({
        responders: [createResponder(), createResponder({ sessionId: OWN_SESSION_ID })],
      })
    );
    expect(screen.getByTestId('map').props).toMatchObject({
      ownPosition: OWN_POSITION,
      markers: [
        { kind: 'person', accuracyM: 12 },
        { kind: 'responder', id: 'other-session' },
      ],
    });
  });

  it('stops following after a pan until the map is recentred', async () => {
    await renderDetail(createEvent());
    fireEvent(screen.getByTestId('map'), 'pan');
    expect(screen.getByTestId('map')).toHaveProp('isFollowing', false);
    await pressButton('Recentre map');
    expect(screen.getByTestId('map')).toHaveProp('isFollowing', true);
  });

  it('marks a fix older than 60 s', async () => {
    await renderDetail(createEvent({ locationUpdatedAt: getPastTimestamp(60) }));
    expect(screen.queryByText(/last updated/)).toBeNull();
    await advanceTime(1000);
    expect(screen.getByText('Location last updated 1 min ago')).toBeVisible();
  });

  it('offers no map, directions or sharing without a location', async () => {
    await renderDetail(createEvent({ ...NO_FIX, locationDescription: null }));
    expect(screen.getByText('No location yet')).toBeVisible();
    expect(screen.queryByTestId('map')).toBeNull();
    expect(queryButton(/Directions|Share/)).toBeNull();
  });

  it('shows the distance and direction in place of a map without a map key', async () => {
    await renderDetail(createEvent(), { MapView: null });
    expect(screen.getByText('324 m NE of you')).toBeVisible();
    expect(queryButton('Back')).toBeVisible();
  });

  it("opens directions to the person's position", async () => {
    const phone = await renderDetail(createEvent());
    await pressButton('Directions');
    expect(phone.platform.externalApps.destinations).toEqual([{ lat: -25.99412, lng: 28.03277 }]);
  });

  it('shows a toast for 8 s when no navigation app is installed', async () => {
    const phone = await renderDetail(createEvent());
    phone.platform.externalApps.hasNavigationApp = false;
    await pressButton('Directions');
    expect(screen.getByText('No navigation app found')).toBeVisible();
    await advanceTime(8000);
    expect(screen.queryByText('No navigation app found')).toBeNull();
  });

  it('shares the name, the description, the fix and a link', async () => {
    const phone = await renderDetail(createEvent());
    await pressButton('Share location');
    expect(phone.platform.externalApps.sharedTexts[0]?.split('\n')).toEqual([
      'SOS: Naledi Dube needs help',
      '14 Kudu Close',
      expect.stringMatching(/^-25.99412, 28.03277 · ±12\sm$/),
      'https://www.google.com/maps/search/?api=1&query=-25.99412,28.03277',
    ]);
  });
});

describe('responders', () => {
  it('says that there are none', async () => {
    await renderDetail(createEvent());
    expect(screen.getByText('Nobody responding')).toBeVisible();
  });

  it.each([
    [{ state: 'responding' }, 'Responding', '150 m away'],
    [{ state: 'arrived', updatedAt: getPastTimestamp(600) }, 'Arrived', '150 m away'],
    [{ lat: null, lng: null }, 'Responding', 'No position'],
    [{ updatedAt: getPastTimestamp(180) }, 'No update', '150 m away · 3 min ago'],
  ] as const)('shows a responder with %j', async (overrides, expectedStatus, expectedText) => {
    await renderDetail(createEvent({ responders: [createResponder(overrides)] }));
    expect(screen.getByText(expectedStatus)).toBeVisible();
    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('lists 10 responders', async () => {
    const responders = Array.from({ length: 10 }, (_, index) =>
      createResponder({ sessionId: `session-${index}` })
    );
    await renderDetail(createEvent({ responders }));
    expect(screen.getAllByText('Patrol 1')).toHaveLength(10);
  });
});

describe('a closed event', () => {
  it.each([
    ['Resolved by Patrol 1', createResolvedEvent()],
    ['Cancelled by sender', createCancelledEvent()],
  ])('turns read-only with "%s"', async (expectedText, closedEvent) => {
    const phone = await renderDetail(createEvent());
    await phone.receiveEvents(closedEvent);
    expect(screen.getByText(expectedText)).toBeVisible();
    expect(queryButton(/responding|Resolve|Directions/)).toBeNull();
    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('shows the duration, the note and the flags', async () => {
    await renderDetail(
      createResolvedEvent({ resolveNote: 'Resident is safe', policeNeeded: true })
    );
    expect(screen.getByText('SOS at 02:13 · lasted 40 s')).toBeVisible();
    expect(screen.getByText('Resident is safe')).toBeVisible();
    expect(screen.getByText('Police needed')).toBeVisible();
  });

  it('says that another SOS is still active', async () => {
    const closedEvent = createCancelledEvent();
    await renderDetail(closedEvent, { events: [closedEvent, createEvent({ id: 'sos-2' })] });
    expect(screen.getByText('1 other SOS is still active')).toBeVisible();
  });

  it('shows the timeline in order', async () => {
    const responders = [
      createResponder({ startedAt: getPastTimestamp(30), arrivedAt: getPastTimestamp(10) }),
      createResponder({
        sessionId: OWN_SESSION_ID,
        label: 'Gate 2',
        startedAt: getPastTimestamp(20),
      }),
    ];
    await renderDetail(createResolvedEvent({ responders }));
    const expectedTexts = [
      /SOS triggered/,
      /Patrol 1 responding/,
      /Gate 2 \(you\) responding/,
      /Patrol 1 arrived/,
      /Resolved/,
    ];
    const items = screen.getAllByRole('listitem');
    expectedTexts.forEach((text, index) => expect(items[index]).toHaveTextContent(text));
  });
});
