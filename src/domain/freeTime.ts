import { minutesInDay } from 'date-fns/constants';
import type { FriendPresence, StatusOverride } from '../types/presence';
import type { CampusDate, Instant, Interval, MinuteOfDay } from '../types/time';
import type { FreeGap } from '../types/timetable';
import { toCampusTime } from './campusTime';
import { findOverlaps, getDayOutline } from './freeTogether';
import { getBounds, mergeIntervals, subtractIntervals } from './intervals';
import { isVisible } from './status';

export interface Person {
  id: string;
  name: string;
  presence: FriendPresence | undefined;
}

/** One person's day, with their override applied for as long as it lasts. */
export interface FreeTime {
  /** Every time without a class. */
  intervals: Interval[];
  /** The free times between classes. */
  gaps: Interval[];
  /** From the first class to the last. Null on a day without classes. */
  campusHours: Interval | null;
}

export interface GapCompanion extends Person {
  overlaps: Interval[];
}

/** Returns 0 for an instant before `date`, and 1440 for one after it. */
function clampToDate(instant: Instant, date: CampusDate, timezone: string): MinuteOfDay {
  const time = toCampusTime(instant, timezone);
  if (time.date === date) return time.minute;
  return time.date < date ? 0 : minutesInDay;
}

function applyOverride(free: Interval[], override: StatusOverride, period: Interval): Interval[] {
  if (period.start >= period.end) return free;
  return override.status === 'in_class'
    ? free.flatMap((interval) => subtractIntervals(interval, [period]))
    : mergeIntervals([...free, period]);
}

/** Returns null when the person's day is unknown. */
export function getFreeTime(
  presence: FriendPresence | undefined,
  date: CampusDate,
  now: Instant,
  timezone: string,
): FreeTime | null {
  const outline = getDayOutline(presence, date);
  if (!outline || !isVisible(presence)) return null;

  const intervals = subtractIntervals({ start: 0, end: minutesInDay }, outline.classes);
  const campusHours = getBounds(outline.classes);
  const { override } = presence;
  if (!override) return { intervals, gaps: outline.gaps, campusHours };

  const period = {
    start: clampToDate(now, date, timezone),
    end: clampToDate(override.expiresAt, date, timezone),
  };
  return {
    intervals: applyOverride(intervals, override, period),
    gaps: applyOverride(outline.gaps, override, period),
    campusHours,
  };
}

/** Returns the `people` whose own gaps share enough of `gap`, in the order given. */
export function findGapCompanions(
  gap: FreeGap,
  people: readonly Person[],
  now: Instant,
  timezone: string,
): GapCompanion[] {
  return people.flatMap((person) => {
    const gaps = getFreeTime(person.presence, gap.date, now, timezone)?.gaps ?? [];
    const overlaps = findOverlaps([gap], gaps);
    return overlaps.length > 0 ? [{ ...person, overlaps }] : [];
  });
}
