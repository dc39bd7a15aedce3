import { createStudents, getAlert, getButton, getItems, openTab } from './screenHelpers';
import {
  callFunction,
  createStudent,
  expect,
  readFriendshipTarget,
  requestFriendship,
  test,
} from './support';

for (const hasPushChannel of [true, false]) {
  test.describe(hasPushChannel ? 'with a push channel' : 'without a push channel', () => {
    async function openListeningDevice(openDevice, student) {
      const device = await openDevice({
        student,
        standIns: { hasPushChannel, alertPermission: 'granted' },
      });
      await openTab(device.page, 'Friends');
      await expect(device.page.getByText('No friends yet')).toBeVisible();
      await openTab(device.page, 'Today');
      if (hasPushChannel) await device.waitForPushRegistration();
      return device;
    }

    test('a friend request notifies once, and a tap opens Friends', async ({ openDevice }) => {
      const [ada, ben] = await createStudents('Ada', 'Ben');
      const { page, tapAlert, readDeliveredAlerts, readPushes } = await openListeningDevice(
        openDevice,
        ada,
      );
      await requestFriendship(ben, ada);
      await tapAlert();

      await expect(getButton(page, 'Accept Ben')).toBeVisible();
      expect(await readDeliveredAlerts()).toMatchObject([
        { title: 'Friend request', body: 'Ben wants to be your friend.' },
      ]);
      expect(await readPushes()).toHaveLength(hasPushChannel ? 1 : 0);
    });

    test('an accepted request notifies the requester', async ({ openDevice }) => {
      const [ada, ben] = await createStudents('Ada', 'Ben');
      await requestFriendship(ada, ben);
      const { readDeliveredAlerts } = await openListeningDevice(openDevice, ada);
      await callFunction(ben, 'respondRequest', {
        ...(await readFriendshipTarget(ben, ada)),
        response: 'accept',
      });

      await expect.poll(readDeliveredAlerts).toMatchObject([{ title: 'Request accepted' }]);
    });
  });
}

test('an alert is delivered 5 minutes before the next class', async ({ openDevice }) => {
  const device = await openDevice({
    student: await createStudent(),
    standIns: { alertPermission: 'granted' },
  });
  await expect.poll(device.readScheduledAlerts).toHaveLength(2);
  await device.setTime('10:54:58');

  await expect
    .poll(device.readDeliveredAlerts)
    .toMatchObject([
      { title: 'Linear Algebra starts in 5 minutes', body: '11:00–12:00 · Noether 2' },
    ]);
});

test('tapping the evening summary opens the next day from a cold start', async ({ openDevice }) => {
  const student = await createStudent();
  const device = await openDevice({
    student,
    time: '2027-01-11 18:00',
    standIns: { alertPermission: 'granted' },
  });
  await openTab(device.page, 'Settings');
  await device.page.getByRole('switch', { name: 'Evening summary' }).click();
  const findSummary = async () =>
    (await device.readScheduledAlerts()).find(({ title }) => title === 'Tomorrow: 3 classes');
  await expect.poll(findSummary).toBeDefined();
  await device.launchFromAlert((await findSummary()).link);

  await expect(device.page.getByRole('radio', { name: /^Tuesday 12 January/ })).toBeChecked();
  await expect(getItems(device.page, 'class')).toHaveCount(3);
});

test('Settings shows a denied permission with a way to change it', async ({ openDevice }) => {
  const { page } = await openDevice({
    student: await createStudent(),
    standIns: { alertPermission: 'denied' },
  });
  await openTab(page, 'Settings');

  await expect(getAlert(page, 'Notifications are off for Quadtime')).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();
});
