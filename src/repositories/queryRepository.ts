import {
  collection,
  doc,
  query,
  where,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore';
import { COLLECTIONS } from '../constants/collections';
import type {
  BlockEntry,
  FriendGroup,
  Friendship,
  GroupsDocument,
  PinsDocument,
} from '../types/friends';
import type { PresenceDocument, StatusOverride } from '../types/presence';
import type { Profile } from '../types/profile';
import type { Session } from '../types/timetable';
import { queryDocument, queryDocuments, type LiveQuery } from './liveQuery';

export interface QueryRepository {
  queryProfile: (uid: string) => LiveQuery<Profile | null>;
  queryOverride: (uid: string) => LiveQuery<StatusOverride | null>;
  queryPinnedIds: (uid: string) => LiveQuery<string[]>;
  queryGroups: (uid: string) => LiveQuery<FriendGroup[]>;
  queryIsDeleted: (uid: string) => LiveQuery<boolean>;
  querySessions: (uid: string) => LiveQuery<Session[]>;
  queryFriendships: (uid: string) => LiveQuery<Friendship[]>;
  queryBlocks: (uid: string) => LiveQuery<BlockEntry[]>;
  /** Takes at most `PRESENCE_QUERY_SIZE` ids. The result omits friends who have sharing off. */
  queryPresence: (friendIds: string[]) => LiveQuery<PresenceDocument[]>;
}

export function createQueryRepository(firestore: Firestore): QueryRepository {
  function queryWhere<Document>(
    name: string,
    ...filters: QueryConstraint[]
  ): LiveQuery<Document[]> {
    return queryDocuments(query(collection(firestore, name), ...filters));
  }

  return {
    queryProfile: (uid) =>
      queryDocument(
        doc(firestore, COLLECTIONS.profiles, uid),
        (profile?: Profile) => profile ?? null,
      ),
    queryOverride: (uid) =>
      queryDocument(
        doc(firestore, COLLECTIONS.presence, uid),
        (presence?: PresenceDocument) => presence?.override ?? null,
      ),
    queryPinnedIds: (uid) =>
      queryDocument(
        doc(firestore, COLLECTIONS.pins, uid),
        (pins?: PinsDocument) => pins?.friendIds ?? [],
      ),
    queryGroups: (uid) =>
      queryDocument(
        doc(firestore, COLLECTIONS.groups, uid),
        (document?: GroupsDocument) => document?.groups ?? [],
      ),
    queryIsDeleted: (uid) =>
      queryDocument(
        doc(firestore, COLLECTIONS.deletionRequests, uid),
        (request) => request !== undefined,
      ),
    querySessions: (uid) => queryWhere(COLLECTIONS.sessions, where('ownerId', '==', uid)),
    queryFriendships: (uid) =>
      queryWhere(
        COLLECTIONS.friendships,
        where('memberIds', 'array-contains', uid),
        where('state', 'in', ['pending', 'accepted']),
      ),
    queryBlocks: (uid) => queryWhere(COLLECTIONS.blocks, where('ownerId', '==', uid)),
    queryPresence: (friendIds) =>
      queryWhere(
        COLLECTIONS.presence,
        where('profileId', 'in', friendIds),
        where('sharingOn', '==', true),
      ),
  };
}
