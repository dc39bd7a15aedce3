import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { Timestamp } from 'firebase-admin/firestore';
import { Failure } from '../../src/domain/failure';
import type { Instant } from '../../src/types/time';
import { assertNotDeleted } from './account/caller';
import type { ServerContext } from './context';
import type { RateWindow } from './database';

/** The calls that one account may make in a window. A window opens with its first call. */
export const RATE_LIMITS = {
  verify: { maxCalls: 10, windowMs: millisecondsInHour },
  request: { maxCalls: 100, windowMs: millisecondsInDay },
  scan: { maxCalls: 200, windowMs: millisecondsInHour },
  regenerate: { maxCalls: 20, windowMs: millisecondsInHour },
  replaceFeedLink: { maxCalls: 10, windowMs: millisecondsInHour },
  manualSync: { maxCalls: 1, windowMs: millisecondsInMinute },
  // Counts only calls that find a sync due, so it bounds how many can overlap.
  automaticSync: { maxCalls: 3, windowMs: millisecondsInMinute },
};

type LimitedAction = keyof typeof RATE_LIMITS;

/** Returns `window` after one more call at `now`, or throws when the window is full. */
export function countCall(
  action: LimitedAction,
  window: RateWindow | undefined,
  now: Instant,
): RateWindow {
  const { maxCalls, windowMs } = RATE_LIMITS[action];
  // The absolute difference keeps a backward clock correction from extending the window.
  if (!window || Math.abs(now - window.startedAt) >= windowMs) {
    return { startedAt: now, callCount: 1 };
  }
  if (window.callCount >= maxCalls) {
    const detail = `${action} exceeded ${maxCalls} per ${windowMs} ms`;
    throw action === 'manualSync'
      ? new Failure('sync_too_soon', { detail })
      : new Failure('rate_limited', { detail, retryAt: window.startedAt + windowMs });
  }
  return { startedAt: window.startedAt, callCount: window.callCount + 1 };
}

/** Commits in its own transaction, so a call that is refused afterwards still counts. */
export async function consumeRateLimit(
  { database, now }: ServerContext,
  uid: string,
  action: LimitedAction,
): Promise<void> {
  const reference = database.rateLimits.doc(`${uid}_${action}`);
  await database.firestore.runTransaction(async (transaction) => {
    await assertNotDeleted(database, transaction, uid);
    const window = countCall(action, (await transaction.get(reference)).data(), now());
    const expiresAt = Timestamp.fromMillis(window.startedAt + RATE_LIMITS[action].windowMs);
    transaction.set(reference, { ...window, profileId: uid, expiresAt });
  });
}
