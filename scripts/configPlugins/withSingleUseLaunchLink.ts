import { withMainActivity } from 'expo/config-plugins';
import type { ConfigPlugin } from 'expo/config-plugins';

const ANCHOR = 'override fun onCreate(savedInstanceState: Bundle?) {\n';
const CLEAR_REPLAYED_LINK = `\
    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) intent.setData(null)
`;

/**
 * Android passes a task's first intent again whenever it recreates the activity. Without this, an
 * app that a widget or a pairing link once launched would keep reopening that link.
 */
export const withSingleUseLaunchLink: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!contents.includes(ANCHOR)) throw new Error(`MainActivity has no "${ANCHOR.trim()}"`);
    if (!contents.includes(CLEAR_REPLAYED_LINK)) {
      modConfig.modResults.contents = contents.replace(ANCHOR, ANCHOR + CLEAR_REPLAYED_LINK);
    }
    return modConfig;
  });
