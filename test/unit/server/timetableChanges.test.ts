import fc from 'fast-check';
import { foldSessions } from '../../../functions/src/timetable/foldSessions';
import {
  accumulateChanges,
  MAX_TIMETABLE_CHANGES,
  prunePastChanges,
} from '../../../functions/src/timetable/timetableChanges';
import { addDays } from '../../../src/domain/calendar';
import type { Closure } from '../../../src/types/campus';
import type { DatedClass, TimetableChange } from '../../../src/types/timetable';

/** A Wednesday at noon. */
const NOW = { date: '2027-02-03', minute: 720 };

function createClass(dayOffset: number, overrides: Partial<DatedClass> = {}): DatedClass {
  return {
    date: addDays(NOW.date, dayOffset),
    start: 540,
    end: 600,
    courseCode: 'CS101',
    title: 'Algorithms',
    kind: 'lecture',
    room: 'A1',
    lecturer: null,
    ...overrides,
  };
}

/** Syncs each version in turn. The change to `versions[n]` has `detectedAt: n`. */
function syncVersions(versions: DatedClass[][], closuresByVersion: Closure[][] = []) {
  const timetables = versions.map((classes, index) => ({
    sessions: foldSessions(classes),
    closures: closuresByVersion[index] ?? [],
  }));
  let changes: TimetableChange[] = [];
  for (let index = 1; index < timetables.length; index++) {
    const [before, after] = [timetables[index - 1], timetables[index]];
    changes = accumulateChanges(changes, { before, after, detectedAt: index, campusTime: NOW });
  }
  return changes;
}

function listChangeTypes(versions: DatedClass[][]) {
  return syncVersions(versions).map(({ type }) => type);
}

const lecture = createClass(1);
const lectureInB2 = { ...lecture, room: 'B2' };
const lectureAt11 = { ...lecture, start: 660, end: 720 };

describe('one sync', () => {
  test('reports a room change with both rooms', () => {
    expect(syncVersions([[lecture], [lectureInB2]])).toEqual([
      { type: 'room', detectedAt: 1, current: lectureInB2, previous: lecture },
    ]);
  });

  test.each([
    ['day', lectureAt11],
    ['week', createClass(2)],
  ])('reports a move within the %s as a time change', (_, moved) => {
    expect(syncVersions([[lecture], [moved]])).toEqual([
      { type: 'time', detectedAt: 1, current: moved, previous: lecture },
    ]);
  });

  test('reports both the time and the room when both change', () => {
    expect(listChangeTypes([[lecture], [{ ...lectureAt11, room: 'B2' }]])).toEqual([
      'time',
      'room',
    ]);
  });

  test('reports an added class', () => {
    expect(syncVersions([[], [lecture]])).toEqual([
      { type: 'added', detectedAt: 1, current: lecture, previous: null },
    ]);
  });

  test('reports only the cancelled week of a weekly class', () => {
    const weeks = [createClass(1), createClass(8), createClass(15)];
    expect(syncVersions([weeks, [weeks[0], weeks[2]]])).toEqual([
      { type: 'cancelled', detectedAt: 1, current: weeks[1], previous: null },
    ]);
  });

  test('identifies which of two parallel classes was cancelled', () => {
    expect(syncVersions([[lecture, lectureInB2], [lectureInB2]])).toMatchObject([
      { type: 'cancelled', current: lecture },
    ]);
  });

  test('reports day 14 and not day 15', () => {
    expect(syncVersions([[], [createClass(14), createClass(15)]])).toMatchObject([
      { current: createClass(14) },
    ]);
  });

  test('reports a move from day 14 to day 16 as a time change', () => {
    expect(listChangeTypes([[createClass(14)], [createClass(16)]])).toEqual(['time']);
  });

  test.each([
    ['a dropped past week', [createClass(-6), lecture], [lecture]],
    ['a dropped class from this morning', [createClass(0), lecture], [lecture]],
    ['a new title', [lecture], [{ ...lecture, title: 'Algorithms I' }]],
    ['a new lecturer', [lecture], [{ ...lecture, lecturer: 'Dr Rao' }]],
  ])('ignores %s', (_, before, after) => {
    expect(syncVersions([before, after])).toEqual([]);
  });

  const closures = [{ name: 'Reading week', from: lecture.date, to: lecture.date }];

  test('ignores a class that a new closure removes', () => {
    expect(syncVersions([[lecture], []], [[], closures])).toEqual([]);
  });

  test('reports an exam cancelled during an existing closure', () => {
    expect(syncVersions([[lecture], []], [closures, closures])).toMatchObject([
      { type: 'cancelled' },
    ]);
  });
});

