import { millisecondsInSecond, minutesInHour } from 'date-fns/constants';
import { isCampusDate } from '../src/domain/calendar';
import { toInstant } from '../src/domain/campusTime';
import type { Instant } from '../src/types/time';
import { DEV_CAMPUS } from './campus';

const DATE_TIME_PATTERN = /^(\d{4}-\d\d-\d\d)[ T]([01]?\d|2[0-3]):([0-5]\d)(?::([0-5]\d))?$/;

/** Parses `YYYY-MM-DD HH:mm`, with optional seconds, as wall-clock time on the dev campus. */
export function parseCampusTime(text: string): Instant {
  const [, date = '', hours, minutes, seconds = 0] = DATE_TIME_PATTERN.exec(text.trim()) ?? [];
  if (!isCampusDate(date)) throw new Error(`"${text}" is not a time in the form YYYY-MM-DD HH:mm.`);
  const minuteOfDay = Number(hours) * minutesInHour + Number(minutes);
  return toInstant(date, minuteOfDay, DEV_CAMPUS.timezone) + Number(seconds) * millisecondsInSecond;
}
