import type { CampusDate, Instant } from '../types/time';
import type { DatedClass, TimetableChange } from '../types/timetable';
import { joinDetails } from './formatText';
import { formatCampusDate, formatInterval } from './formatTime';

/** Returns the changes that are neither dismissed nor wholly in the past. */
export function listUnreadChanges(
  changes: readonly TimetableChange[],
  dismissedAt: Instant,
  today: CampusDate,
): TimetableChange[] {
  return changes.filter(
    ({ detectedAt, current, previous }) =>
      detectedAt > dismissedAt && [current, previous].some((item) => item && item.date >= today),
  );
}

function formatClassTime(datedClass: DatedClass): string {
  return `${formatCampusDate(datedClass.date, 'short')} ${formatInterval(datedClass)}`;
}

/** Describes a change without the class's title: "Tue 12 Jan 09:00–10:00 · Room B2 → C1". */
export function describeChange({ type, current, previous }: TimetableChange): string {
  const before = previous ?? current;
  switch (type) {
    case 'added':
      return joinDetails(`Added on ${formatClassTime(current)}`, current.room);
    case 'cancelled':
      return `Cancelled on ${formatClassTime(current)}`;
    case 'room':
      return joinDetails(
        formatClassTime(current),
        `Room ${before.room || 'not set'} → ${current.room || 'not set'}`,
      );
    case 'time': {
      const newTime =
        before.date === current.date ? formatInterval(current) : formatClassTime(current);
      return `Moved from ${formatClassTime(before)} to ${newTime}`;
    }
  }
}
