import type {
  CollectionReference,
  DocumentData,
  Firestore,
  Query,
  QueryDocumentSnapshot,
  Timestamp,
  Transaction,
} from 'firebase-admin/firestore';
import { COLLECTIONS } from '../../src/constants/collections';
import type { BlockEntry, Friendship, GroupsDocument, PinsDocument } from '../../src/types/friends';
import type { PresenceDocument } from '../../src/types/presence';
import type { DeletionRequest, DeviceToken, Profile } from '../../src/types/profile';
import type { SyncLog } from '../../src/types/sync';
import type { Instant } from '../../src/types/time';
import type { SessionDocument } from '../../src/types/timetable';

type Collection<Document extends DocumentData> = CollectionReference<Document, Document>;

/** A Firestore TTL policy deletes the document after `expiresAt`. */
interface Expiring {
  expiresAt: Timestamp;
}

export interface RateWindow {
  startedAt: Instant;
  callCount: number;
}

/** What one student has decided about another. It outlives the other student's account. */
export interface Marker {
  ownerId: string;
  /** `profileId` is the blocked account, or null once that account is deleted. */
  block?: { id: string; profileId: string | null };
  /** `qrToken` is the owner's token at the time, so a different one was issued later. */
  decline?: { at: Instant; qrToken: string };
  removal?: { friendshipId: string; qrToken: string };
}

export interface Database {
  firestore: Firestore;
  profiles: Collection<Profile>;
  presence: Collection<PresenceDocument>;
  sessions: Collection<SessionDocument>;
  syncLogs: Collection<SyncLog & Expiring>;
  friendships: Collection<Friendship>;
  pins: Collection<PinsDocument>;
  groups: Collection<GroupsDocument>;
  blocks: Collection<BlockEntry>;
  deviceTokens: Collection<DeviceToken>;
  deletionRequests: Collection<DeletionRequest>;

  // The security rules deny every client access to the collections below.

  /** `idReservations/{student ID hash}` */
  idReservations: Collection<{ profileId: string }>;
  /** `markers/{owner uid}_{student ID hash}` */
  markers: Collection<Marker>;
  /** `rateLimits/{uid}_{action}` */
  rateLimits: Collection<RateWindow & Expiring & { profileId: string }>;
  /** `feedLinks/{uid}` */
  feedLinks: Collection<{ url: string }>;
  /** `emptyFeeds/{uid}`: the start of the latest run of consecutive empty feeds. */
  emptyFeeds: Collection<{ since: Instant }>;
  /** `pushReceipts/{event id}` */
  pushReceipts: Collection<Expiring>;
}

export function openDatabase(firestore: Firestore): Database {
  const getCollection = <Document extends DocumentData>(name: string): Collection<Document> =>
    firestore.collection(name) as Collection<Document>;

  return {
    firestore,
    profiles: getCollection(COLLECTIONS.profiles),
    presence: getCollection(COLLECTIONS.presence),
    sessions: getCollection(COLLECTIONS.sessions),
    syncLogs: getCollection(COLLECTIONS.syncLogs),
    friendships: getCollection(COLLECTIONS.friendships),
    pins: getCollection(COLLECTIONS.pins),
    groups: getCollection(COLLECTIONS.groups),
    blocks: getCollection(COLLECTIONS.blocks),
    deviceTokens: getCollection(COLLECTIONS.deviceTokens),
    deletionRequests: getCollection(COLLECTIONS.deletionRequests),
    idReservations: getCollection('idReservations'),
    markers: getCollection('markers'),
    rateLimits: getCollection('rateLimits'),
    feedLinks: getCollection('feedLinks'),
    emptyFeeds: getCollection('emptyFeeds'),
    pushReceipts: getCollection('pushReceipts'),
  };
}

/**
 * Locks the documents that match `query`, but not the queried range, which other students' writes
 * share. A document may change before it is locked, so recheck the fields that matter.
 */
export async function lockMatches<Document extends DocumentData>(
  transaction: Transaction,
  query: Query<Document, Document>,
): Promise<QueryDocumentSnapshot<Document, Document>[]> {
  const { docs } = await query.get();
  if (docs.length === 0) return [];
  const snapshots = await transaction.getAll(...docs.map(({ ref }) => ref));
  return snapshots.filter(
    (snapshot): snapshot is QueryDocumentSnapshot<Document, Document> => snapshot.exists,
  );
}
