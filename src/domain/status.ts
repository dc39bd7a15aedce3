import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { MAX_OVERRIDE_MINUTES } from '../constants/limits';
import type {
  Availability,
  FriendPresence,
  OverrideKind,
  PublishedStatus,
  Status,
  StatusKind,
  StatusOverride,
} from '../types/presence';
import type { Instant, Interval } from '../types/time';
import { listDates } from './calendar';
import { floorToMinute, toCampusTime, toInstantInterval } from './campusTime';
import { getLunchWindow } from './gaps';
import { containsTime } from './intervals';
import { getClassIntervals } from './outlook';

type BaseStatus = Omit<Status, 'nextKind' | 'freeAt'>;

export function isVisible(presence: FriendPresence | undefined): presence is Availability {
  return presence !== undefined && presence !== 'hidden';
}

function createAutoStatus(kind: StatusKind, until: Instant | null): BaseStatus {
  return { kind, until, source: 'auto', isFreeNow: kind === 'free' };
}

/** Applies the status rules in priority order: override, class, lunch, free, off campus. */
function getBaseStatus(
  presence: FriendPresence | undefined,
  now: Instant,
  timezone: string,
): BaseStatus {
  if (presence === undefined) return createAutoStatus('unknown', null);
  if (presence === 'hidden') return createAutoStatus('hidden', null);

  const override = getActiveOverride(presence.override, now);
  if (override) {
    const isFreeNow = override.status !== 'in_class';
    return { kind: override.status, until: override.expiresAt, source: 'manual', isFreeNow };
  }

  const { date } = toCampusTime(now, timezone);
  const classes = getClassIntervals(presence.outlook, date)?.map((interval) =>
    toInstantInterval(date, interval, timezone),
  );
  if (!classes) return createAutoStatus('unknown', null);

  const runningEnds = classes.filter((item) => containsTime(item, now)).map(({ end }) => end);
  if (runningEnds.length > 0) return createAutoStatus('in_class', Math.max(...runningEnds));

  const nextStart = classes.find(({ start }) => start > now)?.start ?? null;
  const isBetweenClasses = nextStart !== null && classes.some(({ end }) => end <= now);
  const lunch = toInstantInterval(date, getLunchWindow(presence), timezone);
  if (containsTime(lunch, now)) {
    const until = Math.min(lunch.end, nextStart ?? Infinity);
    return { ...createAutoStatus('lunch', until), isFreeNow: isBetweenClasses };
  }
  return createAutoStatus(isBetweenClasses ? 'free' : 'off_campus', nextStart);
}

/** Returns the first time at or after `from` when the status is not `in_class`. */
function findEndOfClasses(
  presence: FriendPresence | undefined,
  from: Instant,
  timezone: string,
): Instant {
  const { kind, until } = getBaseStatus(presence, from, timezone);
  return kind === 'in_class' && until !== null ? findEndOfClasses(presence, until, timezone) : from;
}

/** Computes a status for its owner, a friend or a widget. `undefined` presence is `unknown`. */
export function getStatus(
  presence: FriendPresence | undefined,
  now: Instant,
  timezone: string,
): Status {
  const status = getBaseStatus(presence, now, timezone);
  if (status.until === null) return { ...status, nextKind: null, freeAt: null };

  const nextKind = getBaseStatus(presence, status.until, timezone).kind;
  const isBackToBack = status.kind === 'in_class' && nextKind === 'in_class';
  const freeAt = isBackToBack ? findEndOfClasses(presence, status.until, timezone) : null;
  return { ...status, nextKind, freeAt };
}

/** Returns, in order, each instant strictly inside `period` at which the status can change. */
export function listStatusBoundaries(
  availability: Availability,
  period: Interval,
  timezone: string,
): Instant[] {
  const from = toCampusTime(period.start, timezone).date;
  const to = toCampusTime(period.end, timezone).date;
  const boundaries = new Set(availability.override ? [availability.override.expiresAt] : []);
  for (const date of listDates({ from, to })) {
    const wholeDay = { start: 0, end: minutesInDay };
    const classes = getClassIntervals(availability.outlook, date) ?? [];
    for (const interval of [wholeDay, getLunchWindow(availability), ...classes]) {
      const { start, end } = toInstantInterval(date, interval, timezone);
      boundaries.add(start).add(end);
    }
  }
  return [...boundaries]
    .filter((instant) => period.start < instant && instant < period.end)
    .sort((left, right) => left - right);
}

export function getActiveOverride(
  override: StatusOverride | null,
  now: Instant,
): StatusOverride | null {
  return override && now < override.expiresAt ? override : null;
}

/** The expiry is on a whole minute, like every other status boundary. */
export function createOverride(
  status: OverrideKind,
  durationMinutes: number,
  now: Instant,
): StatusOverride {
  const duration = Math.min(durationMinutes, MAX_OVERRIDE_MINUTES) * millisecondsInMinute;
  return { status, expiresAt: floorToMinute(now + duration) };
}

export function toPublishedStatus({ kind, until, source }: Status, now: Instant): PublishedStatus {
  const status = kind === 'unknown' || kind === 'hidden' ? null : kind;
  return { status, until, source, updatedAt: now };
}
