import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { CLASS_ALERT_LEAD_MINUTES, MAX_SCHEDULED_ALERTS } from '../constants/limits';
import type { ScheduledAlert } from '../types/alerts';
import type { NotificationPreferences } from '../types/profile';
import type { CampusDate, Instant } from '../types/time';
import type { Occurrence, Session } from '../types/timetable';
import { addDays } from './calendar';
import { toCampusTime, toInstant } from './campusTime';
import { formatCount, joinDetails } from './formatText';
import { formatInterval, formatMinuteOfDay } from './formatTime';
import { buildLink } from './links';
import { iterateClassDays, listOccurrencesOn } from './occurrences';

export const EVENING_SUMMARY_MINUTE = 20 * 60;

function createClassAlert(occurrence: Occurrence, timezone: string): ScheduledAlert {
  const startsAt = toInstant(occurrence.date, occurrence.start, timezone);
  const fireAt = startsAt - CLASS_ALERT_LEAD_MINUTES * millisecondsInMinute;
  const body = joinDetails(formatInterval(occurrence), occurrence.room);
  return {
    id: `class:${fireAt}:${occurrence.externalId}:${body}`,
    fireAt,
    title: `${occurrence.title} starts in ${CLASS_ALERT_LEAD_MINUTES} minutes`,
    body,
    link: buildLink({ type: 'today' }),
  };
}

function createSummaryAlert(
  date: CampusDate,
  occurrences: readonly Occurrence[],
  timezone: string,
): ScheduledAlert {
  const fireAt = toInstant(addDays(date, -1), EVENING_SUMMARY_MINUTE, timezone);
  const body = occurrences
    .map(({ start, title }) => `${formatMinuteOfDay(start)} ${title}`)
    .join(', ');
  return {
    id: `summary:${fireAt}:${body}`,
    fireAt,
    title: `Tomorrow: ${formatCount(occurrences.length, 'class', 'classes')}`,
    body,
    link: buildLink({ type: 'day', date }),
  };
}

/** Whether `occurrence` is the second part of a class that was split at midnight. */
function isContinuation(occurrence: Occurrence, sessions: readonly Session[]): boolean {
  if (occurrence.start > 0) return false;
  return listOccurrencesOn(sessions, addDays(occurrence.date, -1)).some(
    ({ end, title }) => end === minutesInDay && title === occurrence.title,
  );
}

/**
 * Returns the alerts that should be scheduled, soonest first. An id includes the alert's time and
 * text, so comparing ids is enough to detect a moved class or a new room.
 */
export function planAlerts(
  sessions: readonly Session[],
  preferences: NotificationPreferences,
  now: Instant,
  timezone: string,
): ScheduledAlert[] {
  const alerts: ScheduledAlert[] = [];
  for (const { date, occurrences } of iterateClassDays(
    sessions,
    toCampusTime(now, timezone).date,
  )) {
    const classes = occurrences.filter((occurrence) => !isContinuation(occurrence, sessions));
    const dayAlerts: ScheduledAlert[] = [];
    if (preferences.notifyEveningSummary && classes.length > 0) {
      dayAlerts.push(createSummaryAlert(date, classes, timezone));
    }
    if (preferences.notifyBeforeClass) {
      dayAlerts.push(...classes.map((occurrence) => createClassAlert(occurrence, timezone)));
    }
    alerts.push(...dayAlerts.filter(({ fireAt }) => fireAt > now));
    if (alerts.length >= MAX_SCHEDULED_ALERTS) break;
  }
  return alerts.sort((left, right) => left.fireAt - right.fireAt).slice(0, MAX_SCHEDULED_ALERTS);
}
