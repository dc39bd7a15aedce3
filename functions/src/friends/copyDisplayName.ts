import { lockMatches, type Database } from '../database';

/**
 * Copies a student's name to the friendships that show it. Ended friendships keep the old name.
 * It reads the name from the profile, because trigger events can arrive out of order.
 */
export async function copyDisplayName(database: Database, uid: string): Promise<void> {
  const query = database.friendships.where('memberIds', 'array-contains', uid);
  await database.firestore.runTransaction(async (transaction) => {
    const profile = (await transaction.get(database.profiles.doc(uid))).data();
    if (!profile) return;
    for (const snapshot of await lockMatches(transaction, query)) {
      const { state, requesterId } = snapshot.data();
      const isRequester = requesterId === uid;
      if (state === 'accepted' || (state === 'pending' && isRequester)) {
        const field = isRequester ? 'requesterName' : 'addresseeName';
        transaction.update(snapshot.ref, field, profile.displayName);
      }
    }
  });
}
