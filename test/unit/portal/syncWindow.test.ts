import { getSyncWindow } from '../../../functions/src/timetable/syncWindow';

test.each([
  ['2027-01-01', '2026-11-01', '2028-01-31'],
  ['2027-01-31', '2026-11-01', '2028-01-31'],
  ['2027-02-28', '2026-12-01', '2028-02-29'],
  ['2027-12-31', '2027-10-01', '2028-12-31'],
])('on %s the window is %s to %s', (today, from, to) => {
  expect(getSyncWindow(today)).toEqual({ from, to });
});
