import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { parseBuildSettings } from '../../../src/platform/buildSettings';
import { BUILD_VARIABLES } from '../../native/support/buildVariables';

const exampleVariables = parseEnv(readFileSync('.env.example', 'utf8'));

test('.env.example lists exactly the settings that the build reads', () => {
  const settingNames = Object.keys(parseBuildSettings(BUILD_VARIABLES));

  expect(Object.keys(exampleVariables).sort()).toEqual(settingNames.sort());
});

test.each([
  ['unset', {}],
  ['left blank', exampleVariables],
])('the error names every required setting that is %s', (_, variables) => {
  const lines = Object.keys(BUILD_VARIABLES).map(
    (name) => `${name}: Must be set; see .env.example`,
  );

  expect(() => parseBuildSettings(variables)).toThrow(
    new Error(['Invalid settings in .env:', ...lines].join('\n')),
  );
});

test.each([
  ['APPLICATION_ID', 'edu.example.quad-time'],
  ['APPLICATION_ID', 'edu.example.quad_time'],
  ['APPLICATION_ID', 'quadtime'],
  ['FIREBASE_PROJECT_ID', 'My Campus'],
  ['FIREBASE_APP_ID', '1:1234:android:abcd'],
  ['GOOGLE_IOS_CLIENT_ID', 'com.googleusercontent.apps.1234-ios'],
  ['GOOGLE_REDIRECT_URI', 'https://example.edu/redirect'],
  ['APPLE_TEAM_ID', 'Example University'],
  ['BUILD_NUMBER', '1.0'],
])('%s=%s is refused by name and value', (name, value) => {
  expect(() => parseBuildSettings({ ...BUILD_VARIABLES, [name]: value })).toThrow(
    `${name}: "${value}" is not`,
  );
});

test('optional settings that are left blank take their defaults', () => {
  expect(parseBuildSettings({ ...exampleVariables, ...BUILD_VARIABLES })).toMatchObject({
    GOOGLE_REDIRECT_URI: 'edu.example.quadtime:/oauthredirect',
    BUILD_NUMBER: '1',
  });
});

test('whitespace around a pasted value is ignored', () => {
  const settings = parseBuildSettings({ ...BUILD_VARIABLES, FIREBASE_API_KEY: ' key\r' });

  expect(settings.FIREBASE_API_KEY).toBe('key');
});

test('other environment variables never reach the app', () => {
  const settings = parseBuildSettings({ ...BUILD_VARIABLES, KEYSTORE_PASSWORD: 'secret' });

  expect(settings).not.toHaveProperty('KEYSTORE_PASSWORD');
});

test('the app reads back the same settings that the build embedded', () => {
  const embeddedSettings = parseBuildSettings(BUILD_VARIABLES);

  expect(parseBuildSettings(embeddedSettings)).toEqual(embeddedSettings);
});
