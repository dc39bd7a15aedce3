import { millisecondsInDay } from 'date-fns/constants';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { toCampusTime } from '../../../src/domain/campusTime';
import { Failure } from '../../../src/domain/failure';
import { buildOutlook } from '../../../src/domain/outlook';
import type { Profile, ProfileSyncFields } from '../../../src/types/profile';
import type { SyncOutcome } from '../../../src/types/sync';
import type { CampusTime, Instant } from '../../../src/types/time';
import type { Session, TimetableChange } from '../../../src/types/timetable';
import { readVerifiedProfile } from '../account/caller';
import type { ServerContext } from '../context';
import { PortalError } from '../portal/portalError';
import { computeTimetableVersion, readSessions, replaceSessions } from './sessions';
import { accumulateChanges, hasEnded, prunePastChanges } from './timetableChanges';

const SYNC_LOG_RETENTION_MS = 14 * millisecondsInDay;
/** Portals serve empty calendars during maintenance, so one is trusted only after this long. */
const EMPTY_FEED_GRACE_MS = millisecondsInDay;

export interface SyncAttempt {
  uid: string;
  /** When the fetch started. It orders concurrent attempts. */
  startedAt: Instant;
  result: Session[] | PortalError;
  /** A new feed link, to store together with the timetable that came from it. */
  feedLink?: string;
}

interface SyncCommit extends ServerContext {
  transaction: Transaction;
  profile: Profile;
  startedAt: Instant;
  /** `startedAt` in the campus time zone. */
  campusTime: CampusTime;
}

function writeOutcome(
  { database, transaction, profile }: SyncCommit,
  outcome: SyncOutcome,
  message: string | null,
  fields: Partial<ProfileSyncFields> = {},
): SyncOutcome {
  const profileId = profile.id;
  const expiresAt = Timestamp.fromMillis(outcome.at + SYNC_LOG_RETENTION_MS);
  transaction.update(database.profiles.doc(profileId), { ...fields, lastSyncOutcome: outcome });
  transaction.create(database.syncLogs.doc(), { ...outcome, profileId, message, expiresAt });
  return outcome;
}

function writeFailure(commit: SyncCommit, { failureCause, message }: PortalError): SyncOutcome {
  const at = commit.startedAt;
  const count = commit.profile.lastSyncOutcome?.count ?? 0;
  return writeOutcome(commit, { at, result: 'failed', count, cause: failureCause }, message);
}

function writeSuccess(
  commit: SyncCommit,
  count: number,
  timetableVersion: string,
  timetableChanges: TimetableChange[],
): SyncOutcome {
  const { startedAt: at, campus } = commit;
  const fields = { lastSyncAt: at, timetableVersion, timetableChanges, closures: campus.closures };
  return writeOutcome(commit, { at, result: 'ok', count, cause: null }, null, fields);
}

/** Returns how long the feed has been empty. Any other outcome in between restarts the count. */
async function trackEmptyFeed(commit: SyncCommit): Promise<number> {
  const { database, transaction, profile, startedAt } = commit;
  const reference = database.emptyFeeds.doc(profile.id);
  const emptyFeed = (await transaction.get(reference)).data();
  if (emptyFeed && profile.lastSyncOutcome?.cause === 'feed_empty') {
    return startedAt - emptyFeed.since;
  }
  transaction.set(reference, { since: startedAt });
  return 0;
}

async function writeTimetable(commit: SyncCommit, fetched: Session[]): Promise<SyncOutcome> {
  const { campus, database, transaction, profile, startedAt, campusTime } = commit;
  const version = computeTimetableVersion(fetched);
  if (version === profile.timetableVersion) {
    const changes = prunePastChanges(profile.timetableChanges, campusTime);
    return writeSuccess(commit, fetched.length, version, changes);
  }

  const stored = await readSessions(database, profile.id);
  const hasClassesAhead = stored.some(
    ({ validTo, end }) => !hasEnded({ date: validTo, end }, campusTime),
  );
  if (fetched.length === 0 && hasClassesAhead) {
    const emptyDurationMs = await trackEmptyFeed(commit);
    if (emptyDurationMs < EMPTY_FEED_GRACE_MS) {
      const message = `Feed empty for ${emptyDurationMs} of ${EMPTY_FEED_GRACE_MS} ms required`;
      return writeFailure(commit, new PortalError('feed_empty', message));
    }
  }

  replaceSessions(database, transaction, profile.id, { stored, fetched });
  const outlook = buildOutlook(fetched, campusTime.date);
  transaction.update(database.presence.doc(profile.id), 'outlook', outlook);
  if (profile.timetableVersion === null) return writeSuccess(commit, fetched.length, version, []);
  const changes = accumulateChanges(profile.timetableChanges, {
    before: { sessions: stored, closures: profile.closures },
    after: { sessions: fetched, closures: campus.closures },
    detectedAt: startedAt,
    campusTime,
  });
  return writeSuccess(commit, fetched.length, version, changes);
}

/**
 * Stores the result of a fetch in one transaction. When an attempt that started later has
 * already committed, it writes nothing and returns that attempt's outcome.
 */
export function commitSync(context: ServerContext, attempt: SyncAttempt): Promise<SyncOutcome> {
  const { campus, database, now } = context;
  const { uid, startedAt, result, feedLink } = attempt;
  const campusTime = toCampusTime(startedAt, campus.timezone);

  return database.firestore.runTransaction(async (transaction) => {
    const profile = await readVerifiedProfile(database, uid, transaction);
    const latest = profile.lastSyncOutcome;
    // An outcome dated in the future comes from a clock correction, not from a later attempt.
    const isSuperseded = latest !== null && startedAt < latest.at && latest.at <= now();
    // An attempt with a new link always commits, because the later one fetched the old link.
    if (isSuperseded && feedLink === undefined) return latest;

    const commit = { ...context, transaction, profile, startedAt, campusTime };
    if (result instanceof PortalError) return writeFailure(commit, result);
    const outcome = await writeTimetable(commit, result);
    if (feedLink === undefined) return outcome;
    // Throwing rolls the transaction back, so the stored link and its last outcome stay.
    if (outcome.cause === 'feed_empty') throw new Failure('feed_link_empty');
    transaction.set(database.feedLinks.doc(uid), { url: feedLink });
    return outcome;
  });
}
