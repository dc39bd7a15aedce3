import { DEFAULT_PROFILE_SETTINGS } from '../../src/constants/defaults';
import { getPairId } from '../../src/domain/friends';
import type { FriendGroup, Friendship } from '../../src/types/friends';
import type { PresenceDocument } from '../../src/types/presence';
import type { DeviceToken, Profile } from '../../src/types/profile';

export const NOW = Date.parse('2027-01-12T09:30:00Z');
export const INSTALL_ID = '3f2b8c1e-7a44-4d0b-9c55-0e6f1a2b3c4d';

export function buildIds(count: number, idLength = 28) {
  return Array.from({ length: count }, (_, index) => String(index).padStart(idLength, 'u'));
}

export function buildProfile(uid: string, overrides: Partial<Profile> = {}): Profile {
  return {
    ...DEFAULT_PROFILE_SETTINGS,
    id: uid,
    authSubject: uid,
    displayName: 'Amara Okafor',
    email: 's100001@student.example.edu',
    studentId: 'S100001',
    idStatus: 'verified',
    qrToken: 'q'.repeat(32),
    timezone: 'Europe/London',
    friendCount: 1,
    createdAt: NOW,
    lastSyncAt: null,
    lastSyncOutcome: null,
    timetableVersion: null,
    timetableChanges: [],
    closures: [],
    ...overrides,
  };
}

export function buildPresence(uid: string, sharingOn = true): PresenceDocument {
  const { lunchStart, lunchEnd, minGapMinutes } = DEFAULT_PROFILE_SETTINGS;
  return {
    profileId: uid,
    sharingOn,
    lunchStart,
    lunchEnd,
    minGapMinutes,
    outlook: null,
    override: null,
    status: null,
    until: null,
    source: 'auto',
    updatedAt: NOW,
  };
}

export function buildGroup(overrides: object = {}): FriendGroup {
  return { id: 'group-1', name: 'Project team', memberIds: ['friend'], ...overrides };
}

export function buildDeviceToken(uid: string): DeviceToken {
  return { profileId: uid, token: 'push-token', platform: 'ios', updatedAt: NOW };
}

/** Returns the fields of a friendship that the rules read, keyed by the document's path. */
export function buildFriendshipEntry(uid: string, otherUid: string, state: Friendship['state']) {
  return { [`friendships/${getPairId(uid, otherUid)}`]: { memberIds: [uid, otherUid], state } };
}

/** For each client collection: a valid document of `uid`, and a well-formed change to it. */
export function buildOwnedDocuments(uid: string) {
  return {
    profiles: { id: uid, data: buildProfile(uid), change: { displayName: 'Amara O' } },
    presence: { id: uid, data: buildPresence(uid), change: { status: 'free' } },
    pins: { id: uid, data: { friendIds: ['friend'] }, change: { friendIds: [] } },
    groups: { id: uid, data: { groups: [buildGroup()] }, change: { groups: [] } },
    deviceTokens: {
      id: `${uid}_${INSTALL_ID}`,
      data: buildDeviceToken(uid),
      change: { token: 'next-token' },
    },
    friendships: {
      id: `another_${uid}`,
      data: { memberIds: ['another', uid], state: 'pending' },
      change: { state: 'accepted' },
    },
    sessions: { id: `${uid}-1`, data: { ownerId: uid, room: 'B1' }, change: { room: 'B2' } },
    blocks: { id: `${uid}-1`, data: { ownerId: uid, label: 'Ben' }, change: { label: 'Bo' } },
    syncLogs: { id: `${uid}-1`, data: { profileId: uid, count: 1 }, change: { count: 2 } },
    deletionRequests: {
      id: uid,
      data: { profileId: uid, requestedAt: NOW, state: 'requested' },
      change: { state: 'done' },
    },
  };
}
