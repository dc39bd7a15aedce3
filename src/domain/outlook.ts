import { OUTLOOK_DAYS_AHEAD } from '../constants/limits';
import type { CampusDate, Interval } from '../types/time';
import type { Outlook, Session } from '../types/timetable';
import { addDays, containsDate } from './calendar';
import { expandSessions } from './occurrences';

/** Reduces `sessions` to what friends may read: class times, from yesterday to two weeks ahead. */
export function buildOutlook(sessions: readonly Session[], today: CampusDate): Outlook {
  const range = { from: addDays(today, -1), to: addDays(today, OUTLOOK_DAYS_AHEAD) };
  const days: Outlook['days'] = {};
  for (const { date, start, end } of expandSessions(sessions, range)) {
    days[date] ??= [];
    days[date].push({ start, end });
  }
  return { ...range, days };
}

/** Returns the class times on `date`, or null when `outlook` does not cover that date. */
export function getClassIntervals(outlook: Outlook | null, date: CampusDate): Interval[] | null {
  if (!outlook || !containsDate(outlook, date)) return null;
  return outlook.days[date] ?? [];
}
