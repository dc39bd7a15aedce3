import type { DocumentReference } from 'firebase-admin/firestore';
import { Failure } from '../../../src/domain/failure';
import { getOtherMemberId } from '../../../src/domain/friends';
import type { Friendship, FriendshipTarget } from '../../../src/types/friends';
import type { Caller } from '../account/caller';
import type { ServerContext } from '../context';
import type { Database } from '../database';
import { updateCallerMarker, updateFriendship, type Pair } from './pair';
import { preparePruning } from './pruneLists';
import { closeFriendship, wasAccepted } from './transitions';

/** Ends an accepted friendship. It reads, so call it before any write in the transaction. */
export async function endFriendship(pair: Pair): Promise<void> {
  const { database, transaction, caller, other } = pair;
  const [pruneCallerLists, pruneOtherLists] = await Promise.all([
    preparePruning(database, transaction, caller.profile.id, other.profile.id),
    preparePruning(database, transaction, other.profile.id, caller.profile.id),
  ]);
  pruneCallerLists();
  pruneOtherLists();
  closeFriendship(pair, 'cancelled');
  for (const { profile } of [caller, other]) {
    transaction.update(database.profiles.doc(profile.id), { friendCount: profile.friendCount - 1 });
  }
}

/** From now on, the other student's scan of the caller's current code only sends a request. */
export function recordRemoval(pair: Pair, friendship: Friendship): void {
  const { marker, profile } = pair.caller;
  if (marker.removal?.friendshipId === friendship.id) return;
  updateCallerMarker(pair, { removal: { friendshipId: friendship.id, qrToken: profile.qrToken } });
}

export function removeFriend(
  context: ServerContext,
  { uid }: Caller,
  target: FriendshipTarget,
): Promise<null> {
  return updateFriendship(context, uid, target, async (pair, friendship) => {
    if (!wasAccepted(friendship)) throw new Failure('friendship_changed');
    if (friendship.state === 'accepted') await endFriendship(pair);
    recordRemoval(pair, friendship);
  });
}

async function deleteFriendship(
  database: Database,
  reference: DocumentReference<Friendship>,
  deletedUid: string,
): Promise<void> {
  await database.firestore.runTransaction(async (transaction) => {
    const friendship = (await transaction.get(reference)).data();
    if (!friendship) return;
    const otherId = getOtherMemberId(friendship, deletedUid);
    const other = (await transaction.get(database.profiles.doc(otherId))).data();
    const pruneOtherLists = await preparePruning(database, transaction, otherId, deletedUid);

    pruneOtherLists();
    transaction.delete(reference);
    if (other && friendship.state === 'accepted') {
      transaction.update(database.profiles.doc(otherId), { friendCount: other.friendCount - 1 });
    }
  });
}

/** Deletes every friendship document of a deleted account, in any state. */
export async function deleteFriendships(database: Database, uid: string): Promise<void> {
  const friendships = await database.friendships.where('memberIds', 'array-contains', uid).get();
  await Promise.all(friendships.docs.map(({ ref }) => deleteFriendship(database, ref, uid)));
}
