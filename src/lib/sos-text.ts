import type { TFunction } from 'i18next';

import type { Responder, SosEvent } from '@/api/types';

import { formatDistance, formatFix, isolateText } from './formatting';
import { type Coordinates, getCoordinates, getDistanceM } from './geo';
import { getClosureTime } from './sos-rules';

const MAX_SHORT_NAME_LENGTH = 24;

interface TimelineEntry {
  /** Unix milliseconds. */
  time: number;
  text: string;
}

/** Whether `personName` needs a smaller heading, with no control beside it. */
export const isLongName = (personName: string): boolean =>
  personName.length > MAX_SHORT_NAME_LENGTH;

export const getResponderName = (
  t: TFunction,
  responder: Responder,
  ownSessionId: string
): string => {
  const label = isolateText(responder.label);
  return responder.sessionId === ownSessionId ? t('responders.ownLabel', { label }) : label;
};

/** Returns the formatted distance from `position` to the person, or null if either is unknown. */
export const getDistanceToPerson = (
  t: TFunction,
  event: SosEvent,
  position: Coordinates | null
): string | null => {
  const personPosition = getCoordinates(event);
  return position && personPosition && formatDistance(t, getDistanceM(position, personPosition));
};

/** Says how a closed `event` ended. */
export const getClosureText = (t: TFunction, event: SosEvent): string => {
  if (event.status === 'cancelled') return t('closure.cancelled');
  const label = event.resolvedByLabel;
  return label === null ? t('closure.resolved') : t('closure.resolvedBy', { label });
};

/** Returns the steps of a closed `event`, oldest first. */
export const getTimeline = (
  t: TFunction,
  event: SosEvent,
  ownSessionId: string
): TimelineEntry[] => {
  const responderEntries = event.responders.flatMap((responder) => {
    const name = getResponderName(t, responder, ownSessionId);
    const { startedAt, arrivedAt } = responder;
    const start = { time: Date.parse(startedAt), text: t('timeline.responding', { name }) };
    if (arrivedAt === null) return [start];
    return [start, { time: Date.parse(arrivedAt), text: t('timeline.arrived', { name }) }];
  });
  return [
    { time: Date.parse(event.triggeredAt), text: t('timeline.triggered') },
    ...responderEntries.sort((first, second) => first.time - second.time),
    {
      time: getClosureTime(event),
      text: t(event.status === 'cancelled' ? 'timeline.cancelled' : 'closure.resolved'),
    },
  ];
};

/** Returns the message that passes the person's location to an ambulance or the police. */
export const getShareText = (t: TFunction, event: SosEvent): string => {
  const position = getCoordinates(event);
  return [
    t('location.shareTitle', { personName: event.personName }),
    event.locationDescription,
    position && formatFix(t, position, event.accuracyM),
    position && `https://www.google.com/maps/search/?api=1&query=${position.lat},${position.lng}`,
  ]
    .filter(Boolean)
    .join('\n');
};
