import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { Timestamp } from 'firebase-admin/firestore';
import { buildFeed } from '../../dev/portal/buildFeed';
import { runScheduledSync } from '../../functions/src/timetable/scheduledSync';
import { addDays } from '../../src/domain/calendar';
import { listOccurrencesOn } from '../../src/domain/occurrences';
import { countOperations } from './support/countOperations';
import { getResultCode } from './support/results';
import {
  START_DATE,
  START_TIME,
  startInProcessServer,
  type InProcessServer,
} from './support/servers';
import { createVerifiedCaller, type TestCaller } from './support/callers';
import { EXAM, LECTURE, syncAfterDelay } from './support/timetables';

const FIRST_OUTCOME = { at: START_TIME, result: 'ok', count: 2, cause: null };

let server: InProcessServer;
let student: TestCaller;

const syncAutomatically = () => student.call('syncTimetable', { trigger: 'automatic' });
const readChanges = async () => (await student.readProfile()).timetableChanges;

beforeEach(async () => {
  server = await startInProcessServer();
  student = await createVerifiedCaller(server, { classes: [LECTURE, EXAM] });
  await syncAutomatically();
});
afterEach(() => server.close());

describe('a first sync', () => {
  test('stores a weekly class as one session', async () => {
    expect(await student.readSessions()).toContainEqual({
      id: expect.any(String),
      ownerId: student.uid,
      externalId: expect.any(String),
      courseCode: 'CS101',
      title: 'Algorithms',
      kind: 'lecture',
      room: 'Turing Hall',
      lecturer: 'Dr Okafor',
      weekday: 1,
      start: 540,
      end: 600,
      validFrom: LECTURE.date,
      validTo: LECTURE.lastDate,
    });
  });

  test('publishes the outlook', async () => {
    const lectureTimes = [{ start: 540, end: 600 }];
    expect((await student.readPresence()).outlook).toEqual({
      from: '2027-01-31',
      to: '2027-02-15',
      days: {
        '2027-02-01': lectureTimes,
        '2027-02-03': [{ start: 840, end: 960 }],
        '2027-02-08': lectureTimes,
        '2027-02-15': lectureTimes,
      },
    });
  });

  test('records its outcome in the profile, with no changes', async () => {
    expect(await student.readProfile()).toMatchObject({
      lastSyncAt: START_TIME,
      lastSyncOutcome: FIRST_OUTCOME,
      timetableVersion: expect.any(String),
      timetableChanges: [],
    });
  });

  test('writes a SyncLog that expires after 14 days', async () => {
    const expiresAt = Timestamp.fromMillis(START_TIME + 14 * millisecondsInDay);
    expect(await student.readSyncLogs()).toEqual([
      { ...FIRST_OUTCOME, profileId: student.uid, message: null, expiresAt },
    ]);
  });
});

describe('frequency', () => {
  test('a manual sync is allowed once a minute', async () => {
    await syncAfterDelay(server, student, 0);
    expect(await getResultCode(syncAfterDelay(server, student, 59_999))).toBe('sync_too_soon');
    expect(await getResultCode(syncAfterDelay(server, student, 1))).toBe('ok');
  });

  test('an automatic sync that is not due returns the last outcome', async () => {
    server.clock.now += 5 * millisecondsInHour;
    expect(await syncAutomatically()).toEqual(FIRST_OUTCOME);
  });

  test('an automatic sync runs after 6 hours', async () => {
    server.clock.now += 6 * millisecondsInHour;
    expect(await syncAutomatically()).toMatchObject({ at: server.clock.now });
  });
});

describe('an unchanged timetable', () => {
  test.each([
    ['manual', () => syncAfterDelay(server, student)],
    ['automatic', syncAutomatically],
    ['scheduled', () => runScheduledSync(server.context, student.uid)],
  ])("costs the next day's %s sync 3 writes and no query", async (_, sync) => {
    server.clock.now += millisecondsInDay;
    expect(await countOperations(sync)).toMatchObject({ writeCount: 3, queryCount: 0 });
  });

  test('keeps its version when the feed is reordered and has new UIDs', async () => {
    const { timetableVersion } = await student.readProfile();
    const feed = buildFeed([EXAM, LECTURE]).replaceAll('UID:', 'UID:new-');
    await server.portal.setFeed(student.studentId, feed);
    await syncAfterDelay(server, student);
    const expected = { timetableVersion, lastSyncAt: server.clock.now, timetableChanges: [] };
    expect(await student.readProfile()).toMatchObject(expected);
  });
});

