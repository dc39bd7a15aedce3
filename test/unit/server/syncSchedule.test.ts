import { millisecondsInMinute } from 'date-fns/constants';
import { buildSyncCron, isSyncDue } from '../../../functions/src/timetable/syncSchedule';
import type { SyncOutcome } from '../../../src/types/sync';

test.each([
  ['08:00', 480, '0 1-23/6 * * *'],
  ['07:30', 450, '30 0-23/6 * * *'],
  ['00:00', 0, '0 5-23/6 * * *'],
])('one round starts an hour before a campus that opens at %s', (_, openingTime, expected) => {
  expect(buildSyncCron(openingTime)).toBe(expected);
});

describe('isSyncDue', () => {
  const lastOutcome: SyncOutcome = {
    at: Date.UTC(2027, 1, 1),
    result: 'ok',
    count: 3,
    cause: null,
  };

  test('is true before the first attempt', () => {
    expect(isSyncDue(null, lastOutcome.at)).toBe(true);
  });

  test.each([
    [false, 0],
    [false, 329],
    [true, 330],
    [true, 360],
    [false, -1],
    [true, -1440],
  ])('is %s at %d minutes after the last attempt', (expected, elapsedMinutes) => {
    const now = lastOutcome.at + elapsedMinutes * millisecondsInMinute;
    expect(isSyncDue(lastOutcome, now)).toBe(expected);
  });
});
