import { DEFAULT_PROFILE_SETTINGS } from '../../../src/constants/defaults';
import { buildDayPlan, sumPlans } from '../../../src/domain/dayPlan';
import { formatInterval } from '../../../src/domain/formatTime';
import { countMinutesUntil, findNowAndNext } from '../../../src/domain/nowAndNext';
import { expandSessions } from '../../../src/domain/occurrences';
import { buildOutlook } from '../../../src/domain/outlook';
import { buildSession, getInstant, parseInterval, TIMEZONE, TUESDAY } from '../support/builders';

function buildPlan(...classTimes) {
  const sessions = classTimes.map((times) => buildSession(times));
  return buildDayPlan(sessions, TUESDAY, DEFAULT_PROFILE_SETTINGS);
}

function listTimeline(plan) {
  return plan.timeline.map((item) => `${item.type} ${formatInterval(item)}`);
}

describe('buildDayPlan', () => {
  test('interleaves classes and gaps in time order', () => {
    expect(listTimeline(buildPlan('15:00-16:00', '09:00-10:00', '11:00-12:00'))).toEqual([
      'class 09:00–10:00',
      'gap 10:00–11:00',
      'class 11:00–12:00',
      'gap 12:00–15:00',
      'class 15:00–16:00',
    ]);
  });

  test('marks the part of lunch that is inside a gap', () => {
    expect(buildPlan('11:00-13:00', '15:00-16:00').gaps[0].lunch).toEqual(
      parseInterval('13:00-13:30'),
    );
  });

  test('marks lunch after the last class', () => {
    expect(listTimeline(buildPlan('09:00-10:00'))).toEqual([
      'class 09:00–10:00',
      'lunch 12:30–13:30',
    ]);
  });

  test('flags clashing classes but not adjacent ones', () => {
    const { timeline } = buildPlan('11:00-13:00', '12:00-14:00', '14:00-15:00');
    expect(timeline.map((item) => item.hasClash)).toEqual([true, true, false]);
  });
});

test('totals count the time under clashing classes once', () => {
  expect(sumPlans([buildPlan('09:00-11:00', '10:00-12:00', '14:00-15:00')])).toEqual({
    classCount: 3,
    classMinutes: 240,
    freeMinutes: 120,
    campusMinutes: 360,
  });
});

test('a Session runs on both its first and its last date', () => {
  const sessions = [buildSession('09:00-10:00', { validTo: '2027-01-26' })];
  const occurrences = expandSessions(sessions, { from: '2027-01-01', to: '2027-02-28' });
  expect(occurrences.map(({ date }) => date)).toEqual(['2027-01-12', '2027-01-19', '2027-01-26']);
});

test('an outlook holds only class times, from yesterday to 14 days ahead', () => {
  const times = [parseInterval('09:00-10:00')];
  expect(buildOutlook([buildSession('09:00-10:00', { validTo: '2027-03-02' })], TUESDAY)).toEqual({
    from: '2027-01-11',
    to: '2027-01-26',
    days: { '2027-01-12': times, '2027-01-19': times, '2027-01-26': times },
  });
});

describe('findNowAndNext', () => {
  const sessions = [
    buildSession('09:00-10:00'),
    buildSession('09:30-11:00'),
    buildSession('14:00-15:00', { validFrom: '2027-04-20' }),
  ];

  test('returns every running class', () => {
    expect(findNowAndNext(sessions, getInstant('09:45'), TIMEZONE).current).toHaveLength(2);
  });

  test('finds the next class after a vacation', () => {
    expect(findNowAndNext(sessions, getInstant('11:00'), TIMEZONE)).toMatchObject({
      current: [],
      next: { date: '2027-04-20' },
    });
  });

  test('has no next class after the last one starts', () => {
    expect(findNowAndNext(sessions, getInstant('14:00', '2027-04-20'), TIMEZONE).next).toBeNull();
  });
});

test('a countdown rounds up', () => {
  expect(countMinutesUntil(getInstant('10:00'), getInstant('09:59') + 59_000)).toBe(1);
});
