import { Failure } from '../../../src/domain/failure';
import { feedLinkSchema } from '../../../src/domain/inputSchemas';
import type { CallableInput } from '../../../src/types/callables';
import type { FailureReason } from '../../../src/types/failures';
import type { SyncFailureCause, SyncOutcome } from '../../../src/types/sync';
import type { Session } from '../../../src/types/timetable';
import { readVerifiedProfile, type Caller } from '../account/caller';
import type { ServerContext } from '../context';
import { PortalError } from '../portal/portalError';
import { consumeRateLimit } from '../rateLimits';
import { commitSync } from './commitSync';
import { fetchSessions } from './sessions';

/** The causes that a different link can fix. Any other cause is the portal's fault. */
const LINK_FAILURE_REASONS: Partial<Record<SyncFailureCause, FailureReason>> = {
  feed_link_revoked: 'feed_link_revoked',
  feed_not_calendar: 'feed_link_invalid',
  redirect_refused: 'feed_link_invalid',
  feed_too_large: 'feed_link_invalid',
  too_many_classes: 'feed_link_invalid',
};

/** Checks a pasted link by fetching it. Returns its normalized form and its timetable. */
export async function checkFeedLink(
  context: ServerContext,
  studentId: string,
  pastedLink: string | undefined,
): Promise<{ feedLink: string; sessions: Session[] }> {
  const result = feedLinkSchema.validate(pastedLink);
  const feedLink = result.error ? null : context.portal.normalizeFeedLink(result.value);
  if (feedLink === null) throw new Failure('feed_link_invalid');
  try {
    return { feedLink, sessions: await fetchSessions(context, studentId, feedLink) };
  } catch (error) {
    const reason = error instanceof PortalError && LINK_FAILURE_REASONS[error.failureCause];
    throw reason ? new Failure(reason, { cause: error }) : error;
  }
}

/** The stored link stays in place unless the new one works. */
export async function replaceFeedLink(
  context: ServerContext,
  { uid }: Caller,
  input: CallableInput<'replaceFeedLink'>,
): Promise<SyncOutcome> {
  const { studentId } = await readVerifiedProfile(context.database, uid);
  if (context.campus.feedLinkInstructions === null) {
    throw new Failure('not_permitted', { detail: 'campus.feedLinkInstructions is not set' });
  }
  await consumeRateLimit(context, uid, 'replaceFeedLink');
  const { feedLink, sessions } = await checkFeedLink(context, studentId, input.feedLink);
  // Dated after the fetch, so that it supersedes any fetch of the old link that is in flight.
  return commitSync(context, { uid, startedAt: context.now(), result: sessions, feedLink });
}
