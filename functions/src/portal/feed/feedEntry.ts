import { millisecondsInSecond } from 'date-fns/constants';
import ICAL from 'ical.js';
import type { Instant } from '../../../../src/types/time';
import type { ClassFields } from './classFields';
import { getValueZone, parseDateValue, type DateValue, type Zone } from './dateValue';
import {
  findProperty,
  getValue,
  listProperties,
  unescapeText,
  type Component,
  type Property,
} from './parseCalendar';
import type { ZoneResolver } from './timezones';

/** A date property with its time zone resolved. */
export interface ZonedTime {
  value: DateValue;
  instant: Instant;
}

interface ListedDate {
  start: ZonedTime;
  /** In milliseconds. Null unless the RDATE is a period. */
  duration: number | null;
}

/** One VEVENT, with its values parsed. */
export interface FeedEntry {
  fields: ClassFields;
  uid: string;
  sequence: number;
  isCancelled: boolean;
  /** Null if DTSTART is missing, or if DTSTART, DTEND or DURATION is invalid. */
  start: ZonedTime | null;
  /** In milliseconds. Null without a valid DTEND or DURATION. */
  duration: number | null;
  /** The zone of the entry's values that have neither a TZID nor a UTC offset. */
  localZone: Zone;
  rules: Property[];
  exclusionRules: Property[];
  listedDates: ListedDate[];
  excludedDates: ZonedTime[];
  /** Non-null if the entry overrides one occurrence of the series with the same `uid`. */
  recurrenceId: ZonedTime | null;
  /** Whether the override also applies to every later occurrence. */
  isThisAndFuture: boolean;
}

function parseZonedTime(text: string, localZone: Zone): ZonedTime | null {
  const value = parseDateValue(text);
  return value && { value, instant: getValueZone(value, localZone)(value.wallTime) };
}

/** Converts a DURATION value to milliseconds. Returns null if it is invalid. */
function parseDuration(text: string): number | null {
  try {
    return ICAL.Duration.fromString(text.toUpperCase()).toSeconds() * millisecondsInSecond;
  } catch {
    return null;
  }
}

/** Returns the milliseconds from `start` to `endText`, which is a date-time or a duration. */
function measureDuration(start: ZonedTime, endText: string, localZone: Zone): number | null {
  if (/^[+-]?P/i.test(endText)) return parseDuration(endText);
  const end = parseZonedTime(endText, localZone);
  return end && end.instant - start.instant;
}

function getPropertyZone({ parameters }: Property, localZone: Zone, zones: ZoneResolver): Zone {
  return parameters.tzid ? zones.resolveZone(parameters.tzid) : localZone;
}

function readTime(
  property: Property | undefined,
  localZone: Zone,
  zones: ZoneResolver,
): ZonedTime | null {
  if (!property) return null;
  return parseZonedTime(property.value, getPropertyZone(property, localZone, zones));
}

/** Reads RDATE or EXDATE properties, ignoring invalid values. */
function readDateLists(
  properties: readonly Property[],
  localZone: Zone,
  zones: ZoneResolver,
): ListedDate[] {
  const listedDates: ListedDate[] = [];
  for (const property of properties) {
    const zone = getPropertyZone(property, localZone, zones);
    for (const text of unescapeText(property.value).split(',')) {
      const [startText = '', endText = ''] = text.split('/');
      const start = parseZonedTime(startText, zone);
      if (start) listedDates.push({ start, duration: measureDuration(start, endText, zone) });
    }
  }
  return listedDates;
}

export function readEntry(event: Component, fields: ClassFields, zones: ZoneResolver): FeedEntry {
  const recurrenceIdProperty = findProperty(event, 'recurrence-id');
  const startProperty = findProperty(event, 'dtstart') ?? recurrenceIdProperty;
  const endProperty = findProperty(event, 'dtend') ?? findProperty(event, 'duration');
  const startTzid = startProperty?.parameters.tzid;
  const localZone = startTzid ? zones.resolveZone(startTzid) : zones.campusZone;

  const start = readTime(startProperty, localZone, zones);
  const duration =
    start && endProperty
      ? measureDuration(start, endProperty.value, getPropertyZone(endProperty, localZone, zones))
      : null;
  const hasInvalidEnd = endProperty !== undefined && duration === null;

  return {
    fields,
    uid: getValue(event, 'uid'),
    sequence: Number(getValue(event, 'sequence')) || 0,
    isCancelled: /^CANCELL?ED$/i.test(getValue(event, 'status')),
    start: hasInvalidEnd ? null : start,
    duration,
    localZone,
    rules: listProperties(event, 'rrule'),
    exclusionRules: listProperties(event, 'exrule'),
    listedDates: readDateLists(listProperties(event, 'rdate'), localZone, zones),
    excludedDates: readDateLists(listProperties(event, 'exdate'), localZone, zones).map(
      (listedDate) => listedDate.start,
    ),
    recurrenceId: readTime(recurrenceIdProperty, localZone, zones),
    isThisAndFuture: recurrenceIdProperty?.parameters.range?.toUpperCase() === 'THISANDFUTURE',
  };
}
