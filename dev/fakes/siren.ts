import type { Siren } from '@/platform/siren';

export interface FakeSiren extends Siren {
  isPlaying: boolean;
  /** The `durationMs` of every start. */
  startDurationsMs: number[];
  warningCount: number;
}

export const createFakeSiren = (): FakeSiren => {
  const siren: FakeSiren = {
    isPlaying: false,
    startDurationsMs: [],
    warningCount: 0,
    start: async (durationMs) => {
      siren.isPlaying = true;
      siren.startDurationsMs.push(durationMs);
    },
    stop: async () => {
      siren.isPlaying = false;
    },
    playWarning: async () => {
      siren.warningCount += 1;
    },
  };
  return siren;
};
