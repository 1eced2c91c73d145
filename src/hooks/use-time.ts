import { useCalendars } from 'expo-localization';
import { useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { formatClockTime, formatCountdown, formatDuration } from '@/lib/formatting';
import type { Ticker } from '@/services/time/ticker';

import { useServices } from './use-services';

interface SampledClock extends Ticker {
  getTime: () => number;
}

/** Holds the time constant between ticks, because `useSyncExternalStore` needs a stable snapshot. */
const createSampledClock = (ticker: Ticker, readClock: () => number): SampledClock => {
  let time = readClock();
  return {
    getTime: () => time,
    subscribe: (listener) =>
      ticker.subscribe(() => {
        time = readClock();
        listener();
      }),
  };
};

type Primitive = string | number | boolean | null;

const useClockValue = <Value extends Primitive>(
  readClock: () => number,
  selector: (time: number) => Value
): Value => {
  const { ticker } = useServices();
  const clock = useMemo(() => createSampledClock(ticker, readClock), [ticker, readClock]);
  return useSyncExternalStore(clock.subscribe, () => selector(clock.getTime()));
};

/** Derives a value from the server's time. A tick causes a re-render only if that value changes. */
export const useServerTimeValue = <Value extends Primitive>(
  selector: (serverTime: number) => Value
): Value => useClockValue(useServices().serverClock.getTime, selector);

/** Returns the age of an ISO 8601 `timestamp`, such as "40 s ago". */
export const useAge = (timestamp: string): string => {
  const { t } = useTranslation();
  const duration = useServerTimeValue((time) => formatDuration(t, time - Date.parse(timestamp)));
  return t('units.age', { duration });
};

/** Returns the time left until the monotonic `endTime` as `m:ss`, or null once it has passed. */
export const useCountdown = (endTime: number): string | null =>
  useClockValue(useServices().platform.clock.getMonotonicTime, (time) =>
    time < endTime ? formatCountdown(endTime - time) : null
  );

/** Returns a formatter of Unix milliseconds that follows the phone's 12 or 24-hour setting. */
export const useClockTimeFormatter = (): ((time: number) => string) => {
  const [{ uses24hourClock }] = useCalendars();
  return (time) => formatClockTime(time, uses24hourClock ?? true);
};
