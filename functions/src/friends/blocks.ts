import { FieldValue } from 'firebase-admin/firestore';
import type { CallableInput } from '../../../src/types/callables';
import type { Friendship, FriendshipTarget } from '../../../src/types/friends';
import { readVerifiedProfile, type Caller } from '../account/caller';
import type { ServerContext } from '../context';
import { lockMatches, type Database } from '../database';
import { updateCallerMarker, updateFriendship, type Pair } from './pair';
import { endFriendship, recordRemoval } from './removal';
import { closeFriendship, declineRequest, findIncomingRequest } from './transitions';

const DELETED_ACCOUNT_LABEL = 'Deleted account';

/** Uses only what the blocker has already seen, so that a block cannot reveal an ID's owner. */
function getBlockLabel({ caller, other }: Pair, friendship: Friendship): string {
  if (friendship.addresseeId === caller.profile.id) return friendship.requesterName;
  // With neither field, the request came from a scan, whose confirmation showed the name.
  return friendship.addresseeName ?? friendship.typedStudentId ?? other.profile.displayName;
}

/** Changes the friendship exactly as a removal, decline or cancellation would. */
export function blockStudent(
  context: ServerContext,
  { uid }: Caller,
  target: FriendshipTarget,
): Promise<null> {
  return updateFriendship(context, uid, target, async (pair, friendship) => {
    if (pair.caller.marker.block) return;
    if (friendship.state === 'accepted') await endFriendship(pair);
    else if (findIncomingRequest(pair)) declineRequest(pair);
    else if (friendship.state === 'pending') closeFriendship(pair, 'cancelled');

    const entry = pair.database.blocks.doc();
    const label = getBlockLabel(pair, friendship);
    pair.transaction.set(entry, { id: entry.id, ownerId: uid, label, createdAt: pair.now });
    updateCallerMarker(pair, { block: { id: entry.id, profileId: pair.other.profile.id } });
    // An unblocked student must not return by scanning a code that they kept.
    recordRemoval(pair, friendship);
  });
}

export async function unblockStudent(
  { database }: ServerContext,
  { uid }: Caller,
  { blockId }: CallableInput<'unblockStudent'>,
): Promise<null> {
  const query = database.markers.where('ownerId', '==', uid).where('block.id', '==', blockId);
  await database.firestore.runTransaction(async (transaction) => {
    const { qrToken } = await readVerifiedProfile(database, uid, transaction);
    const [marker] = await lockMatches(transaction, query);
    if (marker?.data().block?.id !== blockId) return;
    // A code that was issued during the block shows no consent either.
    transaction.update(marker.ref, { block: FieldValue.delete(), 'removal.qrToken': qrToken });
    transaction.delete(database.blocks.doc(blockId));
  });
  return null;
}

/** Erases a deleted account's uid and name from the blocks against it, which stay in force. */
export async function anonymizeBlocks(database: Database, uid: string): Promise<void> {
  const query = database.markers.where('block.profileId', '==', uid);
  await database.firestore.runTransaction(async (transaction) => {
    const markers = (await lockMatches(transaction, query)).filter((marker) => marker.data().block);
    if (markers.length === 0) return;
    const blockIds = markers.flatMap((marker) => marker.data().block?.id ?? []);
    const entries = await transaction.getAll(...blockIds.map((id) => database.blocks.doc(id)));

    markers.forEach(({ ref }) => transaction.update(ref, { 'block.profileId': null }));
    // An entry is missing while its owner's own deletion is in progress.
    for (const { ref } of entries.filter(({ exists }) => exists)) {
      transaction.update(ref, { label: DELETED_ACCOUNT_LABEL });
    }
  });
}
