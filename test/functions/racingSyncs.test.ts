import { millisecondsInHour } from 'date-fns/constants';
import { runScheduledSync } from '../../functions/src/timetable/scheduledSync';
import { countOperations } from './support/countOperations';
import { START_DATE, startInProcessServer, type InProcessServer } from './support/servers';
import { createVerifiedCaller, type TestCaller } from './support/callers';
import { EXAM, interleaveWithNextFetch, LECTURE, syncAfterDelay } from './support/timetables';

let server: InProcessServer;
let student: TestCaller;

const readRooms = async () => (await student.readSessions()).map(({ room }) => room).sort();

beforeEach(async () => {
  server = await startInProcessServer();
  student = await createVerifiedCaller(server, { classes: [LECTURE, EXAM] });
  await syncAfterDelay(server, student);
  server.clock.now += 6 * millisecondsInHour;
});
afterEach(() => server.close());

test('an older fetch does not overwrite a newer one', async () => {
  await student.setClasses([{ ...LECTURE, room: 'Older' }]);
  interleaveWithNextFetch(server, async () => {
    await student.setClasses([{ ...EXAM, room: 'Newer' }]);
    await syncAfterDelay(server, student);
  });
  await runScheduledSync(server.context, student.uid);
  expect(await readRooms()).toEqual(['Newer']);
});

test('an older failure does not overwrite a newer success', async () => {
  await server.portal.setFault(student.studentId, { type: 'status', status: 500 });
  interleaveWithNextFetch(server, async () => {
    await server.portal.setFault(student.studentId, null);
    await syncAfterDelay(server, student);
  });
  await runScheduledSync(server.context, student.uid);
  expect((await student.readProfile()).lastSyncOutcome).toMatchObject({ result: 'ok' });
});

test('simultaneous manual and scheduled commits leave one whole timetable', async () => {
  const { portal } = server.context;
  const range = { from: START_DATE, to: EXAM.date };
  const classes = await portal.fetchClasses({ ...student, feedLink: null }, range);
  const buildVariant = (room: string) =>
    classes.map((datedClass) => ({ ...datedClass, room, title: `Course in ${room}` }));
  jest
    .spyOn(portal, 'fetchClasses')
    .mockResolvedValueOnce(buildVariant('A'))
    .mockResolvedValueOnce(buildVariant('B'));

  await Promise.all([
    syncAfterDelay(server, student),
    runScheduledSync(server.context, student.uid),
  ]);

  expect([
    ['A', 'A'],
    ['B', 'B'],
  ]).toContainEqual(await readRooms());
});

test("different students' simultaneous syncs do not conflict", async () => {
  const students = await Promise.all(
    Array.from({ length: 10 }, () => createVerifiedCaller(server, { classes: [LECTURE] })),
  );
  const { writeCount } = await countOperations(() =>
    Promise.all(students.map(({ uid }) => runScheduledSync(server.context, uid))),
  );
  // Each sync makes 4 writes, and a transaction that conflicts repeats its own.
  expect(writeCount).toBe(40);
});
