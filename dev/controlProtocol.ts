import type { AlertText } from '../src/types/alerts';

export interface SentPush extends AlertText {
  token: string;
}

/** The payload of each server-sent event on the control server's `/events` stream. */
export interface ControlEvents {
  /** `offset` is the campus clock minus the system clock, in milliseconds. */
  clock: { offset: number };
  push: SentPush;
}
