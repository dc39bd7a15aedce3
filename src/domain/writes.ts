import { MAX_GROUPS, MAX_PINS } from '../constants/limits';
import type { AccountData } from '../types/account';
import type { FriendGroup } from '../types/friends';
import type { GroupWrite, PinWrite, Write } from '../types/writes';
import { Failure } from './failure';

/** The account data that a queued write changes before the server confirms it. */
type EditableData = Pick<AccountData, 'profile' | 'override' | 'pinnedIds' | 'groups'>;

export function applyPinWrite(pinnedIds: string[], write: PinWrite): string[] {
  const isPinned = pinnedIds.includes(write.friendId);
  const otherIds = pinnedIds.filter((id) => id !== write.friendId);
  switch (write.type) {
    case 'addPin':
      return isPinned ? pinnedIds : [...pinnedIds, write.friendId];
    case 'removePin':
      return otherIds;
    case 'movePin':
      if (!isPinned) return pinnedIds;
      return [
        ...otherIds.slice(0, write.toIndex),
        write.friendId,
        ...otherIds.slice(write.toIndex),
      ];
  }
}

export function applyGroupWrite(groups: FriendGroup[], write: GroupWrite): FriendGroup[] {
  if (write.type === 'deleteGroup') return groups.filter(({ id }) => id !== write.groupId);
  const isNew = groups.every(({ id }) => id !== write.group.id);
  if (isNew) return [...groups, write.group];
  return groups.map((group) => (group.id === write.group.id ? write.group : group));
}

/** Returns the fields that `write` changes. Only the server changes friendships and blocks. */
export function getWriteEffect(data: EditableData, write: Write): Partial<EditableData> {
  switch (write.type) {
    case 'updateSettings':
      return { profile: data.profile && { ...data.profile, ...write.changes } };
    case 'setOverride':
      return { override: write.override };
    case 'addPin':
    case 'removePin':
    case 'movePin':
      return { pinnedIds: applyPinWrite(data.pinnedIds, write) };
    case 'saveGroup':
    case 'deleteGroup':
      return { groups: applyGroupWrite(data.groups, write) };
    default:
      return {};
  }
}

export function applyWrites(data: EditableData, writes: readonly Write[]): EditableData {
  return writes.reduce((result, write) => ({ ...result, ...getWriteEffect(result, write) }), data);
}

export function assertWithinLimits({ pinnedIds = [], groups = [] }: Partial<EditableData>): void {
  if (pinnedIds.length > MAX_PINS) throw new Failure('pin_limit');
  if (groups.length > MAX_GROUPS) throw new Failure('group_limit');
}

// Pin and group writes are never superseded: a later one may rely on the slot that one frees.
function isSuperseded(earlier: Write, later: Write): boolean {
  if (earlier.type === 'updateSettings' && later.type === 'updateSettings') {
    return Object.keys(earlier.changes).every((setting) => setting in later.changes);
  }
  return earlier.type === 'setOverride' && later.type === 'setOverride';
}

/** Appends `write` to `queue`, removing any earlier write to the same setting. */
export function appendWrite(queue: readonly Write[], write: Write): Write[] {
  return [...queue.filter((earlier) => !isSuperseded(earlier, write)), write];
}

/** Returns the oldest write, except that switching sharing off never waits behind another. */
export function findNextWrite(queue: readonly Write[]): Write | undefined {
  const sharingOffWrite = queue.find(
    (write) => write.type === 'updateSettings' && write.changes.sharingOn === false,
  );
  return sharingOffWrite ?? queue[0];
}
