import { daysInWeek, minutesInHour } from 'date-fns/constants';
import { addDays, getWeekday, listDates } from '../../src/domain/calendar';
import { toCampusTime, toInstant } from '../../src/domain/campusTime';
import { containsTime } from '../../src/domain/intervals';
import type { CampusDate, Instant } from '../../src/types/time';

const FRIDAY = 5;
const TEACHING_HOURS = { start: 9 * minutesInHour, end: 17 * minutesInHour };
const MID_MORNING = 10 * minutesInHour + 20;

function isTeachingDate(date: CampusDate): boolean {
  return getWeekday(date) <= FRIDAY;
}

/** Returns the five teaching dates among the seven days that start at `from`. */
export function listTeachingDates(from: CampusDate): CampusDate[] {
  return listDates({ from, to: addDays(from, daysInWeek - 1) }).filter(isTeachingDate);
}

/** Returns `now` during teaching hours, and otherwise the next weekday's mid-morning. */
export function chooseStartTime(now: Instant, timezone: string): Instant {
  const { date: today, minute } = toCampusTime(now, timezone);
  if (isTeachingDate(today) && containsTime(TEACHING_HOURS, minute)) return now;
  let date = minute < TEACHING_HOURS.start ? today : addDays(today, 1);
  while (!isTeachingDate(date)) date = addDays(date, 1);
  return toInstant(date, MID_MORNING, timezone);
}
