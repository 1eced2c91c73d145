import { lightFormat } from 'date-fns/lightFormat';
import { millisecondsToHours } from 'date-fns/millisecondsToHours';
import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';
import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds';
import type { TFunction } from 'i18next';

import { type Coordinates, getCompassDirection, getDistanceM } from './geo';

const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Keeps right-to-left `text` from reordering its sentence, with Unicode's LRM, FSI and PDI. */
export const isolateText = (text: string): string =>
  RIGHT_TO_LEFT_CHARACTER.test(text) ? `\u200e\u2068${text}\u2069` : text;

/** Joins the non-empty `parts` with a middle dot. */
export const joinParts = (...parts: (string | null | undefined | false)[]): string =>
  parts.flatMap((part) => (part ? isolateText(part) : [])).join(' · ');

/** Returns metres below 1 km, otherwise kilometres to one decimal place. */
export const formatDistance = (t: TFunction, distanceM: number): string => {
  const roundedDistanceM = Math.round(distanceM);
  return roundedDistanceM < 1000
    ? t('units.metres', { value: roundedDistanceM })
    : t('units.kilometres', { value: (distanceM / 1000).toFixed(1) });
};

/** Returns the distance and compass direction from `from` to `to`, such as "320 m NE". */
export const formatRelativePosition = (
  t: TFunction,
  from: Coordinates,
  to: Coordinates
): string => {
  const distanceM = getDistanceM(from, to);
  const distance = formatDistance(t, distanceM);
  // The bearing between two identical points is undefined.
  if (Math.round(distanceM) === 0) return distance;
  return `${distance} ${t(`compass.${getCompassDirection(from, to)}`)}`;
};

export const formatCoordinates = ({ lat, lng }: Coordinates): string =>
  `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

/** Returns the coordinates, followed by their accuracy unless `accuracyM` is null. */
export const formatFix = (t: TFunction, position: Coordinates, accuracyM: number | null): string =>
  joinParts(formatCoordinates(position), accuracyM !== null && `±${formatDistance(t, accuracyM)}`);

/** Rounds down. A negative `durationMs` counts as zero. */
export const formatDuration = (t: TFunction, durationMs: number): string => {
  const hours = millisecondsToHours(durationMs);
  const minutes = millisecondsToMinutes(durationMs) % 60;
  if (hours > 0 && minutes > 0) return t('units.hoursAndMinutes', { hours, minutes });
  if (hours > 0) return t('units.hours', { hours });
  if (minutes > 0) return t('units.minutes', { minutes });
  return t('units.seconds', { seconds: Math.max(0, millisecondsToSeconds(durationMs)) });
};

/** Returns `m:ss`, rounded up so that it reads 0:00 only at the deadline. */
export const formatCountdown = (remainingMs: number): string => {
  const seconds = Math.max(0, Math.ceil(remainingMs / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
};

/** Formats Unix milliseconds in the phone's time zone. */
export const formatClockTime = (time: number, uses24HourClock: boolean): string =>
  lightFormat(time, uses24HourClock ? 'HH:mm' : 'h:mm a');
