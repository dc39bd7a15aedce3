import { getAuth } from 'firebase-admin/auth';
import type { CallableInput, CallableName } from '../../src/types/callables';
import { getResultCode } from './support/results';
import { deployedServer as server } from './support/servers';
import { createVerifiedCaller, signInCaller, type TestCaller } from './support/callers';

const target = { friendId: 'friend', friendshipId: 'friendship' };
const VALID_INPUTS: { [Name in CallableName]: CallableInput<Name> } = {
  verifyStudentId: { displayName: 'Ada', studentId: 'S1234567' },
  replaceFeedLink: { feedLink: 'webcal://127.0.0.1/feed' },
  syncTimetable: { trigger: 'manual' },
  sendRequest: { studentId: 'S1234567' },
  respondRequest: { ...target, response: 'accept' },
  pairByToken: { token: 'a'.repeat(32), confirm: true },
  regenerateQr: { entropy: 'a'.repeat(64) },
  removeFriend: target,
  blockStudent: target,
  unblockStudent: { blockId: 'block' },
  requestDeletion: null,
};
const CALLABLE_NAMES = Object.keys(VALID_INPUTS) as CallableName[];

let verified: TestCaller;
let rejected: TestCaller;
let deleted: TestCaller;

beforeAll(async () => {
  verified = await createVerifiedCaller(server);
  rejected = await signInCaller(server);
  await getResultCode(rejected.verifyId({ studentId: verified.studentId }));
  deleted = await createVerifiedCaller(server);
  await deleted.call('requestDeletion', null);
});

test.each(CALLABLE_NAMES)('%s refuses a signed-out caller', async (name) => {
  expect(await getResultCode(server.call(null, name, VALID_INPUTS[name]))).toBe('signed_out');
});

test.each(CALLABLE_NAMES)("%s refuses a deleted user's unexpired token", async (name) => {
  expect(await getResultCode(deleted.call(name, VALID_INPUTS[name]))).toBe('signed_out');
});

test.each(CALLABLE_NAMES.filter((name) => !['verifyStudentId', 'requestDeletion'].includes(name)))(
  '%s refuses an unverified caller',
  async (name) => {
    expect(await getResultCode(rejected.call(name, VALID_INPUTS[name]))).toBe('not_verified');
  },
);

test('a disabled user is refused', async () => {
  const student = await createVerifiedCaller(server);
  await getAuth().updateUser(student.uid, { disabled: true });
  expect(await getResultCode(student.regenerateQr())).toBe('signed_out');
});

test.each<[CallableName, string, unknown]>([
  ['verifyStudentId', 'a one-character name', { displayName: 'A', studentId: 'S1234567' }],
  ['verifyStudentId', 'an extra field', { ...VALID_INPUTS.verifyStudentId, idStatus: 'verified' }],
  ['replaceFeedLink', 'no link', {}],
  ['syncTimetable', 'an unknown trigger', { trigger: 'scheduled' }],
  ['syncTimetable', 'null', null],
  ['sendRequest', 'a numeric ID', { studentId: 1234567 }],
  ['respondRequest', 'no response', target],
  ['pairByToken', 'an empty token', { token: '', confirm: true }],
  ['pairByToken', 'a textual confirmation', { token: 'a'.repeat(32), confirm: 'true' }],
  ['regenerateQr', 'short entropy', { entropy: 'ab' }],
  ['removeFriend', 'a path as friendId', { ...target, friendId: 'a/b/c' }],
  ['blockStudent', 'an array', [target]],
  ['unblockStudent', 'an oversize id', { blockId: 'a'.repeat(129) }],
  ['requestDeletion', 'a uid', { uid: 'another' }],
])('%s refuses %s', async (name, _, input) => {
  expect(await getResultCode(verified.call(name, input as never))).toBe('invalid_input');
});
