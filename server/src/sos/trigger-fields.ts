import { normalizeText, truncateText } from '../lib/text.js';
import {
  MAX_LOCATION_DESCRIPTION_LENGTH,
  MAX_PERSON_NAME_LENGTH,
  positionSchema,
  type SosEvent,
  triggerSosRequestSchema,
} from './schemas.js';

const UNKNOWN_PERSON_NAME = 'Unknown member';

type TriggerBody = Record<string, unknown>;
type LocationFields = Pick<SosEvent, 'lat' | 'lng' | 'accuracyM'>;

export type TriggerFields = LocationFields & Pick<SosEvent, 'personName' | 'locationDescription'>;

interface Corrected<Value> {
  value: Value;
  warning?: string;
}

function isAbsent(value: unknown): boolean {
  return value === undefined || value === null;
}

function correctText(
  body: TriggerBody,
  field: string,
  maxLength: number
): Corrected<string | null> {
  const input = body[field] ?? '';
  if (typeof input !== 'string') {
    return { value: null, warning: `${field}: must be a string; stored as null` };
  }
  const text = normalizeText(input.replaceAll('\0', ''));
  const truncatedText = truncateText(text, maxLength);
  const value = truncatedText.trimEnd() || null;
  if (truncatedText !== text) {
    return { value, warning: `${field}: truncated to at most ${maxLength} characters` };
  }
  if (input.includes('\0')) {
    return { value, warning: `${field}: NUL characters removed` };
  }
  return { value };
}

function correctPersonName(body: TriggerBody): Corrected<string> {
  const { value, warning } = correctText(body, 'personName', MAX_PERSON_NAME_LENGTH);
  if (value === null) {
    return {
      value: UNKNOWN_PERSON_NAME,
      warning: `personName: must be a non-blank string; stored as "${UNKNOWN_PERSON_NAME}"`,
    };
  }
  return { value, warning };
}

function correctLocation({ lat, lng, accuracyM }: TriggerBody): Corrected<LocationFields> {
  const noLocation = { lat: null, lng: null, accuracyM: null };
  if (isAbsent(lat) && isAbsent(lng) && isAbsent(accuracyM)) {
    return { value: noLocation };
  }

  const position = positionSchema.safeParse({ lat, lng });
  if (!position.success) {
    const fields = isAbsent(accuracyM) ? 'lat, lng' : 'lat, lng, accuracyM';
    return {
      value: noLocation,
      warning: `${fields}: lat must be -90 to 90 and lng -180 to 180; stored as null`,
    };
  }

  const accuracy = triggerSosRequestSchema.shape.accuracyM.safeParse(accuracyM);
  return {
    value: { ...position.data, accuracyM: accuracy.data ?? null },
    warning: accuracy.success ? undefined : 'accuracyM: must be a number >= 0; stored as null',
  };
}

/** Never fails: an alarm with a missing detail is better than a refused trigger. */
export function correctTriggerFields(body: TriggerBody): {
  fields: TriggerFields;
  warnings: string[];
} {
  const name = correctPersonName(body);
  const location = correctLocation(body);
  const description = correctText(body, 'locationDescription', MAX_LOCATION_DESCRIPTION_LENGTH);
  return {
    fields: { personName: name.value, ...location.value, locationDescription: description.value },
    warnings: [name, location, description].flatMap((field) => field.warning ?? []),
  };
}
