import { millisecondsInMinute } from 'date-fns/constants';
import { watchForeground } from '../platform/deviceEvents';
import type { Unsubscribe } from '../types/subscriptions';
import type { ServiceContext } from './context';
import { combineSubscriptions } from './subscriptions';

/** Updates the store's `now` at the start of each minute, where all status boundaries fall. */
export function startTicker({ store, clock }: ServiceContext): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateNow(): void {
    const now = clock.now();
    clearTimeout(timer);
    timer = setTimeout(updateNow, millisecondsInMinute - (now % millisecondsInMinute));
    store.setState({ now });
  }

  updateNow();
  return combineSubscriptions([
    watchForeground(updateNow),
    clock.onAdjust?.(updateNow),
    () => clearTimeout(timer),
  ]);
}
