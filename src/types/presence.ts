import type { Instant, MinuteOfDay } from './time';
import type { Outlook } from './timetable';

export const OVERRIDE_KINDS = ['free', 'in_class', 'lunch'] as const;
export type OverrideKind = (typeof OVERRIDE_KINDS)[number];
export type PublishedStatusKind = OverrideKind | 'off_campus';
export type StatusKind = PublishedStatusKind | 'unknown' | 'hidden';

export interface StatusOverride {
  status: OverrideKind;
  expiresAt: Instant;
}

/** Stored in both the profile and the presence document. */
export interface DayPreferences {
  lunchStart: MinuteOfDay;
  lunchEnd: MinuteOfDay;
  minGapMinutes: number;
}

/** Every input to a student's status and gaps, other than the time. */
export interface Availability extends DayPreferences {
  /** Null before the first successful sync. */
  outlook: Outlook | null;
  override: StatusOverride | null;
}

/** What a device knows of a friend. `hidden` means that the friend has sharing off. */
export type FriendPresence = Availability | 'hidden';

export interface Status {
  kind: StatusKind;
  until: Instant | null;
  source: 'auto' | 'manual';
  /** The status that applies at `until`. */
  nextKind: StatusKind | null;
  /** The end of a run of back-to-back classes, when that is later than `until`. */
  freeAt: Instant | null;
  /** Whether the "Free now" filter includes this status. */
  isFreeNow: boolean;
}

/** The fields that a routine publish writes. */
export interface PublishedStatus {
  /** Null while the status is unknown. */
  status: PublishedStatusKind | null;
  until: Instant | null;
  source: Status['source'];
  updatedAt: Instant;
}

/** `presence/{uid}` */
export interface PresenceDocument extends Availability, PublishedStatus {
  profileId: string;
  sharingOn: boolean;
}
