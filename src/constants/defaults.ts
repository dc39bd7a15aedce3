import type { AccountData, DeviceData, FriendData, OwnData } from '../types/account';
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

export const EMPTY_OWN_DATA: OwnData = {
  profile: null,
  override: null,
  timetable: null,
  queue: [],
  onboarding: null,
  changesDismissedAt: 0,
};

export const EMPTY_FRIEND_DATA: FriendData = {
  friendships: null,
  pinnedIds: [],
  groups: [],
  blocks: null,
  presences: {},
  presenceConfirmedAt: {},
  notifiedEventIds: null,
};

export const EMPTY_ACCOUNT: AccountData = { ...EMPTY_OWN_DATA, ...EMPTY_FRIEND_DATA };
