import * as logger from 'firebase-functions/logger';
import { sendPush } from '../../functions/src/push/sendPush';
import type { Friendship } from '../../src/types/friends';
import { readAllDocuments } from './support/documents';
import { applyAction, readFriendship } from './support/friendships';
import { startInProcessServer, type InProcessServer } from './support/servers';
import { createVerifiedCallers, type TestCaller } from './support/callers';

jest.mock('firebase-functions/logger');

const send = jest.fn<Promise<void>, [string, string, string]>();

let server: InProcessServer;
let ada: TestCaller;
let ben: TestCaller;
let request: Friendship;

beforeEach(async () => {
  jest.resetAllMocks();
  send.mockResolvedValue();
  server = await startInProcessServer();
  server.context.pushSender = { send };
  [ada, ben] = await createVerifiedCallers(server, 2);
  await ada.registerDevice('ada-phone');
  await ben.registerDevice('ben-phone');
  await ada.sendRequest(ben);
  request = await readFriendship(ada, ben);
});
afterEach(() => server.close());

function listRecipientTokens() {
  return send.mock.calls.map(([token]) => token).sort();
}

test('an event that is delivered twice is sent once', async () => {
  await sendPush(server.context, undefined, request);
  await sendPush(server.context, undefined, request);
  expect(listRecipientTokens()).toEqual(['ben-phone']);
});

test('a rename sends nothing', async () => {
  await sendPush(server.context, request, { ...request, requesterName: 'Ada L' });
  expect(send).not.toHaveBeenCalled();
});

test('a resend after a cancellation sends nothing', async () => {
  await applyAction(ada, 'cancel', ben);
  const cancelled = await readFriendship(ada, ben);
  await ada.sendRequest(ben);
  await sendPush(server.context, cancelled, await readFriendship(ada, ben));
  expect(send).not.toHaveBeenCalled();
});

test("the addressee's toggle suppresses a request", async () => {
  await server.database.profiles.doc(ben.uid).update({ notifyRequestReceived: false });
  await sendPush(server.context, undefined, request);
  expect(send).not.toHaveBeenCalled();
});

test("the requester's toggle suppresses an acceptance", async () => {
  await server.database.profiles.doc(ada.uid).update({ notifyRequestAccepted: false });
  await applyAction(ben, 'accept', ada);
  await sendPush(server.context, request, await readFriendship(ada, ben));
  expect(send).not.toHaveBeenCalled();
});

test.each([
  ['fails', () => Promise.reject(new Error('token is not registered'))],
  ['hangs', () => new Promise<void>(() => {})],
])('a send that %s is logged and does not affect another device', async (_, sendOnce) => {
  await ben.registerDevice('ben-tablet');
  send.mockImplementationOnce(sendOnce);
  await sendPush(server.context, undefined, request);
  expect(listRecipientTokens()).toEqual(['ben-phone', 'ben-tablet']);
  expect(logger.warn).toHaveBeenCalledTimes(1);
});

test('without a sender, an event writes nothing', async () => {
  const documents = await readAllDocuments(server);
  await sendPush({ ...server.context, pushSender: undefined }, undefined, request);
  expect(await readAllDocuments(server)).toEqual(documents);
});
