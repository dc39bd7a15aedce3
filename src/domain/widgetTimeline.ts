import { millisecondsInHour } from 'date-fns/constants';
import isEqual from 'fast-deep-equal';
import { WIDGET_FRIEND_COUNT } from '../constants/limits';
import type { DateRange, Instant, Interval } from '../types/time';
import type { Session } from '../types/timetable';
import type {
  PinnedFriend,
  WidgetContent,
  WidgetSource,
  WidgetTimeline,
  WidgetTimelines,
} from '../types/widget';
import { listDates } from './calendar';
import { floorToMinute, toCampusTime, toInstant, toInstantInterval } from './campusTime';
import { containsTime } from './intervals';
import { expandSessions } from './occurrences';
import { isVisible, listStatusBoundaries } from './status';
import { buildFriendsContent, buildMessageContent, buildNowAndNextContent } from './widgetContent';

/** How long the widgets stay correct without the app running. */
const TIMELINE_HOURS = 48;

function getDateRange({ start, end }: Interval, timezone: string): DateRange {
  return { from: toCampusTime(start, timezone).date, to: toCampusTime(end, timezone).date };
}

/** Builds an entry at `period.start` and at each of `boundaries` where the content changes. */
function buildEntries(
  period: Interval,
  boundaries: readonly Instant[],
  timezone: string,
  buildContent: (instant: Instant) => WidgetContent,
): WidgetTimeline {
  // Relative day names, such as "tomorrow", change at midnight.
  const dates = listDates(getDateRange(period, timezone));
  const midnights = dates.map((date) => toInstant(date, 0, timezone));
  const instants = [...boundaries, ...midnights]
    .filter((instant) => containsTime(period, instant))
    .sort((left, right) => left - right);

  const entries: WidgetTimeline = [{ startsAt: period.start, content: buildContent(period.start) }];
  for (const startsAt of new Set(instants)) {
    const content = buildContent(startsAt);
    if (!isEqual(content, entries.at(-1)?.content)) entries.push({ startsAt, content });
  }
  return entries;
}

function buildFriendsTimeline(
  pinnedFriends: readonly PinnedFriend[],
  period: Interval,
  timezone: string,
): WidgetTimeline {
  if (pinnedFriends.length === 0) {
    return [{ startsAt: period.start, content: buildMessageContent('friends', 'noPins') }];
  }
  const friends = pinnedFriends.slice(0, WIDGET_FRIEND_COUNT);
  const boundaries = friends.flatMap(({ presence }) =>
    isVisible(presence) ? listStatusBoundaries(presence, period, timezone) : [],
  );
  const entries = buildEntries(period, boundaries, timezone, (instant) =>
    buildFriendsContent(friends, instant, timezone),
  );
  return [...entries, { startsAt: period.end, content: buildMessageContent('friends', 'expired') }];
}

function buildNowAndNextTimeline(
  sessions: readonly Session[] | null,
  period: Interval,
  timezone: string,
): WidgetTimeline {
  if (!sessions) {
    return [{ startsAt: period.start, content: buildMessageContent('nowAndNext', 'notSynced') }];
  }
  const boundaries = expandSessions(sessions, getDateRange(period, timezone))
    .map((occurrence) => toInstantInterval(occurrence.date, occurrence, timezone))
    .flatMap(({ start, end }) => [start, end]);
  const entries = buildEntries(period, boundaries, timezone, (instant) =>
    buildNowAndNextContent(sessions, instant, timezone),
  );
  const expiredContent = buildMessageContent('nowAndNext', 'expired');
  return [...entries, { startsAt: period.end, content: expiredContent }];
}

/** Builds what both widgets display from `now` on. `source` is null when signed out. */
export function buildWidgetTimelines(
  source: WidgetSource | null,
  now: Instant,
  timezone: string,
): WidgetTimelines {
  const start = floorToMinute(now);
  if (!source) {
    return {
      friends: [{ startsAt: start, content: buildMessageContent('friends', 'signedOut') }],
      nowAndNext: [{ startsAt: start, content: buildMessageContent('nowAndNext', 'signedOut') }],
    };
  }
  const period = { start, end: start + TIMELINE_HOURS * millisecondsInHour };
  return {
    friends: buildFriendsTimeline(source.pinnedFriends, period, timezone),
    nowAndNext: buildNowAndNextTimeline(source.sessions, period, timezone),
  };
}

/** Returns the content that applies at `now`, or the first entry's if `now` precedes them all. */
export function getCurrentContent(timeline: WidgetTimeline, now: Instant): WidgetContent {
  return (timeline.findLast(({ startsAt }) => startsAt <= now) ?? timeline[0]).content;
}
