import { lockMatches, type Database } from '../database';

/**
 * Leaves `token` with the account that registered it last, so that a shared phone receives one
 * account's notifications. The order is Firestore's write time, since a client sets `updatedAt`.
 */
export async function deduplicateDeviceToken(database: Database, token: string): Promise<void> {
  const query = database.deviceTokens.where('token', '==', token);
  await database.firestore.runTransaction(async (transaction) => {
    const devices = await lockMatches(transaction, query);
    const newestFirst = devices
      .filter((device) => device.data().token === token)
      .sort((left, right) => right.updateTime.valueOf().localeCompare(left.updateTime.valueOf()));
    for (const { ref } of newestFirst.slice(1)) transaction.delete(ref);
  });
}
