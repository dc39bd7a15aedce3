import type { Unsubscribe } from '../types/subscriptions';
import type { Instant } from '../types/time';

export interface Clock {
  now: () => Instant;
  /** For an adjustable clock: calls `listener` whenever the time is set. */
  onAdjust?: (listener: () => void) => Unsubscribe;
}

export const systemClock: Clock = { now: () => Date.now() };
