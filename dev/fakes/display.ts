import type { Display } from '@/platform/display';

export interface FakeDisplay extends Display {
  isLockScreenActive: boolean;
  isKeptAwake: boolean;
}

export const createFakeDisplay = (): FakeDisplay => {
  const display: FakeDisplay = {
    isLockScreenActive: false,
    isKeptAwake: false,
    isLocked: () => display.isLockScreenActive,
    requestUnlock: async () => {
      display.isLockScreenActive = false;
    },
    setKeepAwake: async (isEnabled) => {
      display.isKeptAwake = isEnabled;
    },
  };
  return display;
};
