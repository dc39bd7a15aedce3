import { millisecondsInMinute } from 'date-fns/constants';
import { floorToMinute } from '../domain/campusTime';
import { watchForeground } from '../platform/deviceEvents';
import type { Unsubscribe } from '../types/subscriptions';
import type { ServiceContext } from './context';
import { combineSubscriptions } from './subscriptions';

/** Android can keep the process, and so the store, for hours while no ticker runs. */
export function refreshStaleTime({ store, clock }: ServiceContext): void {
  const now = clock.now();
  if (floorToMinute(now) !== floorToMinute(store.getState().now)) store.setState({ now });
}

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
