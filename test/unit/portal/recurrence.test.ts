import fc from 'fast-check';
import { addDays, getWeekday, listDates, toEpochDay } from '../../../src/domain/calendar';
import {
  buildCalendar,
  buildEvent,
  expectRefusal,
  listDays,
  listTimes,
  MONDAY,
  RANGE,
} from './feedFixtures';

const THREE_WEEKS = 'RRULE:FREQ=WEEKLY;COUNT=3';
const ZERO_TO_59 = [...Array(60).keys()].join(',');

describe('RRULE', () => {
  test.each([
    ['FREQ=WEEKLY;INTERVAL=2;COUNT=3', ['03-01', '03-15', '03-29']],
    ['FREQ=WEEKLY;UNTIL=20270308T090000', ['03-01', '03-08']],
    ['FREQ=WEEKLY;UNTIL=20270308T085959', ['03-01']],
    ['FREQ=WEEKLY;UNTIL=20270308T080000Z', ['03-01', '03-08']],
    ['FREQ=WEEKLY;UNTIL=20270308', ['03-01', '03-08']],
    ['FREQ=WEEKLY;UNTIL=20270201', []],
    ['FREQ=WEEKLY;BYDAY=FR,WE;COUNT=3', ['03-03', '03-05', '03-10']],
    ['FREQ=WEEKLY; BYDAY=MO\\, TU;BYMONTH=;COUNT=2;', ['03-01', '03-02']],
    ['FREQ=DAILY;BYDAY=SA,SU;COUNT=3', ['03-06', '03-07', '03-13']],
    ['FREQ=DAILY;BYMONTHDAY=-1;COUNT=2', ['03-31', '04-30']],
    ['FREQ=HOURLY;INTERVAL=48;COUNT=2', ['03-01', '03-03']],
    ['FREQ=MONTHLY;BYDAY=1MO;BYMONTH=3,5', ['03-01', '05-03']],
    ['FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=1;COUNT=3', ['03-01', '04-01', '05-03']],
    ['FREQ=MONTHLY;INTERVAL=6;BYDAY=TU;BYSETPOS=2', ['03-09', '09-14']],
    ['FREQ=YEARLY', ['03-01']],
  ])('%s gives %j', (rule, expectedDays) => {
    expect(listDays(buildEvent(...MONDAY, `RRULE:${rule}`))).toEqual(expectedDays);
  });

  test('weekly rules agree with a day-by-day reference', () => {
    const dayNames = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];
    const ruleArbitrary = fc.record({
      firstDate: fc.integer({ min: -100, max: 300 }).map((offset) => addDays(RANGE.from, offset)),
      days: fc.shuffledSubarray(dayNames, { minLength: 1 }),
      interval: fc.integer({ min: 1, max: 4 }),
      count: fc.integer({ min: 1, max: 40 }),
      weekStartIndex: fc.constantFrom(0, 6),
    });
    fc.assert(
      fc.property(ruleArbitrary, ({ firstDate, days, interval, count, weekStartIndex }) => {
        const weekStart =
          toEpochDay(firstDate) - ((getWeekday(firstDate) + 6 - weekStartIndex) % 7);
        const expectedDays = listDates({ from: firstDate, to: RANGE.to })
          .filter((date) => days.includes(dayNames[getWeekday(date) - 1]))
          .filter((date) => Math.floor((toEpochDay(date) - weekStart) / 7) % interval === 0)
          .slice(0, count)
          .filter((date) => date >= RANGE.from)
          .map((date) => date.slice(5));
        const event = buildEvent(
          `DTSTART:${firstDate.replaceAll('-', '')}T090000`,
          'DURATION:PT1H',
          `RRULE:FREQ=WEEKLY;BYDAY=${days};INTERVAL=${interval};COUNT=${count};WKST=${dayNames[weekStartIndex]}`,
        );
        expect(listDays(event)).toEqual(expectedDays);
      }),
      { numRuns: 300 },
    );
  });

  test('a rule without an end stops at the end of the range', () => {
    expect(listDays(buildEvent(...MONDAY, 'RRULE:FREQ=WEEKLY')).at(-1)).toBe('12-27');
  });

  test.each([
    ['FREQ=SECONDLY', 'too_many_classes'],
    ['FREQ=MINUTELY;BYMONTH=12', 'too_many_classes'],
    ['FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30', 'feed_malformed'],
    ['FREQ=DAILY;INTERVAL=7;BYDAY=TU', 'feed_malformed'],
    ['FREQ=MONTHLY;BYMONTH=4;BYMONTHDAY=31', 'feed_malformed'],
    ['FREQ=MONTHLY;BYDAY=MO;BYSETPOS=9', 'feed_malformed'],
    ['FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30', 'feed_malformed'],
    ['FREQ=WEEKLY;INTERVAL=999999999999', 'feed_malformed'],
    ['FREQ=WEEKLY;BYWEEKNO=10', 'feed_malformed'],
    ['FREQ=WEEKLY;UNTIL=EASTER', 'feed_malformed'],
    ['FREQ=FORTNIGHTLY', 'feed_malformed'],
    ['COUNT=3', 'feed_malformed'],
  ])('%s is refused as %s', (rule, cause) => {
    expectRefusal(buildCalendar(buildEvent(...MONDAY, `RRULE:${rule}`)), cause);
  });

  test('a rule that lists every second is refused', () => {
    const rule = `RRULE:FREQ=HOURLY;BYMINUTE=${ZERO_TO_59};BYSECOND=${ZERO_TO_59}`;
    expectRefusal(buildCalendar(buildEvent(...MONDAY, rule)), 'too_many_classes');
  });
});

describe('exclusions', () => {
  test.each([
    'EXDATE:20270308T090000',
    'EXDATE:20270308T080000Z',
    'EXDATE;TZID=Europe/London:20270308T080000',
    'EXDATE;VALUE=DATE:20270308',
    'EXDATE:20270302T090000,20270303T090000,20270308T090000',
    'EXDATE:20270308T090000\\,20270309T090000',
    'EXRULE:FREQ=MONTHLY;BYMONTHDAY=8',
  ])('%s removes the second week', (line) => {
    expect(listDays(buildEvent(...MONDAY, THREE_WEEKS, line))).toEqual(['03-01', '03-15']);
  });
});

describe('RDATE', () => {
  test.each([
    ['RDATE:20270304T140000', '03-04 14:00–15:00'],
    ['RDATE;VALUE=DATE:20270304', '03-04 09:00–10:00'],
    ['RDATE;VALUE=PERIOD:20270304T140000/PT3H', '03-04 14:00–17:00'],
    ['RDATE:20270301T090000,20270304T090000', '03-04 09:00–10:00'],
  ])('%s adds %s', (line, expectedTime) => {
    expect(listTimes(buildEvent(...MONDAY, line))).toEqual(['03-01 09:00–10:00', expectedTime]);
  });
});