describe('a changed timetable', () => {
  test('replaces a changed session in place and deletes a missing one', async () => {
    const lecture = (await student.readSessions()).find(({ title }) => title === LECTURE.title);
    await student.setClasses([{ ...LECTURE, room: 'B2' }]);
    await syncAfterDelay(server, student);
    expect(await student.readSessions()).toEqual([{ ...lecture, room: 'B2' }]);
  });

  test('rewrites only the session that changed', async () => {
    await student.setClasses([LECTURE, { ...EXAM, room: 'B2' }]);
    const { writeCount } = await countOperations(() => syncAfterDelay(server, student));
    // The rate limit, profile, SyncLog and presence documents, and one session.
    expect(writeCount).toBe(5);
  });

  test('removes a cancelled class from the outlook', async () => {
    await student.setClasses([LECTURE]);
    await syncAfterDelay(server, student);
    expect((await student.readPresence()).outlook?.days).not.toHaveProperty(EXAM.date);
  });

  test('accumulates changes across syncs', async () => {
    const movedExam = { ...EXAM, room: 'B2' };
    await student.setClasses([LECTURE, movedExam]);
    const first = await syncAfterDelay(server, student);
    await student.setClasses([{ ...LECTURE, excludedDates: ['2027-02-08'] }, movedExam]);
    const second = await syncAfterDelay(server, student);
    await syncAfterDelay(server, student);

    expect(await readChanges()).toMatchObject([
      {
        type: 'room',
        detectedAt: first.at,
        previous: { room: EXAM.room },
        current: { room: 'B2' },
      },
      { type: 'cancelled', detectedAt: second.at, current: { date: '2027-02-08' } },
    ]);
  });

  test('loses a change once its class is past', async () => {
    await student.setClasses([LECTURE, { ...EXAM, room: 'B2' }]);
    await syncAfterDelay(server, student);
    await syncAfterDelay(server, student, 3 * millisecondsInDay);
    expect(await readChanges()).toEqual([]);
  });

  test('reports nothing when the feed drops past weeks', async () => {
    await student.setClasses([{ ...LECTURE, date: addDays(START_DATE, 14) }]);
    await syncAfterDelay(server, student, 10 * millisecondsInDay);
    expect(await readChanges()).toEqual([]);
  });

  test('reports nothing when the sync window moves to the next month', async () => {
    const longLecture = { ...LECTURE, date: '2026-01-05', lastDate: '2029-01-01' };
    student = await createVerifiedCaller(server, { classes: [longLecture] });
    await syncAutomatically();
    await syncAfterDelay(server, student, 30 * millisecondsInDay);
    expect(await student.readSessions()).toMatchObject([{ validFrom: '2027-01-04' }]);
    expect(await readChanges()).toEqual([]);
  });
});

describe('a new closure', () => {
  const closures = [{ name: 'Reading week', from: START_DATE, to: addDays(START_DATE, 6) }];

  beforeEach(async () => {
    server.updateCampus({ closures });
    await syncAfterDelay(server, student);
  });

  test('removes a recurring class from the sessions and the outlook', async () => {
    expect(listOccurrencesOn(await student.readSessions(), START_DATE)).toEqual([]);
    expect((await student.readPresence()).outlook?.days).not.toHaveProperty(START_DATE);
  });

  test('keeps a singly dated exam', async () => {
    expect(listOccurrencesOn(await student.readSessions(), EXAM.date)).toHaveLength(1);
  });

  test('is recorded in the profile, and not as a change', async () => {
    expect(await student.readProfile()).toMatchObject({ closures, timetableChanges: [] });
  });
});
