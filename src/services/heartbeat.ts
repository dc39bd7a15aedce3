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
 * Checks that the server still answers, since a silent listener may be idle or dead. The check
 * reads the deletion record: no listener holds that document, so it takes a real round trip.
 */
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
    const check = backend.queryIsDeleted(uid).read();
    latestCheck = check;
    check.then(
      (isDeleted) => check === latestCheck && handleReply(isDeleted),
      () => check === latestCheck && handleTimeout(),
    );
  }

  return combineSubscriptions([
    watchForeground(checkServer),
    context.clock.onAdjust?.(checkServer),
    store.subscribe(({ connection }) => connection === 'offline', checkServer),
    cancelCheck,
  ]);
}
