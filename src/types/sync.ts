import type { Instant } from './time';

export type SyncFailureCause =
  | 'portal_unreachable'
  | 'portal_timeout'
  | 'portal_busy'
  | 'portal_error'
  | 'access_denied'
  | 'redirect_refused'
  | 'feed_not_found'
  | 'feed_link_revoked'
  | 'feed_too_large'
  | 'feed_not_calendar'
  | 'feed_truncated'
  | 'feed_malformed'
  | 'feed_empty'
  | 'too_many_classes';

/** The result of one sync attempt. */
export interface SyncOutcome {
  at: Instant;
  result: 'ok' | 'failed';
  /** The number of Sessions stored after the attempt. */
  count: number;
  cause: SyncFailureCause | null;
}

/** `syncLogs/{id}` */
export interface SyncLog extends SyncOutcome {
  profileId: string;
  /** Technical detail for campus staff. It never contains a feed URL. */
  message: string | null;
}
