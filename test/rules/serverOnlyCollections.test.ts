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
import { openDatabase } from '../../functions/src/database';
import { COLLECTIONS } from '../../src/constants/collections';
import { listAllowedCallers, seedDocuments, setUpRulesEnvironment } from './environment';

const OWNED_DATA = { ownerId: 'owner', profileId: 'owner' };

/** Records the collections that the server opens, so that a new one is covered automatically. */
function listServerOnlyCollections() {
  const names: string[] = [];
  openDatabase({ collection: (name) => names.push(name) });
  return names.filter((name) => !Object.values(COLLECTIONS).includes(name));
}

setUpRulesEnvironment();

describe.each(listServerOnlyCollections())('%s', (name) => {
  const path = `${name}/owner`;
  const operations = {
    get: (client) => getDoc(doc(client, path)),
    list: (client) => {
      const filters = [where('ownerId', '==', 'owner'), where('profileId', '==', 'owner')];
      return getDocs(query(collection(client, name), ...filters));
    },
    create: (client) => setDoc(doc(client, `${path}_new`), OWNED_DATA),
    update: (client) => updateDoc(doc(client, path), { callCount: 0 }),
    delete: (client) => deleteDoc(doc(client, path)),
  };

  test.each(Object.entries(operations))('%s is allowed for nobody', async (_name, operation) => {
    await seedDocuments({ [path]: OWNED_DATA });
    expect(await listAllowedCallers(operation)).toEqual([]);
  });
});
