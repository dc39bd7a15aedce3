import * as v from 'valibot';
import { parseSettingsFile } from '../domain/settingsFile';

/** An unset variable and one left blank, as in .env.example, are both the empty string. */
const variableSchema = v.pipe(v.optional(v.string(), ''), v.trim());

function defineOptional(pattern: RegExp, format: string): v.GenericSchema<unknown, string> {
  return v.pipe(
    variableSchema,
    v.check(
      (value) => value === '' || pattern.test(value),
      ({ received }) => `${received} is not ${format}`,
    ),
  );
}

function defineRequired(pattern: RegExp, format: string): v.GenericSchema<unknown, string> {
  return v.pipe(defineOptional(pattern, format), v.nonEmpty('Must be set; see .env.example'));
}

const clientIdSchema = defineRequired(
  /^[\w-]+\.apps\.googleusercontent\.com$/,
  'an OAuth client ID ending in .apps.googleusercontent.com',
);

const buildSettingsSchema = v.object({
  // iOS forbids underscores, Android forbids hyphens, and a URI scheme is lower case.
  APPLICATION_ID: defineRequired(
    /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/,
    'a reverse domain name of lower-case letters and digits',
  ),
  FIREBASE_PROJECT_ID: defineRequired(/^[a-z][a-z\d-]+$/, 'a Firebase project ID'),
  FIREBASE_API_KEY: defineRequired(/^\S+$/, 'an API key'),
  FIREBASE_APP_ID: defineRequired(/^\d+:\d+:web:\w+$/, 'the ID of a Firebase web app'),
  GOOGLE_IOS_CLIENT_ID: clientIdSchema,
  GOOGLE_ANDROID_CLIENT_ID: clientIdSchema,
  GOOGLE_REDIRECT_URI: defineOptional(
    /^[a-z][a-z\d-]*(\.[a-z\d-]+)+:\/[\w-]+$/,
    'a URI in the form reverse.domain.name:/path',
  ),
  APPLE_TEAM_ID: defineOptional(/^[A-Z\d]{10}$/, 'a 10-character Apple team ID'),
  BUILD_NUMBER: defineOptional(/^[1-9]\d{0,8}$/, 'a positive integer of at most 9 digits'),
});

export type BuildSettings = v.InferOutput<typeof buildSettingsSchema>;

/** Validates the variables that .env.example lists, and drops every other variable. */
export function parseBuildSettings(variables: unknown): BuildSettings {
  const settings = parseSettingsFile('.env', buildSettingsSchema, variables);
  return {
    ...settings,
    GOOGLE_REDIRECT_URI:
      settings.GOOGLE_REDIRECT_URI || `${settings.APPLICATION_ID}:/oauthredirect`,
    BUILD_NUMBER: settings.BUILD_NUMBER || '1',
  };
}
