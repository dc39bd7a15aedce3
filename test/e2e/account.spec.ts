import type { Page } from '@playwright/test';
import {
  chooseOption,
  createFriendPair,
  getAlert,
  getButton,
  getItems,
  openTab,
  submitStudentId,
  tapButton,
} from './screenHelpers';
import { adminDatabase, createStudent, expect, readPresence, setPins, test } from './support';

async function deleteAccount(page: Page) {
  await openTab(page, 'Settings');
  await tapButton(page, 'Delete account');
  await expect(getButton(page, 'Delete my account')).toBeDisabled();
  await page.getByLabel('Type DELETE to confirm').fill('delete');
  await tapButton(page, 'Delete my account');
}

async function signOut(page: Page) {
  await openTab(page, 'Settings');
  await tapButton(page, 'Sign out');
}

test('Acceptance 12: deletion signs out, and signing in again starts onboarding', async ({
  openDevice,
}) => {
  const student = await createStudent();
  const { page, signIn } = await openDevice({ student });
  await deleteAccount(page);
  await expect(getButton(page, 'Continue with Google')).toBeVisible();
  await signIn(student);

  await expect(page.getByText('Step 1 of 3')).toBeVisible();
  await submitStudentId(page, student.studentId);
  await expect(getAlert(page, 'Verified')).toBeVisible();
});

test('deletion signs out a second device, which recreates nothing', async ({ openDevice }) => {
  const student = await createStudent();
  const secondDevice = await openDevice({ student });
  await expect(getItems(secondDevice.page, 'class')).toHaveCount(3);
  await secondDevice.goOffline();
  await tapButton(secondDevice.page, /Your status/);
  await chooseOption(secondDevice.page, 'Lunch');
  const { page } = await openDevice({ student });
  await deleteAccount(page);
  await expect(getButton(page, 'Continue with Google')).toBeVisible();
  await secondDevice.goOnline();

  await expect(getButton(secondDevice.page, 'Continue with Google')).toBeVisible();
  expect(await readPresence(student)).toBeUndefined();
});

for (const leaveAccount of [signOut, deleteAccount]) {
  test(`${leaveAccount.name} clears the saved data, alerts, widget data and push token`, async ({
    openDevice,
  }) => {
    const { ada, ben } = await createFriendPair();
    await setPins(ada, [ben]);
    const device = await openDevice({ student: ada, standIns: { alertPermission: 'granted' } });
    const readStorage = () => device.page.evaluate(() => JSON.stringify(localStorage));
    const tokens = adminDatabase.deviceTokens.where('profileId', '==', ada.uid);
    await device.waitForPushRegistration();
    await expect.poll(device.readScheduledAlerts).toHaveLength(2);
    await leaveAccount(device.page);

    await expect.poll(readStorage).not.toMatch(new RegExp(`${ada.uid}|${ben.uid}|Linear Algebra`));
    await expect.poll(async () => (await tokens.get()).size).toBe(0);
  });
}

test('the chosen theme overrides the system theme and survives a restart', async ({
  openDevice,
}) => {
  const { page, launch } = await openDevice({
    student: await createStudent(),
    colorScheme: 'light',
  });
  await openTab(page, 'Settings');
  await chooseOption(page, 'Dark');
  await launch();

  await expect(page.getByRole('heading', { name: 'Today' })).toHaveCSS(
    'color',
    'rgb(245, 247, 250)',
  );
});
