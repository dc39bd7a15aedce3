import type { Auth } from 'firebase-admin/auth';
import type { Transaction } from 'firebase-admin/firestore';
import { Failure } from '../../../src/domain/failure';
import type { Profile } from '../../../src/types/profile';
import type { Database } from '../database';
import { hasErrorCode } from '../errorCodes';

export interface Caller {
  uid: string;
  /** In lower case. Null unless the identity provider has verified it. */
  verifiedEmail: string | null;
}

/** A rejection handler for Auth calls: returns null for a missing user, and rethrows otherwise. */
export function ignoreMissingUser(error: unknown): null {
  if (hasErrorCode(error, 'auth/user-not-found')) return null;
  throw error;
}

/** Looks the user up, because an ID token stays valid for an hour after its user is deleted. */
export async function authenticateCaller(auth: Auth, uid: string | undefined): Promise<Caller> {
  const user = uid === undefined ? null : await auth.getUser(uid).catch(ignoreMissingUser);
  if (!user || user.disabled) throw new Failure('signed_out');
  const verifiedEmail = user.emailVerified && user.email ? user.email.toLowerCase() : null;
  return { uid: user.uid, verifiedEmail };
}

/**
 * Pass `transaction` before writing for `uid`. Deletion removes the profile first, so the read
 * lock guarantees that no write commits after a deletion has started.
 */
export async function readVerifiedProfile(
  database: Database,
  uid: string,
  transaction?: Transaction,
): Promise<Profile> {
  const reference = database.profiles.doc(uid);
  const profile = (await (transaction ? transaction.get(reference) : reference.get())).data();
  if (profile?.idStatus !== 'verified') throw new Failure('not_verified');
  return profile;
}

/** Gives the guarantee of `readVerifiedProfile` to writes that may precede the profile. */
export async function assertNotDeleted(
  database: Database,
  transaction: Transaction,
  uid: string,
): Promise<void> {
  const request = await transaction.get(database.deletionRequests.doc(uid));
  if (request.exists) throw new Failure('signed_out');
}
