import { useMemo } from 'react';
import { buildWidgetTimelines } from '../domain/widgetTimeline';
import { selectWidgetSource } from '../store/friendSelectors';
import type { WidgetTimelines } from '../types/widget';
import { useNow } from './useCampusTime';
import { useAppStore, useServices } from './useServices';

export function useWidgetTimelines(): WidgetTimelines {
  const { timezone } = useServices().campus;
  const source = useAppStore(selectWidgetSource);
  const now = useNow();
  return useMemo(() => buildWidgetTimelines(source, now, timezone), [source, now, timezone]);
}
