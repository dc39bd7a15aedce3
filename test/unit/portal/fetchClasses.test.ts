import { inspect } from 'node:util';
import { RANGE } from './feedFixtures';
import { createAdapter, OPTICS, startStandIn } from './portalFixtures';

let standIn;
let otherStandIn;

beforeAll(async () => {
  [standIn, otherStandIn] = await Promise.all([startStandIn(), startStandIn()]);
});
afterAll(() => Promise.all([standIn.close(), otherStandIn.close()]));
afterEach(() => jest.restoreAllMocks());

function fetchClasses(student, settings = standIn.buildSettings(), options = {}) {
  return createAdapter(settings, options).fetchClasses(student, RANGE);
}

describe('a URL template', () => {
  test('returns every field of the classes', async () => {
    expect(await fetchClasses(await standIn.addStudent())).toEqual([
      { ...OPTICS, date: '2027-03-01', start: 540, end: 600 },
      { ...OPTICS, date: '2027-03-08', start: 540, end: 600 },
    ]);
  });

  test("applies the campus's closures", async () => {
    const closures = [{ name: 'Reading week', from: '2027-03-01', to: '2027-03-05' }];
    const classes = await fetchClasses(await standIn.addStudent(), standIn.buildSettings(), {
      closures,
    });
    expect(classes).toMatchObject([{ date: '2027-03-08' }]);
  });

  test('encodes the student ID', async () => {
    expect(await fetchClasses(await standIn.addStudent({ studentId: 'EN/27?#$&' }))).toHaveLength(
      2,
    );
  });

  test('applies studentIdCase', async () => {
    const student = await standIn.addStudent({ studentId: 'AB1234' });
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    await fetchClasses(student, { ...standIn.buildSettings(), studentIdCase: 'lower' });
    expect(String(fetchSpy.mock.calls[0][0])).toBe(`${standIn.url}/feeds/ab1234`);
  });

  test('sends the secret header', async () => {
    const settings = standIn.buildSettings({ feed: 'protectedUrlTemplate' });
    expect(await fetchClasses(await standIn.addStudent(), settings)).toHaveLength(2);
  });

  test('names a secret that is only whitespace', async () => {
    const settings = standIn.buildSettings({ feed: 'protectedUrlTemplate' });
    const getSecret = () => ' \n';
    await expect(fetchClasses(await standIn.addStudent(), settings, { getSecret })).rejects.toThrow(
      /^Secret \w+ is empty\.$/,
    );
  });

  test('keeps a secret that is not a valid header value out of the error', async () => {
    const settings = standIn.buildSettings({ feed: 'protectedUrlTemplate' });
    const getSecret = () => 'top-secret\nsecond line';
    const error = await fetchClasses(await standIn.addStudent(), settings, { getSecret }).catch(
      inspect,
    );
    expect(error).toEqual(expect.stringContaining('PortalError'));
    expect(error).not.toContain('top-secret');
  });
});

