import { millisecondsInDay } from 'date-fns/constants';
import { addDays, fromEpochDay } from '../../../src/domain/calendar';
import type { CampusDate, DateRange } from '../../../src/types/time';

const MONTHS_BACK = 2;
const MONTHS_AHEAD = 12;

function getMonthStart(date: CampusDate, monthOffset: number): CampusDate {
  const utcDate = new Date(date);
  const monthStart = Date.UTC(utcDate.getUTCFullYear(), utcDate.getUTCMonth() + monthOffset);
  return fromEpochDay(monthStart / millisecondsInDay);
}

/** Returns the dates that a sync covers. Whole months keep Sessions stable from day to day. */
export function getSyncWindow(today: CampusDate): DateRange {
  return {
    from: getMonthStart(today, -MONTHS_BACK),
    to: addDays(getMonthStart(today, MONTHS_AHEAD + 1), -1),
  };
}
