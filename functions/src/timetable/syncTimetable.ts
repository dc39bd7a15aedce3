import type { CallableInput } from '../../../src/types/callables';
import type { Profile } from '../../../src/types/profile';
import type { SyncOutcome } from '../../../src/types/sync';
import { readVerifiedProfile, type Caller } from '../account/caller';
import type { ServerContext } from '../context';
import { PortalError } from '../portal/portalError';
import { consumeRateLimit } from '../rateLimits';
import { commitSync, type SyncAttempt } from './commitSync';
import { fetchSessions } from './sessions';
import { isSyncDue } from './syncSchedule';

async function readFeedLink(context: ServerContext, uid: string): Promise<string | null> {
  if (context.campus.feedLinkInstructions === null) return null;
  return (await context.database.feedLinks.doc(uid).get()).data()?.url ?? null;
}

/** Runs outside any transaction, because a transaction is rerun on conflict. */
export async function attemptFetch(
  context: ServerContext,
  { id: uid, studentId }: Profile,
): Promise<SyncAttempt> {
  const startedAt = context.now();
  const feedLink = await readFeedLink(context, uid);
  try {
    return { uid, startedAt, result: await fetchSessions(context, studentId, feedLink) };
  } catch (error) {
    if (error instanceof PortalError) return { uid, startedAt, result: error };
    throw error;
  }
}

export async function syncTimetable(
  context: ServerContext,
  { uid }: Caller,
  { trigger }: CallableInput<'syncTimetable'>,
): Promise<SyncOutcome> {
  const profile = await readVerifiedProfile(context.database, uid);
  const lastOutcome = profile.lastSyncOutcome;
  if (trigger === 'automatic' && lastOutcome && !isSyncDue(lastOutcome, context.now())) {
    return lastOutcome;
  }
  await consumeRateLimit(context, uid, trigger === 'manual' ? 'manualSync' : 'automaticSync');
  return commitSync(context, await attemptFetch(context, profile));
}
