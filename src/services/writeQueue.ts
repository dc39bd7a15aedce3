import pLimit from 'p-limit';
import { getRetryDelay } from '../domain/backoff';
import { getFailureReason, isRetryable } from '../domain/failure';
import { appendWrite, applyWrites, assertWithinLimits, getWriteEffect } from '../domain/writes';
import { selectUid } from '../store/selectors';
import type { Unsubscribe } from '../types/subscriptions';
import type { Write } from '../types/writes';
import { loadBackendAs, logFailure, requireUid, showFailure, type ServiceContext } from './context';
import { sendWrite } from './sendWrite';
import { combineSubscriptions, observeState } from './subscriptions';

export interface WriteQueue {
  /** Resolves once `write` is saved on the device. It is sent when there is a connection. */
  enqueue: (write: Write) => Promise<void>;
  /** Sends the queued writes in order. Rejects at the first transient failure. */
  flush: () => Promise<void>;
  /** Flushes on each new write and each change of connection, and retries with back-off. */
  start: () => Unsubscribe;
}

export function createWriteQueue(context: ServiceContext): WriteQueue {
  const { store, persistence, clock } = context;
  const runExclusive = pLimit(1);

  async function enqueue(write: Write): Promise<void> {
    await persistence.commit(requireUid(context), (account) => {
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

  async function sendQueuedWrites(): Promise<void> {
    const state = store.getState();
    const uid = selectUid(state);
    const [write] = state.account.queue;
    if (uid === null || write === undefined || state.connection === 'offline') return;

    const isAccepted = await attemptWrite(uid, write);
    // Applying the effect here keeps it on screen until the matching snapshot arrives.
    await persistence.commit(uid, (account) => ({
      ...(isAccepted && getWriteEffect(account, write)),
      queue: account.queue.filter((queued) => queued !== write),
    }));
    return sendQueuedWrites();
  }

  const flush = (): Promise<void> => runExclusive(sendQueuedWrites);

  function start(): Unsubscribe {
    let failureCount = 0;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function flushWithRetry(): Promise<void> {
      // A flush that is already waiting will send everything that is queued by then.
      if (runExclusive.pendingCount > 0) return;
      try {
        await flush();
        failureCount = 0;
      } catch (error) {
        logFailure(error);
        failureCount += 1;
        clearTimeout(retryTimer);
        retryTimer = setTimeout(() => void flushWithRetry(), getRetryDelay(failureCount));
      }
    }

    return combineSubscriptions([
      observeState(
        store,
        ({ account, connection }) => [account.queue.at(-1), connection],
        () => void flushWithRetry(),
      ),
      () => clearTimeout(retryTimer),
    ]);
  }

  return { enqueue, flush, start };
}
