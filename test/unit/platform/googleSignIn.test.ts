import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';
import { Platform } from 'react-native';
import { parseBuildSettings } from '../../../src/platform/buildSettings';
import { requestGoogleIdToken } from '../../../src/platform/googleSignIn';
import { BUILD_VARIABLES } from '../../native/support/buildVariables';

// expo-auth-session itself runs. Only the native modules under it and the network are replaced.
jest.mock('react-native', () => ({ Platform: { OS: 'ios', select: () => '' } }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-constants', () => ({}));
jest.mock('expo-linking', () => ({}));
jest.mock('expo-modules-core', () => ({ CodedError: class extends Error {} }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

const settings = parseBuildSettings(BUILD_VARIABLES);
const openBrowser = jest.mocked(openAuthSessionAsync);
const fetchMock = jest.fn();

function redirectWith(parameters: Record<string, string>) {
  openBrowser.mockImplementation(async (authorizationUrl, redirectUri) => {
    const state = new URL(authorizationUrl).searchParams.get('state');
    const query = new URLSearchParams({ state, ...parameters });
    return { type: 'success', url: `${redirectUri}?${query}` };
  });
}

function getAuthorizationParameters() {
  return Object.fromEntries(new URL(openBrowser.mock.calls[0][0]).searchParams);
}

function getExchangeParameters() {
  return Object.fromEntries(new URLSearchParams(fetchMock.mock.calls[0][1].body));
}

async function expectFailure(reason: string) {
  await expect(requestGoogleIdToken(settings)).rejects.toMatchObject({ name: 'Failure', reason });
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useRealTimers();
  Platform.OS = 'ios';
  globalThis.__DEV__ = false;
  globalThis.fetch = fetchMock;
  redirectWith({ code: '4/code' });
  fetchMock.mockResolvedValue(Response.json({ access_token: 'access', id_token: 'id-token' }));
});

test('a completed sign-in resolves to the ID token', async () => {
  await expect(requestGoogleIdToken(settings)).resolves.toBe('id-token');
});

test.each([
  ['ios', BUILD_VARIABLES.GOOGLE_IOS_CLIENT_ID],
  ['android', BUILD_VARIABLES.GOOGLE_ANDROID_CLIENT_ID],
])('%s uses its own OAuth client in both requests', async (platform, clientId) => {
  Platform.OS = platform;

  await requestGoogleIdToken(settings);

  const client = { client_id: clientId, redirect_uri: 'edu.example.quadtime:/oauthredirect' };
  expect(getAuthorizationParameters()).toMatchObject({ ...client, response_type: 'code' });
  expect(getExchangeParameters()).toMatchObject({ ...client, code: '4/code' });
});

test('the code exchange sends the verifier of the PKCE challenge', async () => {
  await requestGoogleIdToken(settings);

  const verifierHash = createHash('sha256').update(getExchangeParameters().code_verifier);
  expect(getAuthorizationParameters().code_challenge).toBe(verifierHash.digest('base64url'));
});

test('the student always chooses which Google account to use', async () => {
  await requestGoogleIdToken(settings);

  expect(getAuthorizationParameters().prompt).toBe('select_account');
});

test.each(['cancel', 'dismiss'])('closing the browser (%s) is a cancellation', async (type) => {
  openBrowser.mockResolvedValue({ type });

  await expectFailure('sign_in_cancelled');
});

test('an error redirect from Google is a refusal', async () => {
  redirectWith({ error: 'access_denied' });

  await expectFailure('sign_in_refused');
});

test("a code that arrives with another request's state is never exchanged", async () => {
  redirectWith({ code: '4/code', state: 'other' });

  await expectFailure('sign_in_refused');
  expect(fetchMock).not.toHaveBeenCalled();
});

test('a browser that fails to open is a refusal', async () => {
  openBrowser.mockRejectedValue(new Error('No matching browser activity found'));

  await expectFailure('sign_in_refused');
});

test('a rejected code exchange is a refusal', async () => {
  fetchMock.mockResolvedValue(Response.json({ error: 'invalid_grant' }, { status: 400 }));

  await expectFailure('sign_in_refused');
});

test('a token response without an ID token is a refusal', async () => {
  fetchMock.mockResolvedValue(Response.json({ access_token: 'access' }));

  await expectFailure('sign_in_refused');
});

test('no network during the code exchange is reported as unreachable', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));

  await expectFailure('unreachable');
});

test("a captive portal's page is reported as unreachable", async () => {
  fetchMock.mockResolvedValue(new Response('<html>Log in to campus Wi-Fi</html>'));

  await expectFailure('unreachable');
});

test('a code exchange that never answers times out as unreachable', async () => {
  jest.useFakeTimers();
  fetchMock.mockReturnValue(new Promise(() => {}));

  await Promise.all([expectFailure('unreachable'), jest.runAllTimersAsync()]);
});
