import { createWidget } from 'expo-widgets';
import { WIDGET_DEFINITIONS, WIDGET_KINDS } from '../domain/widgetDefinitions';
import { PALETTES, STATUS_TONES } from '../theme/palette';
import type { WidgetTimelines } from '../types/widget';
import { CLASS_ROW_TONES } from './classRowTones';
import { IosWidgetLayout } from './IosWidgetLayout';

const theme = { palettes: PALETTES, statusTones: STATUS_TONES, classRowTones: CLASS_ROW_TONES };

const widgets = WIDGET_KINDS.map((kind) => ({
  kind,
  widget: createWidget(WIDGET_DEFINITIONS[kind].nativeName, IosWidgetLayout),
}));

/** Stores each timeline in the App Group. WidgetKit then displays each entry at its time. */
export function updateIosWidgets(timelines: WidgetTimelines): void {
  for (const { kind, widget } of widgets) {
    widget.updateTimeline(
      timelines[kind].map(({ startsAt, content }) => ({
        date: new Date(startsAt),
        props: { content, theme },
      })),
    );
  }
}
