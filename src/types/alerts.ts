import type { Instant } from './time';

export type AlertPermission = 'granted' | 'denied' | 'undetermined';

export interface AlertText {
  title: string;
  body: string;
}

export interface LocalAlert extends AlertText {
  id: string;
  /** The `campusapp://` link that a tap opens. */
  link: string;
}

export interface ScheduledAlert extends LocalAlert {
  fireAt: Instant;
}
