import type { FriendPresence, StatusKind } from './presence';
import type { Instant } from './time';
import type { Session } from './timetable';

// iOS stores timelines in UserDefaults, which accepts only property list values. Content therefore
// holds no null or undefined: absent text is an empty string.

export interface WidgetFriendRow {
  name: string;
  kind: StatusKind;
  /** "In Class" */
  label: string;
  /** "until 10:00" */
  untilText: string;
  /** "until 10:00, then Free". It stays correct when Android redraws late. */
  untilAndNextText: string;
  accessibilityLabel: string;
  link: string;
}

export interface WidgetClassRow {
  /** `none` when there is no class to show in this row. */
  kind: 'current' | 'next' | 'none';
  /** "Now · until 10:00" or "Next · tomorrow 09:00" */
  heading: string;
  title: string;
  /** The room, and the number of clashing classes. */
  detailText: string;
  accessibilityLabel: string;
}

export type WidgetBody =
  | { type: 'message'; message: string }
  | { type: 'friends'; rows: WidgetFriendRow[] }
  | { type: 'classes'; rows: WidgetClassRow[] };

/** Everything that a widget displays at one time. */
export interface WidgetContent {
  title: string;
  /** "as of 09:12" */
  caption: string;
  /** The link that a tap outside any friend's row opens. */
  link: string;
  body: WidgetBody;
}

export interface WidgetEntry {
  startsAt: Instant;
  content: WidgetContent;
}

/** Entries in ascending order of `startsAt`. Each applies until the next one starts. */
export type WidgetTimeline = [WidgetEntry, ...WidgetEntry[]];

export type WidgetKind = 'friends' | 'nowAndNext';
export type WidgetTimelines = Record<WidgetKind, WidgetTimeline>;

export interface PinnedFriend {
  friendId: string;
  name: string;
  /** Undefined until first read. */
  presence: FriendPresence | undefined;
  /** When the server last confirmed `presence` to this device. */
  confirmedAt: Instant | undefined;
}

export interface WidgetSource {
  /** All pins, in order. */
  pinnedFriends: PinnedFriend[];
  /** Null before the first sync. */
  sessions: Session[] | null;
}
