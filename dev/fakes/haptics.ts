import type { HapticPattern, Haptics } from '@/platform/haptics';

export interface FakeHaptics extends Haptics {
  patternLog: HapticPattern[];
}

export const createFakeHaptics = (): FakeHaptics => {
  const patternLog: HapticPattern[] = [];
  return {
    patternLog,
    playPattern: async (pattern) => {
      patternLog.push(pattern);
    },
  };
};
