import { toCampusTime } from '../../../src/domain/campusTime';
import { buildOutlook } from '../../../src/domain/outlook';
import type { Session } from '../../../src/types/timetable';
import type { ServerContext } from '../context';
import { computeTimetableVersion, readSessions } from './sessions';

/**
 * Moves a student's outlook to today's date, if they have one. When `fetchedSessions` equals the
 * stored timetable it is used instead, which saves one read per session.
 */
export async function rollOutlook(
  { campus, database, now }: ServerContext,
  uid: string,
  fetchedSessions?: readonly Session[],
): Promise<void> {
  const today = toCampusTime(now(), campus.timezone).date;
  const presenceReference = database.presence.doc(uid);

  await database.firestore.runTransaction(async (transaction) => {
    const outlook = (await transaction.get(presenceReference)).data()?.outlook;
    if (!outlook || outlook.from === buildOutlook([], today).from) return;
    const profile = (await transaction.get(database.profiles.doc(uid))).data();
    if (!profile) return;

    const sessions =
      fetchedSessions && computeTimetableVersion(fetchedSessions) === profile.timetableVersion
        ? fetchedSessions
        : await readSessions(database, uid);
    transaction.update(presenceReference, 'outlook', buildOutlook(sessions, today));
  });
}
