import { screen } from '@testing-library/react-native';

import * as alarmHeading from '@/components/alarm/alarm-heading';

import { createEvent } from './fixtures';
import { getButton, pressButton, renderDetail, renderPhone } from './render-phone';

// Every detail of an active event fails to render in this file.
jest.mock('@/components/sos/active-detail', () => ({
  ActiveDetail: () => {
    throw new Error('ActiveDetail failed to render');
  },
}));

const FailingComponent = () => {
  throw new Error('FailingComponent failed to render');
};

const renderFailedDetail = async () => {
  const phone = await renderPhone({ events: [createEvent()] });
  await pressButton(/Naledi Dube/);
  return phone;
};

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

describe('an error in a route', () => {
  it('shows the error screen', async () => {
    await renderFailedDetail();
    expect(screen.getByText('Something went wrong')).toBeVisible();
  });

  it('leaves a new alarm visible and stoppable', async () => {
    const phone = await renderFailedDetail();
    await phone.receiveEvents(createEvent({ id: 'sos-2' }));
    await pressButton('Silence');
    expect(phone.platform.siren.isPlaying).toBe(false);
  });

  it('restarts at Duty home', async () => {
    await renderFailedDetail();
    await pressButton('Try again');
    expect(screen.getByText('1 active alert')).toBeVisible();
  });

  it('restarts at Duty home when a link opened the failing route', async () => {
    await renderDetail(createEvent());
    await pressButton('Try again');
    expect(screen.getByText('1 active alert')).toBeVisible();
  });
});

describe("an error in the alarm's content", () => {
  afterEach(() => jest.mocked(alarmHeading.AlarmHeading).mockRestore());

  it('leaves the name and the buttons', async () => {
    jest.spyOn(alarmHeading, 'AlarmHeading').mockImplementation(FailingComponent);
    await renderPhone({ alarmEvents: [createEvent()] });
    expect(screen.getByText('SOS. Naledi Dube needs help.')).toBeVisible();
    expect(getButton('Silence')).toBeEnabled();
  });
});

describe('an error in the map', () => {
  it('leaves the alarm with the no-map panel', async () => {
    await renderPhone({ alarmEvents: [createEvent()], MapView: FailingComponent });
    expect(screen.getByText('324 m NE of you')).toBeVisible();
    expect(getButton('Silence')).toBeEnabled();
  });
});
