import { EMULATOR_PORTS, HOST, PROJECT_ID } from '../../dev/addresses';
import { getServerTime } from '../../dev/backend/controlClient';
import { DEV_CAMPUS } from '../../dev/campus';
import { addDays } from '../../src/domain/calendar';
import { toCampusTime } from '../../src/domain/campusTime';
import { createStudentId } from '../support';
import { containsAny, findPathsContaining } from './support/documents';
import { applyAction, getFriendshipReference, scanCode } from './support/friendships';
import { deployedServer as server } from './support/servers';
import { createVerifiedCallers, signInCaller, type TestCaller } from './support/callers';

const DOCUMENTS_URL = `http://${HOST}:${EMULATOR_PORTS.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;

let owner: TestCaller;
let friend: TestCaller;
let requester: TestCaller;
let blocked: TestCaller;
let stranger: TestCaller;
let privateTexts: string[];
let ownerPaths: string[];

/** Reads through the security rules, as `reader`, every document that concerns the owner. */
async function readPermittedDocuments(reader: TestCaller) {
  const documents: Record<string, unknown> = {};
  for (const path of ownerPaths) {
    const headers = { Authorization: `Bearer ${reader.idToken}` };
    const response = await fetch(`${DOCUMENTS_URL}/${path}`, { headers });
    const body: unknown = await response.json();
    if (response.status !== 403) documents[path] = body;
  }
  return documents;
}

beforeAll(async () => {
  [owner, friend, requester, blocked, stranger] = await createVerifiedCallers(server, 5);
  const date = addDays(toCampusTime(await getServerTime(), DEV_CAMPUS.timezone).date, 1);
  const details = {
    courseCode: 'ZQX7319',
    title: `Title ${createStudentId()}`,
    room: `Room ${createStudentId()}`,
    lecturer: `Dr ${createStudentId()}`,
  };
  await owner.setClasses([{ ...details, date, start: '09:00', end: '10:00' }]);
  await owner.call('syncTimetable', { trigger: 'automatic' });
  expect(await owner.readSessions()).toMatchObject([details]);

  await scanCode(friend, owner);
  await requester.sendRequest(owner);
  await scanCode(blocked, owner);
  await applyAction(owner, 'block', blocked);
  await server.database.pins.doc(owner.uid).set({ friendIds: [friend.uid] });

  const { qrToken } = await owner.readProfile();
  privateTexts = [owner.email, qrToken, ...Object.values(details)];
  ownerPaths = await findPathsContaining(server, [owner.uid, ...privateTexts]);
});

test('a friend can read only the friendship and the presence document', async () => {
  expect(Object.keys(await readPermittedDocuments(friend)).sort()).toEqual([
    getFriendshipReference(owner, friend).path,
    `presence/${owner.uid}`,
  ]);
});

test("those documents hold no private text, student ID or other student's uid", async () => {
  const hiddenTexts = [...privateTexts, owner.studentId, requester.uid, blocked.uid];
  expect(containsAny(await readPermittedDocuments(friend), hiddenTexts)).toBe(false);
});

test('the presence document holds no friend list', async () => {
  expect(containsAny(await owner.readPresence(), [friend.uid, friend.name])).toBe(false);
});

test("a requester can read only their request, without the addressee's name", async () => {
  const documents = await readPermittedDocuments(requester);
  expect(Object.keys(documents)).toEqual([getFriendshipReference(owner, requester).path]);
  expect(containsAny(documents, [...privateTexts, owner.name])).toBe(false);
});

test('a blocked student can read only the ended friendship', async () => {
  const documents = await readPermittedDocuments(blocked);
  expect(Object.keys(documents)).toEqual([getFriendshipReference(owner, blocked).path]);
  expect(containsAny(documents, privateTexts)).toBe(false);
});

test('a stranger can read nothing', async () => {
  expect(await readPermittedDocuments(stranger)).toEqual({});
});

test('no reply to a call about the owner holds private text or a friend', async () => {
  const caller = await signInCaller(server);
  const calls = [
    () => caller.verifyId({ studentId: owner.studentId }),
    () => caller.verifyId(),
    () => caller.sendRequest(owner),
    () => caller.sendRequest(owner),
    () => applyAction(caller, 'accept', owner),
    () => applyAction(caller, 'cancel', owner),
    () => scanCode(caller, owner, { confirm: false }),
    () => scanCode(caller, owner),
    () => scanCode(caller, owner),
    () => applyAction(caller, 'remove', owner),
    () => applyAction(caller, 'block', owner),
  ];
  const replies: unknown[] = [];
  for (const call of calls) replies.push(await call().catch((error: Error) => error.cause));

  expect(replies).not.toContain(undefined);
  expect(containsAny(replies, [...privateTexts, friend.uid, friend.name])).toBe(false);
});
