import './install-native-mocks';

import { createOsAdapters } from '../os-adapters';
import { BUILD_CONFIG, createAdapterContext } from './native-mocks';

it.each([true, false])('sets supportsStandby=%s from the build flag', (isEnabled) => {
  const buildConfig = { ...BUILD_CONFIG, isIosStandbyLocationEnabled: isEnabled };

  const { locationProvider } = createOsAdapters(createAdapterContext(), buildConfig);

  expect(locationProvider.supportsStandby).toBe(isEnabled);
});
