import { millisecondsInMinute } from 'date-fns/constants';
import { FAILURE_MESSAGES } from '../constants/messages';
import type { FailureDetails, FailureReason } from '../types/failures';
import type { Instant } from '../types/time';
import { formatInstant } from './formatTime';

interface FailureOptions {
  /** Technical detail for logs. Students never see it. */
  detail?: string;
  retryAt?: Instant | null;
  cause?: unknown;
}

/** An anticipated failure, on the server or in the app. Its reason survives a callable reply. */
export class Failure extends Error implements FailureDetails {
  readonly reason: FailureReason;
  readonly retryAt: Instant | null;

  constructor(reason: FailureReason, { detail, retryAt = null, cause }: FailureOptions = {}) {
    super(detail ? `${reason}: ${detail}` : reason, { cause });
    this.name = 'Failure';
    this.reason = reason;
    this.retryAt = retryAt;
  }
}

export function getFailureReason(error: unknown): FailureReason {
  return error instanceof Failure ? error.reason : 'unexpected';
}

/** `signed_out` is included because a failed token refresh also causes it. */
const RETRYABLE_REASONS: FailureReason[] = [
  'offline',
  'unreachable',
  'unexpected',
  'portal_unavailable',
  'signed_out',
];

/** Whether the same request can succeed later. Any other failure is a refusal. */
export function isRetryable(reason: FailureReason | null): boolean {
  return reason !== null && RETRYABLE_REASONS.includes(reason);
}

/** Returns the text that a student sees for any thrown value. */
export function describeFailure(error: unknown, now: Instant, timezone: string): string {
  const message = FAILURE_MESSAGES[getFailureReason(error)];
  if (!(error instanceof Failure) || error.retryAt === null) return message;
  // Rounded up, so that a retry at the displayed minute succeeds.
  const retryAt = Math.ceil(error.retryAt / millisecondsInMinute) * millisecondsInMinute;
  return `${message} Try again after ${formatInstant(retryAt, now, timezone)}.`;
}
