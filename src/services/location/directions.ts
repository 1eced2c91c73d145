import { getCoordinates } from '@/lib/geo';

import type { ServiceContext } from '../context';
import type { LocationTracking } from './location-tracking';

const BACKGROUND_MODE_TIMEOUT_MS = 2000;

export type DirectionsResult = 'opened' | 'noLocation' | 'noNavigationApp';

/** Opens the navigation app at the person's newest position. */
export const openDirections = async (
  { platform, stores }: ServiceContext,
  tracking: LocationTracking,
  sosId: string
): Promise<DirectionsResult> => {
  // The background location task cannot start once the navigation app is in the foreground.
  await Promise.race([
    tracking.waitForBackgroundMode(),
    new Promise<void>((resolve) => {
      platform.scheduler.setTimeout(resolve, BACKGROUND_MODE_TIMEOUT_MS);
    }),
  ]);

  const event = stores.sos.getState().eventsById.get(sosId);
  const destination = event && getCoordinates(event);
  if (!destination) return 'noLocation';

  // Set first: the app can enter the background before the call resolves.
  stores.warnings.setState({
    directionsTarget: { sosId, ...destination, isMovementReported: false },
  });
  try {
    await platform.externalApps.openDirections(destination);
    return 'opened';
  } catch {
    stores.warnings.setState({ directionsTarget: null });
    return 'noNavigationApp';
  }
};
