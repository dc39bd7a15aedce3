import {
  deleteDoc,
  doc,
  runTransaction,
  setDoc,
  updateDoc,
  writeBatch,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase/firestore';
import { COLLECTIONS } from '../constants/collections';
import { getFailureReason } from '../domain/failure';
import { getPairId } from '../domain/friends';
import type { FriendGroup } from '../types/friends';
import type { PublishedStatus, StatusOverride } from '../types/presence';
import type { DeviceToken, ProfileSettings } from '../types/profile';
import type { Instant } from '../types/time';
import { awaitReply } from './firebaseErrors';

/** Asks the server. If that friendship ends before the commit, the commit fails. */
export type FriendshipCheck = (friendId: string) => Promise<boolean>;
type ListUpdate<Item> = (items: Item[], isFriend: FriendshipCheck) => Promise<Item[]>;

export interface MutationRepository {
  updateSettings: (uid: string, changes: Partial<ProfileSettings>) => Promise<void>;
  /** Also publishes an override as the status, since every friend is billed a read per write. */
  setOverride: (uid: string, override: StatusOverride | null, now: Instant) => Promise<void>;
  publishStatus: (uid: string, status: PublishedStatus) => Promise<void>;
  updatePins: (uid: string, update: ListUpdate<string>) => Promise<void>;
  updateGroups: (uid: string, update: ListUpdate<FriendGroup>) => Promise<void>;
  saveDeviceToken: (installId: string, token: DeviceToken) => Promise<void>;
  deleteDeviceToken: (installId: string, uid: string) => Promise<void>;
}

/** The rules refuse a write that leaves these different in the profile and in presence. */
const MIRRORED_SETTINGS = ['sharingOn', 'lunchStart', 'lunchEnd', 'minGapMinutes'];

async function readIsAccepted(
  transaction: Transaction,
  friendship: DocumentReference,
): Promise<boolean> {
  try {
    return (await awaitReply(transaction.get(friendship))).get('state') === 'accepted';
  } catch (error) {
    // The rules deny reading a friendship that does not exist.
    if (getFailureReason(error) === 'not_permitted') return false;
    throw error;
  }
}

/** Updates a list in a document whose id is its owner's uid. */
function updateList<Item>(
  reference: DocumentReference,
  field: string,
  update: ListUpdate<Item>,
): Promise<void> {
  const { firestore, id: uid } = reference;
  const request = runTransaction(
    firestore,
    async (transaction) => {
      const isFriend: FriendshipCheck = (friendId) =>
        readIsAccepted(
          transaction,
          doc(firestore, COLLECTIONS.friendships, getPairId(uid, friendId)),
        );
      const items = (await transaction.get(reference)).get(field) as Item[] | undefined;
      transaction.set(reference, { [field]: await update(items ?? [], isFriend) });
    },
    // The write queue retries in order. A retry by the SDK could commit after a later write.
    { maxAttempts: 1 },
  );
  return awaitReply(request);
}

export function createMutationRepository(firestore: Firestore): MutationRepository {
  const getPresenceReference = (uid: string): DocumentReference =>
    doc(firestore, COLLECTIONS.presence, uid);
  const getTokenReference = (uid: string, installId: string): DocumentReference =>
    doc(firestore, COLLECTIONS.deviceTokens, `${uid}_${installId}`);

  return {
    updateSettings(uid, changes) {
      const batch = writeBatch(firestore).update(
        doc(firestore, COLLECTIONS.profiles, uid),
        changes,
      );
      const mirrored = Object.entries(changes).filter(([name]) => MIRRORED_SETTINGS.includes(name));
      if (mirrored.length > 0)
        batch.update(getPresenceReference(uid), Object.fromEntries(mirrored));
      return awaitReply(batch.commit());
    },
    setOverride(uid, override, now) {
      const status: PublishedStatus | null = override && {
        status: override.status,
        until: override.expiresAt,
        source: 'manual',
        updatedAt: now,
      };
      return awaitReply(updateDoc(getPresenceReference(uid), { override, ...status }));
    },
    publishStatus: (uid, status) => awaitReply(updateDoc(getPresenceReference(uid), { ...status })),
    updatePins: (uid, update) =>
      updateList(doc(firestore, COLLECTIONS.pins, uid), 'friendIds', update),
    updateGroups: (uid, update) =>
      updateList(doc(firestore, COLLECTIONS.groups, uid), 'groups', update),
    saveDeviceToken: (installId, token) =>
      awaitReply(setDoc(getTokenReference(token.profileId, installId), token)),
    deleteDeviceToken: (installId, uid) => awaitReply(deleteDoc(getTokenReference(uid, installId))),
  };
}
