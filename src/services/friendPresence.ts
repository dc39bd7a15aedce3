import { PRESENCE_QUERY_SIZE } from '../constants/limits';
import { listFriendIds } from '../domain/friends';
import type { Backend } from '../repositories/backend';
import { mergeChanges, updateAccount } from '../store/appStore';
import { selectFriendIds } from '../store/friendSelectors';
import type { Friendship } from '../types/friends';
import type { FriendPresence, PresenceDocument } from '../types/presence';
import type { Unsubscribe } from '../types/subscriptions';
import type { Instant } from '../types/time';
import type { ServiceContext } from './context';
import { observeState } from './subscriptions';

interface PresenceListener {
  friendIds: string[];
  /** Whether its last snapshot is still current. */
  isLive: boolean;
  unsubscribe: Unsubscribe;
}

interface PresenceWatcher {
  /** Records that the server has just answered, so every live listener is still current. */
  confirmLiveStatuses: () => void;
  stop: Unsubscribe;
}

function toFriendPresence(document: PresenceDocument | undefined): FriendPresence {
  if (!document) return 'hidden';
  const { outlook, override, lunchStart, lunchEnd, minGapMinutes } = document;
  return { outlook, override, lunchStart, lunchEnd, minGapMinutes };
}

function pickKeys<Value>(record: Record<string, Value>, keys: string[]): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => keys.includes(key)));
}

function getConfirmationTimes(
  { store, clock }: ServiceContext,
  confirmedIds: string[],
): Record<string, Instant> {
  const now = clock.now();
  const confirmed = Object.fromEntries(confirmedIds.map((id) => [id, now]));
  return { ...store.getState().account.presenceConfirmedAt, ...confirmed };
}

/** Stores the friend list, and erases the saved presence of anyone who is no longer on it. */
export function receiveFriendships(
  { store }: ServiceContext,
  uid: string,
  friendships: Friendship[],
): void {
  const friendIds = listFriendIds(uid, friendships);
  const { presences, presenceConfirmedAt } = store.getState().account;
  updateAccount(store, uid, {
    friendships,
    presences: pickKeys(presences, friendIds),
    presenceConfirmedAt: pickKeys(presenceConfirmedAt, friendIds),
  });
}

/** Stores the result of a presence query for `queriedIds`. */
export function receivePresence(
  context: ServiceContext,
  uid: string,
  queriedIds: string[],
  documents: PresenceDocument[],
): void {
  const state = context.store.getState();
  const friendIds = queriedIds.filter((id) => selectFriendIds(state).includes(id));
  const received = Object.fromEntries(
    friendIds.map((id) => [
      id,
      toFriendPresence(documents.find(({ profileId }) => profileId === id)),
    ]),
  );
  updateAccount(context.store, uid, {
    presences: mergeChanges(state.account.presences, received),
    presenceConfirmedAt: getConfirmationTimes(context, friendIds),
  });
}

/** Listens to every friend's presence, in queries of `PRESENCE_QUERY_SIZE` friends. */
export function watchFriendPresence(
  context: ServiceContext,
  backend: Backend,
  uid: string,
): PresenceWatcher {
  const listeners = new Set<PresenceListener>();

  function addListener(friendIds: string[]): void {
    const listener: PresenceListener = {
      friendIds,
      isLive: false,
      unsubscribe: backend.queryPresence(friendIds).watch(
        (documents) => {
          listener.isLive = true;
          receivePresence(context, uid, friendIds, documents);
        },
        () => {
          listener.isLive = false;
        },
      ),
    };
    listeners.add(listener);
  }

  // A new listener is billed for all its documents, so full, valid listeners are retained.
  function reconcileListeners(friendIds: string[]): void {
    for (const listener of listeners) {
      const isFull = listener.friendIds.length === PRESENCE_QUERY_SIZE;
      if (isFull && listener.friendIds.every((id) => friendIds.includes(id))) continue;
      listener.unsubscribe();
      listeners.delete(listener);
    }
    const watchedIds = new Set([...listeners].flatMap((listener) => listener.friendIds));
    const unwatchedIds = friendIds.filter((id) => !watchedIds.has(id));
    for (let index = 0; index < unwatchedIds.length; index += PRESENCE_QUERY_SIZE) {
      addListener(unwatchedIds.slice(index, index + PRESENCE_QUERY_SIZE));
    }
  }

  const stopObserving = observeState(context.store, selectFriendIds, reconcileListeners);

  return {
    confirmLiveStatuses() {
      const liveIds = [...listeners].flatMap(({ isLive, friendIds }) => (isLive ? friendIds : []));
      updateAccount(context.store, uid, {
        presenceConfirmedAt: getConfirmationTimes(context, liveIds),
      });
    },
    stop() {
      stopObserving();
      reconcileListeners([]);
    },
  };
}
