import { minutesInDay, minutesInHour } from 'date-fns/constants';
import type { CampusDate, DateRange, Instant, Interval, MinuteOfDay } from '../types/time';
import { getWeekday, toEpochDay } from './calendar';
import { toCampusTime } from './campusTime';

// Plain tables, because date-fns `format` would load its locale data before the first screen.
const WEEKDAY_NAMES = 'Monday Tuesday Wednesday Thursday Friday Saturday Sunday'.split(' ');
const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );
const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

type NameStyle = 'long' | 'short';

function formatName(names: readonly string[], index: number, style: NameStyle): string {
  const name = names[index] ?? '';
  return style === 'short' ? name.slice(0, 3) : name;
}

/** "09:05" */
export function formatMinuteOfDay(minute: MinuteOfDay): string {
  const hours = Math.floor((minute % minutesInDay) / minutesInHour);
  return [hours, minute % minutesInHour].map((part) => String(part).padStart(2, '0')).join(':');
}

/** "09:00–10:00" */
export function formatInterval({ start, end }: Interval): string {
  return `${formatMinuteOfDay(start)}–${formatMinuteOfDay(end)}`;
}

/** "45 min", "2 h" or "1 h 30 min" */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "Tuesday" or "Tue" */
export function formatWeekday(date: CampusDate, style: NameStyle): string {
  return formatName(WEEKDAY_NAMES, getWeekday(date) - 1, style);
}

export function getDayOfMonth(date: CampusDate): number {
  return new Date(date).getUTCDate();
}

/** "12 January" or "12 Jan" */
function formatDayAndMonth(date: CampusDate, style: NameStyle): string {
  return `${getDayOfMonth(date)} ${formatName(MONTH_NAMES, new Date(date).getUTCMonth(), style)}`;
}

/** "11 Jan – 17 Jan" */
export function formatDateRange({ from, to }: DateRange): string {
  return `${formatDayAndMonth(from, 'short')} – ${formatDayAndMonth(to, 'short')}`;
}

/** "Tuesday 12 January" or "Tue 12 Jan" */
export function formatCampusDate(date: CampusDate, style: NameStyle): string {
  return `${formatWeekday(date, style)} ${formatDayAndMonth(date, style)}`;
}

/** "Today", "Tomorrow", "Yesterday" or "Tue 12 Jan" */
export function formatRelativeDate(date: CampusDate, today: CampusDate): string {
  return (
    RELATIVE_DAY_NAMES[toEpochDay(date) - toEpochDay(today)] ?? formatCampusDate(date, 'short')
  );
}

/** For use inside a sentence: "09:30", "yesterday 09:30" or "Tue 12 Jan 09:30". */
export function formatInstant(instant: Instant, now: Instant, timezone: string): string {
  const { date, minute } = toCampusTime(instant, timezone);
  const dayOffset = toEpochDay(date) - toEpochDay(toCampusTime(now, timezone).date);
  if (dayOffset === 0) return formatMinuteOfDay(minute);
  const day = RELATIVE_DAY_NAMES[dayOffset]?.toLowerCase() ?? formatCampusDate(date, 'short');
  return `${day} ${formatMinuteOfDay(minute)}`;
}
