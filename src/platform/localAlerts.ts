import type { AlertPermission, LocalAlert, ScheduledAlert } from '../types/alerts';
import type { Unsubscribe } from '../types/subscriptions';

/** Notifications that the device raises without a server. */
export interface LocalAlerts {
  getPermission: () => Promise<AlertPermission>;
  requestPermission: () => Promise<AlertPermission>;
  present: (alert: LocalAlert) => Promise<void>;
  schedule: (alert: ScheduledAlert) => Promise<void>;
  listScheduledIds: () => Promise<string[]>;
  cancel: (alertId: string) => Promise<void>;
  cancelAll: () => Promise<void>;
  /** Removes delivered alerts from the notification centre. */
  dismissAll: () => Promise<void>;
  /** Calls `handler` with the link of each tapped alert, including one that launched the app. */
  onOpen: (handler: (link: string) => void) => Unsubscribe;
}
