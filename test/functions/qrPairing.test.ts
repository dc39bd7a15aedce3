import { QR_TOKEN_PATTERN } from '../../src/domain/links';
import {
  applyAction,
  createFriendship,
  readFriendCounts,
  readFriendship,
  scanCode,
} from './support/friendships';
import { getResultCode } from './support/results';
import { deployedServer as server } from './support/servers';
import { createVerifiedCaller, createVerifiedCallers, type TestCaller } from './support/callers';

let owner: TestCaller;
let scanner: TestCaller;

beforeEach(async () => {
  [owner, scanner] = await createVerifiedCallers(server, 2);
});

test("an unconfirmed scan returns the owner's name and creates nothing", async () => {
  const reply = await scanCode(scanner, owner, { confirm: false });
  expect(reply).toEqual({ state: 'accepted', name: owner.name });
  expect(await readFriendship(scanner, owner)).toBeUndefined();
});

test('a confirmed scan creates an accepted friendship that alerts the owner', async () => {
  await scanCode(scanner, owner);
  expect(await readFriendship(scanner, owner)).toMatchObject({
    state: 'accepted',
    origin: 'qr',
    requesterName: scanner.name,
    addresseeName: owner.name,
    typedStudentId: null,
    alertRecipientId: owner.uid,
  });
  expect(await readFriendCounts(scanner, owner)).toEqual([1, 1]);
});

test("a student's own code is refused", async () => {
  expect(await getResultCode(scanCode(owner, owner))).toBe('own_code');
});

test("a friend's code is refused", async () => {
  await createFriendship(owner, scanner);
  expect(await getResultCode(scanCode(scanner, owner))).toBe('already_friends');
});

test('regenerating expires the old code', async () => {
  const { qrToken } = await owner.readProfile();
  await owner.regenerateQr();
  const scan = scanner.call('pairByToken', { token: qrToken, confirm: true });
  expect(await getResultCode(scan)).toBe('code_expired');
});

test('the same entropy yields a different token each time', async () => {
  const input = { entropy: '0'.repeat(64) };
  const first = await owner.call('regenerateQr', input);
  const second = await owner.call('regenerateQr', input);
  expect(second.qrToken).toMatch(QR_TOKEN_PATTERN);
  expect(second).not.toEqual(first);
  expect(await owner.readProfile()).toMatchObject(second);
});

test.each([
  ['scanner', () => scanner.sendRequest(owner)],
  ['owner', () => owner.sendRequest(scanner)],
])("a scan settles the %s's pending request and alerts the owner", async (_, sendRequest) => {
  await sendRequest();
  const { id } = await readFriendship(scanner, owner);
  await scanCode(scanner, owner);
  expect(await readFriendship(scanner, owner)).toMatchObject({
    id,
    state: 'accepted',
    alertRecipientId: owner.uid,
  });
});

describe('a removed friend', () => {
  beforeEach(async () => {
    await scanCode(scanner, owner);
    await applyAction(owner, 'remove', scanner);
  });

  test('only sends a request with a code issued before the removal', async () => {
    expect(await scanCode(scanner, owner)).toMatchObject({ state: 'pending' });
    expect(await readFriendship(scanner, owner)).toMatchObject({
      state: 'pending',
      origin: 'request',
      typedStudentId: null,
    });
  });

  test('cannot settle that request by scanning again', async () => {
    await scanCode(scanner, owner);
    expect(await getResultCode(scanCode(scanner, owner))).toBe('request_pending');
  });

  test('still only sends a request after recreating their account', async () => {
    await scanner.call('requestDeletion', null);
    const recreated = await createVerifiedCaller(server, { studentId: scanner.studentId });
    expect(await scanCode(recreated, owner)).toMatchObject({ state: 'pending' });
  });

  test('pairs with a code issued after the removal', async () => {
    await owner.regenerateQr();
    expect(await scanCode(scanner, owner)).toMatchObject({ state: 'accepted' });
  });
});

test('a removal restricts the code even when the other student removed first', async () => {
  await scanCode(scanner, owner);
  await applyAction(scanner, 'remove', owner);
  await applyAction(owner, 'remove', scanner);
  expect(await scanCode(scanner, owner)).toMatchObject({ state: 'pending' });
});

describe('a declined sender', () => {
  beforeEach(async () => {
    await scanner.sendRequest(owner);
    await applyAction(owner, 'decline', scanner);
  });

  test('cannot bypass the cooldown with a code issued before the decline', async () => {
    expect(await getResultCode(scanCode(scanner, owner))).toBe('request_cooldown');
  });

  test('pairs with a code issued after the decline', async () => {
    await owner.regenerateQr();
    expect(await scanCode(scanner, owner)).toMatchObject({ state: 'accepted' });
  });
});
