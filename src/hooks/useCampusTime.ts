import { minutesInHour } from 'date-fns/constants';
import { toCampusTime } from '../domain/campusTime';
import { formatInstant } from '../domain/formatTime';
import { selectToday } from '../store/selectors';
import type { CampusDate, Instant } from '../types/time';
import { useAppStore } from './useServices';

/** Renders its caller again every minute, so use it in the smallest component possible. */
export function useNow(): Instant {
  return useAppStore(({ now }) => now);
}

export function useToday(): CampusDate {
  return useAppStore(selectToday);
}

/** Returns `instant` as "09:30" or "yesterday 09:30". */
export function useInstantText(instant: Instant | null): string | null {
  return useAppStore(({ now, timezone }) =>
    instant === null ? null : formatInstant(instant, now, timezone),
  );
}

/** Returns a label for displayed times when the device's clock shows a different time. */
export function useCampusTimeLabel(): string | null {
  return useAppStore(({ now, timezone }) => {
    const deviceTime = new Date(now);
    const deviceMinute = deviceTime.getHours() * minutesInHour + deviceTime.getMinutes();
    return deviceMinute === toCampusTime(now, timezone).minute ? null : 'Campus time';
  });
}
