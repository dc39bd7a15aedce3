import isEqual from 'fast-deep-equal';
import { subscribeWithSelector } from 'zustand/middleware';
import { createStore, type Mutate, type StoreApi } from 'zustand/vanilla';
import { EMPTY_ACCOUNT, EMPTY_DEVICE } from '../constants/defaults';
import type { AccountData, ConnectionState, DeviceData } from '../types/account';
import type { AlertPermission } from '../types/alerts';
import type { Instant } from '../types/time';

export interface Toast {
  text: string;
  isError: boolean;
}

export interface AppState {
  /** How much of `device` and `account` has been read from storage. */
  hydration: 'none' | 'ownData' | 'complete';
  device: DeviceData;
  /** The data of `device.user`. Empty while signed out. */
  account: AccountData;
  timezone: string;
  /** Updated at the start of each minute. */
  now: Instant;
  connection: ConnectionState;
  isSyncing: boolean;
  /** Null until it has been read from the system. */
  alertPermission: AlertPermission | null;
  toast: Toast | null;
}

export type AppStore = Mutate<StoreApi<AppState>, [['zustand/subscribeWithSelector', never]]>;

export function createAppStore(now: Instant, timezone: string): AppStore {
  const initialState: AppState = {
    hydration: 'none',
    device: EMPTY_DEVICE,
    account: EMPTY_ACCOUNT,
    timezone,
    now,
    connection: 'connecting',
    isSyncing: false,
    alertPermission: null,
    toast: null,
  };
  return createStore(subscribeWithSelector(() => initialState));
}

/** Merges `changes` into `current`, keeping the identity of whatever is equal in value. */
export function mergeChanges<Data extends object>(current: Data, changes: Partial<Data>): Data {
  const changed = Object.entries(changes).filter(
    ([key, value]) => !isEqual(current[key as keyof Data], value),
  );
  return changed.length === 0 ? current : { ...current, ...Object.fromEntries(changed) };
}

export function updateDevice(store: AppStore, changes: Partial<DeviceData>): void {
  store.setState(({ device }) => ({ device: mergeChanges(device, changes) }));
}

/** Does nothing unless `uid` is signed in, so a late reply cannot reach another account. */
export function updateAccount(store: AppStore, uid: string, changes: Partial<AccountData>): void {
  const { device, account } = store.getState();
  if (device.user?.uid !== uid) return;
  const merged = mergeChanges(account, changes);
  if (merged !== account) store.setState({ account: merged });
}
