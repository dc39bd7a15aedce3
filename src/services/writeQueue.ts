import pLimit from 'p-limit';
import { getRetryDelay } from '../domain/backoff';
import { getFailureReason, isRetryable } from '../domain/failure';
import {
  appendWrite,
  applyWrites,
  assertWithinLimits,
  findNextWrite,
  getWriteEffect,
} from '../domain/writes';
import { selectUid } from '../store/selectors';
import type { Unsubscribe } from '../types/subscriptions';
import type { Write } from '../types/writes';
import { loadBackendAs, logFailure, requireUid, showFailure, type ServiceContext } from './context';
import { sendWrite } from './sendWrite';
import { combineSubscriptions, observeState } from './subscriptions';

export interface WriteQueue {
  /** Resolves once `write` is saved on the device. It is sent when there is a connection. */
  enqueueWrite: (write: Write) => Promise<void>;
  /** Sends the queued writes in order. Rejects at the first transient failure. */
  sendQueuedWrites: () => Promise<void>;
  /** Sends on each new write and each change of connection, and retries with back-off. */
  startSending: () => Unsubscribe;
}

export function createWriteQueue(context: ServiceContext): WriteQueue {
  const { store, persistence, clock } = context;
  const runExclusive = pLimit(1);

  async function enqueueWrite(write: Write): Promise<void> {
    await persistence.commitUpdate(requireUid(context), (account) => {
      if (write.type === 'addPin' || write.type === 'saveGroup') {
        assertWithinLimits(getWriteEffect(applyWrites(account, account.queue), write));
      }
      return { queue: appendWrite(account.queue, write) };
    });
  }

  /** Resolves to whether the server accepted `write`. Rejects when it should be retried. */
  async function attemptWrite(uid: string, write: Write): Promise<boolean> {
    try {
      await sendWrite(await loadBackendAs(context, uid), uid, write, clock.now());
      return true;
    } catch (error) {
      const isSameAccount = selectUid(store.getState()) === uid;
      if (!isSameAccount || isRetryable(getFailureReason(error))) throw error;
      showFailure(context, error);
      return false;
    }
  }

  async function drainQueue(): Promise<void> {
    const state = store.getState();
    const uid = selectUid(state);
    const write = findNextWrite(state.account.queue);
    if (uid === null || write === undefined || state.connection === 'offline') return;

    const isAccepted = await attemptWrite(uid, write);
    // Applying the effect here keeps it on screen until the matching snapshot arrives.
    await persistence.commitUpdate(uid, (account) => ({
      ...(isAccepted && getWriteEffect(account, write)),
      queue: account.queue.filter((queued) => queued !== write),
    }));
    return drainQueue();
  }

  const sendQueuedWrites = (): Promise<void> => runExclusive(drainQueue);

  function startSending(): Unsubscribe {
    let failureCount = 0;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function sendWithRetry(): Promise<void> {
      // A run that is already waiting will send everything that is queued by then.
      if (runExclusive.pendingCount > 0) return;
      try {
        await sendQueuedWrites();
        failureCount = 0;
      } catch (error) {
        logFailure(error);
        failureCount += 1;
        clearTimeout(retryTimer);
        retryTimer = setTimeout(() => void sendWithRetry(), getRetryDelay(failureCount));
      }
    }

    return combineSubscriptions([
      observeState(
        store,
        ({ account, connection }) => [account.queue.at(-1), connection],
        () => void sendWithRetry(),
      ),
      () => clearTimeout(retryTimer),
    ]);
  }

  return { enqueueWrite, sendQueuedWrites, startSending };
}
