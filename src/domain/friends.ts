import type { Friend, FriendAction, FriendRequest, Friendship } from '../types/friends';
import type { Write } from '../types/writes';

const DIRECTION_ORDER = { incoming: 0, outgoing: 1 };

/** Returns the id of the one friendship document that two students can have. */
export function getPairId(firstUid: string, secondUid: string): string {
  return [firstUid, secondUid].sort().join('_');
}

export function getOtherMemberId(friendship: Friendship, uid: string): string {
  return friendship.requesterId === uid ? friendship.addresseeId : friendship.requesterId;
}

function findPendingAction(queue: readonly Write[], friendshipId: string): FriendAction | null {
  const write = queue.findLast(
    (item) => 'target' in item && item.target.friendshipId === friendshipId,
  );
  switch (write?.type) {
    case 'respondRequest':
      return write.response;
    case 'removeFriend':
      return 'remove';
    case 'blockStudent':
      return 'block';
    default:
      return null;
  }
}

export function listFriendIds(uid: string, friendships: readonly Friendship[]): string[] {
  return friendships
    .filter(({ state }) => state === 'accepted')
    .map((friendship) => getOtherMemberId(friendship, uid));
}

/** Returns the accepted friends: pinned ones in pin order, then the rest by name. */
export function listFriends(
  uid: string,
  friendships: readonly Friendship[],
  pinnedIds: readonly string[],
  queue: readonly Write[],
): Friend[] {
  const friends = friendships
    .filter(({ state }) => state === 'accepted')
    .map((friendship): Friend => {
      const friendId = getOtherMemberId(friendship, uid);
      const isRequester = friendship.requesterId === friendId;
      return {
        friendId,
        friendshipId: friendship.id,
        name: isRequester ? friendship.requesterName : (friendship.addresseeName ?? ''),
        isPinned: pinnedIds.includes(friendId),
        pendingAction: findPendingAction(queue, friendship.id),
      };
    });
  const collator = new Intl.Collator();
  const getRank = (friend: Friend): number =>
    friend.isPinned ? pinnedIds.indexOf(friend.friendId) : pinnedIds.length;
  return friends.sort(
    (left, right) => getRank(left) - getRank(right) || collator.compare(left.name, right.name),
  );
}

/** Returns the pending requests: incoming before outgoing, then newest first. */
export function listRequests(
  uid: string,
  friendships: readonly Friendship[],
  queue: readonly Write[],
): FriendRequest[] {
  return friendships
    .filter(({ state }) => state === 'pending')
    .map((friendship): FriendRequest => {
      const isIncoming = friendship.addresseeId === uid;
      return {
        friendId: getOtherMemberId(friendship, uid),
        friendshipId: friendship.id,
        direction: isIncoming ? 'incoming' : 'outgoing',
        label: isIncoming
          ? friendship.requesterName
          : (friendship.typedStudentId ?? 'Scanned code'),
        createdAt: friendship.createdAt,
        pendingAction: findPendingAction(queue, friendship.id),
      };
    })
    .sort(
      (left, right) =>
        DIRECTION_ORDER[left.direction] - DIRECTION_ORDER[right.direction] ||
        right.createdAt - left.createdAt,
    );
}
