import { getStatus, toPublishedStatus } from '../domain/status';
import type { AppState } from '../store/appStore';
import {
  selectIsLive,
  selectMissingVersion,
  selectOwnAvailability,
  selectOwnStatus,
} from '../store/selectors';
import type { Status } from '../types/presence';
import type { Unsubscribe } from '../types/subscriptions';
import { watchForeground } from '../platform/deviceEvents';
import { loadBackendAs, logFailure, requireUid, type ServiceContext } from './context';
import { combineSubscriptions, observeState } from './subscriptions';

type PublishTrigger = Pick<Status, 'kind' | 'until' | 'source'> & { canPublish: boolean };

export async function publishStatus(context: ServiceContext): Promise<void> {
  const { store, clock, campus } = context;
  const uid = requireUid(context);
  const now = clock.now();
  const status = getStatus(selectOwnAvailability(store.getState()), now, campus.timezone);
  const backend = await loadBackendAs(context, uid);
  await backend.publishStatus(uid, toPublishedStatus(status, now));
}

/** A status from an outdated timetable is not published. */
function selectCanPublish(state: AppState): boolean {
  return selectIsLive(state) && selectMissingVersion(state) === null;
}

function selectPublishTrigger(state: AppState): PublishTrigger {
  const { kind, until, source } = selectOwnStatus(state);
  return { canPublish: selectCanPublish(state), kind, until, source };
}

/** Publishes the status on connecting, on each return to the app, and at each boundary. */
export function startStatusPublishing(context: ServiceContext): Unsubscribe {
  function publishIfPossible(): void {
    if (selectCanPublish(context.store.getState())) publishStatus(context).catch(logFailure);
  }

  return combineSubscriptions([
    observeState(context.store, selectPublishTrigger, ({ source }, previous) => {
      // The write that sets an override also publishes it.
      const isNewOverride = source === 'manual' && previous.canPublish;
      if (!isNewOverride) publishIfPossible();
    }),
    watchForeground(publishIfPossible),
  ]);
}
