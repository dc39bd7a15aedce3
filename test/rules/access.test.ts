import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { COLLECTIONS } from '../../src/constants/collections';
import { buildOwnedDocuments } from './documents';
import {
  getVerdict,
  listAllowedCallers,
  seedDocuments,
  setUpRulesEnvironment,
} from './environment';

const NOBODY = [];
const OWNER = ['owner'];
const FRIEND = ['friend'];

/** Who may perform each operation on the owner's document. */
const EXPECTED_ACCESS = [
  // collection, get, list, create, update, delete
  ['profiles', OWNER, NOBODY, NOBODY, OWNER, NOBODY],
  ['presence', [...FRIEND, ...OWNER], FRIEND, NOBODY, OWNER, NOBODY],
  ['pins', OWNER, NOBODY, OWNER, OWNER, NOBODY],
  ['groups', OWNER, NOBODY, OWNER, OWNER, NOBODY],
  ['deviceTokens', OWNER, OWNER, OWNER, OWNER, OWNER],
  ['friendships', OWNER, OWNER, NOBODY, NOBODY, NOBODY],
  ['sessions', OWNER, OWNER, NOBODY, NOBODY, NOBODY],
  ['blocks', OWNER, OWNER, NOBODY, NOBODY, NOBODY],
  ['syncLogs', OWNER, OWNER, NOBODY, NOBODY, NOBODY],
  ['deletionRequests', OWNER, NOBODY, NOBODY, NOBODY, NOBODY],
];

/** Query constraints that select the owner's documents. Where the app queries, they are its own. */
const OWNER_FILTERS = {
  profiles: [where('id', '==', 'owner')],
  presence: [where('profileId', 'in', ['owner']), where('sharingOn', '==', true)],
  pins: [where('friendIds', 'array-contains', 'friend')],
  groups: [where('groups', '!=', null)],
  deviceTokens: [where('profileId', '==', 'owner')],
  friendships: [
    where('memberIds', 'array-contains', 'owner'),
    where('state', 'in', ['pending', 'accepted']),
  ],
  sessions: [where('ownerId', '==', 'owner')],
  blocks: [where('ownerId', '==', 'owner')],
  syncLogs: [where('profileId', '==', 'owner')],
  deletionRequests: [where('profileId', '==', 'owner')],
};

setUpRulesEnvironment();

test('the access table covers every client collection', () => {
  expect(EXPECTED_ACCESS.map(([name]) => name).sort()).toEqual(Object.values(COLLECTIONS).sort());
});

describe.each(EXPECTED_ACCESS)('%s', (name, getters, listers, creators, updaters, deleters) => {
  const { id, data, change } = buildOwnedDocuments('owner')[name];
  const path = `${name}/${id}`;
  const formatCallers = (callers) => callers.join(' and ') || 'nobody';

  beforeEach(() => seedDocuments({ [path]: data }));

  test(`get is allowed for ${formatCallers(getters)}`, async () => {
    expect(await listAllowedCallers((client) => getDoc(doc(client, path)))).toEqual(getters);
  });

  test(`a query for the owner's documents is allowed for ${formatCallers(listers)}`, async () => {
    const runQuery = (client) => getDocs(query(collection(client, name), ...OWNER_FILTERS[name]));
    expect(await listAllowedCallers(runQuery)).toEqual(listers);
  });

  test('an unfiltered query is allowed for nobody', async () => {
    expect(await listAllowedCallers((client) => getDocs(collection(client, name)))).toEqual([]);
  });

  test(`create is allowed for ${formatCallers(creators)}`, async () => {
    await seedDocuments({ [path]: null });
    expect(await listAllowedCallers((client) => setDoc(doc(client, path), data))).toEqual(creators);
  });

  test(`update is allowed for ${formatCallers(updaters)}`, async () => {
    const updateDocument = (client) => updateDoc(doc(client, path), change);
    expect(await listAllowedCallers(updateDocument)).toEqual(updaters);
  });

  test(`delete is allowed for ${formatCallers(deleters)}`, async () => {
    expect(await listAllowedCallers((client) => deleteDoc(doc(client, path)))).toEqual(deleters);
  });
});

describe.each(['deleted', 'unverified'] as const)('a caller whose account is %s', (caller) => {
  const ownDocuments = Object.entries(buildOwnedDocuments(caller));

  test.each(ownDocuments)('cannot set their own document in %s', async (name, { id, data }) => {
    expect(await getVerdict(caller, (client) => setDoc(doc(client, name, id), data))).toBe(
      'denied',
    );
  });

  test.each(ownDocuments)('cannot update their own document in %s', async (name, document) => {
    const path = `${name}/${document.id}`;
    // Seeding a verified profile would change who the caller is.
    if (name !== COLLECTIONS.profiles) await seedDocuments({ [path]: document.data });
    const updateDocument = (client) => updateDoc(doc(client, path), document.change);
    expect(await getVerdict(caller, updateDocument)).toBe('denied');
  });
});

test.each(['profiles', 'presence', 'pins', 'groups', 'deletionRequests'])(
  'only its owner can get an absent document in %s',
  async (name) => {
    const getDocument = (client) => getDoc(doc(client, name, 'deleted'));
    expect(await listAllowedCallers(getDocument)).toEqual(['deleted']);
  },
);

test.each([
  ['friend_owner', ['friend', 'owner']],
  ['owner_pendingFriend', ['pendingFriend', 'owner']],
  ['exFriend_owner', ['exFriend', 'owner']],
])('only its two members can get friendships/%s', async (pairId, expected) => {
  const getFriendship = (client) => getDoc(doc(client, 'friendships', pairId));
  expect(await listAllowedCallers(getFriendship)).toEqual(expected);
});

test("nobody can write to a subcollection of the owner's profile", async () => {
  const createNote = (client) => setDoc(doc(client, 'profiles/owner/notes/1'), { text: 'a' });
  expect(await listAllowedCallers(createNote)).toEqual([]);
});
