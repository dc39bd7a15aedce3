import type { CampusDate } from './time';

/** The destination of a `campusapp://` link. */
export type AppLink =
  | { type: 'today' }
  | { type: 'friends' }
  | { type: 'day'; date: CampusDate }
  | { type: 'friend'; friendId: string }
  | { type: 'pair'; token: string };
