import type { DayPreferences } from '../types/presence';
import type { CampusDate, Interval } from '../types/time';
import type { FreeGap } from '../types/timetable';
import { getBounds, getDuration, getOverlap, subtractIntervals } from './intervals';

export function getLunchWindow(preferences: DayPreferences): Interval {
  return { start: preferences.lunchStart, end: preferences.lunchEnd };
}

export function toFreeGap(
  date: CampusDate,
  interval: Interval,
  preferences: DayPreferences,
): FreeGap {
  return {
    ...interval,
    date,
    minutes: getDuration(interval),
    lunch: getOverlap(interval, getLunchWindow(preferences)),
  };
}

/** Returns the times between consecutive `classes` that last at least `minGapMinutes`. */
export function findGaps(
  date: CampusDate,
  classes: readonly Interval[],
  preferences: DayPreferences,
): FreeGap[] {
  const bounds = getBounds(classes);
  if (!bounds) return [];
  return subtractIntervals(bounds, classes)
    .filter((interval) => getDuration(interval) >= preferences.minGapMinutes)
    .map((interval) => toFreeGap(date, interval, preferences));
}
