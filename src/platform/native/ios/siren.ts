import {
  type AudioPlayer,
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from 'expo-audio';
import { Vibration } from 'react-native';

import sirenSource from '../../../../assets/sounds/siren.wav';
import warningSource from '../../../../assets/sounds/warning.wav';
import type { Logger } from '../../logger';
import type { Siren } from '../../siren';
import { createSerialQueue } from '../serial-queue';

/** The delays between vibrations, whose length is fixed on iOS. */
const VIBRATION_PATTERN_MS = [0, 1000];
const RESUME_INTERVAL_MS = 1000;

export const createSiren = (logger: Logger): Siren => {
  const enqueueOperation = createSerialQueue();
  let player: AudioPlayer | undefined;
  /** Defined while the siren is active. */
  let stopTimeoutId: ReturnType<typeof setTimeout> | undefined;
  let resumeIntervalId: ReturnType<typeof setInterval> | undefined;

  // Not `pause()`: it deactivates the audio session 100 ms later, which can mute the next alarm.
  const releasePlayer = (): void => {
    player?.release();
    player = undefined;
  };

  const playSound = async (source: number, { loop }: { loop: boolean }): Promise<void> => {
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      // A session that does not mix with others cannot be activated in the background.
      interruptionMode: 'duckOthers',
    });
    releasePlayer();
    player = createAudioPlayer(source);
    player.loop = loop;
    player.play();
  };

  /** A call, Siri or disconnected headphones pause the player, and expo-audio never resumes it. */
  const resumePausedPlayer = (): void => {
    if (!player?.paused) return;
    try {
      // expo-audio halves the volume when an interruption begins.
      player.volume = 1;
      player.play();
    } catch (error) {
      logger.warn('resumePausedPlayer failed', error);
    }
  };

  const clearTimers = (): void => {
    clearInterval(resumeIntervalId);
    clearTimeout(stopTimeoutId);
    stopTimeoutId = undefined;
  };

  const stopSiren = async (): Promise<void> => {
    if (stopTimeoutId === undefined) return;
    clearTimers();
    Vibration.cancel();
    releasePlayer();
    await setIsAudioActiveAsync(false);
  };

  const handleTimeout = (): void => {
    enqueueOperation(stopSiren).catch((error: unknown) => logger.warn('stopSiren failed', error));
  };

  return {
    start: (durationMs) =>
      enqueueOperation(async () => {
        clearTimers();
        stopTimeoutId = setTimeout(handleTimeout, durationMs);
        resumeIntervalId = setInterval(resumePausedPlayer, RESUME_INTERVAL_MS);
        // expo-haptics has no effect in the background.
        Vibration.vibrate(VIBRATION_PATTERN_MS, true);
        await playSound(sirenSource, { loop: true });
      }),
    stop: () => enqueueOperation(stopSiren),
    playWarning: () =>
      enqueueOperation(async () => {
        if (stopTimeoutId !== undefined) return;
        Vibration.vibrate();
        await playSound(warningSource, { loop: false });
      }),
  };
};
