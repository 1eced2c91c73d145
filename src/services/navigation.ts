import type { AppStores } from '@/stores/app-stores';
import type { ScreenRequest } from '@/stores/navigation';

/** The request waits in the store, since no navigator is mounted in the background. */
export const requestScreen = (stores: AppStores, request: ScreenRequest): void => {
  stores.navigation.setState(({ requestedScreens }) => ({
    requestedScreens: [
      ...requestedScreens.filter(({ screen }) => screen !== request.screen),
      request,
    ],
  }));
};
