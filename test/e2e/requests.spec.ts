import {
  createFriendPair,
  createStudents,
  getAlert,
  getButton,
  getItems,
  openTab,
  sendRequestById,
  tapButton,
  tapDialogButton,
} from './screenHelpers';
import {
  adminDatabase,
  createStudent,
  createStudentId,
  expect,
  readFriendship,
  requestFriendship,
  setPins,
  test,
} from './support';

test('Acceptance 7: a reverse request accepts the pending one, leaving one record', async ({
  openDevice,
}) => {
  const [ada, ben] = await createStudents('Ada', 'Ben');
  const adaDevice = await openDevice({ student: ada });
  await sendRequestById(adaDevice.page, ben.studentId);
  await expect(getItems(adaDevice.page, 'request')).toBeVisible();
  const benDevice = await openDevice({ student: ben });
  await sendRequestById(benDevice.page, ada.studentId);

  await expect(getItems(adaDevice.page, 'friend')).toContainText('Ben');
  await expect(getItems(benDevice.page, 'friend')).toContainText('Ada');
  const records = await adminDatabase.friendships
    .where('memberIds', 'array-contains', ada.uid)
    .get();
  expect(records.docs.map((record) => record.get('state'))).toEqual(['accepted']);
});

test('a sent request shows the typed ID and not the name', async ({ openDevice }) => {
  const [ada, ben] = await createStudents('Ada', 'Ben');
  const { page } = await openDevice({ student: ada });
  await sendRequestById(page, ` ${ben.studentId.toLowerCase()} `);

  await expect(getItems(page, 'request')).toContainText(ben.studentId);
  await expect(getItems(page, 'request')).not.toContainText('Ben');
});

test('an unknown ID shows "No student found"', async ({ openDevice }) => {
  const { page } = await openDevice({ student: await createStudent() });
  await sendRequestById(page, createStudentId());

  await expect(getAlert(page, 'No student found')).toBeVisible();
});

for (const [answer, expectedState] of [
  ['Accept', 'accepted'],
  ['Decline', 'declined'],
]) {
  test(`${answer} answers a request and clears the tab badge`, async ({ openDevice }) => {
    const [ada, ben] = await createStudents('Ada', 'Ben');
    await requestFriendship(ada, ben);
    const { page } = await openDevice({ student: ben });
    await page.getByRole('tab', { name: 'Friends, 1 request' }).click();
    await tapButton(page, `${answer} Ada`);

    await expect.poll(async () => (await readFriendship(ada, ben)).state).toBe(expectedState);
    await expect(page.getByRole('tab', { name: 'Friends', exact: true })).toBeVisible();
  });
}

test('Cancel withdraws a sent request', async ({ openDevice }) => {
  const [ada, ben] = await createStudents('Ada', 'Ben');
  await requestFriendship(ada, ben);
  const { page } = await openDevice({ student: ada });
  await openTab(page, 'Friends');
  await tapButton(page, `Cancel request to ${ben.studentId}`);

  await expect.poll(async () => (await readFriendship(ada, ben)).state).toBe('cancelled');
});

test("removing a friend deletes both pins and closes the friend's open view", async ({
  openDevice,
}) => {
  const { ada, ben } = await createFriendPair();
  await Promise.all([setPins(ada, [ben]), setPins(ben, [ada])]);
  const benDevice = await openDevice({ student: ben, link: `campusapp://friend/${ada.uid}` });
  await expect(benDevice.page.getByRole('heading', { name: 'Free together' })).toBeVisible();
  const { page } = await openDevice({ student: ada, link: `campusapp://friend/${ben.uid}` });
  await tapButton(page, 'Remove friend');
  await tapDialogButton(page, 'Remove');

  await expect(benDevice.page.getByText('No longer a friend')).toBeVisible();
  const pins = await adminDatabase.firestore.getAll(
    adminDatabase.pins.doc(ada.uid),
    adminDatabase.pins.doc(ben.uid),
  );
  expect(pins.map((document) => document.get('friendIds'))).toEqual([[], []]);
});

test('a blocked student finds nobody until they are unblocked', async ({ openDevice }) => {
  const { ada, ben } = await createFriendPair();
  const { page } = await openDevice({ student: ada, link: `campusapp://friend/${ben.uid}` });
  await tapButton(page, 'Block');
  await tapDialogButton(page, 'Block');
  await expect(page.getByText('No friends yet')).toBeVisible();
  const benDevice = await openDevice({ student: ben });
  await sendRequestById(benDevice.page, ada.studentId);
  await expect(getAlert(benDevice.page, 'No student found')).toBeVisible();

  await openTab(page, 'Settings');
  await tapButton(page, 'Blocked students');
  await tapButton(page, 'Unblock Ben');
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await tapButton(benDevice.page, 'Send request');
  await expect(getButton(benDevice.page, /Cancel request/)).toBeVisible();
});
