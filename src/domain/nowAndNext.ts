import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { Instant } from '../types/time';
import type { Occurrence, Session } from '../types/timetable';
import { toCampusTime, toInstantInterval } from './campusTime';
import { containsTime } from './intervals';
import { iterateClassDays } from './occurrences';

export interface NowAndNext {
  /** The classes in progress: more than one when they clash. */
  current: Occurrence[];
  /** The next class to start, which may be on a later date. */
  next: Occurrence | null;
}

export function findNowAndNext(
  sessions: readonly Session[],
  now: Instant,
  timezone: string,
): NowAndNext {
  const current: Occurrence[] = [];
  for (const { date, occurrences } of iterateClassDays(
    sessions,
    toCampusTime(now, timezone).date,
  )) {
    for (const occurrence of occurrences) {
      const interval = toInstantInterval(date, occurrence, timezone);
      if (interval.start > now) return { current, next: occurrence };
      if (containsTime(interval, now)) current.push(occurrence);
    }
  }
  return { current, next: null };
}

/** Rounds up, so that a countdown does not read 0 before `target`. */
export function countMinutesUntil(target: Instant, now: Instant): number {
  return differenceInMinutes(target, now, { roundingMethod: 'ceil' });
}
