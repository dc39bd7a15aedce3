import { Failure } from '../../../src/domain/failure';
import { buildProfile } from './builders';

const LATENCY_MS = 100;
const TIMEOUT_MS = 10_000;

function delay(milliseconds) {
  return new Promise((resolve) => setTimeout(resolve, milliseconds));
}

function clone(value) {
  return JSON.parse(JSON.stringify(value));
}

/**
 * An in-memory Backend whose requests and replies can be lost on demand. The browser tests cover
 * the real Backend against the emulators.
 */
export function createFakeServer() {
  const listeners = new Set<() => void>();
  const server = {
    accounts: {},
    friendships: [],
    presences: [],
    deviceTokens: {},
    calls: [],
    /** The Firebase session, which outlives an app restart. */
    authUid: null,
    isReachable: true,
    /** What happens to the next requests: 'loseRequest', 'loseReply', or a FailureReason. */
    faults: [],
    onChange: () => {},
    addAccount(uid, profileOverrides = {}) {
      const profile = buildProfile(uid, profileOverrides);
      const lists = { pinnedIds: [], groups: [], sessions: [], publishedStatuses: [] };
      server.accounts[uid] = { profile, override: null, ...lists };
      return server.accounts[uid];
    },
    notifyListeners: () => [...listeners].forEach((listener) => listener()),
    connect,
  };

  function connect() {
    let isTerminated = false;

    /** Never resolves after `terminate`, like any pending work in a killed process. */
    async function waitFor(milliseconds) {
      await delay(milliseconds);
      if (isTerminated) await new Promise(() => {});
    }

    async function rejectAfterTimeout() {
      await waitFor(TIMEOUT_MS);
      throw new Failure('unreachable');
    }

    async function sendRequest(uid, apply, fault = server.faults.shift()) {
      if (!server.isReachable || fault === 'loseRequest') return rejectAfterTimeout();
      if (uid !== server.authUid) throw new Failure('not_permitted');
      if (fault && fault !== 'loseReply') throw new Failure(fault);
      await apply(server.accounts[uid]);
      server.onChange();
      if (fault === 'loseReply') return rejectAfterTimeout();
      await waitFor(LATENCY_MS);
      server.notifyListeners();
    }

    function subscribe(listener) {
      listeners.add(listener);
      void waitFor(LATENCY_MS).then(() => listeners.has(listener) && listener());
      return () => listeners.delete(listener);
    }

    function createQuery(getValue) {
      return {
        watch: (onValue) => subscribe(() => server.isReachable && onValue(clone(getValue()))),
        read: () =>
          server.isReachable
            ? waitFor(LATENCY_MS).then(() => clone(getValue()))
            : rejectAfterTimeout(),
      };
    }

    const listFriendships = (uid) =>
      server.friendships.filter(({ memberIds }) => memberIds.includes(uid));

    function updateList(uid, field, update) {
      const isFriend = async (friendId) =>
        listFriendships(uid).some(({ memberIds }) => memberIds.includes(friendId));
      return sendRequest(
        uid,
        async (account) => (account[field] = await update(account[field], isFriend)),
      );
    }

    const backend = {
      async signIn(uid) {
        server.authUid = uid;
        return { uid, email: `${uid}@student.example.edu`, displayName: uid };
      },
      signOut: async () => void (server.authUid = null),
      getUid: async () => server.authUid,
      watchUid: (listener) => subscribe(() => listener(server.authUid)),
      queryProfile: (uid) => createQuery(() => server.accounts[uid].profile),
      queryIsDeleted: (uid) => createQuery(() => server.accounts[uid].profile === null),
      queryOverride: (uid) => createQuery(() => server.accounts[uid].override),
      queryPinnedIds: (uid) => createQuery(() => server.accounts[uid].pinnedIds),
      queryGroups: (uid) => createQuery(() => server.accounts[uid].groups),
      querySessions: jest.fn((uid) => createQuery(() => server.accounts[uid].sessions)),
      queryBlocks: () => createQuery(() => []),
      queryFriendships: (uid) => createQuery(() => listFriendships(uid)),
      queryPresence: jest.fn((ids) =>
        createQuery(() => server.presences.filter(({ profileId }) => ids.includes(profileId))),
      ),
      restartNetwork: jest.fn(async () => {}),
      updateSettings: (uid, changes) =>
        sendRequest(uid, ({ profile }) => Object.assign(profile, changes)),
      setOverride: (uid, override) => sendRequest(uid, (account) => (account.override = override)),
      updatePins: (uid, update) => updateList(uid, 'pinnedIds', update),
      updateGroups: (uid, update) => updateList(uid, 'groups', update),
      publishStatus: (uid, status) =>
        sendRequest(uid, (account) => account.publishedStatuses.push(status), null),
      saveDeviceToken: (installId, token) =>
        sendRequest(token.profileId, () => (server.deviceTokens[installId] = token)),
      deleteDeviceToken: (installId, uid) =>
        sendRequest(uid, () => delete server.deviceTokens[installId]),
      callFunction: (name, input) =>
        sendRequest(server.authUid, () =>
          server.calls.push({ callerId: server.authUid, name, input }),
        ),
    };

    return { backend, terminate: () => (isTerminated = true) };
  }

  return server;
}
