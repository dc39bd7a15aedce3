import type { Tone } from '../theme/palette';
import type { WidgetClassRow } from '../types/widget';

/** As on the Today screen, the running class is green and the next one is indigo. */
export const CLASS_ROW_TONES: Record<WidgetClassRow['kind'], Tone> = {
  current: 'free',
  next: 'brand',
  none: 'neutral',
};
