import { useMemo } from 'react';
import { toCampusTime } from '../domain/campusTime';
import type { Person } from '../domain/freeTime';
import { buildGroupDays, type GroupDay, type Slot } from '../domain/groupSchedule';
import { suggestTimes } from '../domain/suggestions';
import { selectPeople } from '../store/friendSelectors';
import { useNow } from './useCampusTime';
import { useOwnAvailability } from './useFriends';
import { useAppStore, useServices } from './useServices';

const ORGANIZER_ID = 'organizer';

interface GroupSchedule {
  /** The chosen people who are still friends. */
  friends: Person[];
  days: GroupDay[];
  suggestions: Slot[];
}

/** Computes a group's free time from presence that is already on the device. */
export function useGroupSchedule(friendIds: string[], durationMinutes: number): GroupSchedule {
  const { timezone, openingHours } = useServices().campus;
  const people = useAppStore(selectPeople);
  const ownAvailability = useOwnAvailability();
  const now = useNow();

  return useMemo(() => {
    const organizer = { id: ORGANIZER_ID, name: 'You', presence: ownAvailability };
    const friends = people.filter(({ id }) => friendIds.includes(id));
    const days = buildGroupDays([organizer, ...friends], now, timezone);
    const suggestions = suggestTimes(days, {
      organizerId: ORGANIZER_ID,
      durationMinutes,
      openingHours,
      now: toCampusTime(now, timezone),
    });
    return { friends, days, suggestions };
  }, [people, friendIds, ownAvailability, durationMinutes, now, timezone, openingHours]);
}
