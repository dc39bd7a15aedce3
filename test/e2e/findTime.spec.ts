import type { Page } from '@playwright/test';
import {
  createStudents,
  getAlert,
  getButton,
  getItems,
  openTab,
  tapButton,
  tapDialogButton,
} from './screenHelpers';
import { expect, makeFriends, setGroups, setSharing, test } from './support';

/** Creates Ada and her saved group "Lab team". All four have `THREE_CLASSES`. */
async function createLabTeam() {
  const [ada, ...members] = await createStudents('Ada', 'Ben', 'Cy', 'Dee');
  for (const member of members) await makeFriends(member, ada);
  await setGroups(ada, { 'Lab team': members });
  return { ada, members };
}

async function openFindTime(page: Page) {
  await openTab(page, 'Friends');
  await tapButton(page, 'Find a time');
}

function getCheckbox(page: Page, name: string) {
  return page.getByRole('checkbox', { name, exact: true });
}

async function openLabTeam(page: Page) {
  await openFindTime(page);
  await getCheckbox(page, 'Lab team').click();
}

test('a saved group reaches a time that suits all in three taps from Today', async ({
  openDevice,
}) => {
  const { page } = await openDevice({ student: (await createLabTeam()).ada });
  await openLabTeam(page);

  await expect(getItems(page, 'suggestion').first()).toHaveText(
    /Today, 10:00–11:00.*Everyone free.*4 on campus/,
  );
});

test('the same three taps work offline', async ({ openDevice }) => {
  const { page, goOffline, launch } = await openDevice({ student: (await createLabTeam()).ada });
  await expect(getButton(page, '3 friends free')).toHaveCount(2);
  await goOffline();
  await launch();
  await openLabTeam(page);

  await expect(getAlert(page, "You're offline")).toBeVisible();
  await expect(getItems(page, 'suggestion').first()).toHaveText(
    /Today, 10:00–11:00.*Everyone free/,
  );
});

test('a grid cell names who is free, and a hidden friend is unknown', async ({ openDevice }) => {
  const { ada, members } = await createLabTeam();
  await setSharing(members[2], false);
  const { page } = await openDevice({ student: ada });
  await openLabTeam(page);
  await tapButton(page, 'Tue 12 Jan, 12:00–13:00, 3 of 4 free');

  await expect(page.getByRole('dialog')).toHaveText(/FreeYou, Ben, Cy.*UnknownDee/);
});

test('a time is shared as a short text', async ({ openDevice }) => {
  const { page } = await openDevice({ student: (await createLabTeam()).ada });
  const sharedTexts = [];
  await page.exposeFunction('recordShare', ({ text }) => sharedTexts.push(text));
  await page.evaluate(() => void (navigator.share = window.recordShare));
  await openLabTeam(page);
  await tapButton(page, 'Share Tue 12 Jan, 10:00–11:00');

  await expect.poll(() => sharedTexts).toEqual(['Shall we meet on Tue 12 Jan, 10:00–11:00?']);
});

test("a new group reaches the owner's other device", async ({ openDevice }) => {
  const { ada } = await createLabTeam();
  const [{ page }, otherDevice] = [
    await openDevice({ student: ada }),
    await openDevice({ student: ada }),
  ];
  await openFindTime(otherDevice.page);
  await openFindTime(page);
  await tapButton(page, 'Choose friends');
  await getCheckbox(page, 'Ben').click();
  await tapButton(page, 'Done');
  await tapButton(page, 'Save as a group');
  await page.getByLabel('Group name').fill('Lunch club');
  await tapButton(page, 'Save group');

  await expect(getCheckbox(page, 'Lunch club')).toBeChecked();
  await expect(getCheckbox(otherDevice.page, 'Lunch club')).toBeVisible();
});

test("a group's name and members can be changed", async ({ openDevice }) => {
  const { page } = await openDevice({ student: (await createLabTeam()).ada });
  await openLabTeam(page);
  await tapButton(page, /Edit group/);
  await page.getByLabel('Group name').fill('Project');
  await getCheckbox(page, 'Cy').click();
  await tapButton(page, 'Save group');

  await expect(getCheckbox(page, 'Project')).toBeChecked();
  await expect(getButton(page, /Edit group/)).toContainText('Ben, Dee');
});

test('a group can be deleted', async ({ openDevice }) => {
  const { page } = await openDevice({ student: (await createLabTeam()).ada });
  await openLabTeam(page);
  await tapButton(page, /Edit group/);
  await tapButton(page, 'Delete group');
  await tapDialogButton(page, 'Delete');

  await expect(page.getByRole('heading', { name: "Who's coming?" })).toBeVisible();
  await expect(getCheckbox(page, 'Lab team')).toBeHidden();
});
