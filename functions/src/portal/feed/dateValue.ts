import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';
import ICAL from 'ical.js';
import type { Instant, WallTime } from '../../../../src/types/time';

/** A time zone, as the conversion from its wall-clock times to instants. */
export type Zone = (wallTime: WallTime) => Instant;

/** An iCalendar DATE or DATE-TIME, truncated to the minute. */
export interface DateValue {
  wallTime: WallTime;
  isDateOnly: boolean;
  /** Minutes ahead of UTC. Null for a local time. */
  utcOffset: number | null;
}

const MIN_DAYS_IN_MONTH = 28;

// Also accepts the ISO 8601 separators and offsets that some producers write.
const DATE_VALUE =
  /^(\d{4}-?(?:0[1-9]|1[0-2])-?(?:0[1-9]|[12]\d|3[01]))(?:T(\d\d:?[0-5]\d)(?::?\d\d(?:\.\d+)?)?)?(Z|[+-]\d\d:?\d\d)?$/i;

/** Converts an offset such as `+0530`, `-05:00` or `+1` to minutes. Returns null if invalid. */
export function parseUtcOffset(text: string): number | null {
  if (text.toUpperCase() === 'Z') return 0;
  const [, sign, hours, minutes = 0] = /^([+-])(\d\d?)(?::?(\d\d)(?:\d\d)?)?$/.exec(text) ?? [];
  if (!sign) return null;
  return (sign === '-' ? -1 : 1) * (Number(hours) * minutesInHour + Number(minutes));
}

function isExistingDay(year: number, month: number, day: number): boolean {
  return day <= MIN_DAYS_IN_MONTH || day <= ICAL.Time.daysInMonth(month, year);
}

/** Returns null unless `text` is an existing date or date-time. */
export function parseDateValue(text: string): DateValue | null {
  const match = DATE_VALUE.exec(text.trim());
  if (!match) return null;
  const [, dateText = '', timeText, offsetText] = match;
  // As the numbers YYYYMMDD and HHMM, because each conversion from text is slow.
  const date = Number(dateText.replaceAll('-', ''));
  const time = Number(timeText?.replace(':', '') ?? 0);
  const year = Math.floor(date / 10_000);
  const month = Math.floor(date / 100) % 100;
  const day = date % 100;
  const minute = Math.floor(time / 100) * minutesInHour + (time % 100);
  if (minute > minutesInDay || !isExistingDay(year, month, day)) return null;
  return {
    wallTime: Date.UTC(year, month - 1, day, 0, minute),
    isDateOnly: timeText === undefined,
    utcOffset: offsetText ? parseUtcOffset(offsetText) : null,
  };
}

/** Returns the zone that is always `utcOffset` minutes ahead of UTC. */
export function createFixedZone(utcOffset: number): Zone {
  return (wallTime) => wallTime - utcOffset * millisecondsInMinute;
}

/** Returns the zone of `value`: its own UTC offset if it has one, otherwise `localZone`. */
export function getValueZone(value: DateValue, localZone: Zone): Zone {
  return value.utcOffset === null ? localZone : createFixedZone(value.utcOffset);
}
