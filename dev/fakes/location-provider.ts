import { createEmitter } from '@/lib/emitter';
import type { Coordinates } from '@/lib/geo';
import type { BackgroundLocationMode, LocationProvider } from '@/platform/location-provider';

export interface FakeLocationProvider extends LocationProvider {
  isWatching: boolean;
  backgroundMode: BackgroundLocationMode;
  /** Delivers `fix` even if nothing is running, as a late task invocation does. */
  emitFix: (fix: Coordinates) => void;
}

export const createFakeLocationProvider = (supportsStandby: boolean): FakeLocationProvider => {
  const fixes = createEmitter<Coordinates>();
  const provider: FakeLocationProvider = {
    supportsStandby,
    isWatching: false,
    backgroundMode: 'off',
    emitFix: fixes.emit,
    onFix: fixes.subscribe,
    setForegroundWatch: async (isEnabled) => {
      provider.isWatching = isEnabled;
    },
    setBackgroundMode: async (mode) => {
      provider.backgroundMode = mode;
    },
  };
  return provider;
};
