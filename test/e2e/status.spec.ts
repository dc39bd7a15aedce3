import {
  chooseOption,
  createFriendPair,
  getButton,
  getItems,
  openTab,
  tapButton,
} from './screenHelpers';
import { adminDatabase, expect, parseTestTime, readPresence, test } from './support';

async function openFriendsTab(openDevice, student) {
  const device = await openDevice({ student });
  await openTab(device.page, 'Friends');
  await expect(getButton(device.page, 'Ada, In Class until 10:00')).toBeVisible();
  return device;
}

async function openSettingsTab(openDevice, student) {
  const device = await openDevice({ student });
  await openTab(device.page, 'Settings');
  return device;
}

test('Acceptance 4: a friend in a class shows "In Class until 10:00"', async ({ openDevice }) => {
  const { ada, ben } = await createFriendPair();
  await openDevice({ student: ada, time: '09:30' });
  const { page } = await openDevice({ student: ben, time: '09:30' });
  await openTab(page, 'Friends');

  await expect(getItems(page, 'friend')).toHaveText(/Ada.*In Class\s*until 10:00/);
});

test("Acceptance 4: the status turns Free at 10:00 with no write, though its owner's app closed yesterday", async ({
  openDevice,
}) => {
  const { ada, ben } = await createFriendPair();
  const adaDevice = await openDevice({ student: ada, time: '2027-01-11 18:00' });
  await expect.poll(async () => (await readPresence(ada)).status).toBe('off_campus');
  await adaDevice.close();
  const readUpdateTime = async () => (await adminDatabase.presence.doc(ada.uid).get()).updateTime;
  const updateTime = await readUpdateTime();

  const { page, setTime } = await openFriendsTab(openDevice, ben);
  await setTime('09:59:58');

  await expect(getButton(page, 'Ada, Free until 11:00')).toBeVisible();
  expect(await readUpdateTime()).toEqual(updateTime);
});

test('Acceptance 5: an override reaches a friend within 5 seconds', async ({ openDevice }) => {
  const { ada, ben } = await createFriendPair();
  const benDevice = await openFriendsTab(openDevice, ben);
  const { page, setTime } = await openSettingsTab(openDevice, ada);
  await setTime('09:40');
  await chooseOption(page, 'Lunch');
  await chooseOption(page, '30 min');

  await expect(getButton(benDevice.page, 'Ada, Lunch until 10:10')).toBeVisible({ timeout: 5_000 });
});

test("an override expires on a friend's screen while its owner's app is closed", async ({
  openDevice,
}) => {
  const { ada, ben } = await createFriendPair();
  const { page, setTime } = await openFriendsTab(openDevice, ben);
  const adaDevice = await openDevice({ student: ada });
  await tapButton(adaDevice.page, /Your status/);
  await adaDevice.setTime('09:30');
  await chooseOption(adaDevice.page, 'Lunch');
  await expect(getButton(page, 'Ada, Lunch until 10:30')).toBeVisible();
  await adaDevice.close();
  await setTime('10:29:58');

  await expect(getButton(page, 'Ada, Free until 11:00')).toBeVisible();
});

test('sharing off shows Hidden and erases the outlook, and sharing on restores it', async ({
  openDevice,
}) => {
  const { ada, ben } = await createFriendPair();
  const { page } = await openFriendsTab(openDevice, ben);
  const adaDevice = await openSettingsTab(openDevice, ada);
  const sharingSwitch = adaDevice.page.getByRole('switch', { name: 'Share my status' });
  const readSavedPresences = () =>
    page.evaluate(
      (uid) => JSON.parse(localStorage[`quadtime/accounts/${uid}/presences`]).value,
      ben.uid,
    );

  await sharingSwitch.click();
  await expect(getButton(page, 'Ada, Hidden')).toBeVisible();
  await expect.poll(readSavedPresences).toEqual({ [ada.uid]: 'hidden' });

  await sharingSwitch.click();
  await expect(getButton(page, 'Ada, In Class until 10:00')).toBeVisible();
});

test('an open app publishes its status at a boundary', async ({ openDevice }) => {
  const { ada } = await createFriendPair();
  const { setTime } = await openDevice({ student: ada });
  await setTime('09:59:58');

  await expect
    .poll(() => readPresence(ada))
    .toMatchObject({ status: 'free', until: parseTestTime('11:00') });
});

test("a new lunch window changes the status on a friend's screen", async ({ openDevice }) => {
  const { ada, ben } = await createFriendPair();
  const benDevice = await openFriendsTab(openDevice, ben);
  await benDevice.setTime('12:20');
  const { page } = await openSettingsTab(openDevice, ada);
  await tapButton(page, /Lunch and gaps/);
  await tapButton(page, 'Starts: decrease');

  await expect(getButton(benDevice.page, 'Ada, Lunch until 13:30')).toBeVisible();
});

test('a new name with markup, emoji and other scripts reaches a friend as typed', async ({
  openDevice,
}) => {
  const name = '<b>Zoë</b> 李雷 🎓 & {co}';
  const { ada, ben } = await createFriendPair();
  const benDevice = await openFriendsTab(openDevice, ben);
  const { page } = await openSettingsTab(openDevice, ada);
  await tapButton(page, /^Ada/);
  await page.getByLabel('Display name').fill(name);
  await tapButton(page, 'Save');

  await expect(getItems(benDevice.page, 'friend')).toContainText(name);
});

test('leaving an edited name asks before discarding it', async ({ openDevice }) => {
  const { ada } = await createFriendPair();
  const { page } = await openSettingsTab(openDevice, ada);
  await tapButton(page, /^Ada/);
  await page.getByLabel('Display name').fill('Unsaved');
  await tapButton(page, 'Back');
  await tapButton(page, 'Discard');

  await expect(getButton(page, /^Ada/)).toBeVisible();
});