describe('successive syncs', () => {
  test('keep earlier changes with their detection times', () => {
    const lab = createClass(2, { kind: 'lab' });
    expect(syncVersions([[lecture], [lectureInB2], [lectureInB2, lab]])).toMatchObject([
      { type: 'room', detectedAt: 1 },
      { type: 'added', detectedAt: 2 },
    ]);
  });

  test.each([
    ['room', [lecture], [lectureInB2]],
    ['time', [lecture], [lectureAt11]],
    ['added', [lecture], []],
    ['cancelled', [], [lecture]],
  ])('replace an undone change with one "%s" change', (type, original, changed) => {
    expect(syncVersions([original, changed, original])).toMatchObject([
      { type, detectedAt: 2, current: lecture },
    ]);
  });

  test('keep a time change, with the new room, when the room changes later', () => {
    const latest = { ...lectureAt11, room: 'B2' };
    expect(syncVersions([[lecture], [lectureAt11], [latest]])).toContainEqual({
      type: 'time',
      detectedAt: 1,
      current: latest,
      previous: lecture,
    });
  });

  test('drop the room change of a class that is then cancelled', () => {
    expect(listChangeTypes([[lecture], [lectureInB2], []])).toEqual(['cancelled']);
  });

  test('keep the newest change when the list is full', () => {
    const classes = Array.from({ length: 80 }, (_, index) =>
      createClass(1, { courseCode: `C${index}` }),
    );
    const changes = syncVersions([[], classes, [...classes, createClass(9)]]);
    expect(changes).toHaveLength(MAX_TIMETABLE_CHANGES);
    expect(changes.at(-1)).toMatchObject({ detectedAt: 2 });
  });

  const classArbitrary = fc
    .record({
      dayOffset: fc.integer({ min: 1, max: 6 }),
      start: fc.constantFrom(540, 660),
      courseCode: fc.constantFrom('CS101', 'MA201'),
      room: fc.constantFrom('A1', 'B2'),
    })
    .map(({ dayOffset, ...fields }) =>
      createClass(dayOffset, { ...fields, end: fields.start + 60 }),
    );
  const getSlotKey = ({ courseCode, date, start }: DatedClass) => `${courseCode} ${date} ${start}`;
  const versionArbitrary = fc.uniqueArray(classArbitrary, { selector: getSlotKey, maxLength: 8 });

  test('leave only changes that are true of the latest timetable', () => {
    const versionsArbitrary = fc.array(versionArbitrary, { minLength: 2, maxLength: 6 });
    fc.assert(
      fc.property(versionsArbitrary, (versions) => {
        const latest = versions[versions.length - 1];
        for (const { type, current } of syncVersions(versions)) {
          if (type === 'cancelled')
            expect(latest.map(getSlotKey)).not.toContain(getSlotKey(current));
          else expect(latest).toContainEqual(current);
        }
      }),
      { numRuns: 500 },
    );
  });
});

test('a change is pruned at the minute its class ends', () => {
  const changes = syncVersions([[], [lecture]]);
  expect(prunePastChanges(changes, { date: lecture.date, minute: 599 })).toEqual(changes);
  expect(prunePastChanges(changes, { date: lecture.date, minute: 600 })).toEqual([]);
});
