import { millisecondsInMinute } from 'date-fns/constants';
import type { FeedClass } from '../../../dev/portal/buildFeed';
import { addDays } from '../../../src/domain/calendar';
import { START_DATE, type InProcessServer } from './servers';
import type { TestCaller } from './callers';

/** Mondays, for ten weeks from `START_DATE`. */
export const LECTURE: FeedClass = {
  courseCode: 'CS101',
  title: 'Algorithms',
  kind: 'Lecture',
  room: 'Turing Hall',
  lecturer: 'Dr Okafor',
  date: START_DATE,
  lastDate: addDays(START_DATE, 63),
  start: '09:00',
  end: '10:00',
};

/** A one-off, on the Wednesday after `START_DATE`. */
export const EXAM: FeedClass = {
  courseCode: 'MA201',
  title: 'Linear Algebra',
  kind: 'Exam',
  room: 'Sports Hall',
  date: addDays(START_DATE, 2),
  start: '14:00',
  end: '16:00',
};

/** Advances the clock, by default just past the rate limit, and runs a manual sync. */
export function syncAfterDelay(
  server: InProcessServer,
  student: TestCaller,
  delayMs = millisecondsInMinute,
) {
  server.clock.now += delayMs;
  return student.call('syncTimetable', { trigger: 'manual' });
}

/** Runs `action` during the next sync, after its download and before its commit. */
export function interleaveWithNextFetch(
  { context }: InProcessServer,
  action: () => Promise<unknown>,
) {
  const { portal } = context;
  context.portal = {
    ...portal,
    async fetchClasses(student, range) {
      context.portal = portal;
      return portal.fetchClasses(student, range).finally(action);
    },
  };
}
