import { QR_TOKEN_LENGTH } from '../constants/limits';
import type { AppLink } from '../types/links';
import { isCampusDate } from './calendar';

export const QR_TOKEN_PATTERN = new RegExp(`^[\\w-]{${QR_TOKEN_LENGTH}}$`);
/** A uid or generated id. It has no slash, so it is safe in a link or a Firestore path. */
export const DOCUMENT_ID_PATTERN = /^[\w-]{1,128}$/;

const LINK_PREFIX = 'campusapp://';
const LINK_PATTERN = new RegExp(`^${LINK_PREFIX}([a-z]+)(?:/([^/]+))?/?$`, 'i');

export function buildLink(link: AppLink): string {
  switch (link.type) {
    case 'today':
    case 'friends':
      return `${LINK_PREFIX}${link.type}`;
    case 'day':
      return `${LINK_PREFIX}day/${link.date}`;
    case 'friend':
      return `${LINK_PREFIX}friend/${link.friendId}`;
    case 'pair':
      return `${LINK_PREFIX}pair/${link.token}`;
  }
}

/** Returns null when `url` is not a well-formed Quadtime link. */
export function parseLink(url: string): AppLink | null {
  const [, host = '', parameter = ''] = LINK_PATTERN.exec(url.trim()) ?? [];
  const type = host.toLowerCase();
  switch (type) {
    case 'today':
    case 'friends':
      return { type };
    case 'day':
      return isCampusDate(parameter) ? { type, date: parameter } : null;
    case 'friend':
      return DOCUMENT_ID_PATTERN.test(parameter) ? { type, friendId: parameter } : null;
    case 'pair':
      return QR_TOKEN_PATTERN.test(parameter) ? { type, token: parameter } : null;
    default:
      return null;
  }
}
