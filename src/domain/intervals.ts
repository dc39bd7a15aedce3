import type { Interval } from '../types/time';

// These functions work on half-open intervals in any one unit, minutes or instants.

export function getDuration(interval: Interval): number {
  return interval.end - interval.start;
}

export function sumDurations(intervals: readonly Interval[]): number {
  return intervals.reduce((total, interval) => total + getDuration(interval), 0);
}

export function containsTime(interval: Interval, time: number): boolean {
  return interval.start <= time && time < interval.end;
}

export function compareIntervals(left: Interval, right: Interval): number {
  return left.start - right.start || left.end - right.end;
}

/** Returns the interval from the earliest start to the latest end, or null for an empty list. */
export function getBounds(intervals: readonly Interval[]): Interval | null {
  if (intervals.length === 0) return null;
  return {
    start: Math.min(...intervals.map(({ start }) => start)),
    end: Math.max(...intervals.map(({ end }) => end)),
  };
}

/** Joins overlapping and adjacent intervals. The result is sorted and disjoint. */
export function mergeIntervals(intervals: readonly Interval[]): Interval[] {
  const merged: Interval[] = [];
  for (const { start, end } of [...intervals].sort(compareIntervals)) {
    const last = merged.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else merged.push({ start, end });
  }
  return merged;
}

export function getOverlap(left: Interval, right: Interval): Interval | null {
  const start = Math.max(left.start, right.start);
  const end = Math.min(left.end, right.end);
  return start < end ? { start, end } : null;
}

/** Returns the time that both lists cover. Each list must be sorted and disjoint. */
export function intersectIntervals(
  left: readonly Interval[],
  right: readonly Interval[],
): Interval[] {
  return left.flatMap((first) => right.flatMap((second) => getOverlap(first, second) ?? []));
}

/** Returns the parts of `bounds` that no interval in `excluded` covers. */
export function subtractIntervals(bounds: Interval, excluded: readonly Interval[]): Interval[] {
  const remaining: Interval[] = [];
  let start = bounds.start;
  for (const interval of intersectIntervals([bounds], mergeIntervals(excluded))) {
    if (start < interval.start) remaining.push({ start, end: interval.start });
    start = interval.end;
  }
  if (start < bounds.end) remaining.push({ start, end: bounds.end });
  return remaining;
}

/** Splits `interval` at each multiple of `step`. */
export function splitInterval(interval: Interval, step: number): Interval[] {
  const parts: Interval[] = [];
  let start = interval.start;
  while (start < interval.end) {
    const end = Math.min((Math.floor(start / step) + 1) * step, interval.end);
    parts.push({ start, end });
    start = end;
  }
  return parts;
}
