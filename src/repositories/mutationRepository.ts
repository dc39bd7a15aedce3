import {
  deleteDoc,
  doc,
  getDocFromServer,
  runTransaction,
  setDoc,
  updateDoc,
  writeBatch,
  type DocumentReference,
  type Firestore,
} from 'firebase/firestore';
import { COLLECTIONS } from '../constants/collections';
import { getFailureReason } from '../domain/failure';
import { getPairId } from '../domain/friends';
import type { FriendGroup } from '../types/friends';
import type { PublishedStatus, StatusOverride } from '../types/presence';
import type { DeviceToken, ProfileSettings } from '../types/profile';
import { awaitReply } from './firebaseErrors';

type ListUpdate<Item> = (items: Item[]) => Item[];

export interface MutationRepository {
  updateSettings: (uid: string, changes: Partial<ProfileSettings>) => Promise<void>;
  setOverride: (uid: string, override: StatusOverride | null) => Promise<void>;
  publishStatus: (uid: string, status: PublishedStatus) => Promise<void>;
  updatePins: (uid: string, update: ListUpdate<string>) => Promise<void>;
  updateGroups: (uid: string, update: ListUpdate<FriendGroup>) => Promise<void>;
  /** Asks the server, since the saved friend list can be out of date when a write is replayed. */
  checkFriendship: (uid: string, friendId: string) => Promise<boolean>;
  saveDeviceToken: (installId: string, token: DeviceToken) => Promise<void>;
  deleteDeviceToken: (installId: string, uid: string) => Promise<void>;
}

/** The rules refuse a write that leaves these different in the profile and in presence. */
const MIRRORED_SETTINGS = ['sharingOn', 'lunchStart', 'lunchEnd', 'minGapMinutes'];

function updateList<Item>(
  reference: DocumentReference,
  field: string,
  update: ListUpdate<Item>,
): Promise<void> {
  const request = runTransaction(
    reference.firestore,
    async (transaction) => {
      const items = (await transaction.get(reference)).get(field) as Item[] | undefined;
      transaction.set(reference, { [field]: update(items ?? []) });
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
    setOverride: (uid, override) => awaitReply(updateDoc(getPresenceReference(uid), { override })),
    publishStatus: (uid, status) => awaitReply(updateDoc(getPresenceReference(uid), { ...status })),
    updatePins: (uid, update) =>
      updateList(doc(firestore, COLLECTIONS.pins, uid), 'friendIds', update),
    updateGroups: (uid, update) =>
      updateList(doc(firestore, COLLECTIONS.groups, uid), 'groups', update),
    async checkFriendship(uid, friendId) {
      const reference = doc(firestore, COLLECTIONS.friendships, getPairId(uid, friendId));
      try {
        return (await awaitReply(getDocFromServer(reference))).get('state') === 'accepted';
      } catch (error) {
        // The rules deny reading a friendship that does not exist.
        if (getFailureReason(error) === 'not_permitted') return false;
        throw error;
      }
    },
    saveDeviceToken: (installId, token) =>
      awaitReply(setDoc(getTokenReference(token.profileId, installId), token)),
    deleteDeviceToken: (installId, uid) => awaitReply(deleteDoc(getTokenReference(uid, installId))),
  };
}
