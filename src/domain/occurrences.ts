import type { CampusDate, DateRange } from '../types/time';
import type { Occurrence, Session } from '../types/timetable';
import { addDays, getWeekday, listDates } from './calendar';
import { compareIntervals } from './intervals';

/** Returns the classes on `date`, sorted by time. */
export function listOccurrencesOn(sessions: readonly Session[], date: CampusDate): Occurrence[] {
  const weekday = getWeekday(date);
  return sessions
    .filter(
      (session) =>
        session.weekday === weekday && session.validFrom <= date && date <= session.validTo,
    )
    .sort(compareIntervals)
    .map((session) => ({ ...session, date }));
}

/** Returns the classes in `range`, sorted by date and time. */
export function expandSessions(sessions: readonly Session[], range: DateRange): Occurrence[] {
  return listDates(range).flatMap((date) => listOccurrencesOn(sessions, date));
}

/** Lazily yields each date from `firstDate` on that has classes, up to the timetable's end. */
export function* iterateClassDays(
  sessions: readonly Session[],
  firstDate: CampusDate,
): Generator<{ date: CampusDate; occurrences: Occurrence[] }> {
  const lastDate = sessions.reduce((last, { validTo }) => (validTo > last ? validTo : last), '');
  for (let date = firstDate; date <= lastDate; date = addDays(date, 1)) {
    const occurrences = listOccurrencesOn(sessions, date);
    if (occurrences.length > 0) yield { date, occurrences };
  }
}
