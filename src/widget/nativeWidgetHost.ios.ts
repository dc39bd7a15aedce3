import type { WidgetHost } from '../platform/widgetHost';

export function createNativeWidgetHost(): WidgetHost {
  return {
    async publish(timelines) {
      // The layout imports all of @expo/ui, so it stays off the start-up path.
      const { updateIosWidgets } = await import('./iosWidgets');
      updateIosWidgets(timelines);
    },
  };
}
