import { randomUUID } from 'node:crypto';
import { millisecondsInDay } from 'date-fns/constants';
import { MAX_FRIENDS } from '../../../src/constants/limits';
import { Failure } from '../../../src/domain/failure';
import type { Friendship } from '../../../src/types/friends';
import { updateCallerMarker, type Pair } from './pair';

// A `build` function returns the next state of the pair's friendship and writes nothing.

/** How long a declined sender must wait, and how long a resend after a cancellation is silent. */
const COOLDOWN_MS = 7 * millisecondsInDay;

/** Whether the friendship is or ever was accepted. */
export function wasAccepted(friendship: Friendship): boolean {
  return friendship.addresseeName !== null;
}

export function assertCooldownElapsed({ other, now }: Pair): void {
  if (!other.marker.decline) return;
  const retryAt = other.marker.decline.at + COOLDOWN_MS;
  if (now < retryAt) throw new Failure('request_cooldown', { retryAt });
}

function assertBelowFriendLimit({ caller, other }: Pair): void {
  if (caller.profile.friendCount >= MAX_FRIENDS) throw new Failure('own_friend_limit');
  if (other.profile.friendCount >= MAX_FRIENDS) throw new Failure('other_friend_limit');
}

function isResend({ friendship, caller, now }: Pair): boolean {
  return (
    friendship?.state === 'cancelled' &&
    !wasAccepted(friendship) &&
    friendship.requesterId === caller.profile.id &&
    now < (friendship.respondedAt ?? friendship.createdAt) + COOLDOWN_MS
  );
}

function buildNewFriendship({ caller, other, now }: Pair): Friendship {
  return {
    id: randomUUID(),
    memberIds: [caller.profile.id, other.profile.id].sort(),
    requesterId: caller.profile.id,
    addresseeId: other.profile.id,
    state: 'pending',
    origin: 'request',
    requesterName: caller.profile.displayName,
    addresseeName: null,
    typedStudentId: null,
    alertRecipientId: other.profile.id,
    createdAt: now,
    respondedAt: null,
  };
}

export function findIncomingRequest({ friendship, caller }: Pair): Friendship | null {
  const isIncoming =
    friendship?.state === 'pending' && friendship.addresseeId === caller.profile.id;
  return isIncoming ? friendship : null;
}

export function buildRequest(pair: Pair, typedStudentId: string | null): Friendship {
  if (pair.friendship?.state === 'pending') throw new Failure('request_pending');
  assertCooldownElapsed(pair);
  assertBelowFriendLimit(pair);
  const alertRecipientId = isResend(pair) ? null : pair.other.profile.id;
  return { ...buildNewFriendship(pair), typedStudentId, alertRecipientId };
}

/** The caller is the addressee of `request`. */
export function buildAcceptance(pair: Pair, request: Friendship): Friendship {
  assertBelowFriendLimit(pair);
  return {
    ...request,
    state: 'accepted',
    addresseeName: pair.caller.profile.displayName,
    alertRecipientId: request.requesterId,
    respondedAt: pair.now,
  };
}

export function buildQrFriendship(pair: Pair): Friendship {
  assertBelowFriendLimit(pair);
  const friendship = buildNewFriendship(pair);
  return {
    ...friendship,
    // A pending request keeps its id, so a block that the other student has queued still applies.
    id: pair.friendship?.state === 'pending' ? pair.friendship.id : friendship.id,
    state: 'accepted',
    origin: 'qr',
    addresseeName: pair.other.profile.displayName,
    respondedAt: pair.now,
  };
}

/** Writes the result of a `build` function. */
export function saveFriendship(pair: Pair, friendship: Friendship): void {
  const { database, transaction } = pair;
  transaction.set(pair.friendshipReference, friendship);
  if (friendship.state !== 'accepted') return;
  for (const { profile, marker, markerReference } of [pair.caller, pair.other]) {
    transaction.update(database.profiles.doc(profile.id), { friendCount: profile.friendCount + 1 });
    if (marker.decline || marker.removal) transaction.delete(markerReference);
  }
}

/** The document stays, so that a queued block can still name it. */
export function closeFriendship(pair: Pair, state: 'declined' | 'cancelled'): void {
  const changes = { state, alertRecipientId: null, respondedAt: pair.now };
  pair.transaction.update(pair.friendshipReference, changes);
}

export function declineRequest(pair: Pair): void {
  closeFriendship(pair, 'declined');
  updateCallerMarker(pair, { decline: { at: pair.now, qrToken: pair.caller.profile.qrToken } });
}
