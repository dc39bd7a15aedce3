import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { buildFeed } from '../../dev/portal/buildFeed';
import type { PortalFault } from '../../dev/portal/portalProtocol';
import type { SyncFailureCause } from '../../src/types/sync';
import { containsAny } from './support/documents';
import { deployedServer, startInProcessServer, type InProcessServer } from './support/servers';
import { createVerifiedCaller, type TestCaller } from './support/callers';
import { EXAM, LECTURE, syncAfterDelay } from './support/timetables';

let server: InProcessServer;
let student: TestCaller;

beforeEach(async () => {
  server = await startInProcessServer();
  student = await createVerifiedCaller(server, { classes: [LECTURE, EXAM] });
  await syncAfterDelay(server, student);
});
afterEach(() => server.close());

async function readTimetableState() {
  const { lastSyncOutcome, ...profile } = await student.readProfile();
  return {
    profile,
    sessions: await student.readSessions(),
    presence: await student.readPresence(),
  };
}

async function expectFailedSync(cause: SyncFailureCause, delayMs?: number) {
  const stateBefore = await readTimetableState();
  const outcome = await syncAfterDelay(server, student, delayMs);

  expect(outcome).toEqual({ at: server.clock.now, result: 'failed', count: 2, cause });
  expect(await readTimetableState()).toEqual(stateBefore);
  expect((await student.readProfile()).lastSyncOutcome).toEqual(outcome);
  const log = (await student.readSyncLogs()).at(-1);
  expect(log).toMatchObject({ ...outcome, message: expect.any(String) });
  expect(containsAny(log, ['127.0.0.1', student.studentId])).toBe(false);
}

describe('the timetable survives, with the cause logged,', () => {
  test.each<[string, PortalFault, SyncFailureCause]>([
    ['a login page with status 200', { type: 'loginPage' }, 'feed_not_calendar'],
    ['an empty body', { type: 'emptyBody' }, 'feed_not_calendar'],
    ['a cut-off feed', { type: 'cutOff' }, 'feed_truncated'],
    ['status 401', { type: 'status', status: 401 }, 'access_denied'],
    ['status 404', { type: 'status', status: 404 }, 'feed_not_found'],
    ['status 429', { type: 'status', status: 429 }, 'portal_busy'],
    ['status 500', { type: 'status', status: 500 }, 'portal_error'],
    ['a hang', { type: 'hang' }, 'portal_timeout'],
    ['a redirect loop', { type: 'redirectLoop' }, 'redirect_refused'],
    ['an oversize body', { type: 'oversize' }, 'feed_too_large'],
    ['an oversize compressed body', { type: 'oversizeCompressed' }, 'feed_too_large'],
  ])('%s', async (_, fault, cause) => {
    await server.portal.setFault(student.studentId, fault);
    await expectFailedSync(cause);
  });

  test('a redirect to a valid feed on an unlisted host', async () => {
    const unlistedPortal = deployedServer.portal;
    await unlistedPortal.setFeed(student.studentId, buildFeed([EXAM]));
    const url = await unlistedPortal.issueFeedLink(student.studentId);
    await server.portal.setFault(student.studentId, { type: 'redirect', url });
    await expectFailedSync('redirect_refused');
  });

  test.each<[string, string, SyncFailureCause]>([
    ['repeats every second', 'FREQ=SECONDLY', 'too_many_classes'],
    ['can never match', 'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30', 'feed_malformed'],
  ])('a rule that %s', async (_, rule, cause) => {
    const feed = buildFeed([LECTURE]).replace(/RRULE:.*/, `RRULE:${rule}`);
    await server.portal.setFeed(student.studentId, feed);
    await expectFailedSync(cause);
  });
});

test('a failed first sync leaves the timetable unknown, not empty', async () => {
  const newStudent = await createVerifiedCaller(server);
  await server.portal.setFault(newStudent.studentId, { type: 'status', status: 500 });
  await syncAfterDelay(server, newStudent);
  const expected = { timetableVersion: null, lastSyncAt: null };
  expect(await newStudent.readProfile()).toMatchObject(expected);
  expect(await newStudent.readPresence()).toMatchObject({ outlook: null });
});

describe('an empty calendar', () => {
  const EMPTY_OUTCOME = { result: 'ok', count: 0 };

  beforeEach(() => student.setClasses([]));

  test('is refused for 24 hours while classes are ahead', async () => {
    await expectFailedSync('feed_empty');
    await expectFailedSync('feed_empty', millisecondsInDay - 1);
  });

  test('is accepted once it has stayed empty for 24 hours', async () => {
    await syncAfterDelay(server, student);
    await syncAfterDelay(server, student, 12 * millisecondsInHour);
    const outcome = await syncAfterDelay(server, student, 12 * millisecondsInHour);
    expect(outcome).toMatchObject(EMPTY_OUTCOME);
    expect(await student.readSessions()).toEqual([]);
  });

  test.each([
    ['a normal feed', buildFeed([LECTURE, EXAM])],
    ['an outage', null],
  ])('needs another 24 hours after %s in between', async (_, feed) => {
    await syncAfterDelay(server, student);
    await server.portal.setFeed(student.studentId, feed);
    await syncAfterDelay(server, student);
    await student.setClasses([]);
    await expectFailedSync('feed_empty', millisecondsInDay);
    await expectFailedSync('feed_empty', millisecondsInHour);
  });

  test('is accepted at once when every class is past', async () => {
    const outcome = await syncAfterDelay(server, student, 70 * millisecondsInDay);
    expect(outcome).toMatchObject(EMPTY_OUTCOME);
  });

  test('is accepted at once in a first sync', async () => {
    const newStudent = await createVerifiedCaller(server);
    expect(await syncAfterDelay(server, newStudent)).toMatchObject(EMPTY_OUTCOME);
  });
});
