import {
  getAlert,
  getButton,
  getItems,
  openTab,
  submitStudentId,
  tapButton,
} from './screenHelpers';
import {
  createNewStudent,
  createStudent,
  expect,
  FEED_LINK_CAMPUS,
  portalClient,
  readProfile,
  test,
} from './support';

test('Acceptance 1: a first sign-in opens onboarding', async ({ openDevice }) => {
  const { page } = await openDevice({ student: await createNewStudent() });

  await expect(page.getByText('Step 1 of 3')).toBeVisible();
});

test('Acceptance 2: an invalid student ID shows an error and disables Next', async ({
  openDevice,
}) => {
  const { page } = await openDevice({ student: await createNewStudent() });
  await page.getByLabel('Display name').fill('Ada');
  await tapButton(page, 'Next');
  await page.getByLabel('Student ID').fill('ab');

  await expect(getAlert(page, 'A student ID is 6–12 letters or digits.')).toBeVisible();
  await expect(getButton(page, 'Next')).toBeDisabled();
});

test('Acceptance 3: finishing onboarding shows the classes and their gaps', async ({
  openDevice,
}) => {
  const student = await createNewStudent();
  const { page } = await openDevice({ student });
  await submitStudentId(page, ` ${student.studentId.toLowerCase()} `);
  await expect(getAlert(page, 'Verified')).toBeVisible();
  await tapButton(page, 'Allow notifications');

  await expect(getItems(page, 'class')).toContainText([
    '09:00–10:00',
    '11:00–12:00',
    '15:00–16:00',
  ]);
  await expect(getItems(page, 'gap')).toHaveText([
    /Free 10:00–11:00/,
    /Free 12:00–15:00.*Lunch 12:30–13:30/,
  ]);
});

test('a cancelled sign-in shows an error and can be retried', async ({ openDevice }) => {
  const { page, signIn } = await openDevice();
  await tapButton(page, 'Continue with Google');
  await tapButton(page, 'Cancel');
  await expect(getAlert(page, 'Sign-in was cancelled.')).toBeVisible();

  await signIn(await createStudent());
  await expect(getItems(page, 'class')).toHaveCount(3);
});

test("someone else's ID is rejected with the reason and syncs nothing", async ({ openDevice }) => {
  const [student, other] = await Promise.all([createNewStudent(), createNewStudent()]);
  const { page } = await openDevice({ student });
  await submitStudentId(page, other.studentId);

  await expect(getAlert(page, "That ID doesn't belong to the Google account")).toBeVisible();
  expect(await readProfile(student)).toMatchObject({ idStatus: 'rejected', lastSyncAt: null });
});

test('a portal outage during verification offers Retry', async ({ openDevice }) => {
  const student = await createNewStudent();
  await portalClient.setFault(student.studentId, { type: 'status', status: 500 });
  const { page } = await openDevice({ student });
  await submitStudentId(page, student.studentId);
  await expect(getAlert(page, "The university portal isn't answering")).toBeVisible();

  await portalClient.setFault(student.studentId, null);
  await tapButton(page, 'Retry');
  await expect(getAlert(page, 'Verified')).toBeVisible();
});

test('unfinished onboarding resumes at its step, with the name kept', async ({ openDevice }) => {
  const { page, launch } = await openDevice({ student: await createNewStudent() });
  await page.getByLabel('Display name').fill('Ada');
  await tapButton(page, 'Next');
  await expect(page.getByText('Step 2 of 3')).toBeVisible();
  await launch();

  await expect(page.getByText('Step 2 of 3')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(page.getByLabel('Display name')).toHaveValue('Ada');
});

test('a failed first sync names its cause and does not read as a free day', async ({
  openDevice,
}) => {
  const student = await createNewStudent();
  const { page } = await openDevice({ student });
  await submitStudentId(page, student.studentId);
  await expect(getAlert(page, 'Verified')).toBeVisible();
  await portalClient.setFault(student.studentId, { type: 'status', status: 500 });
  await tapButton(page, 'Not now');

  await expect(page.getByText('The university portal has a problem.')).toBeVisible();
  await expect(page.getByText('No classes today')).toBeHidden();
});

test.describe('on a campus with secret feed links', () => {
  const standIns = { isFeedLinkMode: true };

  test('the student ID step also takes the link', async ({ openDevice }) => {
    const student = await createNewStudent();
    const { page } = await openDevice({ student, standIns });
    await page.getByLabel('Display name').fill('Ada');
    await tapButton(page, 'Next');
    await expect(page.getByText(FEED_LINK_CAMPUS.feedLinkInstructions)).toBeVisible();
    await page.getByLabel('Student ID').fill(student.studentId);
    await page
      .getByLabel('Calendar link')
      .fill(await portalClient.issueFeedLink(student.studentId));
    await tapButton(page, 'Next');
    await tapButton(page, 'Not now');

    await expect(getItems(page, 'class')).toHaveCount(3);
  });

  test('a revoked link asks for a new one', async ({ openDevice }) => {
    const student = await createStudent({ campus: FEED_LINK_CAMPUS });
    const { page } = await openDevice({ student, standIns });
    const newLink = await portalClient.issueFeedLink(student.studentId);
    await tapButton(page, 'Sync timetable');
    await tapButton(page, 'Add a new link');
    await page.getByLabel('Calendar link').fill(newLink);
    await tapButton(page, 'Save');

    await openTab(page, 'Settings');
    await expect(getButton(page, /Sync now/)).toContainText('It worked.');
  });
});
