import type { Backend } from '../repositories/backend';
import type { LiveQuery } from '../repositories/liveQuery';
import { updateAccount, type AppState } from '../store/appStore';
import { selectPinnedFriends } from '../store/friendSelectors';
import { selectUid } from '../store/selectors';
import type { Unsubscribe } from '../types/subscriptions';
import { closeDeletedAccount, closeExpiredAccount, receiveProfile } from './account';
import { reportInterruption, reportServerState } from './connection';
import { logFailure, requireUid, type ServiceContext } from './context';
import { receiveFriendships, receivePresence, watchFriendPresence } from './friendPresence';
import { pingServer, startHeartbeat } from './heartbeat';
import { combineSubscriptions, observeState } from './subscriptions';

type QueryConsumer<Result> = <Value>(
  query: LiveQuery<Value>,
  receive: (value: Value) => void,
) => Result;

/** Passes each of the account's queries to `consume`, with the function that stores its value. */
function mapAccountQueries<Result>(
  context: ServiceContext,
  backend: Backend,
  uid: string,
  consume: QueryConsumer<Result>,
): Result[] {
  const { store } = context;
  return [
    consume(backend.queryProfile(uid), (profile) => receiveProfile(context, uid, profile)),
    consume(backend.queryFriendships(uid), (list) => receiveFriendships(context, uid, list)),
    consume(backend.queryOverride(uid), (override) => updateAccount(store, uid, { override })),
    consume(backend.queryPinnedIds(uid), (pinnedIds) => updateAccount(store, uid, { pinnedIds })),
    consume(backend.queryGroups(uid), (groups) => updateAccount(store, uid, { groups })),
    consume(backend.queryBlocks(uid), (blocks) => updateAccount(store, uid, { blocks })),
  ];
}

function watchAccount(context: ServiceContext, backend: Backend, uid: string): Unsubscribe {
  const { store } = context;
  const subscriptions = mapAccountQueries(context, backend, uid, (query, receive) =>
    query.watch(
      (value) => {
        receive(value);
        reportServerState(store, 'online');
      },
      () => reportInterruption(store),
    ),
  );
  const presence = watchFriendPresence(context, backend, uid);
  return combineSubscriptions([
    ...subscriptions,
    presence.stop,
    startHeartbeat(context, backend, uid, presence.confirmLiveStatuses),
    backend.watchUid((authUid) => {
      if (authUid !== uid) closeExpiredAccount(context).catch(logFailure);
    }),
  ]);
}

/**
 * Listeners restart once verification has created the account's documents. A listener on an absent
 * document discards its creation if a later snapshot arrives first, as it can from the emulator.
 */
function selectListenerKey(state: AppState): { uid: string | null; isUnverified: boolean } {
  const step = state.account.onboarding?.step;
  return { uid: selectUid(state), isUnverified: step === 'name' || step === 'studentId' };
}

/** Keeps the signed-in account's data live, and ends the Firebase session after a sign-out. */
export function startAccountListeners(context: ServiceContext): Unsubscribe {
  const { store } = context;
  let stopWatching: Unsubscribe | undefined;
  let stopObserving: Unsubscribe | undefined;

  function switchAccount(backend: Backend, uid: string | null): void {
    stopWatching?.();
    stopWatching = uid === null ? undefined : watchAccount(context, backend, uid);
    reportInterruption(store);
    if (uid === null) backend.signOut().catch(logFailure);
  }

  const started = context
    .loadBackend()
    .then((backend) => {
      stopObserving = observeState(store, selectListenerKey, ({ uid }) =>
        switchAccount(backend, uid),
      );
    })
    .catch(logFailure);

  return () =>
    void started.then(() => {
      stopObserving?.();
      stopWatching?.();
    });
}

/** Reads the account's data and its pinned friends' presence once, for a background run. */
export async function refreshAccountData(context: ServiceContext): Promise<void> {
  const uid = requireUid(context);
  const backend = await context.loadBackend();
  if ((await backend.getUid()) !== uid) return closeExpiredAccount(context);
  // A round trip comes first: a suspended app's listeners would answer with their old values.
  if (await pingServer(context, backend, uid)) return closeDeletedAccount(context, uid);

  await Promise.all(
    mapAccountQueries(context, backend, uid, (query, receive) => query.read().then(receive)),
  );
  const pinnedIds = selectPinnedFriends(context.store.getState()).map(({ friendId }) => friendId);
  if (pinnedIds.length === 0) return;
  receivePresence(context, uid, pinnedIds, await backend.queryPresence(pinnedIds).read());
}
