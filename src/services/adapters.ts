import type { Clock } from '../platform/clock';
import type { LocalAlerts } from '../platform/localAlerts';
import type { PushChannel } from '../platform/pushChannel';
import type { WidgetHost } from '../platform/widgetHost';
import type { Backend } from '../repositories/backend';
import type { CampusSettings } from '../types/campus';

/** What an entry point passes to the app. */
export interface Adapters {
  campus: CampusSettings;
  clock: Clock;
  /** Loads Firebase. The app calls it only after the first screen is drawn. */
  loadBackend: () => Promise<Backend>;
  /** Rejects with a Failure when the student cancels, Google refuses or the network is down. */
  requestGoogleIdToken: () => Promise<string>;
  localAlerts: LocalAlerts;
  widgetHost: WidgetHost;
  /** Without one, the app raises friend notifications itself. */
  pushChannel?: PushChannel;
}
