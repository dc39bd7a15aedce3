import { getAuth } from 'firebase-admin/auth';
import { DocumentReference } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { sweepDeletions } from '../../functions/src/account/deletion';
import { hashStudentId } from '../../functions/src/account/studentIds';
import { containsAny, findPathsContaining, readAllDocuments } from './support/documents';
import { applyAction, createFriendship, readFriendCounts } from './support/friendships';
import { getResultCode } from './support/results';
import { startInProcessServer, type InProcessServer } from './support/servers';
import {
  createVerifiedCaller,
  createVerifiedCallers,
  signInCaller,
  type TestCaller,
} from './support/callers';
import { EXAM, interleaveWithNextFetch, LECTURE, syncAfterDelay } from './support/timetables';

jest.mock('firebase-functions/logger');

let server: InProcessServer;

beforeEach(async () => {
  server = await startInProcessServer();
});
afterEach(async () => {
  jest.restoreAllMocks();
  await server.close();
});

async function expectOnlyDeletionRecord({ uid, email, name, studentId }: TestCaller) {
  const paths = await findPathsContaining(server, [uid, email, name, studentId]);
  expect(paths).toEqual([`deletionRequests/${uid}`]);
  const record = (await server.database.deletionRequests.doc(uid).get()).data();
  expect(record).toEqual({ profileId: uid, requestedAt: server.clock.now, state: 'done' });
  await expect(getAuth().getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
}

function interruptNextCall<Target extends object>(target: Target, methodName: keyof Target) {
  const spy: jest.SpyInstance = jest.spyOn(target, methodName as never);
  spy.mockImplementationOnce(() => {
    throw new Error('interrupted');
  });
}

describe('an account that has used every feature', () => {
  let student: TestCaller;
  let friend: TestCaller;
  let blocker: TestCaller;

  beforeEach(async () => {
    const { pins, groups } = server.database;
    student = await createVerifiedCaller(server, { classes: [LECTURE] });
    [friend, blocker] = await createVerifiedCallers(server, 2);
    const [blocked, requester] = await createVerifiedCallers(server, 2);

    await syncAfterDelay(server, student);
    await student.setClasses([]);
    await syncAfterDelay(server, student);
    await student.registerDevice('phone');
    await createFriendship(friend, student);
    await requester.sendRequest(student);
    await student.sendRequest(blocker);
    await applyAction(blocker, 'block', student);
    await blocked.sendRequest(student);
    await applyAction(student, 'block', blocked);
    for (const [owner, { uid }] of [
      [student, friend],
      [friend, student],
    ]) {
      await pins.doc(owner.uid).set({ friendIds: [uid] });
      await groups.doc(owner.uid).set({ groups: [{ id: 'lab', name: 'Lab', memberIds: [uid] }] });
    }
  });

  test('leaves no trace but the deletion record', async () => {
    await student.call('requestDeletion', null);
    await expectOnlyDeletionRecord(student);
  });

  test("leaves the hash of its ID only in another student's marker", async () => {
    await student.call('requestDeletion', null);
    const hash = hashStudentId(server.context, student.studentId);
    expect(await findPathsContaining(server, [hash])).toEqual([`markers/${blocker.uid}_${hash}`]);
  });

  test.each([
    ['successful', () => student.setClasses([EXAM])],
    ['failing', () => server.portal.setFeed(student.studentId, null)],
  ])('is not restored by a %s sync in flight', async (_, prepareFeed) => {
    await prepareFeed();
    interleaveWithNextFetch(server, () => student.call('requestDeletion', null));
    expect(await getResultCode(syncAfterDelay(server, student))).toBe('not_verified');
    await expectOnlyDeletionRecord(student);
  });

  test.each([
    ['the profile', () => interruptNextCall(server.database.idReservations, 'where')],
    ['the Auth user', () => interruptNextCall(server.context.auth, 'deleteUser')],
    ['the friendships', () => interruptNextCall(server.database.friendships, 'where')],
    [
      'one of the friendships',
      () => interruptNextCall(server.database.firestore, 'runTransaction'),
    ],
    ["other students' blocks", () => interruptNextCall(server.database.markers, 'where')],
    ['the owned documents', () => interruptNextCall(server.database.sessions, 'where')],
    ['the final state', () => interruptNextCall(DocumentReference.prototype, 'update')],
  ])('is deleted by the sweep after an interruption at %s', async (_, interrupt) => {
    interrupt();
    await expect(student.call('requestDeletion', null)).rejects.toThrow('interrupted');

    await sweepDeletions(server.context);

    await expectOnlyDeletionRecord(student);
    expect(await readFriendCounts(friend)).toEqual([0]);
  });

  test("can be recreated at once, and a later sweep leaves the new account's data", async () => {
    interruptNextCall(server.database.friendships, 'where');
    await expect(student.call('requestDeletion', null)).rejects.toThrow('interrupted');
    const { studentId } = student;
    const recreated = await createVerifiedCaller(server, { studentId, classes: [LECTURE] });
    await syncAfterDelay(server, recreated);
    await createFriendship(friend, recreated);
    const readNewDocuments = async () =>
      (await readAllDocuments(server)).filter((document) => containsAny(document, [recreated.uid]));
    const documents = await readNewDocuments();

    await sweepDeletions(server.context);

    expect(await readNewDocuments()).toEqual(documents);
    expect(await readFriendCounts(friend)).toEqual([1]);
    expect(await getResultCode(recreated.regenerateQr())).toBe('ok');
  });
});

test('the sweep logs the cause of a deletion that fails again', async () => {
  await server.database.deletionRequests
    .doc('stuck')
    .set({ profileId: 'stuck', requestedAt: 0, state: 'requested' });
  interruptNextCall(server.database.sessions, 'where');

  await expect(sweepDeletions(server.context)).rejects.toThrow('1 of 1 deletions failed');

  expect(logger.error).toHaveBeenCalledWith(
    'Deleting account stuck failed',
    new Error('interrupted'),
  );
});

test('more sessions than one batch holds are all deleted', async () => {
  const classes = Array.from({ length: 501 }, (_, index) => ({ ...EXAM, title: `Paper ${index}` }));
  const student = await createVerifiedCaller(server, { classes });
  expect(await syncAfterDelay(server, student)).toMatchObject({ count: 501 });
  await student.call('requestDeletion', null);
  await expectOnlyDeletionRecord(student);
});

test('a verification in flight does not recreate the profile', async () => {
  const student = await signInCaller(server);
  jest.spyOn(server.context.portal, 'findStudent').mockImplementation(async () => {
    await student.call('requestDeletion', null);
    return { emails: [student.email], isEnrolled: true };
  });
  expect(await getResultCode(student.verifyId())).toBe('signed_out');
  await expectOnlyDeletionRecord(student);
});

test('two friends can delete their accounts simultaneously', async () => {
  const [ada, ben] = await createVerifiedCallers(server, 2);
  await createFriendship(ada, ben);
  await Promise.all([ada.call('requestDeletion', null), ben.call('requestDeletion', null)]);
  await expectOnlyDeletionRecord(ada);
  await expectOnlyDeletionRecord(ben);
});

test("one account's failure does not stop the sweep", async () => {
  const { deletionRequests, profiles, idReservations } = server.database;
  for (const { uid } of await createVerifiedCallers(server, 2)) {
    await deletionRequests.doc(uid).set({ profileId: uid, requestedAt: 0, state: 'requested' });
  }
  interruptNextCall(idReservations, 'where');
  await expect(sweepDeletions(server.context)).rejects.toThrow('1 of 2 deletions failed');
  expect((await profiles.get()).size).toBe(1);
});
