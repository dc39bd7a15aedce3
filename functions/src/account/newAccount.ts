import { DEFAULT_PROFILE_SETTINGS } from '../../../src/constants/defaults';
import type { PresenceDocument } from '../../../src/types/presence';
import type { Profile } from '../../../src/types/profile';

type ProfileIdentity = Pick<Profile, 'id' | 'email' | 'displayName' | 'timezone' | 'createdAt'>;

export function buildPendingProfile(identity: ProfileIdentity): Profile {
  return {
    ...DEFAULT_PROFILE_SETTINGS,
    ...identity,
    authSubject: identity.id,
    studentId: '',
    idStatus: 'pending',
    qrToken: '',
    friendCount: 0,
    lastSyncAt: null,
    lastSyncOutcome: null,
    timetableVersion: null,
    timetableChanges: [],
    closures: [],
  };
}

export function buildInitialPresence(profile: Profile): PresenceDocument {
  return {
    profileId: profile.id,
    sharingOn: profile.sharingOn,
    lunchStart: profile.lunchStart,
    lunchEnd: profile.lunchEnd,
    minGapMinutes: profile.minGapMinutes,
    outlook: null,
    override: null,
    status: null,
    until: null,
    source: 'auto',
    updatedAt: profile.createdAt,
  };
}
