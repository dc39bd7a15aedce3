import { readAllDocuments } from './support/documents';
import { applyAction, createFriendship } from './support/friendships';
import { startInProcessServer, type InProcessServer } from './support/servers';
import { createVerifiedCallers, type TestCaller } from './support/callers';

let server: InProcessServer;
let ada: TestCaller;
let ben: TestCaller;

beforeEach(async () => {
  server = await startInProcessServer();
  [ada, ben] = await createVerifiedCallers(server, 2);
});
afterEach(() => server.close());

async function expectNoEffect(replay: () => Promise<unknown>) {
  const documents = await readAllDocuments(server);
  server.clock.now += 1000;
  await replay();
  expect(await readAllDocuments(server)).toEqual(documents);
}

test.each([
  ['accept', () => ben.sendRequest(ada)],
  ['decline', () => ben.sendRequest(ada)],
  ['cancel', () => ada.sendRequest(ben)],
  ['remove', () => createFriendship(ada, ben)],
  ['block', () => createFriendship(ada, ben)],
] as const)('a replayed %s succeeds and changes nothing', async (action, connect) => {
  await connect();
  await applyAction(ada, action, ben);
  await ada.regenerateQr();
  await expectNoEffect(() => applyAction(ada, action, ben));
});

test('a replayed unblock succeeds and leaves a later block in force', async () => {
  await ben.sendRequest(ada);
  await applyAction(ada, 'block', ben);
  const [{ id: blockId }] = await ada.readBlocks();
  await ada.call('unblockStudent', { blockId });
  await applyAction(ada, 'block', ben);
  await expectNoEffect(() => ada.call('unblockStudent', { blockId }));
});

test('a replayed accept does not restore a friendship that has since ended', async () => {
  await createFriendship(ben, ada);
  await applyAction(ben, 'remove', ada);
  await expectNoEffect(() => applyAction(ada, 'accept', ben));
});
