import type { AccountData, DeviceData } from '../types/account';
import type { ProfileSettings } from '../types/profile';

export const DEFAULT_PROFILE_SETTINGS: Omit<ProfileSettings, 'displayName'> = {
  sharingOn: true,
  lunchStart: 12 * 60 + 30,
  lunchEnd: 13 * 60 + 30,
  minGapMinutes: 30,
  notifyRequestReceived: true,
  notifyRequestAccepted: true,
  notifyBeforeClass: true,
  notifyEveningSummary: false,
  notifyTimetableChanges: true,
};

export const EMPTY_DEVICE: DeviceData = {
  user: null,
  themePreference: 'system',
  installId: null,
  pendingLink: null,
};

export const EMPTY_ACCOUNT: AccountData = {
  profile: null,
  override: null,
  timetable: null,
  friendships: null,
  pinnedIds: [],
  groups: [],
  blocks: null,
  presences: {},
  presenceConfirmedAt: {},
  queue: [],
  onboarding: null,
  notifiedEventIds: null,
  changesDismissedAt: 0,
};
