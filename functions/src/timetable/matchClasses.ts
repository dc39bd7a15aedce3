import { getWeekRange } from '../../../src/domain/calendar';
import type { DatedClass } from '../../../src/types/timetable';
import { groupBy } from '../portal/groupBy';

/** One class in two versions of a timetable. A side is null when that version lacks the class. */
export interface ClassMatch {
  before: DatedClass | null;
  after: DatedClass | null;
}

type KeySelector = (datedClass: DatedClass) => unknown[];

const getCourse: KeySelector = ({ courseCode, title, kind }) => [courseCode, title, kind];
const getSlot: KeySelector = ({ date, start, end }) => [date, start, end];

/** From the strictest to the loosest. Each one pairs only what the earlier ones left unpaired. */
const MATCH_KEYS: KeySelector[] = [
  // Unchanged.
  (datedClass) => [getCourse(datedClass), getSlot(datedClass), datedClass.room],
  // In another room.
  (datedClass) => [getCourse(datedClass), getSlot(datedClass)],
  // Retitled, or given another kind.
  (datedClass) => [datedClass.courseCode || datedClass.title, getSlot(datedClass)],
  // Moved within its day.
  (datedClass) => [getCourse(datedClass), datedClass.date],
  // Moved within its week.
  (datedClass) => [getCourse(datedClass), getWeekRange(datedClass.date).from],
];

/** Pairs classes by content, because feed UIDs and `externalId`s change between exports. */
export function matchClasses(
  classesBefore: readonly DatedClass[],
  classesAfter: readonly DatedClass[],
): ClassMatch[] {
  const matches: ClassMatch[] = [];
  const unmatchedBefore = new Set(classesBefore);
  const unmatchedAfter = new Set(classesAfter);

  for (const selectKey of MATCH_KEYS) {
    const getKey = (datedClass: DatedClass): string => JSON.stringify(selectKey(datedClass));
    const candidatesByKey = groupBy(unmatchedAfter, getKey);
    for (const before of unmatchedBefore) {
      const after = candidatesByKey.get(getKey(before))?.shift();
      if (!after) continue;
      matches.push({ before, after });
      unmatchedBefore.delete(before);
      unmatchedAfter.delete(after);
    }
  }

  return [
    ...matches,
    ...[...unmatchedBefore].map((before) => ({ before, after: null })),
    ...[...unmatchedAfter].map((after) => ({ before: null, after })),
  ];
}
