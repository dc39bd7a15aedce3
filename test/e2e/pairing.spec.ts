import type { Page } from '@playwright/test';
import QRCode from 'qrcode';
import {
  createFriendPair,
  createStudents,
  getAlert,
  getButton,
  getItems,
  openTab,
  submitStudentId,
  tapButton,
  tapDialogButton,
} from './screenHelpers';
import {
  createNewStudent,
  createStudent,
  expect,
  readFriendship,
  readProfile,
  test,
} from './support';

async function openMyQr(page: Page) {
  await openTab(page, 'Friends');
  await tapButton(page, 'My QR');
  return page.getByRole('img', { name: 'Your QR code' });
}

async function openScanner(page: Page) {
  await openTab(page, 'Friends');
  await getButton(page, 'Scan').first().click();
}

async function readPairingLink(student) {
  return `campusapp://pair/${(await readProfile(student)).qrToken}`;
}

test('Acceptance 6: scanning a code and confirming makes both students friends', async ({
  openDevice,
  showToCamera,
}) => {
  const [ada, ben] = await createStudents('Ada', 'Ben');
  const adaDevice = await openDevice({ student: ada, colorScheme: 'dark' });
  await showToCamera(await openMyQr(adaDevice.page));
  const { page } = await openDevice({ student: ben });
  await openScanner(page);
  await expect(page.getByRole('dialog').getByRole('heading')).toHaveText('Ada');
  await expect(readFriendship(ada, ben)).rejects.toThrow('does not exist');
  await tapButton(page, 'Add friend');

  await expect(getItems(page, 'friend')).toContainText('Ada');
  await expect(getAlert(adaDevice.page, 'Ben scanned your code').last()).toBeVisible();
  await tapButton(adaDevice.page, 'Back');
  await expect(getItems(adaDevice.page, 'friend')).toContainText('Ben');
});

test('Acceptance 8: scanning a regenerated code shows "Code expired"', async ({
  openDevice,
  showToCamera,
}) => {
  const [ada, cy] = await createStudents('Ada', 'Cy');
  const adaDevice = await openDevice({ student: ada });
  await showToCamera(await openMyQr(adaDevice.page));
  await tapButton(adaDevice.page, 'Regenerate');
  await tapDialogButton(adaDevice.page, 'Make a new code');
  await expect(getAlert(adaDevice.page, 'Your old code no longer works.')).toBeVisible();
  const { page } = await openDevice({ student: cy });
  await openScanner(page);

  await expect(getAlert(page, 'Code expired')).toBeVisible();
});

test('a code that stays in view fires once', async ({ openDevice, showToCamera }) => {
  const { page } = await openDevice({ student: await createStudent() });
  await showToCamera(await openMyQr(page));
  await tapButton(page, 'Back');
  const lookups = [];
  page.on('request', (request) => request.url().endsWith('/pairByToken') && lookups.push(request));
  await openScanner(page);
  await expect(getAlert(page, "That's your code")).toBeVisible();
  await tapButton(page, 'Close');
  // Longer than the delay after which a code that left the view counts as new.
  await page.waitForTimeout(4_000);

  expect(lookups).toHaveLength(1);
});

test('a QR code from elsewhere gets a plain message', async ({ openDevice, showToCamera }) => {
  await showToCamera(await QRCode.toBuffer('WIFI:S:eduroam;;', { width: 300 }));
  const { page } = await openDevice({ student: await createStudent() });
  await openScanner(page);

  await expect(getAlert(page, "That isn't a Quadtime code")).toBeVisible();
});

test('a denied camera is explained, with "Open settings"', async ({ openDevice }) => {
  const { page } = await openDevice({ student: await createStudent(), cameraPermission: 'denied' });
  await openScanner(page);

  await expect(page.getByText('Quadtime needs the camera')).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();
});

test('a friend\'s code shows "Already friends"', async ({ openDevice }) => {
  const { ada, ben } = await createFriendPair();
  const { page } = await openDevice({ student: ben, link: await readPairingLink(ada) });

  await expect(getAlert(page, 'Already friends')).toBeVisible();
});

test('a pairing link survives a restart, sign-in and onboarding, and still asks first', async ({
  openDevice,
}) => {
  const [cy, student] = await Promise.all([createStudent({ name: 'Cy' }), createNewStudent()]);
  const { page, launch, signIn } = await openDevice({ link: await readPairingLink(cy) });
  await expect(getButton(page, 'Continue with Google')).toBeVisible();
  await launch();
  await signIn(student);
  await submitStudentId(page, student.studentId);
  await tapButton(page, 'Not now');

  await expect(page.getByRole('dialog').getByRole('heading')).toHaveText('Cy');
  await expect(readFriendship(cy, student)).rejects.toThrow('does not exist');
});
