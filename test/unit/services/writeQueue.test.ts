import { advanceTime, createTestDevice, readStorage, runToCompletion } from '../support/testDevice';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Failure } from '../../../src/domain/failure';
import { selectPinnedFriends } from '../../../src/store/friendSelectors';
import { selectProfile } from '../../../src/store/selectors';
import { buildFriendship, getInstant } from '../support/builders';

const FRIEND_IDS = ['f1', 'f2', 'f3', 'f4', 'f5', 'f6', 'f7', 'f8', 'f9'];
let device;

function updateSettings(changes) {
  return device.services.enqueueWrite({ type: 'updateSettings', changes });
}

beforeEach(async () => {
  device = await createTestDevice();
  device.server.friendships = FRIEND_IDS.map((id) => buildFriendship('ada', id));
  await device.signIn();
});

describe('while offline', () => {
  beforeEach(() => device.setConnected(false));

  async function reconnect() {
    await device.setConnected(true);
    await advanceTime();
  }

  test('a write shows at once', async () => {
    await updateSettings({ displayName: 'Ada L' });
    expect(selectProfile(device.getState()).displayName).toBe('Ada L');
  });

  test('a write that cannot be stored is refused and not shown', async () => {
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error('disk full'));
    await expect(updateSettings({ displayName: 'Ada L' })).rejects.toMatchObject({
      reason: 'storage_failed',
    });
    expect(selectProfile(device.getState()).displayName).toBe('ada');
  });

  test('a write survives a restart and is sent on reconnection', async () => {
    await updateSettings({ sharingOn: false });
    await device.restart();
    await reconnect();
    expect(device.ada.profile.sharingOn).toBe(false);
  });

  test('a later write to a setting replaces the earlier one', async () => {
    await updateSettings({ minGapMinutes: 20 });
    await updateSettings({ sharingOn: false });
    await updateSettings({ minGapMinutes: 45 });
    expect(device.getState().account.queue.map(({ changes }) => changes)).toEqual([
      { sharingOn: false },
      { minGapMinutes: 45 },
    ]);
  });

  test('an expired override is dropped without restoring the one it replaced', async () => {
    device.ada.override = { status: 'free', expiresAt: getInstant('23:00') };
    await device.services.enqueueWrite({
      type: 'setOverride',
      override: { status: 'lunch', expiresAt: getInstant('10:00') },
    });
    jest.setSystemTime(getInstant('10:05'));
    await reconnect();
    expect(device.ada.override).toBeNull();
  });

  test("a pin merges with another device's pins", async () => {
    await device.services.enqueueWrite({ type: 'addPin', friendId: 'f1' });
    device.ada.pinnedIds = ['f2'];
    await reconnect();
    expect(device.ada.pinnedIds).toEqual(['f2', 'f1']);
  });

  test('a pin is rolled back when another device has reached the limit', async () => {
    await device.services.enqueueWrite({ type: 'addPin', friendId: 'f9' });
    device.ada.pinnedIds = FRIEND_IDS.slice(0, 8);
    await reconnect();
    expect(selectPinnedFriends(device.getState()).map(({ friendId }) => friendId)).toEqual(
      FRIEND_IDS.slice(0, 8),
    );
    expect(device.getState().toast.text).toBe('Up to 8 pinned');
  });

  test('a queued group loses a member who is no longer a friend', async () => {
    await device.services.enqueueWrite({
      type: 'saveGroup',
      group: { id: 'g', name: 'Lab', memberIds: ['f1', 'f2'] },
    });
    device.server.friendships.shift();
    await reconnect();
    expect(device.ada.groups).toEqual([{ id: 'g', name: 'Lab', memberIds: ['f2'] }]);
  });

  test.each([
    ['returning to the app', () => device.returnToForeground()],
    ['a background run', () => runToCompletion(device.services.runBackgroundRefresh())],
  ])('%s sends the queue even if the network returned unreported', async (_, resumeApp) => {
    await updateSettings({ sharingOn: false });
    device.server.isReachable = true;
    await resumeApp();
    await advanceTime();
    expect(device.ada.profile.sharingOn).toBe(false);
  });

  test('signing out discards the queue and all saved account data', async () => {
    await updateSettings({ displayName: 'Ada L' });
    await runToCompletion(device.services.account.signOut());
    expect(JSON.stringify(await readStorage())).not.toMatch(/ada/i);
  });

  test('an expired session retains the queue for the next sign-in', async () => {
    await updateSettings({ sharingOn: false });
    device.server.authUid = null;
    await reconnect();
    expect(device.getState().device.user).toBeNull();

    await device.signIn();
    expect(device.ada.profile.sharingOn).toBe(false);
  });
});

test('a transient failure is retried after 1 s, then 2 s', async () => {
  device.server.faults = ['unreachable', 'unreachable'];
  await updateSettings({ displayName: 'Ada L' });
  await advanceTime(2_999);
  expect(device.ada.profile.displayName).toBe('ada');
  await advanceTime(1);
  expect(device.ada.profile.displayName).toBe('Ada L');
});

test('switching sharing off does not wait behind a write that keeps failing', async () => {
  device.backend.callFunction = () => Promise.reject(new Failure('unreachable'));
  await device.services.enqueueWrite({ type: 'unblockStudent', blockId: 'b1' });
  await updateSettings({ sharingOn: false });
  await advanceTime();
  expect(device.ada.profile.sharingOn).toBe(false);
});

describe('a refused write', () => {
  beforeEach(async () => {
    device.server.faults = ['not_permitted'];
    await updateSettings({ displayName: 'Ada L' });
    await updateSettings({ sharingOn: false });
    await advanceTime(120_000);
  });

  test('is rolled back', () => expect(selectProfile(device.getState()).displayName).toBe('ada'));

  test('is not retried', () => expect(device.ada.profile.displayName).toBe('ada'));

  test('does not block the next write', () => expect(device.ada.profile.sharingOn).toBe(false));

  test('shows its message', () => {
    expect(device.getState().toast.text).toBe("That change wasn't allowed, so it was undone.");
  });
});
