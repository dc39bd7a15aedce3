import * as v from 'valibot';
import { normalizeStudentId } from '../../../src/domain/studentId';
import { downloadBody } from './download';
import { PortalError } from './portalError';
import { REQUEST_TIMEOUT_MS } from './portalLimits';

export interface StudentRecord {
  /** In lower case. */
  emails: string[];
  isEnrolled: boolean;
}

/** The largest `pageSize` that version 5 of the API allows. */
const PAGE_SIZE = 250;
const MAX_PAGES = 200;

const personSchema = v.object({
  primaryCode: v.nullish(v.object({ code: v.string() })),
  mail: v.nullish(v.string(), ''),
  secondaryMail: v.nullish(v.string(), ''),
  activeEnrollment: v.nullish(v.boolean(), false),
});

const pageSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    items: v.array(personSchema),
    pageNumber: v.nullish(v.number(), 1),
    hasNextPage: v.nullish(v.boolean(), false),
  }),
);

function parsePage(body: Buffer): v.InferOutput<typeof pageSchema> {
  const result = v.safeParse(pageSchema, new TextDecoder().decode(body), { abortEarly: true });
  if (result.success) return result.output;
  const path = v.getDotPath(result.issues[0]) ?? '(root)';
  throw new PortalError('portal_error', `The persons response is invalid at ${path}.`);
}

function toStudentRecord(person: v.InferOutput<typeof personSchema>): StudentRecord {
  const emails = [person.mail, person.secondaryMail].map((email) => email.trim().toLowerCase());
  return { emails: emails.filter((email) => email !== ''), isEnrolled: person.activeEnrollment };
}

/**
 * Resolves `studentId` through `GET /persons` of the Open Education API v5. A server may ignore
 * the `primaryCode` filter, so this compares every item's code and follows the pagination.
 */
export async function findPerson(
  baseUrl: string,
  secretHeaders: Record<string, string>,
  studentId: string,
): Promise<StudentRecord | null> {
  const expectedCode = normalizeStudentId(studentId);
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const url = new URL(baseUrl);
  url.pathname = url.pathname.replace(/\/?$/, '/persons');
  url.searchParams.set('primaryCode', studentId);
  url.searchParams.set('pageSize', String(PAGE_SIZE));

  for (let pageNumber = 1; pageNumber <= MAX_PAGES; pageNumber += 1) {
    url.searchParams.set('pageNumber', String(pageNumber));
    const request = { url, accept: 'application/json', secretHeaders, redirectOrigins: [] };
    const page = parsePage(await downloadBody(request, signal));
    const matches = page.items.filter(
      ({ primaryCode }) => primaryCode && normalizeStudentId(primaryCode.code) === expectedCode,
    );
    // An employee number can equal a student number, so an enrolled person takes precedence.
    const person = matches.find(({ activeEnrollment }) => activeEnrollment) ?? matches[0];
    if (person) return toStudentRecord(person);
    if (!page.hasNextPage) return null;
    if (page.pageNumber !== pageNumber) {
      throw new PortalError('portal_error', 'The persons endpoint ignores pageNumber.');
    }
  }
  throw new PortalError('portal_error', `The persons response exceeds ${MAX_PAGES} pages.`);
}
