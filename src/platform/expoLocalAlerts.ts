import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { AlertPermission, LocalAlert, ScheduledAlert } from '../types/alerts';
import type { Unsubscribe } from '../types/subscriptions';
import type { LocalAlerts } from './localAlerts';

const CHANNEL_ID = 'alerts';
/** iOS rejects a date trigger that has passed by the time the native call runs. */
const MIN_SCHEDULE_DELAY_MS = 2000;

/** Idempotent. Android 13 shows its permission prompt only after a channel exists. */
async function ensureAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Classes and friends',
    description: 'Class reminders, timetable changes and friend requests.',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/**
 * `undetermined` means that the system prompt can still be shown. Android 13 reports the status
 * `denied` even before its first prompt, so `canAskAgain` decides. It reports `denied` with
 * `granted: true` when notifications are disabled although the permission is held.
 */
function toAlertPermission(response: Notifications.NotificationPermissionsStatus): AlertPermission {
  if (response.status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return response.canAskAgain && !response.granted ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<AlertPermission> {
  await ensureAndroidChannel();
  return toAlertPermission(
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
  );
}

async function submitAlert(
  { id, title, body, link }: LocalAlert,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await ensureAndroidChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { link } },
    trigger,
  });
}

function presentAlert(alert: LocalAlert): Promise<void> {
  return submitAlert(alert, { channelId: CHANNEL_ID });
}

function scheduleAlert(alert: ScheduledAlert): Promise<void> {
  if (alert.fireAt < Date.now() + MIN_SCHEDULE_DELAY_MS) return presentAlert(alert);
  return submitAlert(alert, {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    date: alert.fireAt,
    channelId: CHANNEL_ID,
  });
}

async function listScheduledIds(): Promise<string[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier }) => identifier);
}

function subscribeToTaps(handler: (link: string) => void): Unsubscribe {
  let lastTapKey: string | null = null;

  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    // The tap that launches the app can arrive both as the last response and as an event.
    const tapKey = `${notification.request.identifier}@${notification.date}`;
    if (tapKey === lastTapKey) return;
    lastTapKey = tapKey;
    Notifications.clearLastNotificationResponse();
    const link = notification.request.content.data?.link;
    if (typeof link === 'string') handler(link);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createExpoLocalAlerts(): LocalAlerts {
  // Without a handler, an alert that fires while the app is in the foreground is not displayed.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  return {
    getPermission: async () => toAlertPermission(await Notifications.getPermissionsAsync()),
    requestPermission,
    present: presentAlert,
    schedule: scheduleAlert,
    listScheduledIds,
    cancel: Notifications.cancelScheduledNotificationAsync,
    cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
    dismissAll: Notifications.dismissAllNotificationsAsync,
    onOpen: subscribeToTaps,
  };
}
