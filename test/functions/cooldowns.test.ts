import { millisecondsInWeek } from 'date-fns/constants';
import { RATE_LIMITS } from '../../functions/src/rateLimits';
import { createStudentId } from '../support';
import { applyAction, createFriendship, readFriendship } from './support/friendships';
import { getResultCode } from './support/results';
import { START_TIME, startInProcessServer, type InProcessServer } from './support/servers';
import { createVerifiedCaller, createVerifiedCallers, type TestCaller } from './support/callers';

let server: InProcessServer;
let ada: TestCaller;
let ben: TestCaller;

beforeEach(async () => {
  server = await startInProcessServer();
  [ada, ben] = await createVerifiedCallers(server, 2);
});
afterEach(() => server.close());

describe('after a decline', () => {
  const retryAt = START_TIME + millisecondsInWeek;

  beforeEach(async () => {
    await ada.sendRequest(ben);
    await applyAction(ben, 'decline', ada);
  });

  test('the sender is refused for 7 days', async () => {
    server.clock.now = retryAt - 1;
    const expected = { reason: 'request_cooldown', retryAt };
    await expect(ada.sendRequest(ben)).rejects.toMatchObject(expected);
  });

  test('the sender may send again after 7 days', async () => {
    server.clock.now = retryAt;
    expect(await ada.sendRequest(ben)).toEqual({ state: 'pending' });
  });

  test('recreating the account does not end the cooldown', async () => {
    await ada.call('requestDeletion', null);
    const recreated = await createVerifiedCaller(server, { studentId: ada.studentId });
    expect(await getResultCode(recreated.sendRequest(ben))).toBe('request_cooldown');
  });

  test('the student who declined may send a request at once', async () => {
    expect(await ben.sendRequest(ada)).toEqual({ state: 'pending' });
  });

  test('a later friendship clears the cooldown', async () => {
    await createFriendship(ben, ada);
    await applyAction(ada, 'remove', ben);
    expect(await ada.sendRequest(ben)).toEqual({ state: 'pending' });
  });
});

describe('after a cancellation', () => {
  beforeEach(async () => {
    await ada.sendRequest(ben);
    await applyAction(ada, 'cancel', ben);
  });

  test('a resend alerts nobody', async () => {
    await ada.sendRequest(ben);
    expect(await readFriendship(ada, ben)).toMatchObject({ alertRecipientId: null });
  });

  test('a request 7 days later alerts the addressee', async () => {
    server.clock.now += millisecondsInWeek;
    await ada.sendRequest(ben);
    expect(await readFriendship(ada, ben)).toMatchObject({ alertRecipientId: ben.uid });
  });

  test('a request in the other direction alerts its addressee', async () => {
    await ben.sendRequest(ada);
    expect(await readFriendship(ada, ben)).toMatchObject({ alertRecipientId: ada.uid });
  });
});

test.each([
  ['request', 'student_not_found', () => ada.sendRequest({ studentId: createStudentId() })],
  [
    'scan',
    'code_expired',
    () => ada.call('pairByToken', { token: 'x'.repeat(32), confirm: false }),
  ],
  ['regenerate', 'ok', () => ada.regenerateQr()],
] as const)('the %s rate limit refuses calls until retryAt', async (action, expected, call) => {
  const { maxCalls, windowMs } = RATE_LIMITS[action];
  const retryAt = START_TIME + windowMs;
  await getResultCode(call());
  await server.database.rateLimits.doc(`${ada.uid}_${action}`).update({ callCount: maxCalls - 1 });

  expect(await getResultCode(call())).toBe(expected);
  await expect(call()).rejects.toMatchObject({ reason: 'rate_limited', retryAt });
  server.clock.now = retryAt;
  expect(await getResultCode(call())).toBe(expected);
});
