import * as fc from 'fast-check';

// Generators and minute-by-minute helpers for the property tests. They use no code from src/.

export const MINUTES_OF_DAY = Array.from({ length: 1440 }, (_, minute) => minute);

export function isCovered(intervals, minute) {
  return intervals.some(({ start, end }) => start <= minute && minute < end);
}

/** Returns the maximal runs of minutes for which `predicate` is true. */
export function findRuns(predicate) {
  const runs = [];
  for (const minute of MINUTES_OF_DAY.filter(predicate)) {
    if (runs.at(-1)?.end === minute) runs.at(-1).end += 1;
    else runs.push({ start: minute, end: minute + 1 });
  }
  return runs;
}

export function isBetweenClasses(classes, minute) {
  return (
    !isCovered(classes, minute) &&
    classes.some(({ end }) => end <= minute) &&
    classes.some(({ start }) => start > minute)
  );
}

export function findReferenceGaps(classes, minGapMinutes) {
  return findRuns((minute) => isBetweenClasses(classes, minute)).filter(
    ({ start, end }) => end - start >= minGapMinutes,
  );
}

/** Excludes 01:00–02:00, which a London clock change skips or repeats. Classes may span it. */
const boundaryArbitrary = fc
  .oneof(
    fc.integer({ min: 0, max: 1440 }),
    fc.integer({ min: 16, max: 40 }).map((halfHour) => halfHour * 30),
  )
  .filter((minute) => minute < 60 || minute >= 120);

export const intervalArbitrary = fc
  .uniqueArray(boundaryArbitrary, { minLength: 2, maxLength: 2 })
  .map((minutes) => ({ start: Math.min(...minutes), end: Math.max(...minutes) }));

export const classesArbitrary = fc
  .array(intervalArbitrary, { maxLength: 5 })
  .map((classes) => classes.map(({ start, end }) => ({ start, end: Math.min(end, start + 180) })))
  .map((classes) => classes.sort((left, right) => left.start - right.start));
