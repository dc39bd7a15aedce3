import { DEV_CAMPUS } from '../../dev/campus';
import { RATE_LIMITS } from '../../functions/src/rateLimits';
import { DEFAULT_PROFILE_SETTINGS } from '../../src/constants/defaults';
import { QR_TOKEN_PATTERN } from '../../src/domain/links';
import { createStudentId } from '../support';
import { getResultCode } from './support/results';
import { deployedServer as server } from './support/servers';
import { createVerifiedCaller, signInCaller } from './support/callers';

test('verification creates the profile', async () => {
  const student = await createVerifiedCaller(server);
  expect(await student.readProfile()).toEqual({
    ...DEFAULT_PROFILE_SETTINGS,
    id: student.uid,
    authSubject: student.uid,
    displayName: student.name,
    email: student.email,
    studentId: student.studentId,
    idStatus: 'verified',
    qrToken: expect.stringMatching(QR_TOKEN_PATTERN),
    timezone: DEV_CAMPUS.timezone,
    friendCount: 0,
    createdAt: expect.any(Number),
    lastSyncAt: null,
    lastSyncOutcome: null,
    timetableVersion: null,
    timetableChanges: [],
    closures: [],
  });
});

test('verification creates a presence document with an unknown status', async () => {
  const student = await createVerifiedCaller(server);
  expect(await student.readPresence()).toEqual({
    profileId: student.uid,
    sharingOn: true,
    lunchStart: 750,
    lunchEnd: 810,
    minGapMinutes: 30,
    outlook: null,
    override: null,
    status: null,
    until: null,
    source: 'auto',
    updatedAt: expect.any(Number),
  });
});

test('an ID typed in lower case with spaces is stored normalized', async () => {
  const student = await signInCaller(server);
  await student.verifyId({ studentId: ` ${student.studentId.toLowerCase()}\n` });
  expect(await student.readProfile()).toMatchObject({ studentId: student.studentId });
});

test.each(['Zoë Ñúñez', '李明', '<b>Al</b>', '🎓'.repeat(40)])(
  'the name %s is stored as typed',
  async (name) => {
    const student = await createVerifiedCaller(server, { name });
    expect(await student.readProfile()).toMatchObject({ displayName: name });
  },
);

test('a null feedLink, which the client SDK sends for undefined, is accepted', async () => {
  const student = await signInCaller(server);
  expect(await getResultCode(student.verifyId({ feedLink: null as never }))).toBe('ok');
});

test.each([
  ['another domain', { email: `${createStudentId()}@example.com` }],
  ['a domain with the same suffix', { email: `${createStudentId()}@notstudent.example.edu` }],
  ['an unverified address', { isEmailVerified: false }],
])('an email with %s is refused before the ID is checked', async (_, login) => {
  const outsider = await signInCaller(server, login);
  expect(await getResultCode(outsider.verifyId({ studentId: 'ab' }))).toBe('email_not_campus');
  expect(await outsider.readProfile()).toBeUndefined();
});

test.each([
  ['too short', 'ab', 'id_invalid'],
  ['empty', '', 'id_invalid'],
  ['a path', '../../students', 'id_invalid'],
  ['unknown to the portal', createStudentId(), 'id_not_found'],
])('an ID that is %s is refused', async (_, studentId, expected) => {
  const student = await signInCaller(server);
  expect(await getResultCode(student.verifyId({ studentId }))).toBe(expected);
});

test("someone else's real ID is rejected and not stored", async () => {
  const [owner, impostor] = [await signInCaller(server), await signInCaller(server)];
  const verification = impostor.verifyId({ studentId: owner.studentId });
  expect(await getResultCode(verification)).toBe('id_not_owned');
  expect(await impostor.readProfile()).toMatchObject({
    idStatus: 'rejected',
    studentId: '',
    qrToken: '',
  });
  expect(await getResultCode(owner.verifyId())).toBe('ok');
});

test('a second account gets "ID already linked"', async () => {
  const [owner, second] = [await createVerifiedCaller(server), await signInCaller(server)];
  const verification = second.verifyId({ studentId: owner.studentId.toLowerCase() });
  expect(await getResultCode(verification)).toBe('id_already_linked');
});

test('a rejected student can then verify their own ID', async () => {
  const student = await signInCaller(server);
  await getResultCode(student.verifyId({ studentId: createStudentId() }));
  await student.verifyId();
  expect(await student.readProfile()).toMatchObject({ idStatus: 'verified' });
});

test('repeating a verification succeeds and changes nothing', async () => {
  const student = await createVerifiedCaller(server);
  const profile = await student.readProfile();
  await student.verifyId();
  expect(await student.readProfile()).toEqual(profile);
});

test('a verified student cannot switch to another ID', async () => {
  const student = await createVerifiedCaller(server);
  const profile = await student.readProfile();
  const verification = student.verifyId({ studentId: createStudentId() });
  expect(await getResultCode(verification)).toBe('not_permitted');
  expect(await student.readProfile()).toEqual(profile);
});

test('a portal outage neither verifies nor rejects', async () => {
  const student = await signInCaller(server);
  await server.portal.setFault(student.studentId, { type: 'status', status: 500 });
  expect(await getResultCode(student.verifyId())).toBe('portal_unavailable');
  expect(await student.readProfile()).toBeUndefined();
});

test('attempts are rate-limited, with the time of the next one', async () => {
  const student = await signInCaller(server);
  for (let index = 0; index < RATE_LIMITS.verify.maxCalls; index++) {
    await getResultCode(student.verifyId({ studentId: createStudentId() }));
  }
  await expect(student.verifyId()).rejects.toMatchObject({
    reason: 'rate_limited',
    retryAt: expect.any(Number),
  });
});
