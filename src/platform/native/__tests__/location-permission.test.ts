import './install-native-mocks';

import * as Location from 'expo-location';
import { Linking } from 'react-native';

import { getLocationState } from '../location-permission';
import { createOsAdapters } from '../os-adapters';
import { BUILD_CONFIG, createAdapterContext, nativeNotifee } from './native-mocks';

const location = jest.mocked(Location);

const createPermissions = () => createOsAdapters(createAdapterContext(), BUILD_CONFIG).permissions;

const setPermission = (response: object) =>
  location.getForegroundPermissionsAsync.mockResolvedValue(
    response as Location.LocationPermissionResponse
  );

it.each([
  ['granted', true, { granted: true, android: { accuracy: 'fine' } }],
  ['approximate', true, { granted: true, android: { accuracy: 'coarse' } }],
  ['approximate', true, { granted: true, ios: { accuracy: 'reduced' } }],
  ['denied', true, { granted: false }],
  ['servicesOff', false, { granted: false }],
])('reports %s when servicesEnabled=%s for %j', async (expectedState, isEnabled, response) => {
  location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
  setPermission(response);

  expect(await getLocationState()).toBe(expectedState);
});

it('prompts for notifications and foreground location only', async () => {
  await createPermissions().showPrompts();

  expect(nativeNotifee.requestPermission).toHaveBeenCalled();
  expect(location.requestForegroundPermissionsAsync).toHaveBeenCalled();
  expect(location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
});

it('shows the prompt as the fix while the system allows it', async () => {
  setPermission({ granted: false, canAskAgain: true });

  await createPermissions().requestFix({ id: 'location', state: 'denied' });

  expect(location.requestForegroundPermissionsAsync).toHaveBeenCalled();
  expect(Linking.openSettings).not.toHaveBeenCalled();
});

it.each([
  ['denied', { granted: false, canAskAgain: false }],
  ['approximate', { granted: true, canAskAgain: true }],
] as const)('opens the settings as the fix for %s with %j', async (state, response) => {
  setPermission(response);

  await createPermissions().requestFix({ id: 'location', state });

  expect(Linking.openSettings).toHaveBeenCalled();
});
