import fc from 'fast-check';
import { foldSessions } from '../../../functions/src/timetable/foldSessions';
import { addDays } from '../../../src/domain/calendar';
import { expandSessions } from '../../../src/domain/occurrences';
import type { DatedClass } from '../../../src/types/timetable';
import { RANGE } from './feedFixtures';

const OPTICS: DatedClass = {
  date: '2027-03-01',
  start: 540,
  end: 600,
  courseCode: 'PH210',
  title: 'Optics',
  kind: 'lecture',
  room: 'B12',
  lecturer: null,
};

// Few distinct values, so that runs, gaps and exact duplicates are all frequent.
const classArbitrary = fc
  .record({
    weekIndex: fc.nat(6),
    dayIndex: fc.constantFrom(0, 6),
    changes: fc.constantFrom(
      {},
      { room: 'C3' },
      { lecturer: 'Reyes' },
      { end: 660 },
      { kind: 'lab' },
      { courseCode: '' },
      { title: '../__Waves__' },
    ),
  })
  .map(({ weekIndex, dayIndex, changes }) => ({
    ...OPTICS,
    ...changes,
    date: addDays(OPTICS.date, weekIndex * 7 + dayIndex),
  }));
const timetableArbitrary = fc.array(classArbitrary, { maxLength: 80, size: 'max' });

function serializeClasses(classes: DatedClass[]) {
  return classes.map((datedClass) => JSON.stringify(datedClass, Object.keys(OPTICS))).sort();
}

function listIds(classes: DatedClass[]) {
  return foldSessions(classes).map(({ externalId }) => externalId);
}

test('folding and expanding gives the same classes', () => {
  fc.assert(
    fc.property(timetableArbitrary, (classes) => {
      const expanded = expandSessions(foldSessions(classes), RANGE);
      expect(serializeClasses(expanded)).toEqual(serializeClasses(classes));
    }),
  );
});

test('the order of the classes does not affect the Sessions', () => {
  fc.assert(
    fc.property(timetableArbitrary, (classes) => {
      expect(foldSessions(classes.toReversed())).toEqual(foldSessions(classes));
    }),
  );
});

test('no two Sessions share an externalId', () => {
  fc.assert(
    fc.property(timetableArbitrary, (classes) => {
      const ids = listIds(classes);
      expect(new Set(ids).size).toBe(ids.length);
    }),
  );
});

test('an externalId is safe in a Firestore document id, whatever the title', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (title) => {
      expect(listIds([{ ...OPTICS, title }])[0]).toMatch(/^[\da-f]{24}-\d+$/);
    }),
  );
});

test('a missing week splits a weekly class into two Sessions', () => {
  const classes = ['2027-03-01', '2027-03-08', '2027-03-22'].map((date) => ({ ...OPTICS, date }));
  expect(foldSessions(classes)).toMatchObject([
    { weekday: 1, validFrom: '2027-03-01', validTo: '2027-03-08' },
    { weekday: 1, validFrom: '2027-03-22', validTo: '2027-03-22' },
  ]);
});

test('a new room or lecturer keeps the externalId', () => {
  expect(listIds([{ ...OPTICS, room: 'C3', lecturer: 'Reyes' }])).toEqual(listIds([OPTICS]));
});
