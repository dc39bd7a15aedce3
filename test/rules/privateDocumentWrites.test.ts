import { deleteDoc, doc, runTransaction, setDoc } from 'firebase/firestore';
import {
  MAX_GROUP_MEMBERS,
  MAX_GROUP_NAME_LENGTH,
  MAX_GROUPS,
  MAX_PINS,
} from '../../src/constants/limits';
import { buildDeviceToken, buildGroup, buildIds, INSTALL_ID } from './documents';
import { getVerdict, setUpRulesEnvironment } from './environment';

const INVALID_ID_LISTS = [
  ['a duplicate id', ['friend', 'friend']],
  ['a number', ['friend', 7]],
  ['null', [null]],
  ['a map', [{ id: 'friend' }]],
  ['an empty id', ['friend', '']],
  ['an id with a slash', ['a/b']],
  ['an id of 129 characters', buildIds(1, 129)],
  ['a string instead of a list', 'friend'],
  ['a map instead of a list', {}],
];

function setAsOwner(path: string, data: object) {
  return getVerdict('owner', (client) => setDoc(doc(client, path), data));
}

function buildGroups(count: number, overrides = {}) {
  return buildIds(count).map((id) => buildGroup({ id, ...overrides }));
}

setUpRulesEnvironment();

test.each([
  ['pins/owner', { friendIds: ['friend'] }],
  ['groups/owner', { groups: [buildGroup()] }],
])('a transaction can read and then create %s', async (path, data) => {
  const createDocument = (client) =>
    runTransaction(client, async (transaction) => {
      const snapshot = await transaction.get(doc(client, path));
      transaction.set(snapshot.ref, data);
    });
  expect(await getVerdict('owner', createDocument)).toBe('allowed');
});

describe('pins', () => {
  test.each([
    [0, 'allowed'],
    [MAX_PINS, 'allowed'],
    [MAX_PINS + 1, 'denied'],
  ])('a list of %d ids is %s', async (count, expected) => {
    expect(await setAsOwner('pins/owner', { friendIds: buildIds(count) })).toBe(expected);
  });

  test.each(INVALID_ID_LISTS)('friendIds cannot hold %s', async (_description, friendIds) => {
    expect(await setAsOwner('pins/owner', { friendIds })).toBe('denied');
  });

  test.each([{}, { friendIds: [], note: 'extra' }])('the document cannot be %j', async (data) => {
    expect(await setAsOwner('pins/owner', data)).toBe('denied');
  });
});

describe('groups', () => {
  const saveGroups = (groups) => setAsOwner('groups/owner', { groups });

  test('the largest document can be created and then replaced', async () => {
    const groups = buildGroups(MAX_GROUPS, {
      name: '😀'.repeat(MAX_GROUP_NAME_LENGTH),
      memberIds: buildIds(MAX_GROUP_MEMBERS, 128),
    });
    expect(await saveGroups(groups)).toBe('allowed');
    expect(await saveGroups([...groups].reverse())).toBe('allowed');
  });

  test('one group over the limit is denied', async () => {
    expect(await saveGroups(buildGroups(MAX_GROUPS + 1))).toBe('denied');
  });

  test.each([
    ['no members', 'allowed', { memberIds: [] }],
    ['one member over the limit', 'denied', { memberIds: buildIds(MAX_GROUP_MEMBERS + 1) }],
    ['a one-character name', 'allowed', { name: 'A' }],
    ['an empty name', 'denied', { name: '' }],
    ['a name over the limit', 'denied', { name: 'a'.repeat(MAX_GROUP_NAME_LENGTH + 1) }],
    ['a numeric name', 'denied', { name: 7 }],
    ['a UUID as its id', 'allowed', { id: INSTALL_ID }],
    ['a numeric id', 'denied', { id: 7 }],
    ['an id of 129 characters', 'denied', { id: 'g'.repeat(129) }],
    ['an unknown field', 'denied', { note: 'extra' }],
  ])('a group with %s is %s', async (_description, expected, overrides) => {
    expect(await saveGroups([buildGroup(overrides)])).toBe(expected);
  });

  test.each(['id', 'name', 'memberIds'])('a group without %s is denied', async (field) => {
    const group = buildGroup();
    delete group[field];
    expect(await saveGroups([group])).toBe('denied');
  });

  test.each(INVALID_ID_LISTS)('memberIds cannot hold %s', async (_description, memberIds) => {
    expect(await saveGroups([buildGroup({ memberIds })])).toBe('denied');
  });

  test.each([...Array(MAX_GROUPS).keys()])('the group at index %d is validated', async (index) => {
    expect(await saveGroups([...buildGroups(index), buildGroup({ name: '' })])).toBe('denied');
  });

  test.each([{}, { groups: {} }, { groups: '' }, { groups: [], note: 'extra' }])(
    'the document cannot be %j',
    async (data) => {
      expect(await setAsOwner('groups/owner', data)).toBe('denied');
    },
  );
});

describe('deviceTokens', () => {
  const path = `deviceTokens/owner_${INSTALL_ID}`;

  test.each([
    ['the android platform', 'allowed', { platform: 'android' }],
    ['an unknown platform', 'denied', { platform: 'web' }],
    ["another student's profileId", 'denied', { profileId: 'friend' }],
    ['a token of 4096 characters', 'allowed', { token: 't'.repeat(4096) }],
    ['a token of 4097 characters', 'denied', { token: 't'.repeat(4097) }],
    ['an empty token', 'denied', { token: '' }],
    ['a list as its token', 'denied', { token: ['t'] }],
    ['a string as updatedAt', 'denied', { updatedAt: 'today' }],
    ['an unknown field', 'denied', { note: 'extra' }],
  ])('a document with %s is %s', async (_description, expected, overrides) => {
    expect(await setAsOwner(path, { ...buildDeviceToken('owner'), ...overrides })).toBe(expected);
  });

  test.each(Object.keys(buildDeviceToken('owner')))('%s is required', async (field) => {
    const deviceToken = buildDeviceToken('owner');
    delete deviceToken[field];
    expect(await setAsOwner(path, deviceToken)).toBe('denied');
  });

  test.each(['owner', 'owner_phone', `friend_${INSTALL_ID}`, `owner_extra_${INSTALL_ID}`])(
    'the id %s is denied',
    async (id) => {
      expect(await setAsOwner(`deviceTokens/${id}`, buildDeviceToken('owner'))).toBe('denied');
    },
  );

  test('a deleted user can delete their own absent token while signing out', async () => {
    const deleteToken = (client) => deleteDoc(doc(client, `deviceTokens/deleted_${INSTALL_ID}`));
    expect(await getVerdict('deleted', deleteToken)).toBe('allowed');
  });
});
