import type { Instant } from './time';

/** Why an action failed. `FAILURE_MESSAGES` has the text that a student sees for each. */
export type FailureReason =
  | 'offline'
  | 'unreachable'
  | 'unexpected'
  | 'storage_failed'
  | 'signed_out'
  | 'not_verified'
  | 'not_permitted'
  | 'invalid_input'
  | 'rate_limited'
  | 'sign_in_cancelled'
  | 'sign_in_refused'
  | 'email_not_campus'
  | 'id_invalid'
  | 'id_not_found'
  | 'id_not_enrolled'
  | 'id_already_linked'
  | 'id_not_owned'
  | 'portal_unavailable'
  | 'feed_link_invalid'
  | 'feed_link_revoked'
  | 'feed_link_empty'
  | 'sync_too_soon'
  | 'own_code'
  | 'own_id'
  | 'code_expired'
  | 'code_unrecognized'
  | 'already_friends'
  | 'student_not_found'
  | 'request_pending'
  | 'request_cooldown'
  | 'friendship_changed'
  | 'own_friend_limit'
  | 'other_friend_limit'
  | 'pin_limit'
  | 'group_limit';

export interface FailureDetails {
  reason: FailureReason;
  /** When the action is next allowed, for `rate_limited` and `request_cooldown`. */
  retryAt: Instant | null;
}
