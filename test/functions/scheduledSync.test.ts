import { waitUntil } from 'async-wait-until';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { TaskQueue } from 'firebase-admin/functions';
import * as logger from 'firebase-functions/logger';
import { createFunctions } from '../../functions/src/createFunctions';
import {
  forEachVerifiedStudent,
  runScheduledSync,
  STUDENT_PAGE_SIZE,
} from '../../functions/src/timetable/scheduledSync';
import { readAllDocuments } from './support/documents';
import {
  deployedServer,
  START_TIME,
  startInProcessServer,
  type InProcessServer,
} from './support/servers';
import { createVerifiedCaller, type TestCaller } from './support/callers';
import { LECTURE, syncAfterDelay } from './support/timetables';

jest.mock('firebase-functions/logger');

let server: InProcessServer;
let student: TestCaller;

const runTask = () => runScheduledSync(server.context, student.uid);

beforeEach(async () => {
  server = await startInProcessServer();
  student = await createVerifiedCaller(server, { classes: [LECTURE] });
});
afterEach(async () => {
  jest.restoreAllMocks();
  await server.close();
});

test('a round syncs a student through the task queue', async () => {
  const deployedStudent = await createVerifiedCaller(deployedServer);
  const { enqueue } = TaskQueue.prototype;
  // The database is shared, so the tasks of other tests' students are dropped.
  jest.spyOn(TaskQueue.prototype, 'enqueue').mockImplementation(async function (
    this: TaskQueue,
    task,
  ) {
    if (task.uid === deployedStudent.uid) await enqueue.call(this, task);
  });

  await createFunctions(server.context).enqueueSyncs.run({ scheduleTime: '' });

  const readOutcome = async () => (await deployedStudent.readProfile()).lastSyncOutcome;
  await waitUntil(async () => (await readOutcome()) !== null, { timeout: 45_000 });
  expect(await readOutcome()).toMatchObject({ result: 'ok' });
});

describe('paging', () => {
  let verifiedUids: string[];

  beforeEach(async () => {
    const { firestore, profiles } = server.database;
    const profile = await student.readProfile();
    const uids = Array.from({ length: 2 * STUDENT_PAGE_SIZE }, (_, index) => `student${index}`);
    const batch = firestore.batch();
    for (const id of uids) batch.set(profiles.doc(id), { ...profile, id });
    batch.set(profiles.doc('rejected'), { ...profile, id: 'rejected', idStatus: 'rejected' });
    await batch.commit();
    verifiedUids = [student.uid, ...uids].sort();
  });

  test('visits every verified student once, and nobody else', async () => {
    const visit = jest.fn().mockResolvedValue(undefined);
    await forEachVerifiedStudent(server.database, visit);
    expect(visit.mock.calls.flat()).toEqual(verifiedUids);
  });

  test("reports one student's failure after visiting all the others", async () => {
    const visit = jest.fn().mockResolvedValue(undefined).mockRejectedValueOnce(new Error('quota'));
    await expect(forEachVerifiedStudent(server.database, visit)).rejects.toThrow('Failed for 1');
    expect(visit.mock.calls.flat()).toEqual(verifiedUids);
  });

  test("logs the cause of a student's failure", async () => {
    const error = new Error('PERMISSION_DENIED');
    const visit = jest.fn().mockResolvedValue(undefined).mockRejectedValueOnce(error);
    await expect(forEachVerifiedStudent(server.database, visit)).rejects.toThrow();
    expect(logger.error).toHaveBeenCalledWith(`Failed for student ${verifiedUids[0]}`, error);
  });
});

test('jitter in delivery times skips no round', async () => {
  const delaysInMinutes = [25, 0, 12, 11, 29, 1];
  for (const [round, delay] of delaysInMinutes.entries()) {
    server.clock.now = START_TIME + round * 6 * millisecondsInHour + delay * millisecondsInMinute;
    await runTask();
  }
  expect(await student.readSyncLogs()).toHaveLength(delaysInMinutes.length);
});

test('a task that is delivered twice syncs once', async () => {
  await runTask();
  await runTask();
  expect(await student.readSyncLogs()).toHaveLength(1);
});

test('a task for a deleted account writes nothing', async () => {
  await student.call('requestDeletion', null);
  const documents = await readAllDocuments(server);
  await runTask();
  expect(await readAllDocuments(server)).toEqual(documents);
});

test.each([
  ['the feed is unchanged', () => Promise.resolve()],
  ['a recent manual sync makes it skip the portal', () => syncAfterDelay(server, student)],
  [
    'the portal is down',
    () => server.portal.setFault(student.studentId, { type: 'status', status: 503 }),
  ],
])('a task rolls the outlook forward when %s', async (_, prepare) => {
  await runTask();
  server.clock.now += 20 * millisecondsInDay;
  await prepare();

  await runTask();

  const lectureTimes = [{ start: 540, end: 600 }];
  expect((await student.readPresence()).outlook).toEqual({
    from: '2027-02-20',
    to: '2027-03-07',
    days: { '2027-02-22': lectureTimes, '2027-03-01': lectureTimes },
  });
});

test('a task that fails unexpectedly still rolls the outlook forward', async () => {
  await runTask();
  server.clock.now += 20 * millisecondsInDay;
  jest.spyOn(server.context.portal, 'fetchClasses').mockRejectedValue(new Error('empty secret'));

  await expect(runTask()).rejects.toThrow('empty secret');

  expect((await student.readPresence()).outlook).toMatchObject({ from: '2027-02-20' });
});
