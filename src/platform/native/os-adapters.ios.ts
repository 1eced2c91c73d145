import { systemScheduler } from '../system-time';
import type { BuildConfig } from './build-config';
import { createNotifier } from './ios/notifier';
import { permissions } from './ios/permissions';
import { pushGateway } from './ios/push-gateway';
import { createSiren } from './ios/siren';
import { setKeepAwake } from './keep-awake';
import { createLocationProvider } from './location-provider';
import { GoogleMapView } from './map/google-map-view';
import type { AdapterContext, OsAdapters } from './os-adapters';

export const createOsAdapters = (
  context: AdapterContext,
  buildConfig: BuildConfig
): OsAdapters => ({
  // iOS shows no app over the lock screen.
  display: { isLocked: () => false, requestUnlock: async () => undefined, setKeepAwake },
  dutyService: null,
  locationProvider: createLocationProvider(context, {
    supportsStandby: buildConfig.isIosStandbyLocationEnabled,
  }),
  MapView: buildConfig.hasIosMapsKey ? GoogleMapView : null,
  notifier: createNotifier(context),
  permissions,
  pushGateway,
  scheduler: systemScheduler,
  siren: createSiren(context.logger),
});
