import type { WidgetTimelines } from '../types/widget';

/** The home screen widgets of one platform. */
export interface WidgetHost {
  /** Replaces the timelines in the storage that the widgets read, and redraws the widgets. */
  publish: (timelines: WidgetTimelines) => Promise<void>;
}
