import type { WidgetHost } from '../platform/widgetHost';

/**
 * Metro resolves this module to the .ios.ts or .android.ts file. Call it from the entry module's
 * top level, because Android redraws a widget without mounting any component.
 */
export function createNativeWidgetHost(): WidgetHost;
