import type { Closure } from './campus';
import type { DayPreferences } from './presence';
import type { SyncOutcome } from './sync';
import type { Instant } from './time';
import type { TimetableChange } from './timetable';

export interface NotificationPreferences {
  notifyRequestReceived: boolean;
  notifyRequestAccepted: boolean;
  notifyBeforeClass: boolean;
  notifyEveningSummary: boolean;
  notifyTimetableChanges: boolean;
}

/** The profile fields that the owner may write. */
export interface ProfileSettings extends DayPreferences, NotificationPreferences {
  displayName: string;
  sharingOn: boolean;
}

/** The profile fields that a sync writes. */
export interface ProfileSyncFields {
  /** The time of the last successful sync. */
  lastSyncAt: Instant | null;
  lastSyncOutcome: SyncOutcome | null;
  /** A hash of the stored Sessions. A device reads them again only when it changes. */
  timetableVersion: string | null;
  timetableChanges: TimetableChange[];
  /** The closures that were applied to the stored Sessions. */
  closures: Closure[];
}

/** `profiles/{uid}`. `studentId` and `qrToken` are empty unless `idStatus` is `verified`. */
export interface Profile extends ProfileSettings, ProfileSyncFields {
  id: string;
  authSubject: string;
  email: string;
  studentId: string;
  idStatus: 'pending' | 'verified' | 'rejected';
  qrToken: string;
  timezone: string;
  friendCount: number;
  createdAt: Instant;
}

/** `deviceTokens/{uid}_{installId}` */
export interface DeviceToken {
  profileId: string;
  token: string;
  platform: 'ios' | 'android';
  updatedAt: Instant;
}

/** `deletionRequests/{uid}` */
export interface DeletionRequest {
  profileId: string;
  requestedAt: Instant;
  state: 'requested' | 'done';
}
