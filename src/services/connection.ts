import { watchForeground, watchNetwork } from '../platform/deviceEvents';
import type { AppStore } from '../store/appStore';
import { selectIsDisconnected, selectUid } from '../store/selectors';
import type { Unsubscribe } from '../types/subscriptions';
import { combineSubscriptions, observeState } from './subscriptions';

/** How long the server may stay silent before the app says that it is showing saved data. */
const CONNECT_TIMEOUT_MS = 5_000;

/** Records whether the server is answering. The device's own network state takes precedence. */
export function reportServerState(
  store: AppStore,
  connection: 'online' | 'connecting' | 'unresponsive',
): void {
  const current = store.getState().connection;
  if (current !== 'offline' && current !== connection) store.setState({ connection });
}

/** Records that a listener lost its stream. Firestore reconnects by itself. */
export function reportInterruption(store: AppStore): void {
  if (store.getState().connection === 'online') reportServerState(store, 'connecting');
}

/** Lets requests be tried again. iOS reports no network change while the app is suspended. */
export function expireOfflineState(store: AppStore): void {
  if (store.getState().connection === 'offline') store.setState({ connection: 'unresponsive' });
}

export function startConnectionMonitor(store: AppStore): Unsubscribe {
  let connectTimer: ReturnType<typeof setTimeout> | undefined;

  function handleNetworkChange(isConnected: boolean): void {
    if (!isConnected) store.setState({ connection: 'offline' });
    else if (selectIsDisconnected(store.getState())) store.setState({ connection: 'connecting' });
  }

  function resetConnectTimer(isConnecting: boolean): void {
    clearTimeout(connectTimer);
    if (!isConnecting) return;
    connectTimer = setTimeout(() => reportServerState(store, 'unresponsive'), CONNECT_TIMEOUT_MS);
  }

  return combineSubscriptions([
    watchNetwork(handleNetworkChange),
    watchForeground(() => expireOfflineState(store)),
    observeState(
      store,
      (state) => state.connection === 'connecting' && selectUid(state) !== null,
      resetConnectTimer,
    ),
    () => clearTimeout(connectTimer),
  ]);
}
