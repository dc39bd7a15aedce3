import { describeFailure, Failure } from '../../../src/domain/failure';
import { describeChange, listUnreadChanges } from '../../../src/domain/timetableChanges';
import {
  buildSession,
  getInstant,
  parseInterval,
  TIMEZONE,
  TUESDAY,
  WEDNESDAY,
} from '../support/builders';

describe('describeFailure', () => {
  const now = getInstant('09:30');

  test('hides the text of an unexpected error', () => {
    expect(describeFailure(new TypeError('x is undefined'), now, TIMEZONE)).toBe(
      'Something went wrong. Please try again.',
    );
  });

  test('rounds the retry time up to the next minute', () => {
    const failure = new Failure('rate_limited', { retryAt: getInstant('10:14') + 1 });
    expect(describeFailure(failure, now, TIMEZONE)).toBe('Too many tries. Try again after 10:15.');
  });
});

describe('a timetable change', () => {
  const previous = { ...buildSession('09:00-10:00'), date: TUESDAY };

  test.each([
    ['room', { room: 'C-1' }, 'Tue 12 Jan 09:00–10:00 · Room B-204 → C-1'],
    ['time', parseInterval('14:00-15:00'), 'Moved from Tue 12 Jan 09:00–10:00 to 14:00–15:00'],
    ['time', { date: WEDNESDAY }, 'Moved from Tue 12 Jan 09:00–10:00 to Wed 13 Jan 09:00–10:00'],
    ['added', {}, 'Added on Tue 12 Jan 09:00–10:00 · B-204'],
    ['cancelled', {}, 'Cancelled on Tue 12 Jan 09:00–10:00'],
  ])('of type %s is described', (type, changes, expected) => {
    expect(describeChange({ type, previous, current: { ...previous, ...changes } })).toBe(expected);
  });

  test.each([
    ['is unread when detected after the last dismissal', 99, TUESDAY, 1],
    ['is not unread once dismissed', 100, TUESDAY, 0],
    ['is not unread once its day has passed', 0, WEDNESDAY, 0],
  ])('%s', (_, dismissedAt, today, expectedCount) => {
    const change = { type: 'added', detectedAt: 100, current: previous, previous: null };
    expect(listUnreadChanges([change], dismissedAt, today)).toHaveLength(expectedCount);
  });
});
