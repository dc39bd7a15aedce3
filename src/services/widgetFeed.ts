import pLimit from 'p-limit';
import { buildWidgetTimelines } from '../domain/widgetTimeline';
import { watchForeground } from '../platform/deviceEvents';
import { selectWidgetSource } from '../store/friendSelectors';
import { selectToday } from '../store/selectors';
import type { Unsubscribe } from '../types/subscriptions';
import { logFailure, type ServiceContext } from './context';
import { combineSubscriptions, observeState } from './subscriptions';

// Publishing in order ensures that the latest timelines are the ones that stay.
const runExclusive = pLimit(1);

export function publishWidgets({
  store,
  widgetHost,
  clock,
  campus,
}: ServiceContext): Promise<void> {
  return runExclusive(() => {
    const source = selectWidgetSource(store.getState());
    return widgetHost.publish(buildWidgetTimelines(source, clock.now(), campus.timezone));
  });
}

export function startWidgetFeed(context: ServiceContext): Unsubscribe {
  const updateWidgets = (): void => void publishWidgets(context).catch(logFailure);
  return combineSubscriptions([
    observeState(
      context.store,
      (state) => [selectWidgetSource(state), selectToday(state)],
      updateWidgets,
    ),
    watchForeground(updateWidgets),
  ]);
}
