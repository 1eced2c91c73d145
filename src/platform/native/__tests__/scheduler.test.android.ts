import './install-native-mocks';

import { createScheduler } from '../android/scheduler';
import { mockGuardAlarm } from './native-mocks';

jest.useFakeTimers();

const getMonotonicTime = jest.spyOn(performance, 'now');
const callback = jest.fn();

/** Advances the clock while JavaScript timers stay paused. */
const emitTick = (time: number) => {
  getMonotonicTime.mockReturnValue(time);
  mockGuardAlarm.addListener.mock.lastCall?.[1]();
};

beforeEach(() => {
  jest.clearAllTimers();
  getMonotonicTime.mockReturnValue(0);
});

it('fires on a JavaScript timer without a tick', () => {
  createScheduler().setTimeout(callback, 1500);

  jest.advanceTimersByTime(1500);

  expect(callback).toHaveBeenCalledTimes(1);
});

it('fires on the first tick after the deadline while JavaScript timers are paused', () => {
  createScheduler().setTimeout(callback, 1500);

  emitTick(1000);
  expect(callback).not.toHaveBeenCalled();
  emitTick(2000);
  expect(callback).toHaveBeenCalledTimes(1);
});

it('fires once when both the tick and the timer are due', () => {
  createScheduler().setTimeout(callback, 1000);

  emitTick(1000);
  jest.runAllTimers();
  emitTick(2000);

  expect(callback).toHaveBeenCalledTimes(1);
});

it('does not fire after cancellation', () => {
  const cancelTimeout = createScheduler().setTimeout(callback, 1000);

  cancelTimeout();
  emitTick(1000);
  jest.runAllTimers();

  expect(callback).not.toHaveBeenCalled();
});

it('lets an earlier deadline cancel a later one within one tick', () => {
  const scheduler = createScheduler();
  scheduler.setTimeout(scheduler.setTimeout(callback, 900), 100);

  emitTick(1000);

  expect(callback).not.toHaveBeenCalled();
});
