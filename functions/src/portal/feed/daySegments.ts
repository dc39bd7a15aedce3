import { millisecondsInDay, millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { toCampusTime, toInstant } from '../../../../src/domain/campusTime';
import type { CampusDate, Instant, Interval } from '../../../../src/types/time';

/** The part of a class that falls on one campus date. */
export interface DaySegment extends Interval {
  date: CampusDate;
}

/** `duration` is in milliseconds. */
export function isDayOrLonger(start: Instant, duration: number, timezone: string): boolean {
  if (duration >= millisecondsInDay) return true;
  if (duration < millisecondsInDay / 2) return false;
  // The day on which the clocks go forward is shorter than `millisecondsInDay`.
  const { date, minute } = toCampusTime(start, timezone);
  return start + duration >= toInstant(date, minute + minutesInDay, timezone);
}

/** `duration` is in milliseconds, and is less than a day. */
export function splitAtMidnight(start: Instant, duration: number, timezone: string): DaySegment[] {
  const first = toCampusTime(start, timezone);
  const last = toCampusTime(start + duration, timezone);
  if (first.date < last.date) {
    const beforeMidnight = { date: first.date, start: first.minute, end: minutesInDay };
    const afterMidnight = { date: last.date, start: 0, end: last.minute };
    return last.minute > 0 ? [beforeMidnight, afterMidnight] : [beforeMidnight];
  }

  // In the hour that repeats when the clocks go back, the end can read earlier than the start.
  const isOrdered = first.date === last.date && first.minute < last.minute;
  const end = isOrdered ? last.minute : first.minute + Math.floor(duration / millisecondsInMinute);
  return [{ date: first.date, start: first.minute, end: Math.min(end, minutesInDay) }];
}
