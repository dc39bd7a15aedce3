import { millisecondsInDay } from 'date-fns/constants';
import type { CampusDate, DateRange } from '../types/time';

// Date arithmetic runs in UTC, so the device's time zone cannot affect it.

export function toEpochDay(date: CampusDate): number {
  return Date.parse(date) / millisecondsInDay;
}

export function fromEpochDay(epochDay: number): CampusDate {
  // Several times as fast as `toISOString`, and every status and feed entry calls it.
  const date = new Date(epochDay * millisecondsInDay);
  const month = String(date.getUTCMonth() + 1).padStart(2, '0');
  const day = String(date.getUTCDate()).padStart(2, '0');
  return `${String(date.getUTCFullYear()).padStart(4, '0')}-${month}-${day}`;
}

/** Whether `text` is an existing date in the form `YYYY-MM-DD`. */
export function isCampusDate(text: string): boolean {
  const epochDay = toEpochDay(text);
  return Number.isInteger(epochDay) && fromEpochDay(epochDay) === text;
}

export function addDays(date: CampusDate, dayCount: number): CampusDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Returns the ISO weekday: 1 for Monday to 7 for Sunday. */
export function getWeekday(date: CampusDate): number {
  return new Date(date).getUTCDay() || 7;
}

export function containsDate(range: DateRange, date: CampusDate): boolean {
  return range.from <= date && date <= range.to;
}

export function listDates(range: DateRange): CampusDate[] {
  const firstDay = toEpochDay(range.from);
  const dayCount = toEpochDay(range.to) - firstDay + 1;
  return Array.from({ length: dayCount }, (_, index) => fromEpochDay(firstDay + index));
}

/** Returns the Monday-to-Sunday week that contains `date`. */
export function getWeekRange(date: CampusDate): DateRange {
  const monday = addDays(date, 1 - getWeekday(date));
  return { from: monday, to: addDays(monday, 6) };
}
