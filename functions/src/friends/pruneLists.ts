import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { FriendGroup } from '../../../src/types/friends';
import type { Database } from '../database';

function removeMember(group: FriendGroup, memberId: string): FriendGroup {
  return { ...group, memberIds: group.memberIds.filter((id) => id !== memberId) };
}

/**
 * Reads the pins and groups of `ownerId`, and returns a function that removes `friendId` from
 * them. The two are separate because a transaction must make all its reads before any write.
 */
export async function preparePruning(
  database: Database,
  transaction: Transaction,
  ownerId: string,
  friendId: string,
): Promise<() => void> {
  const [pinsSnapshot, groupsSnapshot] = await Promise.all([
    transaction.get(database.pins.doc(ownerId)),
    transaction.get(database.groups.doc(ownerId)),
  ]);
  const pinnedIds = pinsSnapshot.data()?.friendIds ?? [];
  const groups = groupsSnapshot.data()?.groups ?? [];

  return () => {
    if (pinnedIds.includes(friendId)) {
      transaction.update(pinsSnapshot.ref, { friendIds: FieldValue.arrayRemove(friendId) });
    }
    if (groups.some(({ memberIds }) => memberIds.includes(friendId))) {
      const prunedGroups = groups.map((group) => removeMember(group, friendId));
      transaction.update(groupsSnapshot.ref, { groups: prunedGroups });
    }
  };
}
