import { getStatus, toPublishedStatus } from '../domain/status';
import type { AppState } from '../store/appStore';
import { selectIsLive, selectOwnAvailability, selectOwnStatus } from '../store/selectors';
import type { Unsubscribe } from '../types/subscriptions';
import { watchForeground } from '../platform/deviceEvents';
import { loadBackendAs, logFailure, requireUid, type ServiceContext } from './context';
import { combineSubscriptions, observeState } from './subscriptions';

export async function publishStatus(context: ServiceContext): Promise<void> {
  const { store, clock, campus } = context;
  const uid = requireUid(context);
  const now = clock.now();
  const status = getStatus(selectOwnAvailability(store.getState()), now, campus.timezone);
  const backend = await loadBackendAs(context, uid);
  await backend.publishStatus(uid, toPublishedStatus(status, now));
}

/** Publishes the status on connecting, on each return to the app, and at each boundary. */
export function startStatusPublishing(context: ServiceContext): Unsubscribe {
  function selectTriggers(state: AppState): unknown[] {
    const { kind, until, source } = selectOwnStatus(state);
    return [selectIsLive(state), kind, until, source];
  }

  function publishIfLive(): void {
    if (selectIsLive(context.store.getState())) publishStatus(context).catch(logFailure);
  }

  return combineSubscriptions([
    observeState(context.store, selectTriggers, publishIfLive),
    watchForeground(publishIfLive),
  ]);
}
