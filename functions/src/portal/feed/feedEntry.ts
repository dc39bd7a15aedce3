import { millisecondsInSecond } from 'date-fns/constants';
import ICAL from 'ical.js';
import type { Instant } from '../../../../src/types/time';
import type { ClassFields } from './classFields';
import { getValueZone, parseDateValue, type DateValue, type Zone } from './dateValue';
import {
  findProperty,
  getValue,
  listProperties,
  type Component,
  type Property,
} from './parseCalendar';
import type { ZoneResolver } from './timezones';

/** A date property with its time zone resolved. */
export interface ZonedTime {
  value: DateValue;
  zone: Zone;
  instant: Instant;
}

interface ListedDate {
  start: ZonedTime;
  /** In milliseconds. Null unless the RDATE is a period. */
  duration: number | null;
}

/** One VEVENT, with its values parsed. */
export interface FeedEntry {
  event: Component;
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
  listedDates: ListedDate[];
  excludedDates: ZonedTime[];
  /** Non-null if the entry overrides one occurrence of the series with the same `uid`. */
  recurrenceId: ZonedTime | null;
  /** Whether the override also applies to every later occurrence. */
  isThisAndFuture: boolean;
}

function parseZonedTime(text: string, localZone: Zone): ZonedTime | null {
  const value = parseDateValue(text);
  if (!value) return null;
  const zone = getValueZone(value, localZone);
  return { value, zone, instant: zone(value) };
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

export function readEntry(event: Component, fields: ClassFields, zones: ZoneResolver): FeedEntry {
  const recurrenceIdProperty = findProperty(event, 'recurrence-id');
  const startProperty = findProperty(event, 'dtstart') ?? recurrenceIdProperty;
  const endProperty = findProperty(event, 'dtend') ?? findProperty(event, 'duration');
  const startTzid = startProperty?.parameters.tzid;
  const localZone = startTzid ? zones.resolveZone(startTzid) : zones.campusZone;

  const getZone = ({ parameters }: Property): Zone =>
    parameters.tzid ? zones.resolveZone(parameters.tzid) : localZone;

  const readTime = (property: Property | undefined): ZonedTime | null =>
    property ? parseZonedTime(property.value, getZone(property)) : null;

  const readDateList = (property: Property): ListedDate[] =>
    property.value.split(',').flatMap((text) => {
      const [startText = '', endText = ''] = text.split('/');
      const zone = getZone(property);
      const start = parseZonedTime(startText, zone);
      return start ? { start, duration: measureDuration(start, endText, zone) } : [];
    });

  const start = readTime(startProperty);
  const duration =
    start && endProperty ? measureDuration(start, endProperty.value, getZone(endProperty)) : null;
  const hasInvalidEnd = endProperty !== undefined && duration === null;

  return {
    event,
    fields,
    uid: getValue(event, 'uid'),
    sequence: Number(getValue(event, 'sequence')) || 0,
    isCancelled: /^CANCELL?ED$/i.test(getValue(event, 'status')),
    start: hasInvalidEnd ? null : start,
    duration,
    localZone,
    listedDates: listProperties(event, 'rdate').flatMap(readDateList),
    excludedDates: listProperties(event, 'exdate')
      .flatMap(readDateList)
      .map((listedDate) => listedDate.start),
    recurrenceId: readTime(recurrenceIdProperty),
    isThisAndFuture: recurrenceIdProperty?.parameters.range?.toUpperCase() === 'THISANDFUTURE',
  };
}
