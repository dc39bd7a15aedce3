import type { CampusTime, Interval, MinuteOfDay } from '../types/time';
import { evaluateSlot, type GroupDay, type Slot } from './groupSchedule';
import { getOverlap } from './intervals';

const MAX_SUGGESTIONS = 4;
/** A suggestion for today starts at the next multiple of this, at the earliest. */
const START_ROUNDING_MINUTES = 5;

interface SuggestionQuery {
  /** The student who is searching. Every suggestion includes them. */
  organizerId: string;
  durationMinutes: number;
  openingHours: Interval;
  now: CampusTime;
}

/**
 * Returns each start time at which a slot can rank higher than the slot a minute earlier: when
 * someone becomes free, or when the slot reaches someone's first class.
 */
function listCandidateStarts(day: GroupDay, query: SuggestionQuery): MinuteOfDay[] {
  const { durationMinutes, openingHours, now } = query;
  const nextRoundMinute =
    (Math.floor(now.minute / START_ROUNDING_MINUTES) + 1) * START_ROUNDING_MINUTES;
  const earliest = Math.max(openingHours.start, day.date === now.date ? nextRoundMinute : 0);

  const starts = new Set([earliest]);
  for (const { freeTime } of day.members) {
    freeTime?.intervals.forEach(({ start }) => starts.add(start));
    if (freeTime?.campusHours) starts.add(freeTime.campusHours.start - durationMinutes);
  }
  return [...starts]
    .filter((start) => earliest <= start && start + durationMinutes <= openingHours.end)
    .sort((left, right) => left - right);
}

function isViable({ free, busy }: Slot, organizerId: string): boolean {
  return busy.length <= 1 && free.length >= 2 && free.some(({ id }) => id === organizerId);
}

function sharesWindow(left: Slot, right: Slot): boolean {
  return left.date === right.date && getOverlap(left.window, right.window) !== null;
}

/**
 * Returns the best times to meet: most people free, then most on campus anyway, then soonest.
 * At most one person is busy in each, and no two come from the same stretch of free time.
 */
export function suggestTimes(days: readonly GroupDay[], query: SuggestionQuery): Slot[] {
  const rankedSlots = days
    .flatMap((day) =>
      listCandidateStarts(day, query).map((start) =>
        evaluateSlot(day, { start, end: start + query.durationMinutes }),
      ),
    )
    .filter((slot) => isViable(slot, query.organizerId))
    // The sort is stable and the slots are in time order, so a tie goes to the soonest.
    .sort(
      (left, right) =>
        right.free.length - left.free.length || right.onCampusCount - left.onCampusCount,
    );

  const suggestions: Slot[] = [];
  for (const slot of rankedSlots) {
    if (!suggestions.some((chosen) => sharesWindow(chosen, slot))) suggestions.push(slot);
    if (suggestions.length === MAX_SUGGESTIONS) break;
  }
  return suggestions;
}
