import { DEV_CAMPUS, getCampusEmail } from '../../dev/campus';
import { createStudentId } from '../support';
import { getResultCode } from './support/results';
import { startInProcessServer, type InProcessServer } from './support/servers';
import { signInCaller, type TestCaller } from './support/callers';

const OTHER_EMAIL = 'someone.else@student.example.edu';

let server: InProcessServer;
let student: TestCaller;

/** The email is unrelated to the student ID, as on campuses that need this API. */
function signInWithUnrelatedEmail(studentId = createStudentId()) {
  return signInCaller(server, { studentId, email: getCampusEmail(createStudentId()) });
}

beforeEach(async () => {
  server = await startInProcessServer(DEV_CAMPUS, { identity: 'openEducationApi' });
  student = await signInWithUnrelatedEmail();
});
afterEach(() => server.close());

test("the person's mail proves ownership, whatever its case", async () => {
  const person = { mail: student.email.toUpperCase(), activeEnrollment: true };
  await server.portal.setPerson(student.studentId, person);
  expect(await getResultCode(student.verifyId())).toBe('ok');
});

test("the person's secondaryMail proves ownership", async () => {
  const person = { mail: OTHER_EMAIL, secondaryMail: student.email, activeEnrollment: true };
  await server.portal.setPerson(student.studentId, person);
  expect(await getResultCode(student.verifyId())).toBe('ok');
});

test("another person's ID is rejected", async () => {
  await server.portal.setPerson(student.studentId, { mail: OTHER_EMAIL, activeEnrollment: true });
  expect(await getResultCode(student.verifyId())).toBe('id_not_owned');
});

test('a person without an active enrollment is rejected', async () => {
  const person = { mail: student.email, activeEnrollment: false };
  await server.portal.setPerson(student.studentId, person);
  expect(await getResultCode(student.verifyId())).toBe('id_not_enrolled');
});

test('an ID without a person is rejected', async () => {
  expect(await getResultCode(student.verifyId())).toBe('id_not_found');
});

test('of five simultaneous reservations of one ID, one wins', async () => {
  const claimants = await Promise.all(
    Array.from({ length: 5 }, () => signInWithUnrelatedEmail(student.studentId)),
  );
  // A person has at most two addresses in the API, and all five claims must pass the owner check.
  const emails = claimants.map(({ email }) => email);
  jest.spyOn(server.context.portal, 'findStudent').mockResolvedValue({ emails, isEnrolled: true });

  const codes = await Promise.all(claimants.map((claimant) => getResultCode(claimant.verifyId())));

  expect([...codes].sort()).toEqual([...Array(4).fill('id_already_linked'), 'ok']);
  const linked = await server.database.profiles.where('studentId', '==', student.studentId).get();
  expect(linked.docs.map(({ id }) => id)).toEqual([claimants[codes.indexOf('ok')].uid]);
});
