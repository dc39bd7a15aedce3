// Expo compiles only this file. The hook lets it import other TypeScript modules.
import 'tsx/cjs';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import campusFile from './config/campus.json';
import packageFile from './package.json';
import { withExactAlarms } from './scripts/configPlugins/withExactAlarms';
import { withHomeScreenWidgets } from './scripts/configPlugins/withHomeScreenWidgets';
import { withSingleUseLaunchLink } from './scripts/configPlugins/withSingleUseLaunchLink';
import { parseCampusSettings } from './src/domain/campusSettings';
import { parseBuildSettings } from './src/platform/buildSettings';
import { PALETTES } from './src/theme/palette';

const BRAND_COLOR = PALETTES.light.tones.brand.color;

/** Expo's template or a library declares these, and the app uses none of them. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const PLUGINS: ExpoConfig['plugins'] = [
  'expo-background-task',
  [
    'expo-camera',
    {
      cameraPermission:
        "Quadtime uses the camera to scan a friend's QR code. It doesn't take photos or video.",
      microphonePermission: false,
      recordAudioAndroid: false,
    },
  ],
  ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
  [
    'expo-splash-screen',
    {
      image: './assets/splash-icon.png',
      imageWidth: 120,
      backgroundColor: PALETTES.light.page,
      dark: { image: './assets/splash-icon.png', backgroundColor: PALETTES.dark.page },
    },
  ],
];

export default function createAppConfig({ config }: ConfigContext): ExpoConfig {
  // Invalid settings fail the build here, before they can fail the app at launch.
  parseCampusSettings(campusFile);
  const buildSettings = parseBuildSettings(process.env);
  const { APPLICATION_ID, APPLE_TEAM_ID, BUILD_NUMBER, GOOGLE_REDIRECT_URI } = buildSettings;
  const redirectScheme = GOOGLE_REDIRECT_URI.slice(0, GOOGLE_REDIRECT_URI.indexOf(':'));

  const appConfig: ExpoConfig = {
    ...config,
    name: 'Quadtime',
    slug: packageFile.name,
    version: packageFile.version,
    platforms: ['ios', 'android'],
    scheme: ['campusapp', redirectScheme],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: BRAND_COLOR,
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: BUILD_NUMBER,
      appleTeamId: APPLE_TEAM_ID || undefined,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: Number(BUILD_NUMBER),
      // Saved data includes the sign-in session and friends' class times.
      allowBackup: false,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: BRAND_COLOR,
      },
    },
    plugins: PLUGINS,
    extra: { buildSettings },
  };
  return withSingleUseLaunchLink(withExactAlarms(withHomeScreenWidgets(appConfig, APPLICATION_ID)));
}
