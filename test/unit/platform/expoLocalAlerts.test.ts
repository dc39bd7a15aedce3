import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createExpoLocalAlerts } from '../../../src/platform/expoLocalAlerts';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOW = Date.parse('2027-01-12T08:00:00Z');
const ALERT = { id: 'class-1', title: 'Algorithms', body: 'Room B12', link: 'campusapp://today' };
const library = jest.mocked(Notifications);
const listeners = new Set<(response: unknown) => void>();
let lastResponse = null;

/** As in the native modules, a tap is both stored as the last response and emitted. */
function tapAlert(identifier: string, data: object) {
  lastResponse = { notification: { date: NOW, request: { identifier, content: { data } } } };
  const response = lastResponse;
  listeners.forEach((listener) => listener(response));
  return response;
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: NOW });
  Platform.OS = 'android';
  listeners.clear();
  lastResponse = null;
  library.getLastNotificationResponse.mockImplementation(() => lastResponse);
  library.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
  library.addNotificationResponseReceivedListener.mockImplementation((listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

describe('permission', () => {
  test.each([
    ['allowed', 'granted', { status: 'granted', granted: true, canAskAgain: true }],
    ['not yet asked on iOS', 'undetermined', { status: 'undetermined', canAskAgain: true }],
    ['not yet asked on Android 13', 'undetermined', { status: 'denied', canAskAgain: true }],
    ['permanently denied', 'denied', { status: 'denied', canAskAgain: false }],
    ['held but disabled', 'denied', { status: 'denied', granted: true, canAskAgain: true }],
  ])('a permission that is %s reads as %s', async (_, expected, response) => {
    library.getPermissionsAsync.mockResolvedValue({ granted: false, ...response });

    await expect(createExpoLocalAlerts().getPermission()).resolves.toBe(expected);
  });

  test('Android has a channel before its permission prompt', async () => {
    library.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });

    await createExpoLocalAlerts().requestPermission();

    expect(library.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      library.requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });
});

describe('delivery', () => {
  test('a scheduled alert has a date trigger, its own id and its link', async () => {
    await createExpoLocalAlerts().schedule({ ...ALERT, fireAt: NOW + 60_000 });

    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'class-1',
      content: { title: 'Algorithms', body: 'Room B12', sound: true, data: { link: ALERT.link } },
      trigger: { type: 'date', date: NOW + 60_000, channelId: 'alerts' },
    });
  });

  test('an alert that became due while it was being scheduled is presented at once', async () => {
    await createExpoLocalAlerts().schedule({ ...ALERT, fireAt: NOW });

    const [request] = library.scheduleNotificationAsync.mock.lastCall;
    expect(request.trigger).toEqual({ channelId: 'alerts' });
  });

  test('Android presents an alert on a high-importance channel', async () => {
    await createExpoLocalAlerts().present(ALERT);

    const [request] = library.scheduleNotificationAsync.mock.lastCall;
    expect(library.setNotificationChannelAsync).toHaveBeenCalledWith(
      request.trigger.channelId,
      expect.objectContaining({ importance: Notifications.AndroidImportance.HIGH }),
    );
  });

  test('iOS creates no channel', async () => {
    Platform.OS = 'ios';

    await createExpoLocalAlerts().present(ALERT);

    expect(library.setNotificationChannelAsync).not.toHaveBeenCalled();
  });

  test('an alert is displayed while the app is in the foreground', async () => {
    createExpoLocalAlerts();

    const [{ handleNotification }] = library.setNotificationHandler.mock.lastCall;
    await expect(handleNotification()).resolves.toMatchObject({ shouldShowBanner: true });
  });

  test('scheduled alerts are listed by id', async () => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'class-1' }]);

    await expect(createExpoLocalAlerts().listScheduledIds()).resolves.toEqual(['class-1']);
  });
});

describe('taps', () => {
  const handler = jest.fn();

  test('each tap while the app runs delivers its link', () => {
    createExpoLocalAlerts().onOpen(handler);

    tapAlert('class-1', { link: 'campusapp://today' });
    tapAlert('request-1', { link: 'campusapp://friends' });

    expect(handler.mock.calls).toEqual([['campusapp://today'], ['campusapp://friends']]);
  });

  test('the tap that launched the app is delivered on subscription', () => {
    tapAlert('class-1', { link: ALERT.link });

    createExpoLocalAlerts().onOpen(handler);

    expect(handler.mock.calls).toEqual([[ALERT.link]]);
  });

  test('a launch tap that also arrives as an event is delivered once', () => {
    const response = tapAlert('class-1', { link: ALERT.link });
    createExpoLocalAlerts().onOpen(handler);

    listeners.forEach((listener) => listener(response));

    expect(handler).toHaveBeenCalledTimes(1);
  });

  test('a later subscription does not receive an earlier tap', () => {
    const alerts = createExpoLocalAlerts();
    const unsubscribe = alerts.onOpen(jest.fn());
    tapAlert('class-1', { link: ALERT.link });
    unsubscribe();

    alerts.onOpen(handler);

    expect(handler).not.toHaveBeenCalled();
  });

  test('a tap after unsubscribing is not delivered', () => {
    const unsubscribe = createExpoLocalAlerts().onOpen(handler);
    unsubscribe();

    tapAlert('class-1', { link: ALERT.link });

    expect(handler).not.toHaveBeenCalled();
  });

  test('a notification without a link is ignored', () => {
    createExpoLocalAlerts().onOpen(handler);

    tapAlert('remote-1', {});

    expect(handler).not.toHaveBeenCalled();
  });
});
