import { randomUUID } from 'node:crypto';
import { waitUntil } from 'async-wait-until';
import { listSentPushes } from '../../dev/backend/controlClient';
import { applyAction, createFriendship, readFriendship, scanCode } from './support/friendships';
import { deployedServer as server } from './support/servers';
import { createVerifiedCaller, createVerifiedCallers, type TestCaller } from './support/callers';

/** A trigger's first run includes the start of its process. */
const WAIT_OPTIONS = { timeout: 45_000 };

let ada: TestCaller;
let ben: TestCaller;

beforeEach(async () => {
  [ada, ben] = await createVerifiedCallers(server, 2);
});

describe('sendPush', () => {
  async function waitForPushes(token: string) {
    await waitUntil(async () => (await listSentPushes(token)).length > 0, WAIT_OPTIONS);
    return listSentPushes(token);
  }

  test.each([
    ['Friend request', 'wants to be your friend.', () => ben.sendRequest(ada)],
    ['Request accepted', 'accepted your friend request.', () => createFriendship(ada, ben)],
    ['New friend', 'scanned your code and is now your friend.', () => scanCode(ben, ada)],
  ])('delivers "%s"', async (title, bodySuffix, causeEvent) => {
    const token = randomUUID();
    await ada.registerDevice(token);
    await causeEvent();
    const body = `${ben.name} ${bodySuffix}`;
    expect(await waitForPushes(token)).toMatchObject([{ title, body }]);
  });
});

test('a device token moves to the account that registered it last', async () => {
  const sharedToken = randomUUID();
  const otherDevice = await ada.registerDevice(randomUUID());
  const first = await ada.registerDevice(sharedToken, Date.UTC(2099, 0));
  const last = await ben.registerDevice(sharedToken);

  await waitUntil(async () => !(await first.get()).exists, WAIT_OPTIONS);

  expect((await last.get()).exists).toBe(true);
  expect((await otherDevice.get()).exists).toBe(true);
});

describe('a rename', () => {
  const NEW_NAME = 'Ada Lovelace';

  /** All copies commit together, so one friendship shows when the trigger has finished. */
  async function renameAda() {
    const observer = await createVerifiedCaller(server);
    await createFriendship(ada, observer);
    await server.database.profiles.doc(ada.uid).update({ displayName: NEW_NAME });
    const isCopied = async () => (await readFriendship(ada, observer)).requesterName === NEW_NAME;
    await waitUntil(isCopied, WAIT_OPTIONS);
  }

  test('reaches a friendship that the student accepted', async () => {
    await createFriendship(ben, ada);
    await renameAda();
    const expected = { requesterName: ben.name, addresseeName: NEW_NAME };
    expect(await readFriendship(ada, ben)).toMatchObject(expected);
  });

  test('reaches an outgoing request', async () => {
    await ada.sendRequest(ben);
    await renameAda();
    expect(await readFriendship(ada, ben)).toMatchObject({ requesterName: NEW_NAME });
  });

  test('is not revealed to a pending requester', async () => {
    await ben.sendRequest(ada);
    await renameAda();
    expect(await readFriendship(ada, ben)).toMatchObject({ addresseeName: null });
  });

  test('is not revealed to a removed friend', async () => {
    await createFriendship(ada, ben);
    await applyAction(ada, 'remove', ben);
    await renameAda();
    expect(await readFriendship(ada, ben)).toMatchObject({ requesterName: ada.name });
  });
});
