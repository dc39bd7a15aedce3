import { Failure } from '../../../src/domain/failure';
import type { CallableInput, CallableOutput } from '../../../src/types/callables';
import type { Friendship } from '../../../src/types/friends';
import { readVerifiedProfile, type Caller } from '../account/caller';
import type { ServerContext } from '../context';
import { consumeRateLimit } from '../rateLimits';
import { hasBlock, readPair, type Pair } from './pair';
import {
  assertCooldownElapsed,
  buildAcceptance,
  buildQrFriendship,
  buildRequest,
  findIncomingRequest,
  saveFriendship,
} from './transitions';

/** A code shows consent only if it was issued after its owner removed or declined the scanner. */
function buildScanResult(pair: Pair, token: string): Friendship {
  if (pair.friendship?.state === 'accepted') throw new Failure('already_friends');
  const incoming = findIncomingRequest(pair);
  if (incoming) return buildAcceptance(pair, incoming);

  const { removal, decline } = pair.other.marker;
  if (removal?.qrToken === token) return buildRequest(pair, null);
  if (decline?.qrToken === token) assertCooldownElapsed(pair);
  return buildQrFriendship(pair);
}

export async function pairByToken(
  context: ServerContext,
  { uid }: Caller,
  { token, confirm }: CallableInput<'pairByToken'>,
): Promise<CallableOutput<'pairByToken'>> {
  const { database } = context;
  const profile = await readVerifiedProfile(database, uid);
  if (profile.qrToken === token) throw new Failure('own_code');
  await consumeRateLimit(context, uid, 'scan');
  const [owner] = (await database.profiles.where('qrToken', '==', token).select().get()).docs;
  if (!owner) throw new Failure('code_expired');

  return database.firestore.runTransaction(async (transaction) => {
    const pair = await readPair(context, transaction, uid, owner.id);
    if (pair?.other.profile.qrToken !== token || hasBlock(pair)) throw new Failure('code_expired');

    const friendship = buildScanResult(pair, token);
    if (confirm) saveFriendship(pair, friendship);
    const state = friendship.state === 'accepted' ? 'accepted' : 'pending';
    return { state, name: pair.other.profile.displayName };
  });
}
