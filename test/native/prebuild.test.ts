import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import campusFile from '../../config/campus.json';
import { PROJECT_DIRECTORY, runCommand } from './support/runCommand';

const PREBUILD_TIMEOUT_MS = 3 * 60_000;
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'config', 'scripts', 'src'];
const WIDGET_NAMES = ['PinnedFriends', 'NowAndNext'];
const APP_GROUP = 'group.edu.example.quadtime';

const scratchRoot = mkdtempSync(path.join(tmpdir(), 'quadtime-prebuild-'));
const prebuildDirectory = createScratchProject();
let manifest;

function createScratchProject() {
  const directory = mkdtempSync(path.join(scratchRoot, 'project-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, input), path.join(directory, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  return directory;
}

function readOutput(relativePath: string) {
  return readFileSync(path.join(prebuildDirectory, relativePath), 'utf8');
}

function readPlist(relativePath: string) {
  return plist.parse(readOutput(`ios/${relativePath}`));
}

function getAndroidName(element) {
  return element.$['android:name'];
}

async function readPublicConfig(options = {}) {
  return JSON.parse(
    await runCommand(['npx', 'expo', 'config', '--type=public', '--json'], options),
  );
}

beforeAll(async () => {
  await runCommand(['npx', 'expo', 'prebuild', '--no-install'], { cwd: prebuildDirectory });
  const manifestPath = path.join(prebuildDirectory, 'android/app/src/main/AndroidManifest.xml');
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath));
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(scratchRoot, { recursive: true }));

describe('iOS project', () => {
  test('the widget extension is a target with its own bundle identifier', () => {
    const project = readOutput('ios/Quadtime.xcodeproj/project.pbxproj');

    expect(project).toContain('com.apple.product-type.app-extension');
    expect(project).toContain('PRODUCT_BUNDLE_IDENTIFIER = "edu.example.quadtime.widgets"');
  });

  test.each(WIDGET_NAMES)('the extension offers the %s widget', (name) => {
    expect(readOutput('ios/ExpoWidgetsTarget/index.swift')).toContain(`${name}()`);
    expect(readOutput(`ios/ExpoWidgetsTarget/${name}.swift`)).toContain('.systemMedium');
  });

  test.each(['Quadtime', 'ExpoWidgetsTarget'])('%s belongs to the App Group', (target) => {
    const entitlements = readPlist(`${target}/${target}.entitlements`);

    expect(entitlements['com.apple.security.application-groups']).toEqual([APP_GROUP]);
    expect(readPlist(`${target}/Info.plist`).ExpoWidgetsAppGroupIdentifier).toBe(APP_GROUP);
  });

  test('the app handles its own links and the OAuth redirect', () => {
    const [{ CFBundleURLSchemes }] = readPlist('Quadtime/Info.plist').CFBundleURLTypes;

    expect(new Set(CFBundleURLSchemes)).toEqual(new Set(['campusapp', 'edu.example.quadtime']));
  });

  test('the camera is the only protected resource, and its text gives the reason', () => {
    const usageEntries = Object.entries(readPlist('Quadtime/Info.plist')).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(usageEntries).toEqual([
      ['NSCameraUsageDescription', expect.stringContaining('QR code')],
    ]);
  });

  test('background processing is enabled', () => {
    expect(readPlist('Quadtime/Info.plist').UIBackgroundModes).toContain('processing');
  });

  test("the app follows the system's light or dark appearance", () => {
    expect(readPlist('Quadtime/Info.plist').UIUserInterfaceStyle).toBe('Automatic');
  });
});

describe('Android project', () => {
  test.each(WIDGET_NAMES)('%s has a receiver that updates every 30 minutes', (name) => {
    const providerPath = `android/app/src/main/res/xml/widgetprovider_${name.toLowerCase()}.xml`;
    const sourcePath = `android/app/src/main/java/edu/example/quadtime/widget/${name}.java`;

    expect(manifest.application[0].receiver.map(getAndroidName)).toContain(`.widget.${name}`);
    expect(readOutput(sourcePath)).toContain(`class ${name} extends RNWidgetProvider`);
    expect(readOutput(providerPath)).toContain('android:updatePeriodMillis="1800000"');
  });

  test("a provider that checks its caller replaces the library's public image provider", () => {
    const providers = manifest.application[0].provider;
    const sourcePath = 'android/app/src/main/java/app/quadtime/widget/LauncherImageProvider.java';

    expect(providers.map(({ $ }) => [$['android:name'], $['tools:node']])).toEqual([
      ['com.reactnativeandroidwidget.RNWidgetImageProvider', 'remove'],
      ['app.quadtime.widget.LauncherImageProvider', undefined],
    ]);
    expect(readOutput(sourcePath)).toContain('package app.quadtime.widget;');
  });

  test('the app handles its own links and the OAuth redirect', () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest({ manifest })).toEqual([
      'campusapp',
      'edu.example.quadtime',
    ]);
  });

  test('a recreated activity drops its launch link before the libraries read it', () => {
    const activity = readOutput('android/app/src/main/java/edu/example/quadtime/MainActivity.kt');

    expect(activity).toMatch(/fun onCreate.*intent\.setData\(null\).*super\.onCreate/s);
  });

  test('the manifest requests only the permissions that the app uses', () => {
    const requested = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');

    expect(requested.map(getAndroidName).sort()).toEqual([
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  test.each([
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ])('no library can add %s', (permission) => {
    expect(manifest['uses-permission']).toContainEqual({
      $: { 'android:name': `android.permission.${permission}`, 'tools:node': 'remove' },
    });
  });

  test('saved data is excluded from backups', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('the launcher icon is adaptive and has a monochrome layer', () => {
    const icon = readOutput('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml');

    expect(icon).toMatch(/<adaptive-icon.*<foreground.*<monochrome/s);
  });
});

describe('settings', () => {
  test('a custom OAuth redirect reaches the app, and its scheme is registered', async () => {
    const variables = { GOOGLE_REDIRECT_URI: 'edu.example.login:/callback' };

    expect(await readPublicConfig({ variables })).toMatchObject({
      scheme: ['campusapp', 'edu.example.login'],
      extra: { buildSettings: variables },
    });
  });

  test('a missing build setting stops the build and is named', async () => {
    await expect(readPublicConfig({ variables: { FIREBASE_API_KEY: '' } })).rejects.toThrow(
      'FIREBASE_API_KEY: Must be set',
    );
  });

  test('a wrong campus setting stops the build and is named', async () => {
    const cwd = createScratchProject();
    const campus = { ...campusFile, timezone: 'Europe/Londn' };
    writeFileSync(path.join(cwd, 'config/campus.json'), JSON.stringify(campus));

    await expect(readPublicConfig({ cwd })).rejects.toThrow('timezone: "Europe/Londn" is not');
  });
});
