import { MAX_FRIENDS } from '../../src/constants/limits';
import type { FriendAction } from '../../src/types/friends';
import {
  applyAction,
  createFriendship,
  readFriendCounts,
  readFriendship,
  scanCode,
} from './support/friendships';
import { getResultCode } from './support/results';
import { deployedServer as server } from './support/servers';
import {
  createVerifiedCaller,
  createVerifiedCallers,
  signInCaller,
  type TestCaller,
} from './support/callers';

let ada: TestCaller;
let ben: TestCaller;

beforeEach(async () => {
  [ada, ben] = await createVerifiedCallers(server, 2);
});

describe('sendRequest', () => {
  test('creates a pending request that shows the requester only the typed ID', async () => {
    const reply = await ada.sendRequest({ studentId: ` ${ben.studentId.toLowerCase()} ` });
    expect(reply).toEqual({ state: 'pending' });
    expect(await readFriendship(ada, ben)).toEqual({
      id: expect.any(String),
      memberIds: [ada.uid, ben.uid].sort(),
      requesterId: ada.uid,
      addresseeId: ben.uid,
      state: 'pending',
      origin: 'request',
      requesterName: ada.name,
      addresseeName: null,
      typedStudentId: ben.studentId,
      alertRecipientId: ben.uid,
      createdAt: expect.any(Number),
      respondedAt: null,
    });
  });

  test("refuses the caller's own ID", async () => {
    expect(await getResultCode(ada.sendRequest(ada))).toBe('own_id');
  });

  test('does not find an unverified student', async () => {
    const unverified = await signInCaller(server);
    expect(await getResultCode(ada.sendRequest(unverified))).toBe('student_not_found');
  });

  test('allows one pending request per pair', async () => {
    await ada.sendRequest(ben);
    expect(await getResultCode(ada.sendRequest(ben))).toBe('request_pending');
  });

  test('refuses an existing friend', async () => {
    await createFriendship(ada, ben);
    expect(await getResultCode(ben.sendRequest(ada))).toBe('already_friends');
  });

  test('accepts a pending request in the reverse direction', async () => {
    await ada.sendRequest(ben);
    const { id } = await readFriendship(ada, ben);
    expect(await ben.sendRequest(ada)).toEqual({ state: 'accepted' });
    expect(await readFriendship(ada, ben)).toMatchObject({ id, state: 'accepted' });
  });

  test('leaves one accepted record after simultaneous reverse requests', async () => {
    await Promise.all([ada.sendRequest(ben), ben.sendRequest(ada)]);
    const query = server.database.friendships.where('memberIds', 'array-contains', ada.uid);
    const { docs } = await query.get();
    expect(docs.map((snapshot) => snapshot.data().state)).toEqual(['accepted']);
    expect(await readFriendCounts(ada, ben)).toEqual([1, 1]);
  });
});

describe('respondRequest', () => {
  beforeEach(() => ada.sendRequest(ben));

  test("accept reveals the addressee's name and counts the friend for both", async () => {
    await applyAction(ben, 'accept', ada);
    expect(await readFriendship(ada, ben)).toMatchObject({
      state: 'accepted',
      addresseeName: ben.name,
      alertRecipientId: ada.uid,
      respondedAt: expect.any(Number),
    });
    expect(await readFriendCounts(ada, ben)).toEqual([1, 1]);
  });

  test('decline is silent and reveals no name', async () => {
    await applyAction(ben, 'decline', ada);
    expect(await readFriendship(ada, ben)).toMatchObject({
      state: 'declined',
      addresseeName: null,
      alertRecipientId: null,
    });
  });

  test('a requester cannot accept their own request', async () => {
    expect(await getResultCode(applyAction(ada, 'accept', ben))).toBe('not_permitted');
  });

  test('a third student cannot accept a request', async () => {
    const stranger = await createVerifiedCaller(server);
    const { id } = await readFriendship(ada, ben);
    expect(await getResultCode(applyAction(stranger, 'accept', ada, id))).toBe(
      'friendship_changed',
    );
  });

  test('a cancelled request cannot be accepted', async () => {
    await applyAction(ada, 'cancel', ben);
    expect(await getResultCode(applyAction(ben, 'accept', ada))).toBe('friendship_changed');
  });

  test('an accepted request cannot be cancelled', async () => {
    await applyAction(ben, 'accept', ada);
    expect(await getResultCode(applyAction(ada, 'cancel', ben))).toBe('friendship_changed');
  });

  test.each<FriendAction>(['accept', 'decline', 'cancel', 'remove', 'block'])(
    'a queued %s cannot affect a later request',
    async (action) => {
      const { id } = await readFriendship(ada, ben);
      await applyAction(ada, 'cancel', ben);
      await ada.sendRequest(ben);
      const [actor, other] = action === 'cancel' ? [ada, ben] : [ben, ada];
      expect(await getResultCode(applyAction(actor, action, other, id))).toBe('friendship_changed');
    },
  );
});

describe('the friend limit', () => {
  function setFriendCount(student: TestCaller, friendCount: number) {
    return server.database.profiles.doc(student.uid).update({ friendCount });
  }

  describe.each([
    ['the caller', () => ada, 'own_friend_limit'],
    ['the other student', () => ben, 'other_friend_limit'],
  ])('of %s', (_, getStudent, expected) => {
    test.each([
      ['a request', () => ada.sendRequest(ben)],
      ['a scan', () => scanCode(ada, ben)],
    ])('stops %s', async (_, call) => {
      await setFriendCount(getStudent(), MAX_FRIENDS);
      expect(await getResultCode(call())).toBe(expected);
    });

    test.each([
      ['a response', () => applyAction(ada, 'accept', ben)],
      ['a reverse request', () => ada.sendRequest(ben)],
      ['a scan', () => scanCode(ada, ben)],
    ])('stops acceptance by %s', async (_, call) => {
      await ben.sendRequest(ada);
      await setFriendCount(getStudent(), MAX_FRIENDS);
      expect(await getResultCode(call())).toBe(expected);
    });
  });

  test('racing accepts at 199 friends end at 200', async () => {
    const requesters = [ben, ...(await createVerifiedCallers(server, 2))];
    for (const requester of requesters) await requester.sendRequest(ada);
    await setFriendCount(ada, 199);

    const codes = await Promise.all(
      requesters.map((requester) => getResultCode(applyAction(ada, 'accept', requester))),
    );

    expect(codes.sort()).toEqual(['ok', 'own_friend_limit', 'own_friend_limit']);
    expect(await readFriendCounts(ada)).toEqual([200]);
  });
});
