import isEqual from 'fast-deep-equal';
import { OUTLOOK_DAYS_AHEAD } from '../../../src/constants/limits';
import { addDays, getWeekRange } from '../../../src/domain/calendar';
import { findClosure } from '../../../src/domain/campusSettings';
import { compareIntervals } from '../../../src/domain/intervals';
import { expandSessions } from '../../../src/domain/occurrences';
import type { Closure } from '../../../src/types/campus';
import type { CampusTime, Instant } from '../../../src/types/time';
import type { DatedClass, Session, TimetableChange } from '../../../src/types/timetable';
import { matchClasses, type ClassMatch } from './matchClasses';

/** Changes are stored in the profile, which every app start reads. */
export const MAX_TIMETABLE_CHANGES = 50;

interface Timetable {
  sessions: readonly Session[];
  /** The closures that were applied to `sessions`. */
  closures: readonly Closure[];
}

interface TimetableUpdate {
  before: Timetable;
  after: Timetable;
  detectedAt: Instant;
  /** `detectedAt` in the campus time zone. */
  campusTime: CampusTime;
}

export function hasEnded(
  { date, end }: Pick<DatedClass, 'date' | 'end'>,
  now: CampusTime,
): boolean {
  return date < now.date || (date === now.date && end <= now.minute);
}

function hasSameSlot(left: DatedClass, right: DatedClass): boolean {
  return left.date === right.date && compareIntervals(left, right) === 0;
}

/** Extends to the end of the last week, so that a class moved past day 14 is not "cancelled". */
function listUpcomingClasses(sessions: readonly Session[], now: CampusTime): DatedClass[] {
  const to = getWeekRange(addDays(now.date, OUTLOOK_DAYS_AHEAD)).to;
  return expandSessions(sessions, { from: now.date, to })
    .filter((occurrence) => !hasEnded(occurrence, now))
    .map(({ date, start, end, courseCode, title, kind, room, lecturer }) => {
      return { date, start, end, courseCode, title, kind, room, lecturer };
    });
}

function describeMatch({ before, after }: ClassMatch, detectedAt: Instant): TimetableChange[] {
  const changes: TimetableChange[] = [];
  if (before && after) {
    const change = { detectedAt, current: after, previous: before };
    if (!hasSameSlot(before, after)) changes.push({ type: 'time', ...change });
    if (before.room !== after.room) changes.push({ type: 'room', ...change });
  } else if (before) {
    changes.push({ type: 'cancelled', detectedAt, current: before, previous: null });
  } else if (after) {
    changes.push({ type: 'added', detectedAt, current: after, previous: null });
  }
  return changes;
}

function isReportable(change: TimetableChange, update: TimetableUpdate): boolean {
  const { type, current, previous } = change;
  const isNewlyClosed =
    findClosure(update.after.closures, current.date) !== null &&
    findClosure(update.before.closures, current.date) === null;
  if (type === 'cancelled' && isNewlyClosed) return false;
  const lastDate = addDays(update.campusTime.date, OUTLOOK_DAYS_AHEAD);
  return current.date <= lastDate || (previous !== null && previous.date <= lastDate);
}

/** Returns an earlier change with its class updated, or null when it is no longer true. */
function reviseChange(change: TimetableChange, matches: ClassMatch[]): TimetableChange | null {
  const { type, current, detectedAt } = change;
  if (type === 'cancelled') {
    const isSameClass = (candidate: DatedClass | null): boolean =>
      candidate !== null &&
      hasSameSlot(candidate, current) &&
      (candidate.courseCode || candidate.title) === (current.courseCode || current.title);
    const isRestored = matches.some(
      ({ before, after }) => isSameClass(after) && !isSameClass(before),
    );
    return isRestored ? null : change;
  }
  const match = matches.find(({ before }) => isEqual(before, current));
  if (!match?.after) return null;
  const isSuperseded = describeMatch(match, detectedAt).some((newer) => newer.type === type);
  return isSuperseded ? null : { ...change, current: match.after };
}

function compareByClassTime(left: TimetableChange, right: TimetableChange): number {
  return (
    left.current.date.localeCompare(right.current.date) ||
    compareIntervals(left.current, right.current)
  );
}

export function prunePastChanges(
  changes: readonly TimetableChange[],
  now: CampusTime,
): TimetableChange[] {
  return changes.filter(({ current }) => !hasEnded(current, now));
}

/**
 * Adds the changes in `update` to `earlierChanges`, sorted by class time. An undone change is
 * replaced by its reverse and not merely dropped, because the student may have acted on it.
 */
export function accumulateChanges(
  earlierChanges: readonly TimetableChange[],
  update: TimetableUpdate,
): TimetableChange[] {
  const { before, after, detectedAt, campusTime } = update;
  const matches = matchClasses(
    listUpcomingClasses(before.sessions, campusTime),
    listUpcomingClasses(after.sessions, campusTime),
  );
  const newChanges = matches
    .flatMap((match) => describeMatch(match, detectedAt))
    .filter((change) => isReportable(change, update));
  const keptChanges = prunePastChanges(earlierChanges, campusTime).flatMap(
    (change) => reviseChange(change, matches) ?? [],
  );
  // New changes take precedence at the limit: the student has not been told of them yet.
  return [...newChanges.sort(compareByClassTime), ...keptChanges]
    .slice(0, MAX_TIMETABLE_CHANGES)
    .sort(compareByClassTime);
}
