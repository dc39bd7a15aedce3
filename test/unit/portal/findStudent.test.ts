import { createAdapter, startStandIn } from './portalFixtures';

const ANA = { mail: 'ana@student.example.edu', activeEnrollment: true };

let standIn;

beforeEach(async () => {
  standIn = await startStandIn();
});
afterEach(() => standIn.close());

function findStudent(studentId: string, mode = {}) {
  return createAdapter(standIn.buildSettings(mode)).findStudent(studentId);
}

describe('an email template', () => {
  const EXPECTED_RECORD = { emails: ['ab1234@student.example.edu'], isEnrolled: true };

  test('an ID with a feed resolves to its lower-case email', async () => {
    await standIn.addStudent({ studentId: 'AB1234' });
    expect(await findStudent('AB1234')).toEqual(EXPECTED_RECORD);
  });

  test('an ID without a feed does not resolve', async () => {
    expect(await findStudent('AB1234')).toBeNull();
  });

  test.each([
    [{ type: 'loginPage' }, 'feed_not_calendar'],
    [{ type: 'status', status: 500 }, 'portal_error'],
  ])('%j rejects with %s', async (fault, failureCause) => {
    const { studentId } = await standIn.addStudent({ fault });
    await expect(findStudent(studentId)).rejects.toMatchObject({ failureCause });
  });

  test('with feed links, the template alone resolves the ID', async () => {
    expect(await findStudent('AB1234', { feed: 'feedLink' })).toEqual(EXPECTED_RECORD);
  });
});

describe('the Open Education API', () => {
  const MODE = { identity: 'openEducationApi' };
  const UNFILTERED_MODE = { identity: 'unfilteredOpenEducationApi' };

  test('a person resolves to both emails in lower case', async () => {
    await standIn.setPerson('AB1234', { ...ANA, secondaryMail: 'A.Reyes@Example.edu' });
    expect(await findStudent('AB1234', MODE)).toEqual({
      emails: [ANA.mail, 'a.reyes@example.edu'],
      isEnrolled: true,
    });
  });

  test.each([false, undefined])('activeEnrollment %s is not enrolled', async (activeEnrollment) => {
    await standIn.setPerson('AB1234', { ...ANA, activeEnrollment });
    expect(await findStudent('AB1234', MODE)).toMatchObject({ isEnrolled: false });
  });

  test('an unknown ID does not resolve', async () => {
    expect(await findStudent('AB1234', MODE)).toBeNull();
  });

  test('a server that ignores the filter does not resolve an ID to another person', async () => {
    await standIn.setPerson('ZZ9999', ANA);
    expect(await findStudent('AB1234', UNFILTERED_MODE)).toBeNull();
  });

  test('a server that ignores the filter is searched beyond its first page', async () => {
    for (let index = 0; index < 250; index += 1) {
      await standIn.setPerson(`ZZ${index}`, { ...ANA, mail: 'other@student.example.edu' });
    }
    await standIn.setPerson('AB1234', ANA);
    expect(await findStudent('AB1234', UNFILTERED_MODE)).toMatchObject({ emails: [ANA.mail] });
  });

  test.each([{ type: 'loginPage' }, { type: 'cutOff' }, { type: 'status', status: 404 }])(
    '%j is a portal error, not an unknown ID',
    async (fault) => {
      await standIn.setFault('AB1234', fault);
      await expect(findStudent('AB1234', MODE)).rejects.toMatchObject({
        failureCause: 'portal_error',
      });
    },
  );
});
