import { CONTROL_URL } from '../../dev/addresses';
import {
  createNewStudent,
  createStudent,
  expect,
  expectAccessible,
  FEED_LINK_CAMPUS,
  getServerTime,
  makeFriends,
  parseTestTime,
  portalClient,
  readProfile,
  requestFriendship,
  setPins,
  setSharing,
  test,
  type Device,
} from './support';

const CLOCK_TOLERANCE_MS = 60_000;
/** How long a disconnected device is observed for an update that must not arrive. */
const SILENCE_PERIOD_MS = 2000;

function getTab({ page }: Device, name: string) {
  return page.getByRole('tab', { name });
}

async function expectDeviceTime(device: Device, expected: number) {
  const getDifference = async () => Math.abs((await device.getTime()) - expected);
  await expect.poll(getDifference).toBeLessThan(CLOCK_TOLERANCE_MS);
}

async function createFriends() {
  const student = await createStudent();
  const friend = await createStudent({ name: 'Ben Whitfield' });
  await makeFriends(student, friend);
  return { student, friend };
}

test.describe('the login chooser', () => {
  for (const [choice, expected] of [
    ['Cancel', 'Sign-in was cancelled.'],
    ['Google refuses', "Google couldn't sign you in."],
  ]) {
    test(`"${choice}" fails the sign-in`, async ({ openDevice }) => {
      const { page } = await openDevice();
      await page.getByRole('button', { name: 'Continue with Google' }).click();
      await page.getByRole('button', { name: choice }).click();
      await expect(page.getByText(expected)).toBeVisible();
    });
  }

  test('signs in with any email', async ({ openDevice }) => {
    const { page } = await openDevice({ student: await createNewStudent() });
    await expect(page.getByLabel('Display name')).toBeVisible();
  });

  test('has no WCAG violation', async ({ openDevice }) => {
    const { page } = await openDevice();
    await page.getByRole('button', { name: 'Continue with Google' }).click();
    await page.getByRole('dialog').waitFor();
    await expectAccessible(page);
  });
});

test.describe('the clock', () => {
  test("moving one device's time does not move another's", async ({ openDevice }) => {
    const movedDevice = await openDevice({ time: '2027-03-01 08:00' });
    const otherDevice = await openDevice();
    await movedDevice.advanceMinutes(90);
    await expectDeviceTime(movedDevice, parseTestTime('2027-03-01 09:30'));
    await expectDeviceTime(otherDevice, parseTestTime('09:30'));
  });

  test("a device starts offline from the server's last offset", async ({ openDevice }) => {
    const device = await openDevice({ time: null });
    await expectDeviceTime(device, await getServerTime());
    await device.goOffline();
    await device.launch();
    await expectDeviceTime(device, await getServerTime());
  });

  test('the control submits campus time from any time zone', async ({ openDevice }) => {
    const { page } = await openDevice({
      timezoneId: 'Asia/Kolkata',
      standIns: { hasClockControl: true },
    });
    // Intercepted, because concurrent tests share the server's clock.
    await page.route(`${CONTROL_URL}/clock`, (route) => route.fulfill({ json: {} }));
    const request = page.waitForRequest(`${CONTROL_URL}/clock`);
    await page.getByLabel('Dev clock time').fill('2027-06-01T14:00');
    await page.getByRole('button', { name: 'Set clock' }).click();
    expect((await request).postDataJSON()).toEqual({ now: Date.parse('2027-06-01T13:00:00Z') });
  });

  test('the control and the alert banner have no WCAG violation', async ({ openDevice }) => {
    const device = await openDevice({
      student: await createStudent(),
      standIns: { hasClockControl: true, alertPermission: 'granted' },
    });
    await expect.poll(device.readScheduledAlerts).toHaveLength(2);
    await device.setTime('10:55');
    await device.page.getByLabel('System notification').waitFor();
    await expectAccessible(device.page);
  });
});

