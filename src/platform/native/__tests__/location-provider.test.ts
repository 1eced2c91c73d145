import './install-native-mocks';

import * as Location from 'expo-location';
import { defineTask, type TaskManagerTaskBody } from 'expo-task-manager';

import { createLocationProvider } from '../location-provider';
import { createAdapterContext } from './native-mocks';

const location = jest.mocked(Location);
const context = createAdapterContext();
const subscription = { remove: jest.fn() };
const fixListener = jest.fn();

const createProvider = () => {
  const provider = createLocationProvider(context, { supportsStandby: true });
  provider.onFix(fixListener);
  return provider;
};

const createFix = (latitude: number) =>
  ({ coords: { latitude, longitude: 28 } }) as Location.LocationObject;

const runTask = (body: Partial<TaskManagerTaskBody>) =>
  jest.mocked(defineTask).mock.lastCall?.[1](body as TaskManagerTaskBody);

const getTaskOptions = () => location.startLocationUpdatesAsync.mock.lastCall?.[1];

beforeEach(() => {
  location.watchPositionAsync.mockResolvedValue(subscription);
});

describe('foreground watch', () => {
  it('reports each fix', async () => {
    await createProvider().setForegroundWatch(true);

    location.watchPositionAsync.mock.lastCall?.[1](createFix(-26));

    expect(fixListener).toHaveBeenCalledWith({ lat: -26, lng: 28 });
  });

  it('starts once for concurrent calls', async () => {
    const provider = createProvider();

    await Promise.all([provider.setForegroundWatch(true), provider.setForegroundWatch(true)]);

    expect(location.watchPositionAsync).toHaveBeenCalledTimes(1);
  });

  it('stops when it is disabled while starting', async () => {
    const provider = createProvider();

    await Promise.all([provider.setForegroundWatch(true), provider.setForegroundWatch(false)]);

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });

  it('starts again after a failed start', async () => {
    const provider = createProvider();
    location.watchPositionAsync.mockRejectedValueOnce(new Error('Start failed'));
    await expect(provider.setForegroundWatch(true)).rejects.toThrow('Start failed');

    await provider.setForegroundWatch(true);

    expect(location.watchPositionAsync).toHaveBeenCalledTimes(2);
  });
});

describe('background task', () => {
  it('runs standby at balanced accuracy, with no pause and no distance filter', async () => {
    await createProvider().setBackgroundMode('standby');

    expect(getTaskOptions()).toEqual({
      accuracy: Location.Accuracy.Balanced,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
    });
  });

  it('runs responding at high accuracy in a foreground service', async () => {
    await createProvider().setBackgroundMode('responding');

    expect(getTaskOptions()).toMatchObject({
      accuracy: Location.Accuracy.High,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: 'Responding to an SOS' },
    });
  });

  it('rejects when the system denies the start', async () => {
    location.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('Start denied'));

    await expect(createProvider().setBackgroundMode('responding')).rejects.toThrow('Start denied');
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('stops only a started task (hasStarted=%s)', async (hasStarted, expectedCallCount) => {
    location.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);

    await createProvider().setBackgroundMode('off');

    expect(location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCallCount);
  });

  it('reports only the newest fix of a batch', async () => {
    createProvider();

    await runTask({ data: { locations: [createFix(1), createFix(2)] } });

    expect(fixListener.mock.calls).toEqual([[{ lat: 2, lng: 28 }]]);
  });

  it('logs a task error', async () => {
    createProvider();

    await runTask({ error: { code: 1, message: 'Denied' } });

    expect(context.logger.warn).toHaveBeenCalledWith(expect.any(String), 'Denied');
  });
});
