import * as v from 'valibot';
import { nonEmptyTextSchema, parseSettingsFile } from '../../../src/domain/settingsFile';
import type { CampusSettings } from '../../../src/types/campus';
import { fieldPatternsSchema } from './feed/fieldPatterns';

export const STUDENT_ID_PLACEHOLDER = '{studentId}';

function isHttpUrl(text: string): boolean {
  if (!URL.canParse(text)) return false;
  const { protocol, hostname, username, password } = new URL(text);
  return /^https?:$/.test(protocol) && !/[*{}]/.test(hostname) && !username && !password;
}

// The message omits the value, which could contain credentials.
const httpUrlSchema = v.pipe(
  nonEmptyTextSchema,
  v.check(isHttpUrl, 'Must be an https or http URL with a literal host and no credentials'),
);

/** A host name, which implies https, or a whole origin. The output is always an origin. */
const hostSchema = v.pipe(
  nonEmptyTextSchema,
  v.regex(/^(\w+:\/\/)?[^/?#]+\/?$/, 'Must be a host name or an origin, without a path'),
  v.transform((host) => (host.includes('://') ? host : `https://${host}`)),
  httpUrlSchema,
  v.transform((url) => new URL(url).origin),
);

const templateSchema = v.pipe(
  nonEmptyTextSchema,
  v.includes(STUDENT_ID_PLACEHOLDER, `Must contain ${STUDENT_ID_PLACEHOLDER}`),
);

const secretHeaderSchema = v.strictObject({
  name: v.pipe(nonEmptyTextSchema, v.regex(/^[\w-]+$/, 'Must be an HTTP header name')),
  secretName: v.pipe(
    nonEmptyTextSchema,
    v.regex(/^[A-Z][A-Z\d_]*$/, 'Must be the name of a Functions secret, such as PORTAL_TOKEN'),
  ),
});

const feedSchema = v.variant('type', [
  v.strictObject({
    type: v.literal('urlTemplate'),
    url: v.pipe(templateSchema, httpUrlSchema),
    secretHeader: v.nullish(secretHeaderSchema, null),
    redirectHosts: v.optional(v.array(hostSchema), []),
  }),
  v.strictObject({
    type: v.literal('feedLink'),
    hosts: v.pipe(v.array(hostSchema), v.nonEmpty('Must list at least one host')),
  }),
]);

const identitySchema = v.variant('type', [
  v.strictObject({ type: v.literal('emailTemplate'), email: templateSchema }),
  v.strictObject({
    type: v.literal('openEducationApi'),
    baseUrl: httpUrlSchema,
    secretHeader: secretHeaderSchema,
  }),
]);

export const portalSettingsSchema = v.strictObject({
  feed: feedSchema,
  identity: identitySchema,
  studentIdCase: v.optional(v.picklist(['upper', 'lower']), 'upper'),
  patterns: v.optional(fieldPatternsSchema, {}),
});

/** The parsed form of config/portal.json. */
export type PortalSettings = v.InferOutput<typeof portalSettingsSchema>;
export type SecretHeader = v.InferOutput<typeof secretHeaderSchema>;

/** Validates the contents of portal.json, including their consistency with `campus`. */
export function parsePortalSettings(contents: unknown, campus: CampusSettings): PortalSettings {
  const schema = v.pipe(
    portalSettingsSchema,
    v.forward(
      v.check(
        ({ feed }) => (feed.type === 'feedLink') === (campus.feedLinkInstructions !== null),
        'Must have type "feedLink" if and only if campus.json sets feedLinkInstructions',
      ),
      ['feed'],
    ),
    v.forward(
      v.check(
        ({ identity }) =>
          identity.type !== 'emailTemplate' ||
          campus.emailDomains.some((domain) => identity.email.toLowerCase().endsWith(`@${domain}`)),
        'The domain of "email" must be one of emailDomains in campus.json',
      ),
      ['identity'],
    ),
  );
  return parseSettingsFile('portal.json', schema, contents);
}

/** Returns the names of the Functions secrets that `settings` refer to. */
export function listSecretNames(settings: PortalSettings): string[] {
  const secretNames = [settings.feed, settings.identity].flatMap((section) =>
    'secretHeader' in section && section.secretHeader ? [section.secretHeader.secretName] : [],
  );
  return [...new Set(secretNames)];
}
