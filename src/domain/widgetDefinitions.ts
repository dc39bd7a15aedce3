import type { AppLink } from '../types/links';
import type { WidgetKind } from '../types/widget';

interface WidgetDefinition {
  /** The WidgetKit kind and the Android receiver class. Renaming it removes placed widgets. */
  nativeName: string;
  title: string;
  /** Shown in the system's widget picker. */
  description: string;
  link: AppLink;
}

export const WIDGET_KINDS: readonly WidgetKind[] = ['friends', 'nowAndNext'];

/** Shared by the app and by app.config.ts, which generates the native widget targets. */
export const WIDGET_DEFINITIONS: Record<WidgetKind, WidgetDefinition> = {
  friends: {
    nativeName: 'PinnedFriends',
    title: 'Pinned friends',
    description: 'See which of your pinned friends are free.',
    link: { type: 'friends' },
  },
  nowAndNext: {
    nativeName: 'NowAndNext',
    title: 'Now and Next',
    description: 'See the class you are in and where to go next.',
    link: { type: 'today' },
  },
};

/** The smallest size in dp at which each Android layout fits with unscaled text. */
export const ANDROID_WIDGET_MIN_SIZES: Record<WidgetKind, { width: number; height: number }> = {
  friends: { width: 250, height: 180 },
  nowAndNext: { width: 180, height: 150 },
};
