import { auditScreen } from './screenAudit';
import {
  chooseOption,
  createStudents,
  getButton,
  openTab,
  submitStudentId,
  tapButton,
  tapDialogButton,
} from './screenHelpers';
import {
  adminDatabase,
  buildFeed,
  createNewStudent,
  createStudent,
  FEED_LINK_CAMPUS,
  makeFriends,
  portalClient,
  readProfile,
  requestFriendship,
  setGroups,
  setPins,
  test,
  TEST_TIME,
  THREE_CLASSES,
} from './support';

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausenberg';
const DEVICES = [
  { colorScheme: 'light', viewport: { width: 320, height: 640 } },
  { colorScheme: 'dark', viewport: { width: 430, height: 932 } },
] as const;

/** Creates a student with a pinned friend, a saved group and a request in each direction. */
async function createBusyStudent() {
  const [student, friend, requester, addressee] = await createStudents(
    LONG_NAME,
    LONG_NAME,
    LONG_NAME,
    LONG_NAME,
  );
  await makeFriends(friend, student);
  await requestFriendship(requester, student);
  await requestFriendship(student, addressee);
  await setPins(student, [friend]);
  await setGroups(student, { 'Lab team': [friend] });
  return student;
}

/** Opens a screen through a button, audits it and goes back. */
async function auditSubscreen(page, buttonName, name, expectedText) {
  await tapButton(page, buttonName);
  await auditScreen(page, name, expectedText);
  await tapButton(page, 'Back');
}

