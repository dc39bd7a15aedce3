import { createHmac } from 'node:crypto';
import { Failure } from '../../../src/domain/failure';
import { createStudentIdSchema } from '../../../src/domain/inputSchemas';
import type { CampusSettings } from '../../../src/types/campus';
import type { ServerContext } from '../context';

/** Returns the normalized form of `text`, or throws when it does not match the campus pattern. */
export function parseStudentId(campus: CampusSettings, text: string): string {
  const result = createStudentIdSchema(campus).validate(text);
  if (result.error) throw new Failure('id_invalid');
  return result.value;
}

/** The hash is keyed because student IDs are few enough to reverse a plain hash by enumeration. */
export function hashStudentId({ getHashKey }: ServerContext, studentId: string): string {
  return createHmac('sha256', getHashKey()).update(studentId).digest('hex');
}

/** Returns the uid that `studentId` is linked to, if any. */
export async function findLinkedUid(
  context: ServerContext,
  studentId: string,
): Promise<string | null> {
  const reference = context.database.idReservations.doc(hashStudentId(context, studentId));
  return (await reference.get()).data()?.profileId ?? null;
}
