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
let players: ReturnType<typeof createMockPlayer>[] = [];

const createMockPlayer = () => {
  const state = { loop: false, paused: true, volume: 1 };
  return Object.assign(state, {
    play: jest.fn(() => {
      state.paused = false;
    }),
    release: () => {
      state.paused = true;
    },
  });
};

const getActiveSounds = () =>
  players.filter(({ paused }) => !paused).map(({ loop }) => (loop ? 'siren' : 'warning'));

/** iOS pauses the player, and expo-audio halves its volume. */
const interruptPlayback = () => {
  for (const player of players) Object.assign(player, { paused: true, volume: 0.5 });
};

beforeEach(() => {
  jest.clearAllTimers();
  players = [];
  jest.mocked(createAudioPlayer).mockImplementation(() => {
    const player = createMockPlayer();
    players.push(player);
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

describe('after an audio interruption', () => {
  it('resumes the siren at full volume', async () => {
    await createSiren(logger).start(180_000);

    interruptPlayback();
    await jest.advanceTimersByTimeAsync(1000);

    expect(players).toMatchObject([{ paused: false, volume: 1 }]);
  });

  it('retries while the audio session cannot be activated', async () => {
    await createSiren(logger).start(180_000);
    players[0]?.play.mockImplementationOnce(() => {
      throw new Error('Session activation failed');
    });

    interruptPlayback();
    await jest.advanceTimersByTimeAsync(2000);

    expect(getActiveSounds()).toEqual(['siren']);
  });

  it('does not resume a warning that follows a stopped siren', async () => {
    const siren = createSiren(logger);
    await Promise.all([siren.start(180_000), siren.stop(), siren.playWarning()]);

    interruptPlayback();
    await jest.advanceTimersByTimeAsync(1000);

    expect(getActiveSounds()).toEqual([]);
  });
});
