import { Failure } from '../../../src/domain/failure';
import type { CallableInput, FriendshipResult } from '../../../src/types/callables';
import type { Friendship, RequestResponse } from '../../../src/types/friends';
import { readVerifiedProfile, type Caller } from '../account/caller';
import { findLinkedUid, parseStudentId } from '../account/studentIds';
import type { ServerContext } from '../context';
import { consumeRateLimit } from '../rateLimits';
import { hasBlock, readPair, updateFriendship, type Pair } from './pair';
import {
  buildAcceptance,
  buildRequest,
  closeFriendship,
  declineRequest,
  findIncomingRequest,
  saveFriendship,
  wasAccepted,
} from './transitions';

export async function sendRequest(
  context: ServerContext,
  { uid }: Caller,
  input: CallableInput<'sendRequest'>,
): Promise<FriendshipResult> {
  const { campus, database } = context;
  await readVerifiedProfile(database, uid);
  const studentId = parseStudentId(campus, input.studentId);
  await consumeRateLimit(context, uid, 'request');
  const otherId = await findLinkedUid(context, studentId);
  if (otherId === null) throw new Failure('student_not_found');
  if (otherId === uid) throw new Failure('own_id');

  return database.firestore.runTransaction(async (transaction) => {
    const pair = await readPair(context, transaction, uid, otherId);
    if (!pair || hasBlock(pair)) throw new Failure('student_not_found');
    if (pair.friendship?.state === 'accepted') throw new Failure('already_friends');

    const incoming = findIncomingRequest(pair);
    const friendship = incoming ? buildAcceptance(pair, incoming) : buildRequest(pair, studentId);
    saveFriendship(pair, friendship);
    return { state: incoming ? 'accepted' : 'pending' };
  });
}

function applyResponse(pair: Pair, request: Friendship, response: RequestResponse): void {
  const responderId = response === 'cancel' ? request.requesterId : request.addresseeId;
  if (pair.caller.profile.id !== responderId) {
    throw new Failure('not_permitted', { detail: `only the other member may ${response}` });
  }
  if (request.state !== 'pending') {
    // A replayed or late response succeeds when the request was settled the way it intends.
    if (wasAccepted(request) === (response === 'accept')) return;
    throw new Failure('friendship_changed');
  }
  if (response === 'accept') saveFriendship(pair, buildAcceptance(pair, request));
  else if (response === 'decline') declineRequest(pair);
  else closeFriendship(pair, 'cancelled');
}

export function respondRequest(
  context: ServerContext,
  { uid }: Caller,
  { response, ...target }: CallableInput<'respondRequest'>,
): Promise<null> {
  return updateFriendship(context, uid, target, (pair, request) =>
    applyResponse(pair, request, response),
  );
}
