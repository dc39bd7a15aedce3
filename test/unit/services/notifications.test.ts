import { advanceTime, createTestDevice, runToCompletion } from '../support/testDevice';
import { buildFriendship, buildSession, getInstant, TUESDAY } from '../support/builders';

const REQUEST = buildFriendship('Ben', 'ada', { state: 'pending', alertRecipientId: 'ada' });
const ACCEPTANCE = buildFriendship('ada', 'Ben', { alertRecipientId: 'ada' });
let device;

async function changeServer(change) {
  change();
  device.server.notifyListeners();
  await advanceTime();
}

function syncSessions(sessions) {
  return changeServer(() => {
    device.ada.sessions = sessions;
    device.ada.profile.timetableVersion += '+';
  });
}

function addFriendship(friendship) {
  return changeServer(() => device.server.friendships.push(friendship));
}

describe('class alerts', () => {
  const listFireTimes = () => device.alerts.scheduled.map(({ fireAt }) => fireAt);

  beforeEach(async () => {
    device = await createTestDevice();
    device.ada.sessions = [buildSession('11:00-12:00'), buildSession('15:00-16:00')];
    await device.signIn();
  });

  test('ten syncs leave one alert for each class', async () => {
    for (let count = 0; count < 10; count++) await syncSessions(device.ada.sessions);
    expect(listFireTimes()).toEqual([getInstant('10:55'), getInstant('14:55')]);
  });

  test('a cancelled class loses its alert', async () => {
    await syncSessions([buildSession('15:00-16:00')]);
    expect(listFireTimes()).toEqual([getInstant('14:55')]);
  });

  test('a moved class moves its alert', async () => {
    await syncSessions([buildSession('11:00-12:00'), buildSession('16:00-17:00')]);
    expect(listFireTimes()).toEqual([getInstant('10:55'), getInstant('15:55')]);
  });

  test('a new room replaces the text of the alert', async () => {
    await syncSessions([buildSession('11:00-12:00', { room: 'C-1' })]);
    expect(device.alerts.scheduled).toMatchObject([{ body: '11:00–12:00 · C-1' }]);
  });

  test('the toggle cancels them, even offline', async () => {
    await device.setConnected(false);
    await runToCompletion(
      device.services.enqueueWrite({
        type: 'updateSettings',
        changes: { notifyBeforeClass: false },
      }),
    );
    expect(device.alerts.scheduled).toEqual([]);
  });

  test('they are scheduled on returning from granting the permission', async () => {
    device.alerts.permission = 'denied';
    await device.restart();
    expect(device.alerts.scheduled).toEqual([]);

    device.alerts.permission = 'granted';
    device.returnToForeground();
    await advanceTime();
    expect(device.alerts.scheduled).toHaveLength(2);
  });

  test('a launch sets them again, in case a force stop cleared the alarms', async () => {
    const schedule = jest.spyOn(device.alerts, 'schedule');
    await device.restart();
    expect(schedule).toHaveBeenCalledTimes(2);
    expect(device.alerts.scheduled).toHaveLength(2);
  });

  test('a launch reads the scheduled alerts once', async () => {
    const listScheduledIds = jest.spyOn(device.alerts, 'listScheduledIds');
    await device.restart();
    await advanceTime();
    expect(listScheduledIds).toHaveBeenCalledTimes(1);
  });

  test('an unrelated profile change does not read the scheduled alerts', async () => {
    const listScheduledIds = jest.spyOn(device.alerts, 'listScheduledIds');
    await changeServer(() => (device.ada.profile.displayName = 'Ada L'));
    expect(listScheduledIds).not.toHaveBeenCalled();
  });

  test('a returning student on a new phone is asked for the permission', async () => {
    await runToCompletion(device.services.account.signOut());
    device.alerts.permission = 'undetermined';
    await device.signIn();
    expect(device.alerts.scheduled).toHaveLength(2);
  });

  test('signing out cancels them', async () => {
    await runToCompletion(device.services.account.signOut());
    expect(device.alerts.scheduled).toEqual([]);
  });
});

describe('without a push channel', () => {
  beforeEach(async () => {
    device = await createTestDevice();
  });

  describe.each([
    ['a request', REQUEST, 'notifyRequestReceived', 'Ben wants to be your friend.'],
    ['an acceptance', ACCEPTANCE, 'notifyRequestAccepted', 'Ben accepted your friend request.'],
  ])('%s', (_, friendship, preference, body) => {
    test('notifies once, across a restart and a background run', async () => {
      await device.signIn();
      await addFriendship(friendship);
      await device.restart();
      await runToCompletion(device.services.runBackgroundRefresh());
      expect(device.alerts.presented).toMatchObject([{ body, link: 'campusapp://friends' }]);
    });

    test('does not notify when its toggle is off', async () => {
      device.ada.profile[preference] = false;
      await device.signIn();
      await addFriendship(friendship);
      expect(device.alerts.presented).toEqual([]);
    });

    test('does not notify when it predates the sign-in', async () => {
      await addFriendship(friendship);
      await device.signIn();
      expect(device.alerts.presented).toEqual([]);
    });
  });

  test('a scan that was detected in the background is shown on returning to the app', async () => {
    await device.signIn();
    device.moveToBackground();
    await addFriendship(buildFriendship('Ben', 'ada', { origin: 'qr', alertRecipientId: 'ada' }));
    expect(device.getState().toast).toBeNull();

    device.returnToForeground();
    expect(device.getState().toast.text).toBe('Ben scanned your code and is now your friend.');
  });

  test('the changes that one sync detects notify once', async () => {
    const current = { ...buildSession('11:00-12:00'), date: TUESDAY };
    const change = { type: 'cancelled', detectedAt: getInstant('09:30'), current, previous: null };
    await device.signIn();
    await changeServer(
      () => (device.ada.profile.timetableChanges = [change, { ...change, type: 'added' }]),
    );
    await device.restart();
    expect(device.alerts.presented).toMatchObject([{ title: '2 timetable changes' }]);
  });
});

describe('with a push channel', () => {
  beforeEach(async () => {
    device = await createTestDevice({
      pushChannel: { register: async () => 'token-1', onReceive: () => () => {} },
    });
    await device.signIn();
  });

  test("signing in registers this install's token", () => {
    expect(Object.values(device.server.deviceTokens)).toMatchObject([
      { profileId: 'ada', token: 'token-1' },
    ]);
  });

  test('reconnecting does not write an unchanged token again', async () => {
    const saveDeviceToken = jest.spyOn(device.backend, 'saveDeviceToken');
    await device.setConnected(false);
    await device.setConnected(true);
    await advanceTime();
    expect(saveDeviceToken).not.toHaveBeenCalled();
  });

  test('signing in again registers the same token again', async () => {
    await runToCompletion(device.services.account.signOut());
    await device.signIn();
    expect(Object.values(device.server.deviceTokens)).toMatchObject([{ token: 'token-1' }]);
  });

  test('signing out deletes the token', async () => {
    await runToCompletion(device.services.account.signOut());
    expect(device.server.deviceTokens).toEqual({});
  });

  test('the app does not duplicate the push for a request', async () => {
    await addFriendship(REQUEST);
    expect(device.alerts.presented).toEqual([]);
  });
});
