import { areIntervalsOverlapping } from 'date-fns/areIntervalsOverlapping';
import type { DayPreferences } from '../types/presence';
import type { CampusDate, Interval } from '../types/time';
import type { FreeGap, Occurrence, Session } from '../types/timetable';
import { findGaps, getLunchWindow } from './gaps';
import {
  compareIntervals,
  getBounds,
  mergeIntervals,
  subtractIntervals,
  sumDurations,
} from './intervals';
import { listOccurrencesOn } from './occurrences';

/** A `lunch` item is the part of the lunch window that is in neither a class nor a gap. */
export type TimelineItem =
  | ({ type: 'class'; hasClash: boolean } & Occurrence)
  | ({ type: 'gap' } & FreeGap)
  | ({ type: 'lunch' } & Interval);

export interface DayPlan {
  date: CampusDate;
  classes: Occurrence[];
  gaps: FreeGap[];
  /** Sorted by time. Empty on a day without classes. */
  timeline: TimelineItem[];
}

interface PlanTotals {
  classCount: number;
  classMinutes: number;
  freeMinutes: number;
  campusMinutes: number;
}

function hasClash(occurrence: Occurrence, classes: readonly Occurrence[]): boolean {
  return classes.some(
    (other) => other !== occurrence && areIntervalsOverlapping(occurrence, other),
  );
}

export function buildDayPlan(
  sessions: readonly Session[],
  date: CampusDate,
  preferences: DayPreferences,
): DayPlan {
  const classes = listOccurrencesOn(sessions, date);
  if (classes.length === 0) return { date, classes, gaps: [], timeline: [] };

  const gaps = findGaps(date, classes, preferences);
  const lunches = subtractIntervals(getLunchWindow(preferences), [...classes, ...gaps]);
  const timeline = [
    ...classes.map((item): TimelineItem => ({
      ...item,
      type: 'class',
      hasClash: hasClash(item, classes),
    })),
    ...gaps.map((gap): TimelineItem => ({ ...gap, type: 'gap' })),
    ...lunches.map((lunch): TimelineItem => ({ ...lunch, type: 'lunch' })),
  ].sort(compareIntervals);
  return { date, classes, gaps, timeline };
}

/** Totals one day or several. Time under clashing classes counts once. */
export function sumPlans(plans: readonly DayPlan[]): PlanTotals {
  return {
    classCount: plans.flatMap((plan) => plan.classes).length,
    classMinutes: sumDurations(plans.flatMap((plan) => mergeIntervals(plan.classes))),
    freeMinutes: sumDurations(plans.flatMap((plan) => plan.gaps)),
    campusMinutes: sumDurations(plans.flatMap((plan) => getBounds(plan.classes) ?? [])),
  };
}
