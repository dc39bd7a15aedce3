import { millisecondsInHour } from 'date-fns/constants';
import { AUTOMATIC_SYNC_INTERVAL_HOURS } from '../constants/limits';
import { watchForeground } from '../platform/deviceEvents';
import { updateAccount } from '../store/appStore';
import {
  selectIsLive,
  selectMissingVersion,
  selectPhase,
  selectUnreadChanges,
} from '../store/selectors';
import type { Unsubscribe } from '../types/subscriptions';
import type { SyncOutcome } from '../types/sync';
import { callServer, loadBackendAs, logFailure, requireUid, type ServiceContext } from './context';
import { combineSubscriptions, observeState } from './subscriptions';

/** Reads the Sessions, but only when they have changed since the last read. */
export async function refreshSessions(context: ServiceContext): Promise<void> {
  const { store } = context;
  const version = selectMissingVersion(store.getState());
  if (version === null) return;
  const uid = requireUid(context);
  const backend = await loadBackendAs(context, uid);
  const sessions = await backend.querySessions(uid).read();
  // If another sync finished during the read, the read that it triggered supersedes this one.
  if (selectMissingVersion(store.getState()) !== version) return;
  updateAccount(store, uid, { timetable: { version, sessions } });
}

export async function syncTimetable(
  context: ServiceContext,
  trigger: 'manual' | 'automatic',
): Promise<SyncOutcome> {
  context.store.setState({ isSyncing: true });
  try {
    return await callServer(context, 'syncTimetable', { trigger });
  } finally {
    context.store.setState({ isSyncing: false });
  }
}

/** A fallback for when the server's scheduled sync has not run. Resolves to whether it synced. */
export async function syncTimetableIfDue(context: ServiceContext): Promise<boolean> {
  const state = context.store.getState();
  if (selectPhase(state) !== 'ready' || state.isSyncing) return false;
  const lastAttemptAt = state.account.profile?.lastSyncOutcome?.at ?? 0;
  const dueAt = lastAttemptAt + AUTOMATIC_SYNC_INTERVAL_HOURS * millisecondsInHour;
  if (context.clock.now() < dueAt) return false;
  await syncTimetable(context, 'automatic');
  return true;
}

/** Keeps the saved timetable current while the app runs. */
export function startTimetableUpdates(context: ServiceContext): Unsubscribe {
  const { store } = context;

  function refreshIfOnline(): void {
    if (store.getState().connection === 'online') refreshSessions(context).catch(logFailure);
  }

  function syncIfLive(): void {
    if (selectIsLive(store.getState())) syncTimetableIfDue(context).catch(logFailure);
  }

  return combineSubscriptions([
    // Selecting `now` retries a failed read once a minute.
    observeState(
      store,
      (state) => [selectMissingVersion(state), state.connection, state.now],
      refreshIfOnline,
    ),
    observeState(store, selectIsLive, syncIfLive),
    watchForeground(syncIfLive),
  ]);
}

export function dismissChanges(context: ServiceContext): void {
  const state = context.store.getState();
  const detectionTimes = selectUnreadChanges(state).map(({ detectedAt }) => detectedAt);
  const changesDismissedAt = Math.max(state.account.changesDismissedAt, ...detectionTimes);
  updateAccount(context.store, requireUid(context), { changesDismissedAt });
}
