import { Failure } from '../domain/failure';
import { getActiveOverride } from '../domain/status';
import { applyGroupWrite, applyPinWrite, assertWithinLimits } from '../domain/writes';
import type { Backend } from '../repositories/backend';
import type { FriendshipCheck } from '../repositories/mutationRepository';
import type { FriendGroup } from '../types/friends';
import type { Instant } from '../types/time';
import type { GroupWrite, PinWrite, Write } from '../types/writes';

async function updatePinnedIds(
  storedIds: string[],
  write: PinWrite,
  isFriend: FriendshipCheck,
): Promise<string[]> {
  if (write.type === 'addPin' && !(await isFriend(write.friendId)))
    throw new Failure('friendship_changed');
  const pinnedIds = applyPinWrite(storedIds, write);
  assertWithinLimits({ pinnedIds });
  return pinnedIds;
}

async function updateGroupList(
  storedGroups: FriendGroup[],
  write: GroupWrite,
  isFriend: FriendshipCheck,
): Promise<FriendGroup[]> {
  if (write.type === 'deleteGroup') return applyGroupWrite(storedGroups, write);
  const areFriends = await Promise.all(write.group.memberIds.map(isFriend));
  const memberIds = write.group.memberIds.filter((_, index) => areFriends[index]);
  const groups = applyGroupWrite(storedGroups, { ...write, group: { ...write.group, memberIds } });
  assertWithinLimits({ groups });
  return groups;
}

/** Sends one queued write to the server. Sending it again has no further effect. */
export async function sendWrite(
  backend: Backend,
  uid: string,
  write: Write,
  now: Instant,
): Promise<unknown> {
  switch (write.type) {
    case 'updateSettings':
      return backend.updateSettings(uid, write.changes);
    case 'setOverride':
      // An expired override is dropped, but it still clears the override that it replaced.
      return backend.setOverride(uid, getActiveOverride(write.override, now), now);
    case 'addPin':
    case 'removePin':
    case 'movePin':
      return backend.updatePins(uid, (ids, isFriend) => updatePinnedIds(ids, write, isFriend));
    case 'saveGroup':
    case 'deleteGroup':
      return backend.updateGroups(uid, (groups, isFriend) =>
        updateGroupList(groups, write, isFriend),
      );
    case 'respondRequest':
      return backend.callFunction(write.type, { ...write.target, response: write.response });
    case 'removeFriend':
    case 'blockStudent':
      return backend.callFunction(write.type, write.target);
    case 'unblockStudent':
      return backend.callFunction(write.type, { blockId: write.blockId });
  }
}
