import type { CampusDate } from '../../src/types/time';
import { callFunction } from '../backend/accounts';
import {
  makeFriends,
  onboardStudent,
  portalClient,
  requestFriendship,
  setGroups,
  setPins,
  setSharing,
  signInStudent,
  type Student,
} from '../backend/students';
import { buildFeed } from '../portal/buildFeed';
import { DEMO_LOGINS, type DemoStudentKey } from './logins';
import { applyRoomChange, buildDemoTimetable } from './timetables';

type DemoStudents = Record<DemoStudentKey, Student>;

/** Runs sequentially, because the emulator starts a new worker for each concurrent call. */
async function createStudents(today: CampusDate): Promise<DemoStudents> {
  const students = {} as DemoStudents;
  for (const key of Object.keys(DEMO_LOGINS) as DemoStudentKey[]) {
    const student = await signInStudent(DEMO_LOGINS[key]);
    await portalClient.setFeed(student.studentId, buildFeed(buildDemoTimetable(key, today)));
    if (key !== 'noor') await onboardStudent(student);
    students[key] = student;
  }
  return students;
}

async function createFriendships(students: DemoStudents): Promise<void> {
  const { amara, ben, mei, diego, priya, tom, zofia, kwame, hannah, yusuf, isla } = students;
  for (const friend of [ben, mei, diego, priya, tom, zofia, kwame, hannah]) {
    await makeFriends(friend, amara);
  }
  for (const friend of [mei, diego, priya, yusuf]) await makeFriends(friend, ben);
  for (const friend of [priya, zofia, isla]) await makeFriends(friend, mei);
  await makeFriends(kwame, diego);
  await makeFriends(hannah, tom);
  await requestFriendship(yusuf, amara);
  await requestFriendship(amara, isla);

  await setPins(amara, [mei, ben, priya]);
  await setPins(ben, [amara]);
  await setGroups(amara, { 'Project team': [ben, mei, diego, priya] });
  await setSharing(tom, false);
}

/** Seeds the demo campus. `newAccountFeed` replaces the feed of the student who has not onboarded. */
export async function seedDemoCampus(today: CampusDate, newAccountFeed?: string): Promise<void> {
  const students = await createStudents(today);
  await createFriendships(students);

  const { amara, noor } = students;
  const changedTimetable = applyRoomChange(buildDemoTimetable('amara', today), today);
  await portalClient.setFeed(amara.studentId, buildFeed(changedTimetable));
  await callFunction(amara, 'syncTimetable', { trigger: 'manual' });
  if (newAccountFeed !== undefined) await portalClient.setFeed(noor.studentId, newAccountFeed);
}
