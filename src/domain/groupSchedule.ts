import { OUTLOOK_DAYS_AHEAD } from '../constants/limits';
import type { CampusDate, Instant, Interval } from '../types/time';
import { addDays, listDates } from './calendar';
import { toCampusTime } from './campusTime';
import { getFreeTime, type FreeTime, type Person } from './freeTime';

export interface GroupDay {
  date: CampusDate;
  /** `freeTime` is null for a member whose day is unknown. */
  members: { person: Person; freeTime: FreeTime | null }[];
}

/** Who can attend for the whole of one interval on one date. */
export interface Slot extends Interval {
  date: CampusDate;
  free: Person[];
  busy: Person[];
  unknown: Person[];
  /** How many of `free` are between classes, or directly before or after one. */
  onCampusCount: number;
  /** The longest interval around the slot in which all of `free` stay free. */
  window: Interval;
}

/** Returns the group's free time on each of the next 14 days, starting today. */
export function buildGroupDays(
  people: readonly Person[],
  now: Instant,
  timezone: string,
): GroupDay[] {
  const today = toCampusTime(now, timezone).date;
  return listDates({ from: today, to: addDays(today, OUTLOOK_DAYS_AHEAD - 1) }).map((date) => ({
    date,
    members: people.map((person) => ({
      person,
      freeTime: getFreeTime(person.presence, date, now, timezone),
    })),
  }));
}

export function evaluateSlot({ date, members }: GroupDay, { start, end }: Interval): Slot {
  const window = { start: -Infinity, end: Infinity };
  const slot: Slot = {
    date,
    start,
    end,
    free: [],
    busy: [],
    unknown: [],
    onCampusCount: 0,
    window,
  };
  for (const { person, freeTime } of members) {
    const freeInterval = freeTime?.intervals.find((item) => item.start <= start && end <= item.end);
    if (!freeTime) {
      slot.unknown.push(person);
    } else if (!freeInterval) {
      slot.busy.push(person);
    } else {
      slot.free.push(person);
      window.start = Math.max(window.start, freeInterval.start);
      window.end = Math.min(window.end, freeInterval.end);
      const { campusHours } = freeTime;
      if (campusHours && start <= campusHours.end && campusHours.start <= end) {
        slot.onCampusCount += 1;
      }
    }
  }
  return slot;
}
