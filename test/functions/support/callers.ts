import { randomBytes, randomUUID } from 'node:crypto';
import { signInAccount } from '../../../dev/backend/accounts';
import { getCampusEmail } from '../../../dev/campus';
import { buildFeed, type FeedClass } from '../../../dev/portal/buildFeed';
import type { GoogleLogin } from '../../../dev/googleIdToken';
import type { CallableInput, CallableName } from '../../../src/types/callables';
import { createStudentId } from '../../support';
import type { TestServer } from './servers';

interface StudentOptions extends Partial<GoogleLogin> {
  studentId?: string;
  name?: string;
  classes?: FeedClass[];
}

/** A student who is bound to one `TestServer`. The helpers of test/support use only the emulator. */
export type TestCaller = Awaited<ReturnType<typeof signInCaller>>;

/** Signs in a student whom the portal knows and who has not verified their ID. */
export async function signInCaller(server: TestServer, options: StudentOptions = {}) {
  const { studentId = createStudentId(), classes = [], isEmailVerified } = options;
  const { email = getCampusEmail(studentId), name = `Name ${createStudentId()}` } = options;
  const { database, portal } = server;
  const account = await signInAccount({ email, isEmailVerified });
  const { uid } = account;

  const call = <Name extends CallableName>(callable: Name, input: CallableInput<Name>) =>
    server.call(account, callable, input);
  const setClasses = (feedClasses: FeedClass[]) =>
    portal.setFeed(studentId, buildFeed(feedClasses));
  await setClasses(classes);

  return {
    ...account,
    server,
    studentId,
    name,
    call,
    setClasses,
    verifyId: (overrides: Partial<CallableInput<'verifyStudentId'>> = {}) =>
      call('verifyStudentId', { displayName: name, studentId, ...overrides }),
    sendRequest: (addressee: { studentId: string }) =>
      call('sendRequest', { studentId: addressee.studentId }),
    regenerateQr: () => call('regenerateQr', { entropy: randomBytes(32).toString('hex') }),
    async registerDevice(token: string, updatedAt = 0) {
      const reference = database.deviceTokens.doc(`${uid}_${randomUUID()}`);
      await reference.set({ profileId: uid, token, platform: 'ios', updatedAt });
      return reference;
    },
    readProfile: async () => (await database.profiles.doc(uid).get()).data()!,
    readPresence: async () => (await database.presence.doc(uid).get()).data()!,
    async readSessions() {
      const { docs } = await database.sessions.where('ownerId', '==', uid).get();
      return docs.map((snapshot) => snapshot.data());
    },
    async readSyncLogs() {
      const { docs } = await database.syncLogs.where('profileId', '==', uid).orderBy('at').get();
      return docs.map((snapshot) => snapshot.data());
    },
    async readBlocks() {
      const { docs } = await database.blocks.where('ownerId', '==', uid).get();
      return docs.map((snapshot) => snapshot.data());
    },
  };
}

export async function createVerifiedCaller(server: TestServer, options?: StudentOptions) {
  const student = await signInCaller(server, options);
  await student.verifyId();
  return student;
}

/** Sequential, because the Functions emulator starts a process for each concurrent call. */
export async function createVerifiedCallers(server: TestServer, count: number) {
  const students: TestCaller[] = [];
  while (students.length < count) students.push(await createVerifiedCaller(server));
  return students;
}
