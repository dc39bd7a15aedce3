import { createStudentId } from '../support';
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

let ada: TestCaller;
let ben: TestCaller;

beforeEach(async () => {
  [ada, ben] = await createVerifiedCallers(server, 2);
});

describe.each(['remove', 'block'] as const)('%s, applied to a friend,', (action) => {
  beforeEach(() => createFriendship(ben, ada));

  test('cancels the friendship silently', async () => {
    const friendship = await readFriendship(ada, ben);
    await applyAction(ada, action, ben);
    expect(await readFriendship(ada, ben)).toEqual({
      ...friendship,
      state: 'cancelled',
      alertRecipientId: null,
      respondedAt: expect.any(Number),
    });
    expect(await readFriendCounts(ada, ben)).toEqual([0, 0]);
  });

  test("prunes both students' pins and groups", async () => {
    const { pins, groups } = server.database;
    const group = { id: 'lab', name: 'Lab', memberIds: ['kept'] };
    for (const [owner, friend] of [
      [ada, ben],
      [ben, ada],
    ]) {
      const memberIds = [friend.uid, 'kept'];
      await pins.doc(owner.uid).set({ friendIds: memberIds });
      await groups.doc(owner.uid).set({ groups: [{ ...group, memberIds }] });
    }

    await applyAction(ada, action, ben);

    for (const { uid } of [ada, ben]) {
      expect((await pins.doc(uid).get()).data()).toEqual({ friendIds: ['kept'] });
      expect((await groups.doc(uid).get()).data()).toEqual({ groups: [group] });
    }
  });
});

test('blocking a requester leaves the same document as declining', async () => {
  await ben.sendRequest(ada);
  const request = await readFriendship(ada, ben);
  await applyAction(ada, 'block', ben);
  expect(await readFriendship(ada, ben)).toEqual({
    ...request,
    state: 'declined',
    alertRecipientId: null,
    respondedAt: expect.any(Number),
  });
});

test('blocking an addressee does not reveal their name', async () => {
  await ada.sendRequest(ben);
  await applyAction(ada, 'block', ben);
  expect(await ada.readBlocks()).toMatchObject([{ label: ben.studentId }]);
  expect(await readFriendship(ada, ben)).toMatchObject({ state: 'cancelled' });
});

test.each([
  ['cancel', () => ben.sendRequest(ada)],
  ['remove', () => createFriendship(ben, ada)],
] as const)("a queued block applies after the other student's %s", async (action, connect) => {
  await connect();
  const { id } = await readFriendship(ada, ben);
  await applyAction(ben, action, ada);
  await applyAction(ada, 'block', ben, id);
  expect(await getResultCode(ben.sendRequest(ada))).toBe('student_not_found');
});

describe('after a block', () => {
  /** Returns the `error` object of the HTTP reply. */
  const getErrorBody = (call: Promise<unknown>) => call.catch((error: Error) => error.cause);

  beforeEach(async () => {
    await createFriendship(ben, ada);
    await applyAction(ada, 'block', ben);
  });

  test("the blocker's list has a labelled entry", async () => {
    expect(await ada.readBlocks()).toEqual([
      { id: expect.any(String), ownerId: ada.uid, label: ben.name, createdAt: expect.any(Number) },
    ]);
  });

  test('a request gets the same reply as one to an unknown ID', async () => {
    const expected = await getErrorBody(ben.sendRequest({ studentId: createStudentId() }));
    expect(expected).toMatchObject({ details: { reason: 'student_not_found' } });
    expect(await getErrorBody(ben.sendRequest(ada))).toEqual(expected);
  });

  test('a scan gets the same reply as one of an expired code', async () => {
    const input = { token: 'x'.repeat(32), confirm: false };
    const expected = await getErrorBody(ben.call('pairByToken', input));
    expect(expected).toMatchObject({ details: { reason: 'code_expired' } });
    expect(await getErrorBody(scanCode(ben, ada, { confirm: false }))).toEqual(expected);
  });

  test('the blocker cannot reach the blocked student either', async () => {
    expect(await getResultCode(ada.sendRequest(ben))).toBe('student_not_found');
  });

  test('the blocked student cannot lift the block', async () => {
    const [{ id }] = await ada.readBlocks();
    await ben.call('unblockStudent', { blockId: id });
    expect(await getResultCode(ben.sendRequest(ada))).toBe('student_not_found');
    expect(await ada.readBlocks()).toHaveLength(1);
  });

  test('unblocking lets a kept code send a request, and no more', async () => {
    const [{ id }] = await ada.readBlocks();
    await ada.call('unblockStudent', { blockId: id });
    expect(await ada.readBlocks()).toEqual([]);
    expect(await scanCode(ben, ada)).toMatchObject({ state: 'pending' });
  });

  test('a code issued during the block only sends a request afterwards', async () => {
    await ada.regenerateQr();
    const [{ id }] = await ada.readBlocks();
    await ada.call('unblockStudent', { blockId: id });
    expect(await scanCode(ben, ada)).toMatchObject({ state: 'pending' });
  });

  describe('and the recreation of the blocked account', () => {
    let recreated: TestCaller;

    beforeEach(async () => {
      await ben.call('requestDeletion', null);
      recreated = await createVerifiedCaller(server, { studentId: ben.studentId });
    });

    test('the block still applies', async () => {
      expect(recreated.uid).not.toBe(ben.uid);
      expect(await getResultCode(recreated.sendRequest(ada))).toBe('student_not_found');
      expect(await getResultCode(scanCode(recreated, ada))).toBe('code_expired');
    });

    test('the "Deleted account" entry still unblocks', async () => {
      const [{ id, label }] = await ada.readBlocks();
      expect(label).toBe('Deleted account');
      await ada.call('unblockStudent', { blockId: id });
      expect(await recreated.sendRequest(ada)).toEqual({ state: 'pending' });
    });
  });
});
