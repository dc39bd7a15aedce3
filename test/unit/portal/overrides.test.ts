import { buildEvent, listDays, listTimes, MONDAY, readEvents } from './feedFixtures';

const MASTER = buildEvent(
  'UID:a',
  'SUMMARY:Optics',
  'LOCATION:B12',
  ...MONDAY,
  'RRULE:FREQ=WEEKLY;COUNT=3',
);
const SECOND_WEEK = 'RECURRENCE-ID:20270308T080000Z';
const FROM_SECOND_WEEK = 'RECURRENCE-ID;RANGE=THISANDFUTURE:20270308T090000';
const TUESDAY = ['DTSTART:20270309T140000', 'DTEND:20270309T160000'];

describe('RECURRENCE-ID', () => {
  test('an override moves one occurrence, even when it precedes its master', () => {
    expect(listDays(buildEvent('UID:a', SECOND_WEEK, ...TUESDAY), MASTER)).toEqual([
      '03-01',
      '03-09',
      '03-15',
    ]);
  });

  test.each(['STATUS:CANCELLED', 'SUMMARY:Cancelled: Optics'])(
    'an override with %s removes one occurrence',
    (line) => {
      expect(listDays(MASTER, buildEvent('UID:a', SECOND_WEEK, line))).toEqual(['03-01', '03-15']);
    },
  );

  test('an override does not affect another UID', () => {
    const override = buildEvent('UID:b', SECOND_WEEK, 'STATUS:CANCELLED');
    expect(listDays(MASTER, override)).toEqual(['03-01', '03-08', '03-15']);
  });

  test('an override without a master is a class', () => {
    expect(listDays(buildEvent('UID:a', SECOND_WEEK, ...TUESDAY))).toEqual(['03-09']);
  });

  test('a partial override inherits the other properties of its master', () => {
    const { classes } = readEvents(MASTER, buildEvent('UID:a', SECOND_WEEK, 'LOCATION:C3'));
    expect(classes.find(({ date }) => date === '2027-03-08')).toMatchObject({
      title: 'Optics',
      room: 'C3',
      start: 540,
      end: 600,
    });
  });

  test('THISANDFUTURE moves every later occurrence', () => {
    expect(listTimes(MASTER, buildEvent('UID:a', FROM_SECOND_WEEK, ...TUESDAY))).toEqual([
      '03-01 09:00–10:00',
      '03-09 14:00–16:00',
      '03-16 14:00–16:00',
    ]);
  });

  test('a cancelled THISANDFUTURE ends the series', () => {
    const override = buildEvent('UID:a', FROM_SECOND_WEEK, 'STATUS:CANCELLED');
    expect(listDays(MASTER, override)).toEqual(['03-01']);
  });
});

describe('SEQUENCE', () => {
  test('the highest revision of an entry wins', () => {
    expect(listDays(buildEvent('UID:a', 'SEQUENCE:2', ...TUESDAY), MASTER)).toEqual(['03-09']);
  });

  test('the highest revision of an override wins', () => {
    const moved = buildEvent('UID:a', 'SEQUENCE:10', SECOND_WEEK, ...TUESDAY);
    const cancelled = buildEvent('UID:a', 'SEQUENCE:9', SECOND_WEEK, 'STATUS:CANCELLED');
    expect(listDays(MASTER, moved, cancelled)).toEqual(['03-01', '03-09', '03-15']);
  });

  test('entries with the same UID and revision all stay', () => {
    const events = [buildEvent('UID:a', ...MONDAY), buildEvent('UID:a', ...TUESDAY)];
    expect(listDays(...events)).toEqual(['03-01', '03-09']);
  });

  test('entries without a UID do not supersede each other', () => {
    const events = [buildEvent(...MONDAY), buildEvent('SEQUENCE:1', ...TUESDAY)];
    expect(listDays(...events)).toEqual(['03-01', '03-09']);
  });
});
