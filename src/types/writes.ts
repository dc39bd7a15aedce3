import type { FriendGroup, FriendshipTarget, RequestResponse } from './friends';
import type { StatusOverride } from './presence';
import type { ProfileSettings } from './profile';

export type PinWrite =
  | { type: 'addPin'; friendId: string }
  | { type: 'removePin'; friendId: string }
  | { type: 'movePin'; friendId: string; toIndex: number };

export type GroupWrite =
  { type: 'saveGroup'; group: FriendGroup } | { type: 'deleteGroup'; groupId: string };

export type FriendshipWrite =
  | { type: 'respondRequest'; target: FriendshipTarget; response: RequestResponse }
  | { type: 'removeFriend'; target: FriendshipTarget }
  | { type: 'blockStudent'; target: FriendshipTarget };

/** An action that can wait for a connection. Each one is idempotent. */
export type Write =
  | { type: 'updateSettings'; changes: Partial<ProfileSettings> }
  | { type: 'setOverride'; override: StatusOverride | null }
  | { type: 'unblockStudent'; blockId: string }
  | PinWrite
  | GroupWrite
  | FriendshipWrite;
