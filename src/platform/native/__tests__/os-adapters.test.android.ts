import './install-native-mocks';

import { AndroidImportance } from '@notifee/react-native';
import { AppRegistry } from 'react-native';

import { createOsAdapters } from '../os-adapters';
import { BUILD_CONFIG, createAdapterContext, mockGuardAlarm } from './native-mocks';

const createAdapters = () => createOsAdapters(createAdapterContext(), BUILD_CONFIG);

it('creates the channels before any notification is posted', () => {
  createAdapters();

  expect(mockGuardAlarm.createChannel.mock.calls).toEqual([
    ['sos_alarm_v1', 'SOS alarms', AndroidImportance.HIGH, 'siren'],
    [
      'sos_alarm_foreground_v1',
      'SOS alarms while Watchpost is open',
      AndroidImportance.DEFAULT,
      'siren',
    ],
    ['warning_v1', 'Warnings', AndroidImportance.HIGH, 'warning'],
    ['update_v1', 'Updates', AndroidImportance.DEFAULT, null],
    ['duty-channel', 'On duty', AndroidImportance.LOW, null],
  ]);
});

it("registers the duty service's headless task", () => {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

  createAdapters();

  expect(registerHeadlessTask).toHaveBeenCalledWith('duty-task', expect.any(Function));
});

it('starts the duty service with its notification text', async () => {
  await createAdapters().dutyService?.start({ title: 'On duty', body: 'Listening' });

  expect(mockGuardAlarm.startDutyService).toHaveBeenCalledWith('On duty', 'Listening');
});

it('rejects when the system denies the duty service', async () => {
  mockGuardAlarm.startDutyService.mockRejectedValueOnce(new Error('Start denied'));

  const result = createAdapters().dutyService?.start({ title: 'On duty', body: 'Listening' });

  await expect(result).rejects.toThrow('Start denied');
});

it('plays the siren natively with a timeout', async () => {
  await createAdapters().siren.start(180_000);

  expect(mockGuardAlarm.startSiren).toHaveBeenCalledWith(180_000);
});

it('reports the lock screen', () => {
  mockGuardAlarm.isKeyguardLocked.mockReturnValue(true);

  expect(createAdapters().display.isLocked()).toBe(true);
});

it('registers no push device', async () => {
  expect(await createAdapters().pushGateway.register()).toBeNull();
});

it('uses no standby location session', () => {
  expect(createAdapters().locationProvider.supportsStandby).toBe(false);
});
