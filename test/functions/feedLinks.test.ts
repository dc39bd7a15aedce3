import { FEED_LINK_CAMPUS } from '../../dev/campus';
import { findPathsContaining } from './support/documents';
import { getResultCode } from './support/results';
import { deployedServer, startInProcessServer, type InProcessServer } from './support/servers';
import { signInCaller, type TestCaller } from './support/callers';
import { EXAM, LECTURE, syncAfterDelay } from './support/timetables';

jest.mock('firebase-functions/logger');

let server: InProcessServer;
let student: TestCaller;
let feedLink: string;

const issueFeedLink = () => server.portal.issueFeedLink(student.studentId);

beforeEach(async () => {
  server = await startInProcessServer(FEED_LINK_CAMPUS, { feed: 'feedLink' });
  student = await signInCaller(server, { classes: [LECTURE] });
  feedLink = await issueFeedLink();
});
afterEach(() => server.close());

describe('verification', () => {
  test('accepts a link pasted with whitespace, and syncs use it', async () => {
    await student.verifyId({ feedLink: ` ${feedLink}\n` });
    expect(await syncAfterDelay(server, student)).toMatchObject({ result: 'ok', count: 1 });
  });

  test.each([undefined, '', 'my timetable'])('refuses the link %p', async (link) => {
    expect(await getResultCode(student.verifyId({ feedLink: link }))).toBe('feed_link_invalid');
  });

  test('refuses a link to an unlisted host', async () => {
    const link = await deployedServer.portal.issueFeedLink(student.studentId);
    expect(await getResultCode(student.verifyId({ feedLink: link }))).toBe('feed_link_invalid');
  });

  test.each([
    [{ type: 'status', status: 404 }, 'feed_link_revoked'],
    [{ type: 'loginPage' }, 'feed_link_invalid'],
    [{ type: 'status', status: 500 }, 'portal_unavailable'],
  ] as const)('reports %j as %s and links nothing', async (fault, expected) => {
    await server.portal.setFault(student.studentId, fault);
    expect(await getResultCode(student.verifyId({ feedLink }))).toBe(expected);
    expect(await student.readProfile()).toBeUndefined();
  });
});

describe('a stored link', () => {
  const findLinkPaths = () => findPathsContaining(server, [new URL(feedLink).pathname]);

  beforeEach(async () => {
    await student.verifyId({ feedLink });
    await syncAfterDelay(server, student);
  });

  test('that is revoked fails the sync and keeps the timetable', async () => {
    await issueFeedLink();
    expect(await syncAfterDelay(server, student)).toMatchObject({ cause: 'feed_link_revoked' });
    expect(await student.readSessions()).toHaveLength(1);
  });

  test('appears in one server-only document, even after a failed sync', async () => {
    await issueFeedLink();
    await syncAfterDelay(server, student);
    expect(await findLinkPaths()).toEqual([`feedLinks/${student.uid}`]);
  });

  test('is deleted with the account', async () => {
    await student.call('requestDeletion', null);
    expect(await findLinkPaths()).toEqual([]);
  });

  test('is replaced by a working link, which syncs at once and afterwards', async () => {
    await student.setClasses([LECTURE, EXAM]);
    const outcome = await student.call('replaceFeedLink', { feedLink: await issueFeedLink() });
    expect(outcome).toMatchObject({ result: 'ok', count: 2 });
    expect(await syncAfterDelay(server, student)).toMatchObject({ result: 'ok', count: 2 });
  });

  test('is not replaced by a link to an empty calendar', async () => {
    await student.setClasses([]);
    const replacement = student.call('replaceFeedLink', { feedLink: await issueFeedLink() });
    expect(await getResultCode(replacement)).toBe('feed_link_empty');
    expect(await findLinkPaths()).toEqual([`feedLinks/${student.uid}`]);
  });

  test('is not replaced by a link that fails', async () => {
    const replacement = student.call('replaceFeedLink', { feedLink: `${feedLink}0` });
    expect(await getResultCode(replacement)).toBe('feed_link_revoked');
    expect(await syncAfterDelay(server, student)).toMatchObject({ result: 'ok' });
  });
});
