import type { Instant } from './time';

/** A removed friendship is `cancelled`. */
export const FRIENDSHIP_STATES = ['pending', 'accepted', 'declined', 'cancelled'] as const;

/** `friendships/{lower uid}_{higher uid}` */
export interface Friendship {
  /** New for each request, so that a queued action cannot affect a later friendship. */
  id: string;
  memberIds: string[];
  requesterId: string;
  addresseeId: string;
  state: (typeof FRIENDSHIP_STATES)[number];
  /** `qr` when a scan made the friendship without a request. The scanner is the requester. */
  origin: 'request' | 'qr';
  requesterName: string;
  /** Null until the request is accepted. */
  addresseeName: string | null;
  /** The student ID that the requester typed. Null when they scanned a code. */
  typedStudentId: string | null;
  /** The member to notify of the current state. Null for a silent change, such as a resend. */
  alertRecipientId: string | null;
  createdAt: Instant;
  respondedAt: Instant | null;
}

/** `pins/{uid}` */
export interface PinsDocument {
  friendIds: string[];
}

export interface FriendGroup {
  id: string;
  name: string;
  memberIds: string[];
}

/** `groups/{uid}` */
export interface GroupsDocument {
  groups: FriendGroup[];
}

/** `blocks/{id}` */
export interface BlockEntry {
  id: string;
  ownerId: string;
  label: string;
  createdAt: Instant;
}

/** Identifies one friendship from the point of view of one of its members. */
export interface FriendshipTarget {
  friendId: string;
  friendshipId: string;
}

export const REQUEST_RESPONSES = ['accept', 'decline', 'cancel'] as const;
export type RequestResponse = (typeof REQUEST_RESPONSES)[number];
export type FriendAction = RequestResponse | 'remove' | 'block';

export interface Friend extends FriendshipTarget {
  name: string;
  isPinned: boolean;
  /** An action that is queued and not yet confirmed by the server. */
  pendingAction: FriendAction | null;
}

export interface FriendRequest extends FriendshipTarget {
  direction: 'incoming' | 'outgoing';
  /** The requester's name when incoming; the typed student ID when outgoing. */
  label: string;
  createdAt: Instant;
  pendingAction: FriendAction | null;
}