describe('faults', () => {
  test.each([
    [{ type: 'loginPage' }, 'feed_not_calendar'],
    [{ type: 'emptyBody' }, 'feed_not_calendar'],
    [{ type: 'cutOff' }, 'feed_truncated'],
    [{ type: 'disconnect' }, 'feed_truncated'],
    [{ type: 'status', status: 204 }, 'feed_not_calendar'],
    [{ type: 'status', status: 302 }, 'portal_error'],
    [{ type: 'status', status: 401 }, 'access_denied'],
    [{ type: 'status', status: 404 }, 'feed_not_found'],
    [{ type: 'status', status: 429 }, 'portal_busy'],
    [{ type: 'status', status: 500 }, 'portal_error'],
    [{ type: 'redirectLoop' }, 'redirect_refused'],
    [{ type: 'oversize' }, 'feed_too_large'],
    [{ type: 'oversizeCompressed' }, 'feed_too_large'],
  ])('%j rejects with %s and a message without the URL', async (fault, failureCause) => {
    const student = await standIn.addStudent({ fault });
    await expect(fetchClasses(student)).rejects.toMatchObject({
      failureCause,
      message: expect.not.stringMatching(`127.0.0.1|${student.studentId}`),
    });
  });

  test('the timeout covers both the headers and the body', async () => {
    // One test, so that both requests wait for the real timeout at the same time.
    await Promise.all(
      ['hang', 'slowBody'].map(async (type) => {
        const student = await standIn.addStudent({ fault: { type } });
        await expect(fetchClasses(student)).rejects.toMatchObject({
          failureCause: 'portal_timeout',
        });
      }),
    );
  });

  test('a stopped portal is unreachable', async () => {
    const stoppedStandIn = await startStandIn();
    await stoppedStandIn.close();
    const result = fetchClasses({ studentId: 'AB1234' }, stoppedStandIn.buildSettings());
    await expect(result).rejects.toMatchObject({ failureCause: 'portal_unreachable' });
  });
});

describe('redirects', () => {
  async function addRedirectedStudent(target, route: string) {
    const { studentId } = await target.addStudent();
    const url = `${target.url}/${route}/${studentId}`;
    return standIn.addStudent({ fault: { type: 'redirect', url } });
  }

  function buildRedirectSettings() {
    const { feed, identity } = standIn.buildSettings({ feed: 'protectedUrlTemplate' });
    return { feed: { ...feed, redirectHosts: [otherStandIn.url] }, identity };
  }

  test('the secret header follows a redirect on the same origin', async () => {
    const student = await addRedirectedStudent(standIn, 'protected-feeds');
    expect(await fetchClasses(student, buildRedirectSettings())).toHaveLength(2);
  });

  test('a redirect to a listed host is followed', async () => {
    const student = await addRedirectedStudent(otherStandIn, 'feeds');
    expect(await fetchClasses(student, buildRedirectSettings())).toHaveLength(2);
  });

  test('the secret header does not follow a redirect to another listed host', async () => {
    const student = await addRedirectedStudent(otherStandIn, 'protected-feeds');
    await expect(fetchClasses(student, buildRedirectSettings())).rejects.toThrow('HTTP 401');
  });

  test.each(['urlTemplate', 'feedLink'])('a %s never contacts an unlisted host', async (feed) => {
    const student = await addRedirectedStudent(otherStandIn, 'feeds');
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    const result = fetchClasses(student, standIn.buildSettings({ feed }));
    await expect(result).rejects.toMatchObject({ failureCause: 'redirect_refused' });
    expect(fetchSpy).toHaveBeenCalledTimes(1);
  });
});

describe('feed links', () => {
  const REVOKED = { failureCause: 'feed_link_revoked' };
  const fetchByLink = (student) =>
    fetchClasses(student, standIn.buildSettings({ feed: 'feedLink' }));

  test('a normalized webcal link returns the classes', async () => {
    const { studentId, feedLink } = await standIn.addStudent();
    const adapter = createAdapter(standIn.buildSettings({ feed: 'feedLink' }));
    const normalizedLink = adapter.normalizeFeedLink(feedLink.replace('http:', 'webcal:'));
    expect(await fetchByLink({ studentId, feedLink: normalizedLink })).toHaveLength(2);
  });

  test.each([401, 403, 404, 410])('HTTP %d means that the link is revoked', async (status) => {
    const student = await standIn.addStudent({ fault: { type: 'status', status } });
    await expect(fetchByLink(student)).rejects.toMatchObject(REVOKED);
  });

  test('a stored link on a host that is no longer listed is revoked', async () => {
    await expect(fetchByLink(await otherStandIn.addStudent())).rejects.toMatchObject(REVOKED);
  });

  test('a missing link is revoked', async () => {
    await expect(fetchByLink({ studentId: 'AB1234', feedLink: null })).rejects.toMatchObject(
      REVOKED,
    );
  });
});
