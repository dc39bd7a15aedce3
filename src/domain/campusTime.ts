import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type {
  CampusDate,
  CampusTime,
  Instant,
  Interval,
  MinuteOfDay,
  WallTime,
} from '../types/time';
import { fromEpochDay } from './calendar';

// All time zone conversion is in this module. It needs only Intl.DateTimeFormat, which Hermes has.

interface ZoneCache {
  formatter: Intl.DateTimeFormat;
  /** The UTC offset at the start of each epoch day. Intl calls are slow, above all on Hermes. */
  offsetsByDay: Map<number, number>;
}

const zoneCaches = new Map<string, ZoneCache>();

function getZoneCache(timezone: string): ZoneCache {
  let cache = zoneCaches.get(timezone);
  if (!cache) {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone: timezone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    cache = { formatter, offsetsByDay: new Map() };
    zoneCaches.set(timezone, cache);
  }
  return cache;
}

function computeOffset({ formatter }: ZoneCache, instant: Instant): number {
  const parts = formatter.formatToParts(instant);
  const readPart = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((part) => part.type === type)?.value);
  const wallTime = Date.UTC(
    readPart('year'),
    readPart('month') - 1,
    readPart('day'),
    readPart('hour'),
    readPart('minute'),
  );
  return wallTime - floorToMinute(instant);
}

function getDayStartOffset(cache: ZoneCache, epochDay: number): number {
  let offset = cache.offsetsByDay.get(epochDay);
  if (offset === undefined) {
    offset = computeOffset(cache, epochDay * millisecondsInDay);
    cache.offsetsByDay.set(epochDay, offset);
  }
  return offset;
}

/** Returns the milliseconds by which `timezone` is ahead of UTC at `instant`. */
function getOffset(instant: Instant, timezone: string): number {
  const cache = getZoneCache(timezone);
  const epochDay = Math.floor(instant / millisecondsInDay);
  const offset = getDayStartOffset(cache, epochDay);
  const hasTransition = offset !== getDayStartOffset(cache, epochDay + 1);
  return hasTransition ? computeOffset(cache, instant) : offset;
}

export function isTimezone(name: string): boolean {
  try {
    getZoneCache(name);
    return true;
  } catch {
    return false;
  }
}

export function floorToMinute(instant: Instant): Instant {
  return Math.floor(instant / millisecondsInMinute) * millisecondsInMinute;
}

export function toCampusTime(instant: Instant, timezone: string): CampusTime {
  const wallTime = instant + getOffset(instant, timezone);
  const epochDay = Math.floor(wallTime / millisecondsInDay);
  const minute = Math.floor((wallTime - epochDay * millisecondsInDay) / millisecondsInMinute);
  return { date: fromEpochDay(epochDay), minute };
}

/**
 * Converts a wall-clock time to an instant. As in RFC 5545, a repeated time means its first
 * occurrence, and a skipped time uses the offset from before the transition.
 */
export function resolveWallTime(wallTime: WallTime, timezone: string): Instant {
  const offsetBefore = getOffset(wallTime - millisecondsInDay, timezone);
  const offsetAfter = getOffset(wallTime + millisecondsInDay, timezone);
  const offset = [offsetBefore, offsetAfter].find(
    (candidate) => getOffset(wallTime - candidate, timezone) === candidate,
  );
  return wallTime - (offset ?? offsetBefore);
}

export function toInstant(date: CampusDate, minute: MinuteOfDay, timezone: string): Instant {
  return resolveWallTime(Date.parse(date) + minute * millisecondsInMinute, timezone);
}

/** Converts an interval of `MinuteOfDay` on `date` to an interval of instants. */
export function toInstantInterval(
  date: CampusDate,
  interval: Interval,
  timezone: string,
): Interval {
  return {
    start: toInstant(date, interval.start, timezone),
    end: toInstant(date, interval.end, timezone),
  };
}
