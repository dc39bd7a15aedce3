import type { Page } from '@playwright/test';
import { createStudent, makeFriends } from './support';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function tapButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

export function tapDialogButton(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

export function chooseOption(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function openTab(page: Page, name: 'Today' | 'Week' | 'Friends' | 'Settings') {
  return page.getByRole('tab', { name }).click();
}

/** Finds a toast, a notice or a field error. */
export function getAlert(page: Page, text: string | RegExp) {
  return page.getByRole('alert').filter({ hasText: text });
}

/** Finds elements by test id on the current screen. Other screens stay mounted but hidden. */
export function getItems(page: Page, testId: string) {
  return page.locator(`[data-testid="${testId}"]:not([aria-hidden="true"] *)`);
}

/** Creates Ada and Ben, who are friends and both have `THREE_CLASSES`. */
export async function createFriendPair() {
  const [ada, ben] = await createStudents('Ada', 'Ben');
  await makeFriends(ada, ben);
  return { ada, ben };
}

export function createStudents(...names: string[]) {
  return Promise.all(names.map((name) => createStudent({ name })));
}

/** Goes from onboarding's first step to the result of verifying `studentId`. */
export async function submitStudentId(page: Page, studentId: string) {
  await page.getByLabel('Display name').fill('Ada');
  await tapButton(page, 'Next');
  await page.getByLabel('Student ID').fill(studentId);
  await tapButton(page, 'Next');
}

export async function sendRequestById(page: Page, studentId: string) {
  await openTab(page, 'Friends');
  await tapButton(page, 'Add by ID');
  await page.getByLabel('Student ID').fill(studentId);
  await tapButton(page, 'Send request');
}
