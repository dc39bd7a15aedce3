import type { Query } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { ServerContext } from '../context';
import type { Database } from '../database';
import { anonymizeBlocks } from '../friends/blocks';
import { deleteFriendships } from '../friends/removal';
import { ignoreMissingUser, type Caller } from './caller';

async function deleteMatches(query: Query): Promise<void> {
  const { docs } = await query.select().get();
  const writer = query.firestore.bulkWriter();
  // `close` never rejects, so a failed delete is seen only through its own promise.
  await Promise.all([...docs.map(({ ref }) => writer.delete(ref)), writer.close()]);
}

/** After this commit no client or server write for `uid` succeeds, and the student ID is free. */
async function deleteProfile(database: Database, uid: string): Promise<void> {
  const reservations = await database.idReservations.where('profileId', '==', uid).get();
  const batch = database.firestore.batch();
  reservations.forEach(({ ref }) => batch.delete(ref));
  const { profiles, presence, pins, groups, feedLinks, emptyFeeds } = database;
  for (const collection of [profiles, presence, pins, groups, feedLinks, emptyFeeds]) {
    batch.delete(collection.doc(uid));
  }
  await batch.commit();
}

async function deleteOwnedDocuments(database: Database, uid: string): Promise<void> {
  const queries: Query[] = [
    database.sessions.where('ownerId', '==', uid),
    database.blocks.where('ownerId', '==', uid),
    database.markers.where('ownerId', '==', uid),
    database.syncLogs.where('profileId', '==', uid),
    database.deviceTokens.where('profileId', '==', uid),
    database.rateLimits.where('profileId', '==', uid),
  ];
  await Promise.all(queries.map(deleteMatches));
}

/**
 * Every step is idempotent, so the sweep can rerun them all. Every step selects by `uid` and
 * never by student ID or email, so it cannot touch the same student's next account.
 */
async function deleteAccount({ database, auth }: ServerContext, uid: string): Promise<void> {
  await deleteProfile(database, uid);
  await auth.deleteUser(uid).catch(ignoreMissingUser);
  await deleteFriendships(database, uid);
  await anonymizeBlocks(database, uid);
  await deleteOwnedDocuments(database, uid);
  await database.deletionRequests.doc(uid).update({ state: 'done' });
}

export async function requestDeletion(context: ServerContext, { uid }: Caller): Promise<null> {
  await context.database.deletionRequests
    .doc(uid)
    .set({ profileId: uid, requestedAt: context.now(), state: 'requested' });
  await deleteAccount(context, uid);
  return null;
}

/** Finishes every interrupted deletion. One account's failure does not stop the others. */
export async function sweepDeletions(context: ServerContext): Promise<void> {
  const requests = await context.database.deletionRequests.where('state', '==', 'requested').get();
  let failureCount = 0;
  for (const { id } of requests.docs) {
    try {
      await deleteAccount(context, id);
    } catch (error) {
      logger.error(`Deleting account ${id} failed`, error);
      failureCount += 1;
    }
  }
  if (failureCount > 0) throw new Error(`${failureCount} of ${requests.size} deletions failed`);
}
