import { GrpcStatus } from 'firebase-admin/firestore';
import { Failure } from '../../../src/domain/failure';
import type { CallableInput } from '../../../src/types/callables';
import type { CampusSettings } from '../../../src/types/campus';
import type { FailureReason } from '../../../src/types/failures';
import type { Profile } from '../../../src/types/profile';
import type { ServerContext } from '../context';
import { hasErrorCode } from '../errorCodes';
import { consumeRateLimit } from '../rateLimits';
import { checkFeedLink } from '../timetable/feedLink';
import { assertNotDeleted, type Caller } from './caller';
import { buildInitialPresence, buildPendingProfile } from './newAccount';
import { createQrToken } from './qrToken';
import { findLinkedUid, hashStudentId, parseStudentId } from './studentIds';

function getCampusEmail(campus: CampusSettings, { verifiedEmail }: Caller): string {
  const isCampusEmail = campus.emailDomains.some((domain) => verifiedEmail?.endsWith(`@${domain}`));
  if (!verifiedEmail || !isCampusEmail) throw new Failure('email_not_campus');
  return verifiedEmail;
}

/** An account keeps its first ID: other students' markers refer to it. */
function assertSameStudentId(verifiedProfile: Profile, studentId: string): void {
  if (verifiedProfile.studentId !== studentId) {
    throw new Failure('not_permitted', { detail: 'the account has a different verified ID' });
  }
}

async function findRejectionReason(
  context: ServerContext,
  profile: Profile,
  studentId: string,
): Promise<FailureReason | null> {
  const student = await context.portal.findStudent(studentId);
  if (!student) return 'id_not_found';
  if (!student.isEnrolled) return 'id_not_enrolled';
  const linkedUid = await findLinkedUid(context, studentId);
  if (linkedUid !== null && linkedUid !== profile.id) return 'id_already_linked';
  return student.emails.includes(profile.email) ? null : 'id_not_owned';
}

async function saveRejectedProfile({ database }: ServerContext, profile: Profile): Promise<void> {
  const reference = database.profiles.doc(profile.id);
  await database.firestore.runTransaction(async (transaction) => {
    await assertNotDeleted(database, transaction, profile.id);
    if ((await transaction.get(reference)).exists) return;
    transaction.set(reference, { ...profile, idStatus: 'rejected' });
  });
}

/** Returns false when another account holds the reservation for `studentId`. */
async function linkStudentId(
  context: ServerContext,
  profile: Profile,
  studentId: string,
  feedLink: string | null,
): Promise<boolean> {
  const { database } = context;
  const uid = profile.id;
  const reservation = database.idReservations.doc(hashStudentId(context, studentId));
  try {
    await database.firestore.runTransaction(async (transaction) => {
      await assertNotDeleted(database, transaction, uid);
      const stored = (await transaction.get(database.profiles.doc(uid))).data();
      if (stored?.idStatus === 'verified') {
        assertSameStudentId(stored, studentId);
        return;
      }
      // `create` fails the whole commit for all but one of several concurrent reservations.
      transaction.create(reservation, { profileId: uid });
      transaction.set(database.profiles.doc(uid), {
        ...profile,
        studentId,
        idStatus: 'verified',
        qrToken: createQrToken(),
      });
      transaction.set(database.presence.doc(uid), buildInitialPresence(profile));
      transaction.set(database.pins.doc(uid), { friendIds: [] });
      transaction.set(database.groups.doc(uid), { groups: [] });
      if (feedLink !== null) transaction.set(database.feedLinks.doc(uid), { url: feedLink });
    });
    return true;
  } catch (error) {
    if (hasErrorCode(error, GrpcStatus.ALREADY_EXISTS)) return false;
    throw error;
  }
}

export async function verifyStudentId(
  context: ServerContext,
  caller: Caller,
  input: CallableInput<'verifyStudentId'>,
): Promise<null> {
  const { campus, database, now } = context;
  // The email check is first, so that an outsider learns nothing and nothing is stored for them.
  const email = getCampusEmail(campus, caller);
  const studentId = parseStudentId(campus, input.studentId);

  const stored = (await database.profiles.doc(caller.uid).get()).data();
  if (stored?.idStatus === 'verified') {
    assertSameStudentId(stored, studentId);
    return null;
  }

  await consumeRateLimit(context, caller.uid, 'verify');
  const profile = buildPendingProfile({
    id: caller.uid,
    email,
    displayName: input.displayName,
    timezone: campus.timezone,
    createdAt: now(),
  });
  const rejectionReason = await findRejectionReason(context, profile, studentId);
  if (rejectionReason === null) {
    const feed =
      campus.feedLinkInstructions === null
        ? null
        : await checkFeedLink(context, studentId, input.feedLink);
    if (await linkStudentId(context, profile, studentId, feed?.feedLink ?? null)) return null;
  }
  await saveRejectedProfile(context, profile);
  throw new Failure(rejectionReason ?? 'id_already_linked');
}
