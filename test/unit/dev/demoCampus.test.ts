import { chooseStartTime } from '../../../dev/demo/startTime';
import { applyRoomChange, buildDemoTimetable } from '../../../dev/demo/timetables';
import { parseCampusTime } from '../../../dev/parseCampusTime';
import { getWeekday, listDates } from '../../../src/domain/calendar';

describe('parseCampusTime', () => {
  test.each([
    ['2027-01-12 09:30', '2027-01-12T09:30:00Z'],
    ['2027-07-06T9:30:15', '2027-07-06T08:30:15Z'],
  ])('reads %s in the campus time zone', (text, expected) => {
    expect(parseCampusTime(text)).toBe(Date.parse(expected));
  });

  test.each(['09:30', '2027-02-30 09:30', '2027-01-12 24:00'])('rejects %s', (text) => {
    expect(() => parseCampusTime(text)).toThrow('YYYY-MM-DD HH:mm');
  });
});

describe('chooseStartTime', () => {
  test.each([
    ['during teaching hours', '2027-01-12 14:05', '2027-01-12 14:05'],
    ['early on a weekday', '2027-01-12 06:00', '2027-01-12 10:20'],
    ['on a weekday evening', '2027-01-12 17:00', '2027-01-13 10:20'],
    ['on a Friday evening', '2027-01-15 21:00', '2027-01-18 10:20'],
    ['on a Saturday', '2027-01-16 11:00', '2027-01-18 10:20'],
  ])('%s, at %s, returns %s', (_description, now, expected) => {
    expect(chooseStartTime(parseCampusTime(now), 'Europe/London')).toBe(parseCampusTime(expected));
  });
});

describe.each(listDates({ from: '2027-01-11', to: '2027-01-17' }))(
  'a demo seeded on %s',
  (today) => {
    const timetable = buildDemoTimetable('amara', today);

    test('has classes from Monday to Friday', () => {
      expect(new Set(timetable.map(({ date }) => getWeekday(date)))).toEqual(
        new Set([1, 2, 3, 4, 5]),
      );
    });

    test('moves one upcoming class to another room', () => {
      const changedTimetable = applyRoomChange(timetable, today);
      const original = changedTimetable.find(({ excludedDates }) => excludedDates);
      expect(changedTimetable.filter(({ date }) => date > today)).toMatchObject([
        { date: original.excludedDates[0], room: expect.not.stringContaining(original.room) },
      ]);
    });
  },
);
