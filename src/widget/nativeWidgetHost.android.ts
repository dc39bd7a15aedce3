import { PixelRatio } from 'react-native';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import type {
  WidgetInfo,
  WidgetRepresentation,
  WidgetTaskHandlerProps,
} from 'react-native-android-widget';
import { buildMessageContent } from '../domain/widgetContent';
import {
  ANDROID_WIDGET_MIN_SIZES,
  WIDGET_DEFINITIONS,
  WIDGET_KINDS,
} from '../domain/widgetDefinitions';
import { getCurrentContent } from '../domain/widgetTimeline';
import type { WidgetHost } from '../platform/widgetHost';
import { readWidgetTimelines, writeWidgetTimelines } from '../repositories/widgetStorage';
import { PALETTES } from '../theme/palette';
import type { WidgetKind, WidgetTimelines } from '../types/widget';
import { renderAndroidLayout } from './AndroidWidgetLayout';

/** A widget cannot scroll, so its text follows the system's text size only as far as it fits. */
function getTextScale(kind: WidgetKind, { width, height }: WidgetInfo): number {
  const minSize = ANDROID_WIDGET_MIN_SIZES[kind];
  return Math.min(PixelRatio.getFontScale(), width / minSize.width, height / minSize.height);
}

function renderCurrentEntry(
  kind: WidgetKind,
  timelines: WidgetTimelines | null,
  widgetInfo: WidgetInfo,
): WidgetRepresentation {
  const content = timelines
    ? getCurrentContent(timelines[kind], Date.now())
    : buildMessageContent(kind, 'expired');
  const textScale = getTextScale(kind, widgetInfo);
  return {
    light: renderAndroidLayout(content, { palette: PALETTES.light, textScale }),
    dark: renderAndroidLayout(content, { palette: PALETTES.dark, textScale }),
  };
}

/** Runs when a widget is added or resized, and every 30 minutes, even if the app is closed. */
async function handleWidgetTask({
  widgetInfo,
  renderWidget,
}: WidgetTaskHandlerProps): Promise<void> {
  const kind = WIDGET_KINDS.find(
    (candidate) => WIDGET_DEFINITIONS[candidate].nativeName === widgetInfo.widgetName,
  );
  if (kind) renderWidget(renderCurrentEntry(kind, await readWidgetTimelines(), widgetInfo));
}

async function publishTimelines(timelines: WidgetTimelines): Promise<void> {
  await writeWidgetTimelines(timelines);
  await Promise.all(
    WIDGET_KINDS.map((kind) =>
      requestWidgetUpdate({
        widgetName: WIDGET_DEFINITIONS[kind].nativeName,
        renderWidget: (widgetInfo) => renderCurrentEntry(kind, timelines, widgetInfo),
      }),
    ),
  );
}

export function createNativeWidgetHost(): WidgetHost {
  registerWidgetTaskHandler(handleWidgetTask);
  return { publish: publishTimelines };
}
