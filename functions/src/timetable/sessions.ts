import { hash } from 'node:crypto';
import isEqual from 'fast-deep-equal';
import type { Transaction } from 'firebase-admin/firestore';
import { toCampusTime } from '../../../src/domain/campusTime';
import type { Session, SessionDocument } from '../../../src/types/timetable';
import type { ServerContext } from '../context';
import type { Database } from '../database';
import { PortalError } from '../portal/portalError';
import { foldSessions } from './foldSessions';
import { getSyncWindow } from './syncWindow';

/** A commit holds 10 MiB, and a sync may delete one whole timetable and write another. */
const MAX_TIMETABLE_BYTES = 4.5 * 1024 * 1024;
/** An allowance for a document's name, `id`, `ownerId` and index entry. */
const SESSION_OVERHEAD_BYTES = 400;

function hashText(text: string): string {
  return hash('sha256', text).slice(0, 32);
}

/** Relies on `foldSessions`, which orders equal timetables equally. */
export function computeTimetableVersion(sessions: readonly Session[]): string {
  return hashText(JSON.stringify(sessions));
}

/** Rejects with `PortalError`. */
export async function fetchSessions(
  { campus, portal, now }: ServerContext,
  studentId: string,
  feedLink: string | null,
): Promise<Session[]> {
  const range = getSyncWindow(toCampusTime(now(), campus.timezone).date);
  const sessions = foldSessions(await portal.fetchClasses({ studentId, feedLink }, range));
  const byteCount =
    Buffer.byteLength(JSON.stringify(sessions)) + sessions.length * SESSION_OVERHEAD_BYTES;
  if (byteCount > MAX_TIMETABLE_BYTES) {
    throw new PortalError(
      'too_many_classes',
      `${sessions.length} sessions need ${byteCount} bytes; the limit is ${MAX_TIMETABLE_BYTES}`,
    );
  }
  return sessions;
}

/**
 * Call it while a transaction holds the profile. Every sync writes the profile, so that lock keeps
 * the sessions stable, and a transactional query's range lock would delay other students' syncs.
 */
export async function readSessions(database: Database, uid: string): Promise<SessionDocument[]> {
  const { docs } = await database.sessions.where('ownerId', '==', uid).get();
  return docs.map((snapshot) => snapshot.data());
}

/** Replaces `stored` with `fetched` by `externalId`, writing only the documents that differ. */
export function replaceSessions(
  database: Database,
  transaction: Transaction,
  uid: string,
  { stored, fetched }: { stored: readonly SessionDocument[]; fetched: readonly Session[] },
): void {
  const remainingById = new Map(stored.map((document) => [document.id, document]));
  for (const session of fetched) {
    const id = `${uid}_${hashText(session.externalId)}`;
    const document = { ...session, id, ownerId: uid };
    if (!isEqual(document, remainingById.get(id))) {
      transaction.set(database.sessions.doc(id), document);
    }
    remainingById.delete(id);
  }
  for (const id of remainingById.keys()) transaction.delete(database.sessions.doc(id));
}
