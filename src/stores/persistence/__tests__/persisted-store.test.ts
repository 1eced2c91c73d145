import { z } from 'zod/v3';

import { createFakePlatform } from '../../../../dev/fakes/platform';
import { createPersistedStore } from '../persisted-store';

const KEY = 'counter';
const VALID_TEXT = '{"version":1,"state":{"count":3,"isRecovered":false}}';

const setUpStore = (storedText?: string) => {
  const platform = createFakePlatform({ os: 'android' });
  if (storedText !== undefined) platform.storage.setItem(KEY, storedText);
  const store = createPersistedStore(platform, {
    key: KEY,
    schema: z.object({ count: z.number(), isRecovered: z.boolean() }),
    initialState: { count: 0, isRecovered: false },
    recoveryState: { isRecovered: true },
  });
  return { ...platform, store };
};

describe('a persisted store', () => {
  it('starts from `initialState` without a stored value', () => {
    expect(setUpStore().store.getState()).toEqual({ count: 0, isRecovered: false });
  });

  it('loads the stored value synchronously', () => {
    expect(setUpStore(VALID_TEXT).store.getState().count).toBe(3);
  });

  it('keeps `initialState` for a reset after loading a stored value', () => {
    expect(setUpStore(VALID_TEXT).store.getInitialState().count).toBe(0);
  });

  it.each([
    '',
    '{"version":1,"sta',
    'null',
    '[]',
    '{"count":3,"isRecovered":false}',
    '{"version":1,"state":null}',
    '{"version":1,"state":{"count":"3","isRecovered":false}}',
    '{"version":2,"state":{"count":3,"isRecovered":false}}',
  ])('starts from `recoveryState` for %j', (storedText) => {
    expect(setUpStore(storedText).store.getState()).toEqual({ count: 0, isRecovered: true });
  });

  it('writes a versioned value before any listener runs', () => {
    const { storage, store } = setUpStore();
    const listener = jest.fn(() => storage.getItem(KEY));
    store.subscribe(listener);

    store.setState({ count: 1 });

    expect(listener).toHaveReturnedWith('{"version":1,"state":{"count":1,"isRecovered":false}}');
  });

  it('does not write an unchanged state', () => {
    const { storage, store } = setUpStore();

    store.setState({ count: 0 });

    expect(storage.getAllKeys()).toEqual([]);
  });

  it('logs a failed write and still notifies its listeners', () => {
    const { logger, storage, store } = setUpStore();
    storage.setItem = () => {
      throw new Error('No space left on device');
    };
    const listener = jest.fn();
    store.subscribe(listener);

    store.setState({ count: 1 });

    expect(listener).toHaveBeenCalledTimes(1);
    expect(logger.entries).toMatchObject([{ message: 'Failed to write storage key=counter' }]);
  });
});
