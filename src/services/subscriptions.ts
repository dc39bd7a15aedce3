import type { AppState, AppStore } from '../store/appStore';
import type { Unsubscribe } from '../types/subscriptions';
import { shallow } from 'zustand/vanilla/shallow';

export function combineSubscriptions(subscriptions: (Unsubscribe | undefined)[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
}

/** Calls `listener` now, and again whenever the selection changes by shallow comparison. */
export function observeState<Selection>(
  store: AppStore,
  select: (state: AppState) => Selection,
  listener: (selection: Selection, previous: Selection) => void,
): Unsubscribe {
  return store.subscribe(select, listener, { equalityFn: shallow, fireImmediately: true });
}
