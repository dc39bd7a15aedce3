import {
  createFriendPair,
  createStudents,
  getAlert,
  getButton,
  getItems,
  openTab,
  tapButton,
  tapDialogButton,
} from './screenHelpers';
import { expect, readPresence, requestFriendship, test } from './support';

/** Signs Ada in, and waits until her timetable and Ben's status are saved. */
async function openSyncedDevice(openDevice) {
  const { ada } = await createFriendPair();
  const device = await openDevice({ student: ada });
  await expect(getButton(device.page, '1 friend free')).toHaveCount(2);
  return { ...device, ada };
}

test('Acceptance 10: reopening in airplane mode shows saved data and "last seen"', async ({
  openDevice,
}) => {
  const { page, goOffline, launch } = await openSyncedDevice(openDevice);
  await goOffline();
  await launch();

  await expect(getAlert(page, /Showing saved timetable from \d\d:\d\d/)).toBeVisible();
  await expect(getItems(page, 'class')).toHaveCount(3);
  await openTab(page, 'Friends');
  await expect(getButton(page, /^Ben, In Class until 10:00, last seen 09:3\d$/)).toBeVisible();
});

test('with an expired token and hanging requests, the app opens and later recovers', async ({
  openDevice,
}) => {
  const { page, hangRequests, goOnline, launch } = await openSyncedDevice(openDevice);
  await hangRequests();
  await page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) => name.startsWith('firebase:authUser'));
    const user = JSON.parse(localStorage[key]);
    user.stsTokenManager.expirationTime = 1;
    localStorage[key] = JSON.stringify(user);
  });
  await launch();
  await expect(getItems(page, 'class')).toHaveCount(3);
  await expect(getAlert(page, 'Showing saved timetable')).toBeVisible();

  await goOnline();
  await expect(getAlert(page, 'Showing saved timetable')).toBeHidden({ timeout: 60_000 });
});

test('sharing switched off offline warns, survives a restart and is then sent', async ({
  openDevice,
}) => {
  const { ada, page, goOffline, goOnline, launch } = await openSyncedDevice(openDevice);
  await goOffline();
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Share my status' }).click();
  await expect(getAlert(page, 'Friends can still see your status')).toBeVisible();
  await launch();
  await expect(getItems(page, 'class')).toHaveCount(3);
  expect((await readPresence(ada)).sharingOn).toBe(true);

  await goOnline();
  await expect.poll(async () => (await readPresence(ada)).sharingOn).toBe(false);
});

test('a request accepted offline shows as waiting until it is sent', async ({ openDevice }) => {
  const [ada, ben] = await createStudents('Ada', 'Ben');
  await requestFriendship(ben, ada);
  const { page, goOffline, goOnline } = await openDevice({ student: ada });
  await page.getByRole('tab', { name: 'Friends, 1 request' }).click();
  await goOffline();
  await tapButton(page, 'Accept Ben');
  await expect(getItems(page, 'request')).toContainText('Waiting to accept');

  await goOnline();
  await expect(getButton(page, 'Ben, In Class until 10:00')).toBeVisible();
});

for (const screenName of ['Scan', 'Add by ID']) {
  test(`${screenName} says that it needs a connection`, async ({ openDevice }) => {
    const { page, goOffline } = await openSyncedDevice(openDevice);
    await goOffline();
    await openTab(page, 'Friends');
    await tapButton(page, screenName);

    await expect(getAlert(page, 'needs a connection')).toBeVisible();
  });
}

test('signing out with an unsent change asks first', async ({ openDevice }) => {
  const { page, goOffline } = await openSyncedDevice(openDevice);
  await goOffline();
  await openTab(page, 'Friends');
  await tapButton(page, 'Pin Ben');
  await openTab(page, 'Settings');
  await tapButton(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText('1 change waiting');
  await tapDialogButton(page, 'Sign out anyway');

  await expect(getButton(page, 'Continue with Google')).toBeVisible();
});

test('signing in offline shows an error and a retry button', async ({ openDevice }) => {
  const { page, goOffline } = await openDevice();
  await goOffline();
  await tapButton(page, 'Continue with Google');

  await expect(getAlert(page, "You're offline")).toBeVisible();
  await expect(getButton(page, 'Retry with Google')).toBeVisible();
});
