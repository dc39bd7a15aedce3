import isEqual from 'fast-deep-equal';
import type { Person } from '../domain/freeTime';
import { listFriendIds, listFriends, listRequests } from '../domain/friends';
import { getStatus } from '../domain/status';
import type { WidgetSource } from '../types/widget';
import { createSelector, selectField } from './createSelector';
import { selectEditedData, selectPhase, selectSessions, selectUid } from './selectors';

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

export const selectFreeFriendIds = createSelector(
  [selectPeople, ({ now }) => now, ({ timezone }) => timezone],
  (people, now, timezone) =>
    people
      .filter(({ presence }) => getStatus(presence, now, timezone).isFreeNow)
      .map(({ id }) => id),
  { memoizeOptions: { resultEqualityCheck: isEqual } },
);
