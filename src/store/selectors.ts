import isEqual from 'fast-deep-equal';
import { createSelectorCreator, lruMemoize } from 'reselect';
import { toCampusTime } from '../domain/campusTime';
import type { Person } from '../domain/freeTime';
import { listFriendIds, listFriends, listRequests } from '../domain/friends';
import { buildOutlook } from '../domain/outlook';
import { getStatus } from '../domain/status';
import { listUnreadChanges } from '../domain/timetableChanges';
import { applyWrites } from '../domain/writes';
import type { AccountData, AccountPhase } from '../types/account';
import type { Availability, Status, StatusOverride } from '../types/presence';
import type { Profile } from '../types/profile';
import type { CampusDate } from '../types/time';
import type { Session } from '../types/timetable';
import type { WidgetSource } from '../types/widget';
import type { AppState } from './appStore';

// Only the latest result is needed, so the cache holds one entry.
const createSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
}).withTypes<AppState>();

function selectField<Field extends keyof AccountData>(field: Field) {
  return (state: AppState): AccountData[Field] => state.account[field];
}

export function selectUid(state: AppState): string | null {
  return state.device.user?.uid ?? null;
}

export function selectPhase({ isHydrated, device, account }: AppState): AccountPhase {
  if (!isHydrated) return 'loading';
  if (!device.user) return 'signedOut';
  if (account.onboarding) return 'onboarding';
  return account.profile ? 'ready' : 'restoring';
}

export function selectIsDisconnected({ connection }: AppState): boolean {
  return connection === 'offline' || connection === 'unresponsive';
}

/** Whether an onboarded student is signed in and the server is answering. */
export function selectIsLive(state: AppState): boolean {
  return selectPhase(state) === 'ready' && state.connection === 'online';
}

export function selectToday({ now, timezone }: AppState): CampusDate {
  return toCampusTime(now, timezone).date;
}

/** Null until the timetable has been synced and read. */
export function selectSessions(state: AppState): Session[] | null {
  return state.account.timetable?.sessions ?? null;
}

/** Confirmed data with the queued writes applied. Removing a write from the queue rolls it back. */
export const selectEditedData = createSelector(
  [
    selectField('profile'),
    selectField('override'),
    selectField('pinnedIds'),
    selectField('groups'),
    selectField('queue'),
  ],
  (profile, override, pinnedIds, groups, queue) =>
    applyWrites({ profile, override, pinnedIds, groups }, queue),
);

export function selectProfile(state: AppState): Profile | null {
  return selectEditedData(state).profile;
}

export function selectOverride(state: AppState): StatusOverride | null {
  return selectEditedData(state).override;
}

const selectOwnOutlook = createSelector(
  [selectSessions, selectToday],
  (sessions, today) => sessions && buildOutlook(sessions, today),
);

export const selectOwnAvailability = createSelector(
  [selectProfile, selectOverride, selectOwnOutlook],
  (profile, override, outlook): Availability | undefined => {
    if (!profile) return undefined;
    const { lunchStart, lunchEnd, minGapMinutes } = profile;
    return { lunchStart, lunchEnd, minGapMinutes, override, outlook };
  },
);

export function selectOwnStatus(state: AppState): Status {
  return getStatus(selectOwnAvailability(state), state.now, state.timezone);
}

export const selectFriendIds = createSelector(
  [selectUid, selectField('friendships')],
  (uid, friendships) => (uid && friendships ? listFriendIds(uid, friendships) : []),
);

export const selectFriends = createSelector(
  [
    selectUid,
    selectField('friendships'),
    (state) => selectEditedData(state).pinnedIds,
    selectField('queue'),
  ],
  (uid, friendships, pinnedIds, queue) =>
    uid && friendships ? listFriends(uid, friendships, pinnedIds, queue) : [],
);

export const selectRequests = createSelector(
  [selectUid, selectField('friendships'), selectField('queue')],
  (uid, friendships, queue) => (uid && friendships ? listRequests(uid, friendships, queue) : []),
);

/** Each friend with their presence, pinned first. */
export const selectPeople = createSelector(
  [selectFriends, selectField('presences')],
  (friends, presences): Person[] =>
    friends.map(({ friendId, name }) => ({ id: friendId, name, presence: presences[friendId] })),
);

export const selectGroups = createSelector(
  [(state) => selectEditedData(state).groups, selectFriendIds],
  (groups, friendIds) =>
    groups.map((group) => ({
      ...group,
      memberIds: group.memberIds.filter((id) => friendIds.includes(id)),
    })),
);

export const selectUnreadChanges = createSelector(
  [
    (state) => state.account.profile?.timetableChanges,
    selectField('changesDismissedAt'),
    selectToday,
  ],
  (changes, dismissedAt, today) => listUnreadChanges(changes ?? [], dismissedAt, today),
);

export const selectPinnedFriends = createSelector([selectFriends], (friends) =>
  friends.filter(({ isPinned }) => isPinned),
);

/** Keeps its identity when only an unpinned friend changes, so the widgets are not redrawn. */
export const selectWidgetSource = createSelector(
  [
    selectPhase,
    selectPinnedFriends,
    selectField('presences'),
    selectField('presenceConfirmedAt'),
    selectSessions,
  ],
  (phase, friends, presences, confirmationTimes, sessions): WidgetSource | null => {
    if (phase !== 'ready') return null;
    const pinnedFriends = friends.map(({ friendId, name }) => ({
      friendId,
      name,
      presence: presences[friendId],
      confirmedAt: confirmationTimes[friendId],
    }));
    return { pinnedFriends, sessions };
  },
  { memoizeOptions: { resultEqualityCheck: isEqual } },
);
