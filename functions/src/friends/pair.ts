import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { Failure } from '../../../src/domain/failure';
import { getPairId } from '../../../src/domain/friends';
import type { Friendship, FriendshipTarget } from '../../../src/types/friends';
import type { Profile } from '../../../src/types/profile';
import type { Instant } from '../../../src/types/time';
import { readVerifiedProfile } from '../account/caller';
import { hashStudentId } from '../account/studentIds';
import type { ServerContext } from '../context';
import type { Database, Marker } from '../database';

interface PairMember {
  profile: Profile;
  /** What this member has decided about the other one. */
  marker: Marker;
  markerReference: DocumentReference<Marker>;
}

/** The state between the caller and another student, read and locked by `transaction`. */
export interface Pair {
  database: Database;
  transaction: Transaction;
  now: Instant;
  caller: PairMember;
  other: PairMember;
  friendship: Friendship | null;
  friendshipReference: DocumentReference<Friendship>;
}

async function readMember(
  context: ServerContext,
  transaction: Transaction,
  profile: Profile,
  otherProfile: Profile,
): Promise<PairMember> {
  const markerId = `${profile.id}_${hashStudentId(context, otherProfile.studentId)}`;
  const markerReference = context.database.markers.doc(markerId);
  const marker = (await transaction.get(markerReference)).data() ?? { ownerId: profile.id };
  return { profile, marker, markerReference };
}

/** Returns null when `otherId` is not a verified student. */
export async function readPair(
  context: ServerContext,
  transaction: Transaction,
  callerId: string,
  otherId: string,
): Promise<Pair | null> {
  const { database } = context;
  const friendshipReference = database.friendships.doc(getPairId(callerId, otherId));
  const callerProfile = await readVerifiedProfile(database, callerId, transaction);
  const otherProfile = (await transaction.get(database.profiles.doc(otherId))).data();
  if (otherProfile?.idStatus !== 'verified') return null;

  const [caller, other, snapshot] = await Promise.all([
    readMember(context, transaction, callerProfile, otherProfile),
    readMember(context, transaction, otherProfile, callerProfile),
    transaction.get(friendshipReference),
  ]);
  const friendship = snapshot.data() ?? null;
  const now = context.now();
  return { database, transaction, now, caller, other, friendship, friendshipReference };
}

/** Runs `update` in a transaction, provided that `target` names the pair's current friendship. */
export async function updateFriendship(
  context: ServerContext,
  callerId: string,
  target: FriendshipTarget,
  update: (pair: Pair, friendship: Friendship) => void | Promise<void>,
): Promise<null> {
  await context.database.firestore.runTransaction(async (transaction) => {
    const pair = await readPair(context, transaction, callerId, target.friendId);
    if (pair?.friendship?.id !== target.friendshipId) throw new Failure('friendship_changed');
    await update(pair, pair.friendship);
  });
  return null;
}

export function updateCallerMarker(
  { transaction, caller }: Pair,
  changes: Omit<Marker, 'ownerId'>,
): void {
  const ownerId = caller.profile.id;
  transaction.set(caller.markerReference, { ownerId, ...changes }, { merge: true });
}

export function hasBlock({ caller, other }: Pair): boolean {
  return caller.marker.block !== undefined || other.marker.block !== undefined;
}
