import type { SyncFailureCause } from '../../../src/types/sync';

/**
 * A failure to get or read a portal response. Students can read `message` in their sync log, so
 * it must not contain a URL, a secret, a student ID or response text. For the same reason the
 * underlying error is not attached as `cause`.
 */
export class PortalError extends Error {
  readonly failureCause: SyncFailureCause;

  constructor(failureCause: SyncFailureCause, message: string) {
    super(message);
    this.name = 'PortalError';
    this.failureCause = failureCause;
  }
}