test.describe('the stand-ins', () => {
  test('a scheduled alert survives a restart and fires on time', async ({ openDevice }) => {
    const student = await createStudent();
    const device = await openDevice({ student, standIns: { alertPermission: 'granted' } });
    await expect.poll(device.readScheduledAlerts).toHaveLength(2);
    const [{ id }] = await device.readScheduledAlerts();
    await device.launch();
    await device.setTime('10:54:59');
    await expect.poll(device.readDeliveredAlerts).toMatchObject([{ id }]);
  });

  test("a push reaches its recipient's banner, and a tap opens it", async ({ openDevice }) => {
    const student = await createStudent();
    const device = await openDevice({ student, standIns: { alertPermission: 'granted' } });
    await device.waitForPushRegistration();
    await requestFriendship(await createStudent(), student);
    await expect.poll(device.readPushes).toMatchObject([{ title: 'Friend request' }]);
    await device.tapAlert();
    await expect(device.page.getByTestId('request')).toBeVisible();
  });

  test('without a push channel, a request raises a local alert', async ({ openDevice }) => {
    const student = await createStudent();
    const device = await openDevice({
      student,
      link: 'campusapp://friends',
      standIns: { hasPushChannel: false, alertPermission: 'granted' },
    });
    await device.page.getByText('No friends yet').waitFor();
    await requestFriendship(await createStudent(), student);
    await expect.poll(device.readDeliveredAlerts).toMatchObject([{ title: 'Friend request' }]);
    expect(await device.readPushes()).toEqual([]);
  });

  test('an alert can launch the app', async ({ openDevice }) => {
    const device = await openDevice({ student: await createStudent() });
    await getTab(device, 'Today').waitFor();
    await device.launchFromAlert('campusapp://friends');
    await expect(device.page.getByText('No friends yet')).toBeVisible();
  });

  test('the widget host saves the timelines', async ({ openDevice }) => {
    const { student, friend } = await createFriends();
    await setPins(student, [friend]);
    const device = await openDevice({ student });
    const readBody = async () => (await device.readWidgetTimelines())?.friends[0].content.body;
    await expect.poll(readBody).toMatchObject({ rows: [{ name: friend.name }] });
  });

  test('feed-link mode calls the feed-link deployment', async ({ openDevice }) => {
    const student = await createStudent({ campus: FEED_LINK_CAMPUS });
    const device = await openDevice({ student, standIns: { isFeedLinkMode: true } });
    // Issuing a new link revokes the stored one.
    await portalClient.issueFeedLink(student.studentId);
    await getTab(device, 'Settings').click();
    await device.page.getByText('Sync now').click();
    const readCause = async () => (await readProfile(student)).lastSyncOutcome?.cause;
    await expect.poll(readCause).toBe('feed_link_revoked');
  });
});

for (const disconnect of ['goOffline', 'hangRequests'] as const) {
  test.describe(disconnect, () => {
    test('withholds live updates until goOnline', async ({ openDevice }) => {
      const { student, friend } = await createFriends();
      const device = await openDevice({ student, link: 'campusapp://friends' });
      const friendRow = device.page.getByTestId('friend');
      await expect(friendRow).toContainText('In Class');
      await device[disconnect]();
      await setSharing(friend, false);
      await device.page.waitForTimeout(SILENCE_PERIOD_MS);
      await expect(friendRow).toContainText('In Class');
      await device.goOnline();
      await expect(friendRow).toContainText('Hidden');
    });

    test('persists across a restart until goOnline', async ({ openDevice }) => {
      const device = await openDevice({ student: await createStudent() });
      const offlineBanner = device.page.getByText('Showing saved timetable');
      await expect(device.page.getByTestId('class')).toHaveCount(3);
      await device[disconnect]();
      await device.launch();
      await expect(offlineBanner).toBeVisible();
      await device.goOnline();
      await expect(offlineBanner).toBeHidden();
    });
  });
}

test.describe('the fake camera', () => {
  test("shows one device's QR code to another's open scanner", async ({
    openDevice,
    showToCamera,
  }) => {
    const link = 'campusapp://friends';
    const owner = await openDevice({ student: await createStudent({ name: 'Mei Lin' }), link });
    const scanner = await openDevice({ student: await createStudent(), link });
    await scanner.page.getByRole('button', { name: 'Scan' }).first().click();
    await expect(scanner.page.locator('video')).toHaveJSProperty('paused', false);
    await owner.page.getByRole('button', { name: 'My QR', exact: true }).click();
    await showToCamera(owner.page.getByRole('img', { name: 'Your QR code' }));
    await expect(scanner.page.getByText('Mei Lin').first()).toBeVisible();
  });

  test('can be denied', async ({ openDevice }) => {
    const { page } = await openDevice({
      student: await createStudent(),
      link: 'campusapp://friends',
      cameraPermission: 'denied',
    });
    await page.getByRole('button', { name: 'Scan' }).first().click();
    await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  });
});

test.describe('violations', () => {
  test('a console error is recorded', async ({ openDevice }) => {
    const device = await openDevice();
    await device.page.evaluate(() => console.error('Sample error'));
    await expect.poll(device.takeViolations).toEqual([expect.stringContaining('Sample error')]);
  });

  test('an unhandled rejection is recorded', async ({ openDevice }) => {
    const device = await openDevice();
    await device.page.evaluate(() => void Promise.reject(new Error('Sample error')));
    await expect.poll(device.takeViolations).toEqual([expect.stringContaining('Sample error')]);
  });

  test('an unlabelled control fails the accessibility check', async ({ openDevice }) => {
    const { page } = await openDevice();
    await page.evaluate(() => document.body.prepend(document.createElement('button')));
    await expect(expectAccessible(page)).rejects.toThrow('button-name');
  });
});
