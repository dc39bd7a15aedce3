import { createHash, randomBytes } from 'node:crypto';
import { QR_TOKEN_LENGTH } from '../../../src/constants/limits';
import type { CallableInput, CallableOutput } from '../../../src/types/callables';
import type { ServerContext } from '../context';
import { consumeRateLimit } from '../rateLimits';
import { readVerifiedProfile, type Caller } from './caller';

/** Hashes `clientEntropy` with server randomness, so a client cannot choose or repeat a token. */
export function createQrToken(clientEntropy = ''): string {
  const hash = createHash('sha256').update(randomBytes(32)).update(clientEntropy);
  return hash.digest('base64url').slice(0, QR_TOKEN_LENGTH);
}

export async function regenerateQr(
  context: ServerContext,
  { uid }: Caller,
  { entropy }: CallableInput<'regenerateQr'>,
): Promise<CallableOutput<'regenerateQr'>> {
  const { database } = context;
  await consumeRateLimit(context, uid, 'regenerate');
  const qrToken = createQrToken(entropy);
  await database.firestore.runTransaction(async (transaction) => {
    await readVerifiedProfile(database, uid, transaction);
    transaction.update(database.profiles.doc(uid), { qrToken });
  });
  return { qrToken };
}
