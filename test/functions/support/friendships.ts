import { getPairId } from '../../../src/domain/friends';
import type { FriendAction } from '../../../src/types/friends';
import type { TestCaller } from './callers';

export function getFriendshipReference(first: TestCaller, second: TestCaller) {
  return first.server.database.friendships.doc(getPairId(first.uid, second.uid));
}

export async function readFriendship(first: TestCaller, second: TestCaller) {
  return (await getFriendshipReference(first, second).get()).data()!;
}

/** Applies `action` to `friendshipId`, which defaults to the pair's current friendship. */
export async function applyAction(
  actor: TestCaller,
  action: FriendAction,
  other: TestCaller,
  friendshipId?: string,
) {
  const target = {
    friendId: other.uid,
    friendshipId: friendshipId ?? (await readFriendship(actor, other)).id,
  };
  if (action === 'remove') return actor.call('removeFriend', target);
  if (action === 'block') return actor.call('blockStudent', target);
  return actor.call('respondRequest', { ...target, response: action });
}

export async function createFriendship(requester: TestCaller, addressee: TestCaller) {
  await requester.sendRequest(addressee);
  await applyAction(addressee, 'accept', requester);
}

export async function scanCode(scanner: TestCaller, owner: TestCaller, { confirm = true } = {}) {
  const { qrToken } = await owner.readProfile();
  return scanner.call('pairByToken', { token: qrToken, confirm });
}

export function readFriendCounts(...students: TestCaller[]) {
  return Promise.all(students.map(async (student) => (await student.readProfile()).friendCount));
}
