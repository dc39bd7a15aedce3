import { hash } from 'node:crypto';
import { daysInWeek } from 'date-fns/constants';
import { getWeekday, toEpochDay } from '../../../src/domain/calendar';
import type { CampusDate } from '../../../src/types/time';
import type { DatedClass, Session } from '../../../src/types/timetable';
import { groupBy } from '../portal/groupBy';

/** 96 bits in hexadecimal, which makes a collision within one timetable negligible. */
const HASH_LENGTH = 24;

/** Identical classes in consecutive weeks. */
interface WeeklyRun {
  firstClass: DatedClass;
  lastDate: CampusDate;
}

function getDetailsKey(datedClass: DatedClass): string {
  const { start, end, courseCode, title, kind, room, lecturer } = datedClass;
  return JSON.stringify([start, end, courseCode, title, kind, room, lecturer]);
}

/** `classes` differ only in date. A date that occurs twice belongs to two runs. */
function findWeeklyRuns(classes: readonly DatedClass[]): WeeklyRun[] {
  const sortedClasses = classes
    .map((datedClass) => ({ datedClass, epochDay: toEpochDay(datedClass.date) }))
    .sort((left, right) => left.epochDay - right.epochDay);

  const runs: WeeklyRun[] = [];
  const runsByLastDay = new Map<number, WeeklyRun[]>();
  for (const { datedClass, epochDay } of sortedClasses) {
    let run = runsByLastDay.get(epochDay - daysInWeek)?.shift();
    if (run) {
      run.lastDate = datedClass.date;
    } else {
      run = { firstClass: datedClass, lastDate: datedClass.date };
      runs.push(run);
    }
    runsByLastDay.set(epochDay, runsByLastDay.get(epochDay)?.concat(run) ?? [run]);
  }
  return runs;
}

/** Omits room and lecturer, so that a change to either keeps the id. `date` implies the weekday. */
function hashIdentity({ courseCode, title, kind, start, end, date }: DatedClass): string {
  const identity = JSON.stringify([courseCode, title, kind, start, end, date]);
  return hash('sha256', identity).slice(0, HASH_LENGTH);
}

function toSession({ firstClass, lastDate: validTo }: WeeklyRun, externalId: string): Session {
  const { date: validFrom, start, end, courseCode, title, kind, room, lecturer } = firstClass;
  const weekday = getWeekday(validFrom);
  return {
    externalId,
    weekday,
    validFrom,
    validTo,
    start,
    end,
    courseCode,
    title,
    kind,
    room,
    lecturer,
  };
}

/**
 * Folds dated classes into one Session per unbroken run of weeks; the inverse of `expandSessions`.
 * The result does not depend on the order of `classes`.
 */
export function foldSessions(classes: readonly DatedClass[]): Session[] {
  const runs = [...groupBy(classes, getDetailsKey)]
    .sort(([leftKey], [rightKey]) => (leftKey < rightKey ? -1 : 1))
    .flatMap(([, identicalClasses]) => findWeeklyRuns(identicalClasses));

  // Parallel classes can share a hash, so the id ends with an index among those that do.
  const countsByHash = new Map<string, number>();
  return runs.map((run) => {
    const identityHash = hashIdentity(run.firstClass);
    const index = countsByHash.get(identityHash) ?? 0;
    countsByHash.set(identityHash, index + 1);
    return toSession(run, `${identityHash}-${index}`);
  });
}
