import type { CampusSettings } from '../../../src/types/campus';
import type { DateRange } from '../../../src/types/time';
import type { DatedClass } from '../../../src/types/timetable';
import { downloadBody } from './download';
import { iterateComponents } from './feed/parseCalendar';
import { readFeed } from './feed/readFeed';
import { parseFeedLink } from './feedLink';
import { findPerson, type StudentRecord } from './openEducationApi';
import { PortalError } from './portalError';
import { STUDENT_ID_PLACEHOLDER, type PortalSettings, type SecretHeader } from './portalSettings';

interface FeedOwner {
  studentId: string;
  feedLink: string | null;
}

/** The university's portal. Both asynchronous methods reject with a `PortalError`. */
export interface Portal {
  /** Resolves to null if the portal has no such student. */
  findStudent(studentId: string): Promise<StudentRecord | null>;
  /** Returns the URL to store for a pasted link, or null if its host is not listed. */
  normalizeFeedLink(link: string): string | null;
  /** Resolves to the student's classes in `range`, with the campus's closures applied. */
  fetchClasses(student: FeedOwner, range: DateRange): Promise<DatedClass[]>;
}

// Some portals label a feed text/plain or application/octet-stream.
const FEED_MEDIA_TYPES = 'text/calendar, */*;q=0.5';

export function createPortal(
  campus: CampusSettings,
  settings: PortalSettings,
  getSecret: (secretName: string) => string,
): Portal {
  const { feed, identity, studentIdCase, patterns } = settings;

  function applyIdCase(studentId: string): string {
    return studentIdCase === 'lower' ? studentId.toLowerCase() : studentId.toUpperCase();
  }

  function buildSecretHeaders(header: SecretHeader | null): Record<string, string> {
    if (!header) return {};
    const secret = getSecret(header.secretName).trim();
    if (!secret) throw new PortalError('access_denied', `Secret ${header.secretName} is empty.`);
    return { [header.name]: secret };
  }

  async function downloadFeed({ studentId, feedLink }: FeedOwner): Promise<Buffer> {
    if (feed.type === 'urlTemplate') {
      const encodedId = encodeURIComponent(applyIdCase(studentId));
      return downloadBody({
        url: new URL(feed.url.replaceAll(STUDENT_ID_PLACEHOLDER, encodedId)),
        accept: FEED_MEDIA_TYPES,
        secretHeaders: buildSecretHeaders(feed.secretHeader),
        redirectOrigins: feed.redirectHosts,
        causesByStatus: { 404: 'feed_not_found', 410: 'feed_not_found' },
      });
    }

    // The list of hosts may have changed since the link was stored.
    const url = parseFeedLink(feedLink ?? '', feed.hosts);
    const cause = 'feed_link_revoked';
    if (!url) throw new PortalError(cause, 'The feed link is missing or on an unlisted host.');
    return downloadBody({
      url,
      accept: FEED_MEDIA_TYPES,
      secretHeaders: {},
      redirectOrigins: feed.hosts,
      causesByStatus: { 401: cause, 403: cause, 404: cause, 410: cause },
    });
  }

  async function hasFeed(studentId: string): Promise<boolean> {
    try {
      // Parsing rejects a login page, which would otherwise confirm every ID.
      Array.from(iterateComponents(await downloadFeed({ studentId, feedLink: null })));
      return true;
    } catch (error) {
      if (error instanceof PortalError && error.failureCause === 'feed_not_found') return false;
      throw error;
    }
  }

  return {
    async findStudent(studentId) {
      if (identity.type === 'openEducationApi') {
        const secretHeaders = buildSecretHeaders(identity.secretHeader);
        return findPerson(identity.baseUrl, secretHeaders, applyIdCase(studentId));
      }
      if (feed.type === 'urlTemplate' && !(await hasFeed(studentId))) return null;
      const email = identity.email.replaceAll(STUDENT_ID_PLACEHOLDER, () => studentId);
      return { emails: [email.toLowerCase()], isEnrolled: true };
    },

    normalizeFeedLink(link) {
      if (feed.type !== 'feedLink') return null;
      return parseFeedLink(link, feed.hosts)?.href ?? null;
    },

    async fetchClasses(student, range) {
      const { timezone, closures } = campus;
      const body = await downloadFeed(student);
      return readFeed(body, { timezone, closures, patterns, range }).classes;
    },
  };
}
