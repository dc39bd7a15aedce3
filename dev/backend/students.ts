import { randomUUID } from 'node:crypto';
import { getPairId } from '../../src/domain/friends';
import type { FriendGroup, Friendship, FriendshipTarget } from '../../src/types/friends';
import { PORTAL_URL } from '../addresses';
import { DEV_CAMPUS, getCampusEmail } from '../campus';
import { createPortalClient } from '../portal/portalClient';
import { callFunction, signInAccount, type SignedInAccount } from './accounts';
import { adminDatabase } from './admin';

// Builds students and friendships through the real callables, for the demo, tests and benchmarks.

interface StudentLogin {
  studentId: string;
  name: string;
}

export type Student = StudentLogin & SignedInAccount;

export const portalClient = createPortalClient(PORTAL_URL);

export async function signInStudent({ studentId, name }: StudentLogin): Promise<Student> {
  return { studentId, name, ...(await signInAccount({ email: getCampusEmail(studentId) })) };
}

/** Links the student's ID. The stand-in portal must already have their feed. */
async function verifyStudent(student: Student, campus = DEV_CAMPUS): Promise<void> {
  const { name: displayName, studentId } = student;
  const feedLink =
    campus.feedLinkInstructions === null ? undefined : await portalClient.issueFeedLink(studentId);
  await callFunction(student, 'verifyStudentId', { displayName, studentId, feedLink }, campus);
}

/** Links the ID and runs the first sync. That sync is automatic, so a manual one can follow it. */
export async function onboardStudent(student: Student, campus = DEV_CAMPUS): Promise<void> {
  await verifyStudent(student, campus);
  const { cause } = await callFunction(student, 'syncTimetable', { trigger: 'automatic' }, campus);
  if (cause !== null) throw new Error(`The first sync of ${student.studentId} failed: ${cause}`);
}

export async function requestFriendship(requester: Student, addressee: Student): Promise<void> {
  await callFunction(requester, 'sendRequest', { studentId: addressee.studentId });
}

/** Throws if the pair has no friendship document. */
export async function readFriendship(student: Student, other: Student): Promise<Friendship> {
  const pairId = getPairId(student.uid, other.uid);
  const friendship = (await adminDatabase.friendships.doc(pairId).get()).data();
  if (!friendship) throw new Error(`Friendship ${pairId} does not exist.`);
  return friendship;
}

/** Returns the input with which `caller` refers to their friendship with `friend`. */
export async function readFriendshipTarget(
  caller: Student,
  friend: Student,
): Promise<FriendshipTarget> {
  return { friendId: friend.uid, friendshipId: (await readFriendship(caller, friend)).id };
}

/** Only `requester` uses any of their rate limit, so pass a student with many friends second. */
export async function makeFriends(requester: Student, addressee: Student): Promise<void> {
  await requestFriendship(requester, addressee);
  const target = await readFriendshipTarget(addressee, requester);
  await callFunction(addressee, 'respondRequest', { ...target, response: 'accept' });
}

/** Replaces the owner's pins. No callable writes them. */
export async function setPins(owner: Student, friends: readonly Student[]): Promise<void> {
  await adminDatabase.pins.doc(owner.uid).set({ friendIds: friends.map(({ uid }) => uid) });
}

/** Replaces the owner's saved groups. No callable writes them. */
export async function setGroups(
  owner: Student,
  membersByGroupName: Record<string, readonly Student[]>,
): Promise<void> {
  const groups = Object.entries(membersByGroupName).map(([name, members]): FriendGroup => ({
    id: randomUUID(),
    name,
    memberIds: members.map(({ uid }) => uid),
  }));
  await adminDatabase.groups.doc(owner.uid).set({ groups });
}

/** Updates the profile and the presence document in one batch, as the app does. */
export async function setSharing({ uid }: Student, sharingOn: boolean): Promise<void> {
  await adminDatabase.firestore
    .batch()
    .update(adminDatabase.profiles.doc(uid), { sharingOn })
    .update(adminDatabase.presence.doc(uid), { sharingOn })
    .commit();
}
