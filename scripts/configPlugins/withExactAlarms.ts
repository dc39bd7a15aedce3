import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';
import type { ConfigPlugin } from 'expo/config-plugins';

const USE_EXACT_ALARM = 'android.permission.USE_EXACT_ALARM';
const SCHEDULE_EXACT_ALARM = 'android.permission.SCHEDULE_EXACT_ALARM';

const PERMISSIONS = [
  // Granted at install from Android 13. Google Play allows it for calendar apps with reminders.
  { $: { 'android:name': USE_EXACT_ALARM } },
  // Its Android 12 equivalent, which Android 14 denies by default.
  { $: { 'android:name': SCHEDULE_EXACT_ALARM, 'android:maxSdkVersion': '32' } },
];

/** Without exact alarms, Android may deliver the 5-minute alert after the class has started. */
export const withExactAlarms: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { modResults } = modConfig;
    AndroidConfig.Permissions.removePermissions(modResults, [
      USE_EXACT_ALARM,
      SCHEDULE_EXACT_ALARM,
    ]);
    modResults.manifest['uses-permission']?.push(...PERMISSIONS);
    return modConfig;
  });
