import type { ReactNode } from 'react';
import { toEpochDay } from '../../domain/calendar';
import { toInstantInterval } from '../../domain/campusTime';
import { formatCount } from '../../domain/formatText';
import { formatDuration } from '../../domain/formatTime';
import { countMinutesUntil } from '../../domain/nowAndNext';
import { useNow, useToday } from '../../hooks/useCampusTime';
import { useServices } from '../../hooks/useServices';
import type { Occurrence } from '../../types/timetable';
import { Pill } from '../common/Pill';

/** The time left in a running class, or the time until an upcoming one. */
export function Countdown({ occurrence }: { occurrence: Occurrence }): ReactNode {
  const { timezone } = useServices().campus;
  const now = useNow();
  const dayCount = toEpochDay(occurrence.date) - toEpochDay(useToday());
  const { start, end } = toInstantInterval(occurrence.date, occurrence, timezone);

  if (start <= now) {
    const remaining = formatDuration(countMinutesUntil(end, now));
    return <Pill tone="free" icon="play" label={`${remaining} left`} />;
  }
  const delay =
    dayCount > 1 ? formatCount(dayCount, 'day') : formatDuration(countMinutesUntil(start, now));
  return <Pill tone="brand" icon="hourglass-outline" label={`in ${delay}`} />;
}
