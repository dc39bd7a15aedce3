import { readFileSync } from 'node:fs';
import path from 'node:path';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch, type Firestore } from 'firebase/firestore';
import { EMULATOR_PORTS, HOST, PROJECT_ID } from '../../dev/addresses';
import { PROJECT_DIRECTORY } from '../../dev/paths';
import { buildFriendshipEntry, buildPresence, buildProfile } from './documents';

/** Each caller's relationship to `owner`. The name is also the uid. */
const CALLERS = [
  'signedOut',
  'deleted',
  'unverified',
  'stranger',
  'declinedFriend',
  'exFriend',
  'pendingFriend',
  'friend',
  // Last, so that its permitted writes do not change what the other callers are tested against.
  'owner',
] as const;
type Caller = (typeof CALLERS)[number];
type Operation = (firestore: Firestore) => Promise<unknown>;

const BASE_DOCUMENTS = {
  'profiles/owner': buildProfile('owner'),
  'presence/owner': buildPresence('owner'),
  'profiles/friend': buildProfile('friend'),
  'profiles/pendingFriend': buildProfile('pendingFriend'),
  'profiles/exFriend': buildProfile('exFriend'),
  'profiles/declinedFriend': buildProfile('declinedFriend'),
  'profiles/stranger': buildProfile('stranger'),
  'profiles/unverified': buildProfile('unverified', { idStatus: 'rejected' }),
  ...buildFriendshipEntry('owner', 'friend', 'accepted'),
  ...buildFriendshipEntry('owner', 'pendingFriend', 'pending'),
  ...buildFriendshipEntry('owner', 'exFriend', 'cancelled'),
  ...buildFriendshipEntry('owner', 'declinedFriend', 'declined'),
};

const clients = new Map();
let environment: RulesTestEnvironment;

/** Registers the hooks that reset the database to `BASE_DOCUMENTS` before each test. */
export function setUpRulesEnvironment() {
  beforeAll(async () => {
    // The SDK logs each denied write.
    setLogLevel('silent');
    const rules = readFileSync(path.join(PROJECT_DIRECTORY, 'firestore.rules'), 'utf8');
    environment = await initializeTestEnvironment({
      // A separate project fires no function trigger, and each Jest worker can clear its own.
      projectId: `${PROJECT_ID}-rules-${process.env.JEST_WORKER_ID}`,
      firestore: { host: HOST, port: EMULATOR_PORTS.firestore, rules },
    });
    for (const caller of CALLERS) {
      const context =
        caller === 'signedOut'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(caller);
      clients.set(caller, context.firestore());
    }
  });
  beforeEach(async () => {
    await environment.clearFirestore();
    await seedDocuments(BASE_DOCUMENTS);
  });
  afterAll(() => environment.cleanup());
}

/** Writes documents by path, as the server would. A null value deletes the document. */
export function seedDocuments(documents: Record<string, object | null>) {
  return environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    const batch = writeBatch(firestore);
    for (const [documentPath, data] of Object.entries(documents)) {
      if (data) batch.set(doc(firestore, documentPath), data);
      else batch.delete(doc(firestore, documentPath));
    }
    await batch.commit();
  });
}

/** Runs `operation` as `caller`. Any error other than a denial is rethrown. */
export async function getVerdict(caller: Caller, operation: Operation) {
  try {
    await operation(clients.get(caller));
    return 'allowed';
  } catch (error) {
    if (error.code === 'permission-denied') return 'denied';
    throw error;
  }
}

/** Runs `operation` as every caller in turn. */
export async function listAllowedCallers(operation: Operation) {
  const allowedCallers: Caller[] = [];
  for (const caller of CALLERS) {
    if ((await getVerdict(caller, operation)) === 'allowed') allowedCallers.push(caller);
  }
  return allowedCallers;
}
