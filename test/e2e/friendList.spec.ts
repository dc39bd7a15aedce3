import { getPairId } from '../../src/domain/friends';
import { buildFriendship } from '../unit/support/builders';
import {
  chooseOption,
  createStudents,
  getAlert,
  getButton,
  getItems,
  openTab,
  tapButton,
} from './screenHelpers';
import {
  adminDatabase,
  createStudent,
  expect,
  makeFriends,
  setPins,
  test,
  THREE_CLASSES,
} from './support';

const [ALGORITHMS] = THREE_CLASSES;

/** Creates Ada with two friends: Ben is in class at 09:30, and Zoë is free until 10:30. */
async function createCircle() {
  const [ada, ben] = await createStudents('Ada', 'Ben');
  const classes = [
    { ...ALGORITHMS, start: '08:00', end: '09:00' },
    { ...ALGORITHMS, start: '10:30', end: '13:00' },
  ];
  const zoe = await createStudent({ name: 'Zoë', classes });
  await makeFriends(ben, ada);
  await makeFriends(zoe, ada);
  return { ada, ben, zoe };
}

async function readWidgetRows(device) {
  return (await device.readWidgetTimelines())?.friends[0].content.body.rows;
}

test('Acceptance 11: a ninth pin is refused with "Up to 8 pinned"', async ({ openDevice }) => {
  const ada = await createStudent();
  const friends = [];
  for (let number = 1; number <= 9; number++) {
    friends.push(await createStudent({ name: `Friend ${number}` }));
    await makeFriends(friends.at(-1), ada);
  }
  await setPins(ada, friends.slice(0, 8));
  const { page } = await openDevice({ student: ada });
  await openTab(page, 'Friends');
  await expect(getButton(page, /^Unpin/)).toHaveCount(8);
  await tapButton(page, 'Pin Friend 9');

  await expect(getAlert(page, 'Up to 8 pinned')).toBeVisible();
  await expect(getButton(page, /^Unpin/)).toHaveCount(8);
});

test("Acceptance 9: the widget lists both pinned friends, and a row's link opens Friend detail", async ({
  openDevice,
}) => {
  const { ada, ben, zoe } = await createCircle();
  await setPins(ada, [ben, zoe]);
  const device = await openDevice({ student: ada });
  await expect
    .poll(() => readWidgetRows(device))
    .toMatchObject([
      { name: 'Ben', label: 'In Class', untilText: 'until 10:00' },
      { name: 'Zoë', label: 'Free', untilText: 'until 10:30' },
    ]);

  await device.launch((await readWidgetRows(device))[1].link);
  await expect(device.page.getByRole('heading', { name: 'Zoë' })).toBeVisible();
  await tapButton(device.page, 'Back');
  await expect(getItems(device.page, 'friend')).toHaveCount(2);
});

test('a link to someone who is no longer a friend says so', async ({ openDevice }) => {
  const { page } = await openDevice({
    student: await createStudent(),
    link: 'campusapp://friend/formerFriend',
  });

  await expect(page.getByText('No longer a friend')).toBeVisible();
});

test('a pinned friend moves to the top', async ({ openDevice }) => {
  const { page } = await openDevice({ student: (await createCircle()).ada });
  await openTab(page, 'Friends');
  await tapButton(page, 'Pin Zoë');

  await expect(getItems(page, 'friend')).toHaveText([/Zoë/, /Ben/]);
});

test("a pin reaches the student's other device", async ({ openDevice }) => {
  const { ada } = await createCircle();
  const devices = [await openDevice({ student: ada }), await openDevice({ student: ada })];
  for (const { page } of devices) await openTab(page, 'Friends');
  await tapButton(devices[0].page, 'Pin Zoë');

  await expect(getButton(devices[1].page, 'Unpin Zoë')).toBeVisible();
});

test('reordering pins reorders the widget', async ({ openDevice }) => {
  const { ada, ben, zoe } = await createCircle();
  await setPins(ada, [ben, zoe]);
  const device = await openDevice({ student: ada });
  await openTab(device.page, 'Settings');
  await tapButton(device.page, 'Pinned friends');
  await tapButton(device.page, 'Move Zoë up');

  await expect.poll(() => readWidgetRows(device)).toMatchObject([{ name: 'Zoë' }, { name: 'Ben' }]);
});

test('"Free now" keeps only free friends', async ({ openDevice }) => {
  const { page } = await openDevice({ student: (await createCircle()).ada });
  await openTab(page, 'Friends');
  await page.getByRole('checkbox', { name: 'Free now' }).click();

  await expect(getItems(page, 'friend')).toHaveText([/Zoë/]);
});

test('a list of 200 friends mounts only the rows near the screen', async ({ openDevice }) => {
  const ada = await createStudent();
  const batch = adminDatabase.firestore.batch();
  for (let index = 0; index < 200; index++) {
    const friendId = `friend${index}`;
    batch.set(
      adminDatabase.friendships.doc(getPairId(ada.uid, friendId)),
      buildFriendship(ada.uid, friendId),
    );
  }
  await batch.commit();
  const { page } = await openDevice({ student: ada });
  await openTab(page, 'Friends');
  await expect(page.getByText('0 of 200 free')).toBeVisible();
  await page.mouse.move(200, 400);

  // Small steps move the edge of the render window across a whole row and its spacing.
  for (let step = 0; step < 20; step++) {
    await page.mouse.wheel(0, 5);
    await page.waitForTimeout(200);
    expect(await getItems(page, 'friend').count()).toBeLessThan(40);
  }
});

test('search finds a name without its accents', async ({ openDevice }) => {
  const { page } = await openDevice({ student: (await createCircle()).ada });
  await openTab(page, 'Friends');
  await page.getByLabel('Search by name').fill('zoe');

  await expect(getItems(page, 'friend')).toHaveText([/Zoë/]);
});

test("Friend detail shows the friend's gaps and Free together for the chosen day", async ({
  openDevice,
}) => {
  const { ada, zoe } = await createCircle();
  const { page } = await openDevice({ student: ada, link: `campusapp://friend/${zoe.uid}` });
  await expect(getItems(page, 'gap')).toHaveText([/Free 09:00–10:30/]);
  await expect(page.getByText('10:00–10:30', { exact: true })).toBeVisible();

  await chooseOption(page, /^Wednesday/);
  await expect(page.getByText('No classes on this day.')).toBeVisible();
});

test('a gap on Today lists the friends who share it, pinned first', async ({ openDevice }) => {
  const { ada, zoe } = await createCircle();
  await setPins(ada, [zoe]);
  const { page } = await openDevice({ student: ada });
  await tapButton(page, '2 friends free');

  await expect(page.getByRole('dialog').getByRole('button')).toHaveText([
    /Zoë10:00–10:30/,
    /Ben10:00–11:00/,
    'Close',
  ]);
});
