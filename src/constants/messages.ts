import type { FailureReason } from '../types/failures';
import type { StatusKind } from '../types/presence';
import type { SyncFailureCause } from '../types/sync';
import type { ClassKind } from '../types/timetable';
import { MAX_FRIENDS, MAX_GROUPS, MAX_PINS } from './limits';

export const STATUS_LABELS: Record<StatusKind, string> = {
  in_class: 'In Class',
  free: 'Free',
  lunch: 'Lunch',
  off_campus: 'Not on campus',
  unknown: 'Unknown',
  hidden: 'Hidden',
};

export const CLASS_KIND_LABELS: Record<ClassKind, string> = {
  lecture: 'Lecture',
  lab: 'Lab',
  tutorial: 'Tutorial',
  other: 'Other',
};

export const FAILURE_MESSAGES: Record<FailureReason, string> = {
  offline: "You're offline. This needs a connection.",
  unreachable: "Couldn't reach Quadtime. Check your connection and try again.",
  unexpected: 'Something went wrong. Please try again.',
  storage_failed: "Couldn't save that on your phone. Free up some space and try again.",
  signed_out: "You've been signed out. Sign in again to continue.",
  not_verified: 'Link your student ID first.',
  not_permitted: "That change wasn't allowed, so it was undone.",
  invalid_input: "That doesn't look right. Check it and try again.",
  rate_limited: 'Too many tries.',
  sign_in_cancelled: 'Sign-in was cancelled.',
  sign_in_refused: "Google couldn't sign you in. Please try again.",
  email_not_campus: 'Sign in with your university Google account to link a student ID.',
  id_invalid: "That doesn't look like a student ID.",
  id_not_found: "The university portal doesn't know that ID.",
  id_not_enrolled: "The university portal doesn't list that ID as enrolled.",
  id_already_linked: 'ID already linked',
  id_not_owned: "That ID doesn't belong to the Google account you signed in with.",
  portal_unavailable: "The university portal isn't answering. Try again in a moment.",
  feed_link_invalid: "That isn't a calendar link from your university's portal.",
  feed_link_revoked: "That calendar link doesn't work any more. Copy a new one from the portal.",
  feed_link_empty: 'That calendar has no classes, so your current link stays. Check the link.',
  sync_too_soon: 'You can sync once a minute. Try again in a moment.',
  own_code: "That's your code",
  own_id: "That's your own ID",
  code_expired: 'Code expired',
  code_unrecognized: "That isn't a Quadtime code",
  already_friends: 'Already friends',
  student_not_found: 'No student found',
  request_pending: 'Request already sent',
  request_cooldown: "You can't send this student another request yet.",
  friendship_changed: 'That request or friendship has changed, so nothing was done.',
  own_friend_limit: `You've reached the limit of ${MAX_FRIENDS} friends.`,
  other_friend_limit: `That student has reached the limit of ${MAX_FRIENDS} friends.`,
  pin_limit: `Up to ${MAX_PINS} pinned`,
  group_limit: `Up to ${MAX_GROUPS} saved groups`,
};

export const SYNC_FAILURE_MESSAGES: Record<SyncFailureCause, string> = {
  portal_unreachable: "The university portal couldn't be reached.",
  portal_timeout: 'The university portal took too long to answer.',
  portal_busy: 'The university portal is busy.',
  portal_error: 'The university portal has a problem.',
  access_denied: 'The university portal refused access to your timetable.',
  redirect_refused: "The university portal pointed somewhere Quadtime can't follow.",
  feed_not_found: 'The university portal has no timetable for your ID.',
  feed_link_revoked: "Your calendar link doesn't work any more. Add a new one.",
  feed_too_large: 'Your timetable is too large to read.',
  feed_not_calendar: 'The university portal sent something other than a timetable.',
  feed_truncated: 'The university portal sent only part of your timetable.',
  feed_malformed: "The university portal sent a timetable that couldn't be read.",
  feed_empty:
    'The university portal sent an empty timetable. Your classes stay for a day in case that was a mistake.',
  too_many_classes: 'Your timetable has too many classes to read.',
};
