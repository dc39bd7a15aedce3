import * as fc from 'fast-check';
import { getWeekRange, isCampusDate } from '../../../src/domain/calendar';
import { toCampusTime, toInstant } from '../../../src/domain/campusTime';

test.each([
  ['a winter time', 'Europe/London', '2027-01-12', 540, '2027-01-12T09:00Z'],
  ['a summer time', 'Europe/London', '2027-06-15', 540, '2027-06-15T08:00Z'],
  ['the end of a day', 'Asia/Kolkata', '2027-01-12', 1440, '2027-01-12T18:30Z'],
  ['a skipped time', 'Europe/London', '2027-03-28', 90, '2027-03-28T01:30Z'],
  ['a repeated time', 'Europe/London', '2027-10-31', 90, '2027-10-31T00:30Z'],
  ['a time after a half-hour shift', 'Australia/Lord_Howe', '2027-10-03', 540, '2027-10-02T22:00Z'],
])('toInstant converts %s in %s', (_, timezone, date, minute, expected) => {
  expect(toInstant(date, minute, timezone)).toBe(Date.parse(expected));
});

test('a campus time survives conversion to an instant and back', () => {
  const timezones = fc.constantFrom('America/Santiago', 'Asia/Kathmandu', 'Pacific/Auckland');
  const instants = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2029, 0) });
  const property = fc.property(timezones, instants, (timezone, instant) => {
    const time = toCampusTime(instant, timezone);
    expect(toCampusTime(toInstant(time.date, time.minute, timezone), timezone)).toEqual(time);
  });
  fc.assert(property, { numRuns: 2000 });
});

test('a Sunday belongs to the week that started six days earlier', () => {
  expect(getWeekRange('2027-01-03')).toEqual({ from: '2026-12-28', to: '2027-01-03' });
});

test.each(['2027-02-30', '2027-1-5', '12/01/2027', '2027', ''])(
  '"%s" is not a campus date',
  (text) => {
    expect(isCampusDate(text)).toBe(false);
  },
);
