import { chooseOption, getAlert, getButton, getItems, openTab, tapButton } from './screenHelpers';
import {
  adminDatabase,
  buildFeed,
  createStudent,
  expect,
  portalClient,
  test,
  TEST_DATE,
  THREE_CLASSES,
} from './support';

const [ALGORITHMS, LINEAR_ALGEBRA] = THREE_CLASSES;

test('Today shows Now and Next with their rooms and countdowns', async ({ openDevice }) => {
  const { page, setTime } = await openDevice({ student: await createStudent() });
  await setTime('09:35');

  await expect(getItems(page, 'Now')).toHaveText(/25 min left.*Algorithms.*09:00–10:00 · Turing 1/);
  await expect(getItems(page, 'Next')).toHaveText(
    /in 1 h 25 min.*Linear Algebra.*11:00–12:00 · Noether 2/,
  );
});

test('a day without classes is shown as free', async ({ openDevice }) => {
  const classes = [{ ...ALGORITHMS, date: '2027-01-13' }];
  const { page } = await openDevice({ student: await createStudent({ classes }) });

  await expect(page.getByText('No classes today')).toBeVisible();
  await expect(getItems(page, 'gap')).toContainText('Free all day');
});

test('Today names the closure that it falls in', async ({ openDevice }) => {
  const student = await createStudent({ classes: [] });
  const closures = [{ name: 'Reading week', from: TEST_DATE, to: TEST_DATE }];
  await adminDatabase.profiles.doc(student.uid).update({ closures });
  const { page } = await openDevice({ student });

  await expect(page.getByText('Reading week')).toBeVisible();
});

test('clashing classes both show', async ({ openDevice }) => {
  const classes = [ALGORITHMS, { ...LINEAR_ALGEBRA, start: '09:15' }];
  const { page } = await openDevice({ student: await createStudent({ classes }) });

  await expect(getItems(page, 'class')).toHaveText([/Clash.*Algorithms/, /Clash.*Linear Algebra/]);
});

test('a device in another time zone shows campus times and says so', async ({ openDevice }) => {
  const { page } = await openDevice({
    student: await createStudent(),
    timezoneId: 'America/Los_Angeles',
  });

  await expect(page.getByText('Tuesday 12 January · Campus time')).toBeVisible();
  await expect(getItems(page, 'Now')).toContainText('09:00–10:00');
});

test('Week shows the chosen day of another week', async ({ openDevice }) => {
  const classes = [ALGORITHMS, { ...LINEAR_ALGEBRA, date: '2027-01-21' }];
  const { page } = await openDevice({ student: await createStudent({ classes }) });
  await openTab(page, 'Week');
  await tapButton(page, 'Next week');
  await chooseOption(page, 'Thursday 21 January, 1 class');

  await expect(getItems(page, 'class')).toHaveText([/Linear Algebra/]);
});

test('tapping a class opens its details', async ({ openDevice }) => {
  const { page } = await openDevice({ student: await createStudent() });
  await openTab(page, 'Week');
  await tapButton(page, /Databases/);

  await expect(page.getByRole('heading', { name: 'Databases' })).toBeVisible();
  for (const text of ['CS230', 'Lab', 'Hopper 3', '15:00–16:00', 'Dr Lena Park']) {
    await expect(page.getByText(text, { exact: true }).filter({ visible: true })).toBeVisible();
  }
});

test('a second manual sync within a minute is refused', async ({ openDevice }) => {
  const { page } = await openDevice({ student: await createStudent() });
  await tapButton(page, 'Sync timetable');
  await expect(getAlert(page, 'Your timetable is up to date.')).toBeVisible();
  await tapButton(page, 'Sync timetable');

  await expect(getAlert(page, 'You can sync once a minute.')).toBeVisible();
});

test('a failed sync keeps the classes, and Settings gives the cause', async ({ openDevice }) => {
  const student = await createStudent();
  await portalClient.setFault(student.studentId, { type: 'status', status: 429 });
  const { page } = await openDevice({ student });
  await openTab(page, 'Settings');
  await tapButton(page, /Sync now/);
  await expect(getButton(page, /Sync now/)).toContainText('The university portal is busy.');

  await openTab(page, 'Today');
  await expect(getItems(page, 'class')).toHaveCount(3);
});

test('a room change is listed on Today until it is dismissed', async ({ openDevice }) => {
  const student = await createStudent({ classes: [{ ...ALGORITHMS, date: '2027-01-14' }] });
  const { page, launch } = await openDevice({ student });
  await portalClient.setFeed(
    student.studentId,
    buildFeed([{ ...ALGORITHMS, date: '2027-01-14', room: 'Curie 9' }]),
  );
  await tapButton(page, 'Sync timetable');
  await expect(
    page.getByText('Thu 14 Jan 09:00–10:00 · Room Turing 1 → Curie 9').last(),
  ).toBeVisible();

  await tapButton(page, 'Dismiss changes');
  await launch();
  await expect(getItems(page, 'Next')).toContainText('Curie 9');
  await expect(page.getByText('Your timetable changed')).toBeHidden();
});
