import type { BlockEntry, FriendGroup, Friendship } from './friends';
import type { FriendPresence, StatusOverride } from './presence';
import type { Profile } from './profile';
import type { Instant } from './time';
import type { Session } from './timetable';
import type { Write } from './writes';

export interface SignedInUser {
  uid: string;
  email: string;
}

export const ONBOARDING_STEPS = ['name', 'studentId', 'notifications'] as const;

export interface OnboardingProgress {
  step: (typeof ONBOARDING_STEPS)[number];
  displayName: string;
}

/** The account data that Today's first frame is drawn from. */
export interface OwnData {
  /** Null until the student ID is verified. */
  profile: Profile | null;
  override: StatusOverride | null;
  /** Null until the first successful sync has been read. */
  timetable: { version: string; sessions: Session[] } | null;
  /** Writes that the server has not confirmed, oldest first. */
  queue: Write[];
  /** Null once onboarding is complete. */
  onboarding: OnboardingProgress | null;
  /** Timetable changes detected at or before this time are dismissed. */
  changesDismissedAt: Instant;
}

/** The account data that grows with the number of friends. */
export interface FriendData {
  /** Pending and accepted friendships. Null until first read. */
  friendships: Friendship[] | null;
  pinnedIds: string[];
  groups: FriendGroup[];
  /** Null until first read. */
  blocks: BlockEntry[] | null;
  /** By friend uid. A friend with no entry has not been read yet. */
  presences: Record<string, FriendPresence>;
  /** By friend uid: when the server last confirmed the entry in `presences`. */
  presenceConfirmedAt: Record<string, Instant>;
  /** Events that were already notified. Null until the first read sets the baseline. */
  notifiedEventIds: string[] | null;
}

/** What the device stores for one account. Server data is as last confirmed, without `queue`. */
export type AccountData = OwnData & FriendData;

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

/** What the device stores outside any account. */
export interface DeviceData {
  user: SignedInUser | null;
  themePreference: ThemePreference;
  /** Distinguishes this install's push token from those of the student's other devices. */
  installId: string | null;
  /** A `campusapp://` link to open once the student is signed in and onboarded. */
  pendingLink: string | null;
}

/** `unresponsive`: the device has a network, but the server does not answer. */
export type ConnectionState = 'connecting' | 'online' | 'unresponsive' | 'offline';

/** `restoring`: the student is signed in, but the saved profile was damaged and must be read again. */
export type AccountPhase = 'loading' | 'signedOut' | 'onboarding' | 'restoring' | 'ready';
