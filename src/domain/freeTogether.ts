import { MIN_OVERLAP_MINUTES } from '../constants/limits';
import type { FriendPresence } from '../types/presence';
import type { CampusDate, Interval } from '../types/time';
import type { FreeGap } from '../types/timetable';
import { findGaps } from './gaps';
import { getDuration, intersectIntervals, subtractIntervals } from './intervals';
import { getClassIntervals } from './outlook';
import { isVisible } from './status';

/** One student's day, as a friend can see it. */
export interface DayOutline {
  classes: Interval[];
  gaps: FreeGap[];
}

interface FreeTogether {
  /** Where both students' gaps overlap. */
  sharedGaps: Interval[];
  /** The other times within opening hours when neither has a class. */
  otherTimes: Interval[];
}

/** Returns null when the student is hidden or their outlook does not cover `date`. */
export function getDayOutline(
  presence: FriendPresence | undefined,
  date: CampusDate,
): DayOutline | null {
  if (!isVisible(presence)) return null;
  const classes = getClassIntervals(presence.outlook, date);
  return classes && { classes, gaps: findGaps(date, classes, presence) };
}

function isLongEnough(interval: Interval): boolean {
  return getDuration(interval) >= MIN_OVERLAP_MINUTES;
}

/** Returns the overlaps of at least `MIN_OVERLAP_MINUTES` between two sorted, disjoint lists. */
export function findOverlaps(left: readonly Interval[], right: readonly Interval[]): Interval[] {
  return intersectIntervals(left, right).filter(isLongEnough);
}

export function findFreeTogether(
  own: DayOutline,
  friend: DayOutline,
  openingHours: Interval,
): FreeTogether {
  const sharedGaps = findOverlaps(own.gaps, friend.gaps);
  const excluded = [...own.classes, ...friend.classes, ...sharedGaps];
  return { sharedGaps, otherTimes: subtractIntervals(openingHours, excluded).filter(isLongEnough) };
}