for (const options of DEVICES) {
  test.describe(`${options.colorScheme} at ${options.viewport.width}`, () => {
    test('sign-in and onboarding pass the audit', async ({ openDevice }) => {
      const student = await createNewStudent();
      const { page, signIn } = await openDevice(options);
      await auditScreen(page, 'sign-in', 'Continue with Google');
      await auditSubscreen(page, 'Privacy', 'privacy', 'What deletion leaves');
      await signIn(student);
      await auditScreen(page, 'name-step', 'Step 1 of 3');
      await submitStudentId(page, 'NOBODY1');
      await auditScreen(page, 'id-step-rejected', "doesn't know that ID");
      await page.getByLabel('Student ID').fill(student.studentId);
      await tapButton(page, 'Next');
      await auditScreen(page, 'notifications-step', 'Step 3 of 3');
      await portalClient.setFault(student.studentId, { type: 'status', status: 500 });
      await tapButton(page, 'Not now');
      await auditScreen(page, 'today-failed-sync', 'portal has a problem');
    });

    test('the timetable screens pass the audit', async ({ openDevice }) => {
      const student = await createBusyStudent();
      const { page, goOffline } = await openDevice({ ...options, student });
      await getButton(page, '1 friend free').first().waitFor();
      await auditScreen(page, 'today', 'Your day');
      await getButton(page, '1 friend free').first().click();
      await auditScreen(page, 'gap-companions', 'Free with you');
      await tapDialogButton(page, 'Close');
      await auditSubscreen(page, /Algorithms/, 'session-detail', 'Course code');
      const movedClasses = THREE_CLASSES.map((feedClass) => ({ ...feedClass, room: 'Curie 9' }));
      await portalClient.setFeed(
        student.studentId,
        buildFeed([...movedClasses, { ...THREE_CLASSES[0], date: '2027-01-22' }]),
      );
      await tapButton(page, 'Sync timetable');
      await page.getByText('Your timetable changed').scrollIntoViewIfNeeded();
      await auditScreen(page, 'today-changes', 'Your timetable changed');
      await openTab(page, 'Week');
      await auditScreen(page, 'week', 'Whole week');
      await goOffline();
      await chooseOption(page, /^Wednesday/);
      await auditScreen(page, 'week-empty-offline', 'Free all day');
    });

    test('the friend screens pass the audit', async ({ openDevice }) => {
      const { page, openLink, goOffline } = await openDevice({
        ...options,
        student: await createBusyStudent(),
      });
      await openTab(page, 'Friends');
      await auditScreen(page, 'friends', 'Request sent');
      await auditSubscreen(page, 'My QR', 'my-qr', 'Regenerate');
      await auditSubscreen(page, 'Scan', 'scan', 'point the camera');
      await auditSubscreen(page, 'Add by ID', 'add-by-id', 'Send request');
      await openLink(
        `campusapp://pair/${(await readProfile(await createStudent({ name: LONG_NAME }))).qrToken}`,
      );
      await getButton(page, 'Add friend').click({ trial: true });
      await auditScreen(page, 'pair', 'Add friend');
      await tapButton(page, 'Close');
      await tapButton(page, /, In Class/);
      await auditScreen(page, 'friend-detail', 'Free together');
      await tapButton(page, 'Block');
      await auditScreen(page, 'block-confirmation', "They aren't told");
      await tapDialogButton(page, 'Cancel');
      await tapButton(page, 'Back');
      await goOffline();
      await tapButton(page, /^Accept/);
      await auditScreen(page, 'friends-offline', 'Waiting to accept');
    });

    test('the Find a time screens pass the audit', async ({ openDevice }) => {
      const { page } = await openDevice({ ...options, student: await createBusyStudent() });
      await openTab(page, 'Friends');
      await tapButton(page, 'Find a time');
      await auditScreen(page, 'find-time-empty', "Who's coming?");
      await auditSubscreen(page, 'Choose friends', 'choose-friends', '0 chosen');
      await page.getByRole('checkbox', { name: 'Lab team' }).click();
      await auditScreen(page, 'find-time', 'Best times');
      await auditSubscreen(page, /Edit group/, 'group-editor', '1 chosen');
      await tapButton(page, /^Tue 12 Jan, 12:00/);
      await auditScreen(page, 'slot', 'Share this time');
    });

    test('the settings screens pass the audit', async ({ openDevice }) => {
      const student = await createBusyStudent();
      const block = adminDatabase.blocks.doc();
      await block.set({
        id: block.id,
        ownerId: student.uid,
        label: LONG_NAME,
        createdAt: TEST_TIME,
      });
      const { page } = await openDevice({ ...options, student });
      await openTab(page, 'Settings');
      await chooseOption(page, 'Lunch');
      await auditScreen(page, 'settings', 'Go back to Auto after');
      await auditSubscreen(page, /^Maximiliana/, 'edit-name', 'Display name');
      await auditSubscreen(page, 'What friends see', 'what-friends-see', 'Friends never see');
      await auditSubscreen(page, /Lunch and gaps/, 'lunch-and-gaps', 'Minimum gap');
      await auditSubscreen(page, 'Widgets', 'widgets', 'Add a widget');
      await auditSubscreen(page, 'Pinned friends', 'pin-order', 'On the widget');
      await auditSubscreen(page, 'Blocked students', 'blocked', 'Unblock');
      await auditSubscreen(page, 'Delete account', 'delete-account', "can't be undone");
      await openTab(page, 'Today');
      await auditSubscreen(page, /Your status/, 'my-status', 'Share my status');
    });

    test('the empty and denied states pass the audit', async ({ openDevice }) => {
      const student = await createStudent({ classes: [], campus: FEED_LINK_CAMPUS });
      const { page } = await openDevice({
        ...options,
        student,
        cameraPermission: 'denied',
        standIns: { isFeedLinkMode: true },
      });
      await auditScreen(page, 'today-empty', 'No classes today');
      await openTab(page, 'Friends');
      await auditScreen(page, 'friends-empty', 'No friends yet');
      await getButton(page, 'Scan').last().click();
      await auditScreen(page, 'scan-denied', 'Camera access is off');
      await tapButton(page, 'Back');
      await openTab(page, 'Settings');
      await auditSubscreen(page, 'Pinned friends', 'pin-order-empty', 'Nobody pinned yet');
      await auditSubscreen(page, 'Blocked students', 'blocked-empty', 'Nobody is blocked');
      await auditSubscreen(page, 'Replace calendar link', 'feed-link', 'Your link is private');
    });

    test('the recovery screens pass the audit', async ({ openDevice }) => {
      const student = await createStudent();
      const { page, launch, goOffline, allowConsoleError } = await openDevice({
        ...options,
        student,
      });
      await openTab(page, 'Settings');
      await goOffline();
      allowConsoleError(/TypeError/);
      await page.evaluate(() =>
        window.quadtimeDev.services.store.setState(({ account }) => ({
          account: { ...account, blocks: [null] },
        })),
      );
      await tapButton(page, 'Blocked students');
      await auditScreen(page, 'crash', "This screen couldn't open");
      await page.evaluate(
        (key) => localStorage.setItem(key, '{'),
        `quadtime/accounts/${student.uid}/profile`,
      );
      await launch();
      await auditScreen(page, 'restoring-offline', 'Connect to continue');
    });
  });
}
