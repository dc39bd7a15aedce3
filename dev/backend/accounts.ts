import { Failure } from '../../src/domain/failure';
import type { SignedInUser } from '../../src/types/account';
import type { CallableInput, CallableName, CallableOutput } from '../../src/types/callables';
import type { FailureDetails } from '../../src/types/failures';
import { AUTH_URL, getFunctionUrl, PROJECT_ID } from '../addresses';
import { DEV_CAMPUS } from '../campus';
import { buildGoogleIdToken, type GoogleLogin } from '../googleIdToken';
import { postJson, requireSuccess } from './http';

// These use Firebase's HTTP protocols, because the client SDK needs one app for each account.

const SIGN_IN_URL = `${AUTH_URL}/identitytoolkit.googleapis.com/v1/accounts:signInWithIdp?key=${PROJECT_ID}`;

export interface SignedInAccount extends SignedInUser {
  idToken: string;
}

type CallableReply<Result> =
  { result: Result } | { error: { status: string; message: string; details?: FailureDetails } };

/** Signs in to the Auth emulator with a Google credential, creating the user if necessary. */
export async function signInAccount(login: GoogleLogin): Promise<SignedInAccount> {
  const credential = { providerId: 'google.com', id_token: buildGoogleIdToken(login) };
  const response = await postJson(SIGN_IN_URL, {
    postBody: new URLSearchParams(credential).toString(),
    requestUri: 'http://localhost',
    returnSecureToken: true,
  }).then(requireSuccess);
  const { localId, idToken } = (await response.json()) as { localId: string; idToken: string };
  return { uid: localId, email: login.email, idToken };
}

/**
 * Calls a callable as `account`, or signed out when it is null. A refusal rejects with a `Failure`
 * whose `cause` is the reply's `error` object. `campus` selects the deployment to call.
 */
export async function callFunction<Name extends CallableName>(
  account: SignedInAccount | null,
  name: Name,
  input: CallableInput<Name>,
  campus = DEV_CAMPUS,
): Promise<CallableOutput<Name>> {
  const response = await postJson(
    getFunctionUrl(campus.functionsRegion, name),
    { data: input },
    account ? { Authorization: `Bearer ${account.idToken}` } : {},
  );
  const reply = (await response.json()) as CallableReply<CallableOutput<Name>>;
  if ('result' in reply) return reply.result;
  const { status, message, details } = reply.error;
  throw new Failure(details?.reason ?? 'unexpected', {
    detail: `${name} returned ${status}: ${message}`,
    retryAt: details?.retryAt,
    cause: reply.error,
  });
}
