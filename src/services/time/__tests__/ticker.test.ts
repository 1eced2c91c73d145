import { systemScheduler } from '@/platform/system-time';

import { createTicker } from '../ticker';

jest.useFakeTimers();

afterEach(() => jest.clearAllTimers());

describe('the ticker', () => {
  it('calls every listener each second from one timer', () => {
    const ticker = createTicker(systemScheduler);
    const listeners = [jest.fn(), jest.fn()];
    listeners.forEach(ticker.subscribe);

    jest.advanceTimersByTime(3000);

    expect(listeners.map(({ mock }) => mock.calls.length)).toEqual([3, 3]);
    expect(jest.getTimerCount()).toBe(1);
  });

  it('stops its timer when the last listener unsubscribes', () => {
    const ticker = createTicker(systemScheduler);
    const unsubscribeFirst = ticker.subscribe(jest.fn());
    const unsubscribeSecond = ticker.subscribe(jest.fn());

    unsubscribeFirst();
    expect(jest.getTimerCount()).toBe(1);
    unsubscribeSecond();
    expect(jest.getTimerCount()).toBe(0);
  });
});
