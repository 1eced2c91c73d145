import { Asset } from 'expo-asset';

import type { Siren } from '@/platform/siren';

import sirenSound from '../../assets/sounds/siren.wav';
import warningSound from '../../assets/sounds/warning.wav';

/** Plays the app's sound files. A browser rejects playback until the page has been clicked. */
export const createBrowserSiren = (): Siren => {
  const sirenAudio = new Audio(Asset.fromModule(sirenSound).uri);
  const warningAudio = new Audio(Asset.fromModule(warningSound).uri);
  sirenAudio.loop = true;
  let stopTimeoutId: number | undefined;

  const stopPlayback = (): void => {
    window.clearTimeout(stopTimeoutId);
    sirenAudio.pause();
    sirenAudio.currentTime = 0;
  };

  return {
    start: async (durationMs) => {
      window.clearTimeout(stopTimeoutId);
      stopTimeoutId = window.setTimeout(stopPlayback, durationMs);
      await sirenAudio.play();
    },
    stop: async () => stopPlayback(),
    playWarning: () => warningAudio.play(),
  };
};
