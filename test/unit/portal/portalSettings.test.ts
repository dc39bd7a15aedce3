import campusFile from '../../../config/campus.json';
import portalFile from '../../../config/portal.json';
import { DEV_CAMPUS, FEED_LINK_CAMPUS } from '../../../dev/campus';
import { buildPortalSettings } from '../../../dev/portal/portalSettings';
import { listSecretNames, parsePortalSettings } from '../../../functions/src/portal/portalSettings';
import { parseCampusSettings } from '../../../src/domain/campusSettings';

const PORTAL_URL = 'https://portal.example';
const SETTINGS = buildPortalSettings(PORTAL_URL);

test('the files in config/ are valid together', () => {
  expect(() => parsePortalSettings(portalFile, parseCampusSettings(campusFile))).not.toThrow();
});

test.each([
  ['feed.type', { feed: { type: 'scrape' } }],
  ['feed.url', { feed: { type: 'urlTemplate', url: `${PORTAL_URL}/all.ics` } }],
  ['feed.url', { feed: { type: 'urlTemplate', url: 'https://{studentId}.example/feed' } }],
  ['feed.url', { feed: { type: 'urlTemplate', url: 'https://a:b@portal.example/{studentId}' } }],
  ['feed.hosts.0', { feed: { type: 'feedLink', hosts: ['portal.example/calendars'] } }],
  ['feed.hosts.0', { feed: { type: 'feedLink', hosts: ['*.portal.example'] } }],
  ['feed', { feed: { type: 'feedLink', hosts: ['portal.example'] } }],
  ['identity', { identity: undefined }],
  ['identity', { identity: { type: 'emailTemplate', email: '{studentId}@other.example' } }],
  ['identity.email', { identity: { type: 'emailTemplate', email: 'all@student.example.edu' } }],
  ['identity.secretHeader', { identity: { type: 'openEducationApi', baseUrl: PORTAL_URL } }],
  ['patterns.title.0.regex', { patterns: { title: [{ sources: ['summary'], regex: '(' }] } }],
  ['patterns.titles', { patterns: { titles: [] } }],
])('the error names %s for %j', (path, changes) => {
  expect(() => parsePortalSettings({ ...SETTINGS, ...changes }, DEV_CAMPUS)).toThrow(`\n${path}: `);
});

test('feedLinkInstructions without feed links is an error', () => {
  expect(() => parsePortalSettings(SETTINGS, FEED_LINK_CAMPUS)).toThrow('feedLinkInstructions');
});

test.each([
  [{}, []],
  [{ feed: 'protectedUrlTemplate', identity: 'openEducationApi' }, ['PORTAL_TOKEN']],
])('the mode %j needs the secrets %j', (mode, expectedNames) => {
  const settings = parsePortalSettings(buildPortalSettings(PORTAL_URL, mode), DEV_CAMPUS);
  expect(listSecretNames(settings)).toEqual(expectedNames);
});
