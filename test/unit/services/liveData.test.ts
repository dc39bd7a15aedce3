import { advanceTime, createTestDevice, readStorage, runToCompletion } from '../support/testDevice';
import { selectPhase } from '../../../src/store/selectors';
import { buildAvailability, buildFriendship, buildSession, getInstant } from '../support/builders';

const MINUTE_MS = 60_000;
let device;

beforeEach(async () => {
  device = await createTestDevice();
  device.ada.sessions = [buildSession('09:00-10:00'), buildSession('11:00-12:00')];
  device.server.friendships = Array.from({ length: 25 }, (_, index) =>
    buildFriendship('ada', `f${index}`),
  );
  device.server.presences = [{ profileId: 'f0', ...buildAvailability(['14:00-15:00']) }];
  await device.signIn();
});

describe("friends' presence", () => {
  const listQuerySizes = () => device.backend.queryPresence.mock.calls.map(([ids]) => ids.length);

  test('is watched in queries of at most 10 friends', () => {
    expect(listQuerySizes()).toEqual([10, 10, 5]);
  });

  test('a new friend rebuilds only the query that is not full', () => {
    device.backend.queryPresence.mockClear();
    device.server.friendships.unshift(buildFriendship('ada', 'newcomer'));
    device.server.notifyListeners();
    expect(listQuerySizes()).toEqual([6]);
  });

  test.each([
    ['stops sharing', () => device.server.presences.shift()],
    ['is removed', () => device.server.friendships.shift()],
  ])('the saved outlook is erased when a friend %s', async (_, changeServer) => {
    const key = 'quadtime/accounts/ada/presences';
    expect((await readStorage())[key]).toContain('outlook');
    changeServer();
    device.server.notifyListeners();
    await advanceTime();
    expect((await readStorage())[key]).not.toContain('outlook');
  });

  test('stays confirmed while the server answers', async () => {
    await advanceTime(28 * MINUTE_MS);
    expect(device.getState().account.presenceConfirmedAt.f0).toBeGreaterThan(getInstant('09:55'));
  });

  test('is not confirmed while the network carries nothing', async () => {
    device.server.isReachable = false;
    await advanceTime(28 * MINUTE_MS);
    expect(device.getState().account.presenceConfirmedAt.f0).toBeLessThan(getInstant('09:31'));
  });
});

describe('the connection', () => {
  test('is unresponsive 5 s after opening on a network that carries nothing', async () => {
    device.server.isReachable = false;
    await device.restart();
    await advanceTime(5_000);
    expect(device.getState().connection).toBe('unresponsive');
  });

  test("restarts Firestore's network as soon as the device's returns", async () => {
    await device.setConnected(false);
    await device.setConnected(true);
    expect(device.backend.restartNetwork).toHaveBeenCalledTimes(1);
  });

  test('recovers by itself when a silent server answers again', async () => {
    device.server.isReachable = false;
    device.returnToForeground();
    await advanceTime(10_000);
    expect(device.getState().connection).toBe('unresponsive');

    device.server.isReachable = true;
    await advanceTime(MINUTE_MS);
    expect(device.getState().connection).toBe('online');
  });
});

test('the status is published on opening and at each boundary', async () => {
  await advanceTime(95 * MINUTE_MS);
  expect(device.ada.publishedStatuses).toMatchObject([
    { status: 'in_class', until: getInstant('10:00') },
    { status: 'free', updatedAt: getInstant('10:00') },
    { status: 'in_class', updatedAt: getInstant('11:00') },
  ]);
});

test('an unchanged timetable is not read again on opening', async () => {
  await device.restart();
  await advanceTime();
  expect(device.backend.querySessions).not.toHaveBeenCalled();
});

test.each([
  ['13:59', 0],
  ['14:00', 1],
])(
  'opening at %s after a sync at 08:00 requests %i automatic syncs',
  async (time, expectedCount) => {
    jest.setSystemTime(getInstant(time));
    await device.restart();
    await advanceTime();
    expect(device.server.calls).toHaveLength(expectedCount);
  },
);

test('deleting the account on another device signs this one out', async () => {
  device.ada.profile = null;
  device.server.notifyListeners();
  await advanceTime();
  expect(selectPhase(device.getState())).toBe('signedOut');
  expect(device.server.authUid).toBeNull();
});

test('a pairing link that has not been opened survives switching accounts', async () => {
  const link = `campusapp://pair/${'t'.repeat(32)}`;
  device.services.links.open(link);
  await advanceTime();
  await runToCompletion(device.services.account.signOut());
  expect(device.getState().device.pendingLink).toBe(link);
});
