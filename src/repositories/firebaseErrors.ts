import { FirebaseError } from 'firebase/app';
import pTimeout from 'p-timeout';
import { FAILURE_MESSAGES } from '../constants/messages';
import { Failure } from '../domain/failure';
import type { FailureDetails, FailureReason } from '../types/failures';

const REQUEST_TIMEOUT_MS = 10_000;

/** Any code that is not listed is transient, so the write queue retries it. */
const REASONS_BY_CODE: Record<string, FailureReason> = {
  'permission-denied': 'not_permitted',
  'not-found': 'not_permitted',
  'invalid-argument': 'invalid_input',
  'auth/network-request-failed': 'unreachable',
};

function getFailureDetails(error: FirebaseError): FailureDetails | null {
  const details = 'details' in error ? (error.details as FailureDetails | undefined) : undefined;
  if (!details) return null;
  // A newer server may refuse with a reason that this release has no message for.
  return details.reason in FAILURE_MESSAGES ? details : { reason: 'not_permitted', retryAt: null };
}

function toFailure(cause: unknown): Failure {
  if (cause instanceof Failure) return cause;
  if (!(cause instanceof FirebaseError)) return new Failure('unexpected', { cause });

  const details = getFailureDetails(cause);
  if (details) return new Failure(details.reason, { retryAt: details.retryAt, cause });
  const defaultReason = cause.code.startsWith('auth/') ? 'sign_in_refused' : 'unreachable';
  const reason = REASONS_BY_CODE[cause.code.replace('functions/', '')] ?? defaultReason;
  return new Failure(reason, { detail: cause.code, cause });
}

/** Rejects only with a Failure. The timeout is needed because offline writes never settle. */
export async function awaitReply<Reply>(
  request: Promise<Reply>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Reply> {
  const message = new Failure('unreachable', { detail: `no reply within ${timeoutMs} ms` });
  try {
    return await pTimeout(request, { milliseconds: timeoutMs, message });
  } catch (error) {
    throw toFailure(error);
  }
}
