import { FieldPath } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { Session } from '../../../src/types/timetable';
import type { ServerContext } from '../context';
import type { Database } from '../database';
import { PortalError } from '../portal/portalError';
import { commitSync } from './commitSync';
import { rollOutlook } from './rollOutlook';
import { isSyncDue } from './syncSchedule';
import { attemptFetch } from './syncTimetable';

export const STUDENT_PAGE_SIZE = 100;

/**
 * Calls `visit` with the uid of every verified student, one page at a time. A rejection is logged
 * and stops no other call, but fails the whole run at the end.
 */
export async function forEachVerifiedStudent(
  database: Database,
  visit: (uid: string) => Promise<void>,
): Promise<void> {
  const query = database.profiles
    .where('idStatus', '==', 'verified')
    .orderBy(FieldPath.documentId())
    .select()
    .limit(STUDENT_PAGE_SIZE);
  let failureCount = 0;

  function logFailure(uid: string, error: unknown): void {
    logger.error(`Failed for student ${uid}`, error);
    failureCount += 1;
  }

  let page = await query.get();
  while (!page.empty) {
    await Promise.all(
      page.docs.map(({ id }) => visit(id).catch((error: unknown) => logFailure(id, error))),
    );
    page = await query.startAfter(page.docs.at(-1)).get();
  }
  if (failureCount > 0) throw new Error(`Failed for ${failureCount} students`);
}

/** One student's task in a round. It is safe to deliver twice, or after the account is deleted. */
export async function runScheduledSync(context: ServerContext, uid: string): Promise<void> {
  const profile = (await context.database.profiles.doc(uid).get()).data();
  if (profile?.idStatus !== 'verified') return;
  if (!isSyncDue(profile.lastSyncOutcome, context.now())) return rollOutlook(context, uid);

  let fetchedSessions: Session[] | undefined;
  try {
    const attempt = await attemptFetch(context, profile);
    await commitSync(context, attempt);
    if (!(attempt.result instanceof PortalError)) fetchedSessions = attempt.result;
  } finally {
    // An outlook that stopped moving would show friends "Unknown" within two weeks.
    await rollOutlook(context, uid, fetchedSessions);
  }
}
