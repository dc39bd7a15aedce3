import { useMemo } from 'react';
import { findGapCompanions, type GapCompanion } from '../domain/freeTime';
import {
  selectFreeFriendIds,
  selectFriends,
  selectGroups,
  selectPeople,
  selectPinnedFriends,
  selectRequests,
} from '../store/friendSelectors';
import { selectOwnAvailability } from '../store/selectors';
import type { Friend, FriendGroup, FriendRequest } from '../types/friends';
import type { Availability } from '../types/presence';
import type { FreeGap } from '../types/timetable';
import { useNow } from './useCampusTime';
import { useAppStore, useServices } from './useServices';

export function useFriends(): Friend[] {
  return useAppStore(selectFriends);
}

/** False until the friend list has been read once. Until then, an empty list means "unknown". */
export function useHasFriendList(): boolean {
  return useAppStore(({ account }) => account.friendships !== null);
}

export function usePinnedFriends(): Friend[] {
  return useAppStore(selectPinnedFriends);
}

export function useFreeFriendIds(): string[] {
  return useAppStore(selectFreeFriendIds);
}

export function useRequests(): FriendRequest[] {
  return useAppStore(selectRequests);
}

export function useUnansweredRequestCount(): number {
  return useAppStore(
    (state) =>
      selectRequests(state).filter(
        ({ direction, pendingAction }) => direction === 'incoming' && pendingAction === null,
      ).length,
  );
}

export function useGroups(): FriendGroup[] {
  return useAppStore(selectGroups);
}

export function useOwnAvailability(): Availability | undefined {
  return useAppStore(selectOwnAvailability);
}

export function useGapCompanions(gap: FreeGap): GapCompanion[] {
  const { timezone } = useServices().campus;
  const people = useAppStore(selectPeople);
  const now = useNow();
  return useMemo(() => findGapCompanions(gap, people, now, timezone), [gap, people, now, timezone]);
}
