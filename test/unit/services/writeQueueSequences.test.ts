import { advanceTime, createTestDevice, readStorage, runToCompletion } from '../support/testDevice';
import * as fc from 'fast-check';
import { buildFriendship } from '../support/builders';

const UIDS = ['ada', 'ben'];
const FRIEND_COUNT = 4;
/** Longer than every timeout and back-off that one sequence can cause. */
const DRAIN_TIME_MS = 120_000;

const stepArbitrary = fc.record({
  type: fc.constantFrom(
    ...['rename', 'rename', 'addPin', 'addPin', 'removePin', 'movePin', 'saveGroup', 'unblock'],
    ...['disconnect', 'reconnect', 'restart', 'loseRequest', 'loseReply', 'switchAccount'],
  ),
  friendIndex: fc.nat(FRIEND_COUNT - 1),
  pauseMs: fc.constantFrom(0, 0, 50, 500, 11_000),
});

/** Returns the part of an account that the steps can change, as the server holds it. */
function readServerState(server, uid) {
  const { profile, pinnedIds, groups } = server.accounts[uid];
  const calls = server.calls.filter(({ callerId }) => callerId === uid);
  return {
    displayName: profile.displayName,
    pinnedIds: [...pinnedIds],
    groupNames: groups.map(({ name }) => name),
    unblockedIds: [...new Set(calls.map(({ input }) => input.blockId))],
  };
}

/** Applies a step to `expected` exactly once, and returns the write that should do the same. */
function applyToModel(expected, { type, friendIndex }, uid, label) {
  const friendId = `${uid}-friend${friendIndex}`;
  const isPinned = expected.pinnedIds.includes(friendId);
  const otherIds = expected.pinnedIds.filter((id) => id !== friendId);
  switch (type) {
    case 'rename':
      expected.displayName = label;
      return { type: 'updateSettings', changes: { displayName: label } };
    case 'addPin':
      if (!isPinned) expected.pinnedIds.push(friendId);
      return { type, friendId };
    case 'removePin':
      expected.pinnedIds = otherIds;
      return { type, friendId };
    case 'movePin':
      if (isPinned) expected.pinnedIds = otherIds.toSpliced(1, 0, friendId);
      return { type, friendId, toIndex: 1 };
    case 'saveGroup':
      expected.groupNames = [label];
      return { type, group: { id: 'group', name: label, memberIds: [friendId] } };
    case 'unblock':
      expected.unblockedIds.push(label);
      return { type: 'unblockStudent', blockId: label };
  }
}

async function runSequence(steps) {
  const device = await createTestDevice();
  const { server } = device;
  server.addAccount('ben');
  server.friendships = UIDS.flatMap((uid) =>
    Array.from({ length: FRIEND_COUNT }, (_, index) =>
      buildFriendship(uid, `${uid}-friend${index}`),
    ),
  );
  const expected = Object.fromEntries(UIDS.map((uid) => [uid, readServerState(server, uid)]));
  const nameHistory = [];
  server.onChange = () => nameHistory.push(server.accounts.ada.profile.displayName);
  let [uid, otherUid] = UIDS;
  await device.signIn(uid);

  async function switchAccount() {
    await runToCompletion(device.services.account.signOut());
    // Signing out discards unsent writes, so this account must stay exactly as it is now.
    expected[uid] = readServerState(server, uid);
    [uid, otherUid] = [otherUid, uid];
    await device.setConnected(true);
    await device.signIn(uid);
  }

  const disruptions = {
    disconnect: () => device.setConnected(false),
    reconnect: () => device.setConnected(true),
    restart: () => device.restart(),
    loseRequest: () => server.faults.push('loseRequest'),
    loseReply: () => server.faults.push('loseReply'),
    switchAccount,
  };
  for (const [index, step] of steps.entries()) {
    const label = `${uid}-step${String(index).padStart(2, '0')}`;
    if (step.type in disruptions) await disruptions[step.type]();
    else await device.services.enqueueWrite(applyToModel(expected[uid], step, uid, label));
    await advanceTime(step.pauseMs);
  }

  server.faults = [];
  await device.setConnected(true);
  await advanceTime(DRAIN_TIME_MS);
  return { server, expected, nameHistory, otherUid };
}

test('no confirmed write is lost, repeated or sent as another account in 1,000 sequences', async () => {
  const sequenceArbitrary = fc.array(stepArbitrary, { minLength: 8, maxLength: 25 });
  const property = fc.asyncProperty(sequenceArbitrary, async (steps) => {
    const { server, expected, nameHistory, otherUid } = await runSequence(steps);

    expect(readServerState(server, 'ada')).toEqual(expected.ada);
    expect(readServerState(server, 'ben')).toEqual(expected.ben);
    // Names are numbered by step, so a write that was applied again would break the order.
    expect(nameHistory).toEqual(nameHistory.toSorted());
    expect(JSON.stringify(await readStorage())).not.toContain(otherUid);
  });
  await fc.assert(property, { numRuns: 1000 });
}, 240_000);
