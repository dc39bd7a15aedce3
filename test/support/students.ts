import { randomBytes } from 'node:crypto';
import { adminDatabase } from '../../dev/backend/admin';
import {
  onboardStudent,
  portalClient,
  signInStudent,
  type Student,
} from '../../dev/backend/students';
import { buildFeed, type FeedClass } from '../../dev/portal/buildFeed';
import type { CampusSettings } from '../../src/types/campus';
import { TEST_DATE } from './time';

/** The acceptance checks' timetable: 09:00–10:00, 11:00–12:00 and 15:00–16:00 on `TEST_DATE`. */
export const THREE_CLASSES: FeedClass[] = [
  ['09:00', '10:00', 'CS201', 'Algorithms', 'Lecture', 'Turing 1', 'Dr Ada Byron'],
  ['11:00', '12:00', 'MA210', 'Linear Algebra', 'Tutorial', 'Noether 2', 'Dr Sam Reid'],
  ['15:00', '16:00', 'CS230', 'Databases', 'Lab', 'Hopper 3', 'Dr Lena Park'],
].map(([start, end, courseCode, title, kind, room, lecturer]) => {
  return { date: TEST_DATE, start, end, courseCode, title, kind, room, lecturer };
});

interface StudentOptions {
  name?: string;
  /** Defaults to `THREE_CLASSES`. */
  classes?: readonly FeedClass[];
  /** iCalendar text to serve instead of `classes`. */
  feed?: string;
}

export function createStudentId() {
  return `T${randomBytes(5).toString('hex').toUpperCase()}`;
}

/** Creates a signed-in student with a fresh ID and a feed at the portal, but no profile. */
export async function createNewStudent(options: StudentOptions = {}): Promise<Student> {
  const { name = 'Test Student', classes = THREE_CLASSES, feed = buildFeed(classes) } = options;
  const studentId = createStudentId();
  await portalClient.setFeed(studentId, feed);
  return signInStudent({ studentId, name });
}

/** Creates a student who has linked their ID and synced once. */
export async function createStudent(
  options: StudentOptions & { campus?: CampusSettings } = {},
): Promise<Student> {
  const student = await createNewStudent(options);
  await onboardStudent(student, options.campus);
  return student;
}

export async function readProfile({ uid }: { uid: string }) {
  return (await adminDatabase.profiles.doc(uid).get()).data();
}

export async function readPresence({ uid }: { uid: string }) {
  return (await adminDatabase.presence.doc(uid).get()).data();
}
