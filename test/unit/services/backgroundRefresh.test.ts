import { advanceTime, createTestDevice, runToCompletion } from '../support/testDevice';
import { buildAvailability, buildFriendship, buildSession, getInstant } from '../support/builders';

let device;

function getWidgetBody() {
  return device.widgetTimelines.friends[0].content.body;
}

beforeEach(async () => {
  device = await createTestDevice();
  device.server.friendships = [buildFriendship('ada', 'Ben')];
  device.server.presences = [{ profileId: 'Ben', ...buildAvailability(['09:00-12:00']) }];
  device.ada.pinnedIds = ['Ben'];
  await device.signIn();
});

describe('a background run in a new process', () => {
  beforeEach(async () => {
    await device.setConnected(false);
    await device.services.enqueueWrite({ type: 'updateSettings', changes: { sharingOn: false } });
    device.terminate();
    await advanceTime();
    await device.setConnected(true);

    jest.setSystemTime(getInstant('10:30'));
    device.ada.sessions = [buildSession('10:00-11:00'), buildSession('15:00-16:00')];
    device.ada.profile.timetableVersion = 'v2';
    device.server.presences[0].override = { status: 'lunch', expiresAt: getInstant('11:00') };
    device.server.friendships.push(
      buildFriendship('Cy', 'ada', { state: 'pending', alertRecipientId: 'ada' }),
    );
  });

  describe('with a connection', () => {
    beforeEach(() => runToCompletion(device.services.runBackgroundRefresh()));

    test('flushes the queue', () => expect(device.ada.profile.sharingOn).toBe(false));

    test('publishes the status from the new timetable', () => {
      expect(device.ada.publishedStatuses.at(-1)).toMatchObject({
        status: 'in_class',
        until: getInstant('11:00'),
      });
    });

    test('schedules alerts for the new timetable', () => {
      expect(device.alerts.scheduled).toMatchObject([{ fireAt: getInstant('14:55') }]);
    });

    test('notifies of a new request', () => {
      expect(device.alerts.presented).toMatchObject([{ body: 'Cy wants to be your friend.' }]);
    });

    test("refreshes the widget's pinned friends", () => {
      expect(getWidgetBody().rows).toMatchObject([{ name: 'Ben', label: 'Lunch' }]);
    });
  });

  test("without a connection still extends the widget's timeline", async () => {
    device.server.isReachable = false;
    await runToCompletion(device.services.runBackgroundRefresh());
    expect(device.widgetTimelines.friends[0].startsAt).toBeGreaterThanOrEqual(getInstant('10:30'));
  });

  test('without a connection ends within the 30 s that iOS allows', async () => {
    device.server.isReachable = false;
    await runToCompletion(device.services.runBackgroundRefresh());
    expect(Date.now() - getInstant('10:30')).toBeLessThan(30_000);
  });
});

describe('the friends widget', () => {
  test('is cleared by unpinning', async () => {
    await runToCompletion(device.services.enqueueWrite({ type: 'removePin', friendId: 'Ben' }));
    expect(getWidgetBody().message).toBe('Pin friends in the app');
  });

  test('is cleared by a removal', async () => {
    device.server.friendships = [];
    device.server.notifyListeners();
    await advanceTime();
    expect(getWidgetBody().message).toBe('Pin friends in the app');
  });

  test('shows Hidden when the friend stops sharing', async () => {
    device.server.presences = [];
    device.server.notifyListeners();
    await advanceTime();
    expect(getWidgetBody().rows).toMatchObject([{ name: 'Ben', label: 'Hidden', untilText: '' }]);
  });

  test('holds no name after signing out', async () => {
    await runToCompletion(device.services.account.signOut());
    expect(JSON.stringify(device.widgetTimelines)).not.toContain('Ben');
  });
});
