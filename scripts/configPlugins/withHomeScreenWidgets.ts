import { withPlugins } from 'expo/config-plugins';
import type { ConfigPlugin } from 'expo/config-plugins';
import type { WidgetFamily } from 'expo-widgets';
import type { ResourcePath, Widget as AndroidWidget } from 'react-native-android-widget';
import { ANDROID_WIDGET_MIN_SIZES, WIDGET_DEFINITIONS } from '../../src/domain/widgetDefinitions';
import type { WidgetKind } from '../../src/types/widget';
import { withPrivateWidgetImages } from './withPrivateWidgetImages';

/** The shortest period that Android accepts. */
const ANDROID_UPDATE_PERIOD_MS = 30 * 60 * 1000;

function defineIosWidget(kind: WidgetKind, supportedFamilies: WidgetFamily[]): object {
  const { nativeName, title, description } = WIDGET_DEFINITIONS[kind];
  return {
    name: nativeName,
    displayName: title,
    description,
    // iOS 16 has no content margins, so the layout supplies its own on every version.
    ios: { supportedFamilies, contentMarginsDisabled: true },
  };
}

function defineAndroidWidget(
  kind: WidgetKind,
  columnCount: number,
  previewImage: ResourcePath,
): AndroidWidget {
  const { nativeName, title, description } = WIDGET_DEFINITIONS[kind];
  const { width, height } = ANDROID_WIDGET_MIN_SIZES[kind];
  return {
    name: nativeName,
    label: title,
    description,
    previewImage,
    minWidth: `${width}dp`,
    minHeight: `${height}dp`,
    targetCellWidth: columnCount,
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
    updatePeriodMillis: ANDROID_UPDATE_PERIOD_MS,
  };
}

/** Adds the iOS widget extension with its App Group, and the Android widget receivers. */
export const withHomeScreenWidgets: ConfigPlugin<string> = (config, applicationId) =>
  withPlugins(config, [
    [
      'expo-widgets',
      {
        bundleIdentifier: `${applicationId}.widgets`,
        groupIdentifier: `group.${applicationId}`,
        widgets: [
          // The small family has a single tap target, so it cannot link each friend.
          defineIosWidget('friends', ['systemMedium', 'systemLarge']),
          defineIosWidget('nowAndNext', ['systemSmall', 'systemMedium']),
        ],
      },
    ],
    [
      'react-native-android-widget',
      {
        widgets: [
          defineAndroidWidget('friends', 4, './assets/widget-friends.png'),
          defineAndroidWidget('nowAndNext', 3, './assets/widget-now-and-next.png'),
        ],
      },
    ],
    withPrivateWidgetImages,
  ]);
