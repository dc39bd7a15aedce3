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
