import * as Location from 'expo-location';
import { Linking } from 'react-native';

import type { PermissionStatus } from '../permissions';

type LocationState = Extract<PermissionStatus, { id: 'location' }>['state'];

export const getLocationState = async (): Promise<LocationState> => {
  // Checked first, because iOS reports the permission as denied while the services are off.
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  const { granted, android, ios } = await Location.getForegroundPermissionsAsync();
  if (!granted) return 'denied';
  return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'granted';
};

/** Shows the prompt while the system still allows it, and the app's settings page otherwise. */
export const requestLocationAccess = async (): Promise<void> => {
  const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
  if (!granted && canAskAgain) {
    await Location.requestForegroundPermissionsAsync();
  } else {
    await Linking.openSettings();
  }
};
