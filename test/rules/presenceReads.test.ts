import { collection, doc, getDoc, getDocs, query, where } from 'firebase/firestore';
import { PRESENCE_QUERY_SIZE } from '../../src/constants/limits';
import { buildFriendshipEntry, buildIds, buildPresence } from './documents';
import {
  getVerdict,
  listAllowedCallers,
  seedDocuments,
  setUpRulesEnvironment,
} from './environment';

/** Runs the app's presence query as `friend`, and returns the matching ids or "denied". */
async function queryPresence(profileIds: string[]) {
  let resultIds: string[] = [];
  const verdict = await getVerdict('friend', async (client) => {
    const filters = [where('profileId', 'in', profileIds), where('sharingOn', '==', true)];
    const snapshot = await getDocs(query(collection(client, 'presence'), ...filters));
    resultIds = snapshot.docs.map(({ id }) => id);
  });
  return verdict === 'allowed' ? resultIds : verdict;
}

setUpRulesEnvironment();

// The emulator permits more lookups than hosted Firestore, so no query here can detect a larger size.
test("a presence query holds 10 ids, which is hosted Firestore's lookup limit", () => {
  expect(PRESENCE_QUERY_SIZE).toBe(10);
});

test('a full query returns every friend, given only the friendship documents', async () => {
  const friendIds = buildIds(PRESENCE_QUERY_SIZE);
  for (const uid of friendIds) {
    await seedDocuments({
      [`presence/${uid}`]: buildPresence(uid),
      ...buildFriendshipEntry('friend', uid, 'accepted'),
    });
  }
  await seedDocuments({ 'profiles/friend': null });
  expect(await queryPresence(friendIds)).toEqual(friendIds);
});

test('a friend can read presence whichever uid sorts first', async () => {
  await seedDocuments({ 'presence/friend': buildPresence('friend') });
  const getPresence = (client) => getDoc(doc(client, 'presence/friend'));
  expect(await listAllowedCallers(getPresence)).toEqual(['friend', 'owner']);
});

test('a query that includes one non-friend is denied', async () => {
  expect(await queryPresence(['owner', 'stranger'])).toBe('denied');
});

test('a query without the sharingOn filter is denied', async () => {
  const runQuery = (client) =>
    getDocs(query(collection(client, 'presence'), where('profileId', 'in', ['owner'])));
  expect(await getVerdict('friend', runQuery)).toBe('denied');
});

test('a friend with sharing off is omitted from the query result', async () => {
  await seedDocuments({ 'presence/owner': buildPresence('owner', false) });
  expect(await queryPresence(['owner'])).toEqual([]);
});

test('with sharing off, only the owner can get the document', async () => {
  await seedDocuments({ 'presence/owner': buildPresence('owner', false) });
  const getPresence = (client) => getDoc(doc(client, 'presence/owner'));
  expect(await listAllowedCallers(getPresence)).toEqual(['owner']);
});

test('ending a friendship ends access', async () => {
  await seedDocuments(buildFriendshipEntry('owner', 'friend', 'cancelled'));
  expect(await queryPresence(['owner'])).toBe('denied');
});
