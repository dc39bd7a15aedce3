import { Failure } from '../domain/failure';
import { getActiveOverride } from '../domain/status';
import { applyGroupWrite, applyPinWrite, assertWithinLimits } from '../domain/writes';
import type { Backend } from '../repositories/backend';
import type { FriendGroup } from '../types/friends';
import type { Instant } from '../types/time';
import type { GroupWrite, PinWrite, Write } from '../types/writes';

function sendPinWrite(backend: Backend, uid: string, write: PinWrite): Promise<void> {
  return backend.updatePins(uid, (current) => {
    const pinnedIds = applyPinWrite(current, write);
    assertWithinLimits({ pinnedIds });
    return pinnedIds;
  });
}

function sendGroupWrite(backend: Backend, uid: string, write: GroupWrite): Promise<void> {
  return backend.updateGroups(uid, (current) => {
    const groups = applyGroupWrite(current, write);
    assertWithinLimits({ groups });
    return groups;
  });
}

async function removeFormerFriends(
  backend: Backend,
  uid: string,
  group: FriendGroup,
): Promise<FriendGroup> {
  const isFriend = await Promise.all(group.memberIds.map((id) => backend.checkFriendship(uid, id)));
  return { ...group, memberIds: group.memberIds.filter((_, index) => isFriend[index]) };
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
      return backend.setOverride(uid, getActiveOverride(write.override, now));
    case 'addPin':
      if (!(await backend.checkFriendship(uid, write.friendId)))
        throw new Failure('friendship_changed');
      return sendPinWrite(backend, uid, write);
    case 'removePin':
    case 'movePin':
      return sendPinWrite(backend, uid, write);
    case 'saveGroup': {
      const group = await removeFormerFriends(backend, uid, write.group);
      return sendGroupWrite(backend, uid, { ...write, group });
    }
    case 'deleteGroup':
      return sendGroupWrite(backend, uid, write);
    case 'respondRequest':
      return backend.callFunction(write.type, { ...write.target, response: write.response });
    case 'removeFriend':
    case 'blockStudent':
      return backend.callFunction(write.type, write.target);
    case 'unblockStudent':
      return backend.callFunction(write.type, { blockId: write.blockId });
  }
}
