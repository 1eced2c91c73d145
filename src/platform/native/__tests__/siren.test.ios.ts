import './install-native-mocks';

import {
  type AudioPlayer,
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from 'expo-audio';
import { Vibration } from 'react-native';

import { createSiren } from '../ios/siren';

jest.useFakeTimers();

const logger = { warn: jest.fn() };
const activePlayers = new Set<{ loop: boolean }>();

const getActiveSounds = () => [...activePlayers].map(({ loop }) => (loop ? 'siren' : 'warning'));

beforeEach(() => {
  jest.clearAllTimers();
  activePlayers.clear();
  jest.mocked(createAudioPlayer).mockImplementation(() => {
    const player = {
      loop: false,
      play: () => {
        activePlayers.add(player);
      },
      release: () => {
        activePlayers.delete(player);
      },
    };
    return player as unknown as AudioPlayer;
  });
});

it('loops the siren in silent mode and in the background', async () => {
  await createSiren(logger).start(3000);

  expect(getActiveSounds()).toEqual(['siren']);
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
});

it('ends the sound, the vibration and the audio session after durationMs', async () => {
  await createSiren(logger).start(3000);

  await jest.advanceTimersByTimeAsync(3000);

  expect(getActiveSounds()).toEqual([]);
  expect(Vibration.cancel).toHaveBeenCalled();
  expect(setIsAudioActiveAsync).toHaveBeenCalledWith(false);
});

it('resets the duration on a second start', async () => {
  const siren = createSiren(logger);
  await siren.start(3000);

  await siren.start(180_000);
  await jest.advanceTimersByTimeAsync(3000);

  expect(getActiveSounds()).toEqual(['siren']);
});

it('stops a siren that is still starting', async () => {
  const siren = createSiren(logger);

  await Promise.all([siren.start(3000), siren.stop()]);

  expect(getActiveSounds()).toEqual([]);
});

it('vibrates when the audio session fails', async () => {
  jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('Session failed'));

  await expect(createSiren(logger).start(3000)).rejects.toThrow('Session failed');

  expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);
});

it('does not interrupt the siren for a warning', async () => {
  const siren = createSiren(logger);

  await Promise.all([siren.start(3000), siren.playWarning()]);

  expect(getActiveSounds()).toEqual(['siren']);
});

it('does not stop a warning when the siren is stopped again', async () => {
  const siren = createSiren(logger);

  await Promise.all([siren.playWarning(), siren.stop()]);

  expect(getActiveSounds()).toEqual(['warning']);
});
