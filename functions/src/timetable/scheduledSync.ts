import { FieldPath } from 'firebase-admin/firestore';
import type { ServerContext } from '../context';
import type { Database } from '../database';
import { PortalError } from '../portal/portalError';
import { commitSync } from './commitSync';
import { rollOutlook } from './rollOutlook';
import { isSyncDue } from './syncSchedule';
import { attemptFetch } from './syncTimetable';

export const STUDENT_PAGE_SIZE = 100;

/**
 * Calls `visit` with the uid of every verified student, one page at a time. A rejection stops no
 * other call; the rejections are thrown together at the end.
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
  const errors: unknown[] = [];

  let page = await query.get();
  while (!page.empty) {
    await Promise.all(
      page.docs.map(({ id }) => visit(id).catch((error: unknown) => errors.push(error))),
    );
    page = await query.startAfter(page.docs.at(-1)).get();
  }
  if (errors.length > 0) throw new AggregateError(errors, `Failed for ${errors.length} students`);
}

/** One student's task in a round. It is safe to deliver twice, or after the account is deleted. */
export async function runScheduledSync(context: ServerContext, uid: string): Promise<void> {
  const profile = (await context.database.profiles.doc(uid).get()).data();
  if (profile?.idStatus !== 'verified') return;
  if (!isSyncDue(profile.lastSyncOutcome, context.now())) return rollOutlook(context, uid);

  const attempt = await attemptFetch(context, profile);
  await commitSync(context, attempt);
  const fetchedSessions = attempt.result instanceof PortalError ? undefined : attempt.result;
  await rollOutlook(context, uid, fetchedSessions);
}
