import { AuthRequest, exchangeCodeAsync, Prompt, TokenError } from 'expo-auth-session';
import type { TokenResponse } from 'expo-auth-session';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';
import { Failure } from '../domain/failure';
import type { BuildSettings } from './buildSettings';

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};
const EXCHANGE_TIMEOUT_MS = 15_000;

async function requestAuthorizationCode(request: AuthRequest): Promise<string> {
  const result = await request.promptAsync(GOOGLE_ENDPOINTS).catch((cause: unknown) => {
    throw new Failure('sign_in_refused', { detail: 'The browser failed to open', cause });
  });
  if (result.type !== 'success' && result.type !== 'error') throw new Failure('sign_in_cancelled');
  if (result.error || !result.params.code) {
    const detail = result.error?.code ?? 'The redirect has no authorization code';
    throw new Failure('sign_in_refused', { detail, cause: result.error });
  }
  return result.params.code;
}

async function exchangeCode(request: AuthRequest, code: string): Promise<TokenResponse> {
  const { clientId, redirectUri, codeVerifier = '' } = request;
  const exchange = exchangeCodeAsync(
    { clientId, redirectUri, code, extraParams: { code_verifier: codeVerifier } },
    GOOGLE_ENDPOINTS,
  );
  try {
    return await pTimeout(exchange, { milliseconds: EXCHANGE_TIMEOUT_MS });
  } catch (cause) {
    // Only a TokenError is Google's own answer. A captive portal's page is a JSON parse error.
    const reason = cause instanceof TokenError ? 'sign_in_refused' : 'unreachable';
    throw new Failure(reason, { detail: 'The code exchange failed', cause });
  }
}

/** Runs Google's authorization code flow with PKCE in the system browser. */
export async function requestGoogleIdToken(settings: BuildSettings): Promise<string> {
  const request = new AuthRequest({
    clientId:
      Platform.OS === 'ios' ? settings.GOOGLE_IOS_CLIENT_ID : settings.GOOGLE_ANDROID_CLIENT_ID,
    redirectUri: settings.GOOGLE_REDIRECT_URI,
    scopes: ['openid', 'email', 'profile'],
    // The browser's default account is often a personal one, which cannot link a student ID.
    prompt: Prompt.SelectAccount,
  });
  const code = await requestAuthorizationCode(request);
  const { idToken } = await exchangeCode(request, code);
  if (!idToken) throw new Failure('sign_in_refused', { detail: 'The response has no id_token' });
  return idToken;
}
