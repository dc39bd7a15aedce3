import { STATUS_LABELS } from '../constants/messages';
import type { Instant } from '../types/time';
import type { Occurrence, Session } from '../types/timetable';
import type {
  PinnedFriend,
  WidgetBody,
  WidgetClassRow,
  WidgetContent,
  WidgetFriendRow,
  WidgetKind,
} from '../types/widget';
import { toInstant } from './campusTime';
import { joinClauses, joinDetails } from './formatText';
import { formatInstant, formatMinuteOfDay } from './formatTime';
import { buildLink } from './links';
import { findNowAndNext } from './nowAndNext';
import { getStatus } from './status';
import { describeStatus } from './statusText';
import { WIDGET_DEFINITIONS } from './widgetDefinitions';

const MESSAGES = {
  signedOut: 'Sign in to Quadtime',
  noPins: 'Pin friends in the app',
  notSynced: 'Sync your timetable in the app',
  expired: 'Open Quadtime to refresh',
};

function createContent(kind: WidgetKind, body: WidgetBody, caption = ''): WidgetContent {
  const { title, link } = WIDGET_DEFINITIONS[kind];
  return { title, caption, link: buildLink(link), body };
}

export function buildMessageContent(
  kind: WidgetKind,
  messageKey: keyof typeof MESSAGES,
): WidgetContent {
  return createContent(kind, { type: 'message', message: MESSAGES[messageKey] });
}

function buildFriendRow(friend: PinnedFriend, now: Instant, timezone: string): WidgetFriendRow {
  const status = getStatus(friend.presence, now, timezone);
  const { kind, label, untilText, freeAtText } = describeStatus(status, now, timezone);
  const { nextKind } = status;
  const nextText = nextKind && nextKind !== kind ? `then ${STATUS_LABELS[nextKind]}` : freeAtText;
  const untilAndNextText = joinClauses(untilText, nextText);
  return {
    name: friend.name,
    kind,
    label,
    untilText: untilText ?? '',
    untilAndNextText,
    accessibilityLabel: joinClauses(friend.name, label, untilAndNextText),
    link: buildLink({ type: 'friend', friendId: friend.friendId }),
  };
}

/** The caption gives the age of the least recently confirmed status. */
export function buildFriendsContent(
  friends: readonly PinnedFriend[],
  now: Instant,
  timezone: string,
): WidgetContent {
  const rows = friends.map((friend) => buildFriendRow(friend, now, timezone));
  const confirmationTimes = friends.flatMap(({ confirmedAt }) => confirmedAt ?? []);
  const caption =
    confirmationTimes.length > 0
      ? `as of ${formatInstant(Math.min(...confirmationTimes), now, timezone)}`
      : '';
  return createContent('friends', { type: 'friends', rows }, caption);
}

interface ClassRowParts extends Pick<WidgetClassRow, 'kind' | 'title' | 'detailText'> {
  label: string;
  timeText: string;
}

function createClassRow({ label, timeText, ...row }: ClassRowParts): WidgetClassRow {
  return {
    ...row,
    heading: joinDetails(label, timeText),
    accessibilityLabel: joinClauses(label, row.title, timeText, row.detailText),
  };
}

function createEmptyRow(label: string, title: string): WidgetClassRow {
  return createClassRow({ kind: 'none', label, timeText: '', title, detailText: '' });
}

function buildCurrentRow([current, ...clashes]: readonly Occurrence[]): WidgetClassRow {
  if (!current) return createEmptyRow('Now', 'No class');
  const clashText = clashes.length > 0 ? `+${clashes.length} more` : null;
  return createClassRow({
    kind: 'current',
    label: 'Now',
    timeText: `until ${formatMinuteOfDay(current.end)}`,
    title: current.title,
    detailText: joinDetails(current.room, clashText),
  });
}

function buildNextRow(next: Occurrence | null, now: Instant, timezone: string): WidgetClassRow {
  if (!next) return createEmptyRow('Next', 'No more classes');
  return createClassRow({
    kind: 'next',
    label: 'Next',
    timeText: formatInstant(toInstant(next.date, next.start, timezone), now, timezone),
    title: next.title,
    detailText: next.room,
  });
}

export function buildNowAndNextContent(
  sessions: readonly Session[],
  now: Instant,
  timezone: string,
): WidgetContent {
  const { current, next } = findNowAndNext(sessions, now, timezone);
  const rows = [buildCurrentRow(current), buildNextRow(next, now, timezone)];
  return createContent('nowAndNext', { type: 'classes', rows });
}
