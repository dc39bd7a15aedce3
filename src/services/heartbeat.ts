import { millisecondsInMinute } from 'date-fns/constants';
import { STALE_STATUS_MINUTES } from '../constants/limits';
import { getRetryDelay } from '../domain/backoff';
import { watchForeground } from '../platform/deviceEvents';
import type { Backend } from '../repositories/backend';
import type { Unsubscribe } from '../types/subscriptions';
import { closeDeletedAccount } from './account';
import { reportServerState } from './connection';
import { logFailure, type ServiceContext } from './context';
import { combineSubscriptions } from './subscriptions';

const HEARTBEAT_INTERVAL_MS = (STALE_STATUS_MINUTES / 2) * millisecondsInMinute;

/**
 * Makes one round trip to the server, and resolves to whether the account has been deleted. No
 * listener holds the deletion record, so Firestore cannot answer this read from memory.
 */
export async function pingServer(
  { store }: ServiceContext,
  backend: Backend,
  uid: string,
): Promise<boolean> {
  if (store.getState().connection !== 'online') await backend.restartNetwork();
  return backend.queryIsDeleted(uid).read();
}

/** Checks periodically that the server answers, since a silent listener may be idle or dead. */
export function startHeartbeat(
  context: ServiceContext,
  backend: Backend,
  uid: string,
  onReply: () => void,
): Unsubscribe {
  const { store } = context;
  let timer = setTimeout(checkServer, HEARTBEAT_INTERVAL_MS);
  let failureCount = 0;
  let latestCheck: Promise<boolean> | null = null;

  function handleReply(isDeleted: boolean): void {
    failureCount = 0;
    timer = setTimeout(checkServer, HEARTBEAT_INTERVAL_MS);
    reportServerState(store, 'online');
    if (isDeleted) closeDeletedAccount(context, uid).catch(logFailure);
    else onReply();
  }

  function handleTimeout(): void {
    failureCount += 1;
    timer = setTimeout(checkServer, getRetryDelay(failureCount));
    reportServerState(store, 'unresponsive');
  }

  function cancelCheck(): void {
    clearTimeout(timer);
    latestCheck = null;
  }

  function checkServer(): void {
    cancelCheck();
    if (store.getState().connection === 'offline') return;
    const check = pingServer(context, backend, uid);
    latestCheck = check;
    check.then(
      (isDeleted) => check === latestCheck && handleReply(isDeleted),
      () => check === latestCheck && handleTimeout(),
    );
  }

  return combineSubscriptions([
    watchForeground(checkServer),
    context.clock.onAdjust?.(checkServer),
    store.subscribe(
      ({ connection }) => connection,
      (connection, previous) => {
        const hasNetworkReturned = connection === 'connecting' && previous !== 'online';
        if (hasNetworkReturned) checkServer();
      },
    ),
    cancelCheck,
  ]);
}
