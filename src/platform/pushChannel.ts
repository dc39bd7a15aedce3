import type { AlertText } from '../types/alerts';
import type { Unsubscribe } from '../types/subscriptions';

/** The device side of a push service. An operator supplies it; see docs/deploy.md. */
export interface PushChannel {
  /** Resolves to the token that the server passes to `PushSender.send` for this install. */
  register: () => Promise<string>;
  /** Calls `handler` for each message that the system has not displayed itself. */
  onReceive: (handler: (message: AlertText) => void) => Unsubscribe;
}
