import pLimit from 'p-limit';
import { EMPTY_ACCOUNT } from '../constants/defaults';
import { Failure } from '../domain/failure';
import {
  eraseAccountData,
  readDeviceData,
  readFriendData,
  readOwnData,
  writeAccountData,
  writeDeviceData,
} from '../repositories/savedData';
import type { AppStore } from '../store/appStore';
import { selectUid } from '../store/selectors';
import type { AccountData, SignedInUser } from '../types/account';

type AccountUpdate = (account: AccountData) => Partial<AccountData>;

/** Keeps the store's `device` and `account` in device storage. */
export interface Persistence {
  /** Reads what the first frame needs into the store. Call it once, before anything else. */
  hydrateOwnData: () => Promise<void>;
  /** Reads the rest once, and from then on saves each change. */
  completeHydration: () => Promise<void>;
  /** Resolves when the current state is saved. */
  saveChanges: () => Promise<void>;
  /** Saves an update before the store shows it. If saving fails, nothing changes. */
  commitUpdate: (uid: string, update: AccountUpdate) => Promise<void>;
  /** Signs `user` in on this device, and erases any other account's data. */
  openAccount: (user: SignedInUser, data: Partial<AccountData>) => Promise<void>;
  /** Signs out and erases the account's data. A retained queue resumes at its next sign-in. */
  closeAccount: (options: { retainQueue: boolean }) => Promise<void>;
}

function getChangedFields<Data extends object>(previous: Data, current: Data): Partial<Data> {
  const changed = Object.entries(current).filter(
    ([field, value]) => previous[field as keyof Data] !== value,
  );
  return Object.fromEntries(changed) as Partial<Data>;
}

export function createPersistence(store: AppStore): Persistence {
  // Storage operations run one at a time, so a save cannot interleave with an erase.
  const runExclusive = pLimit(1);
  let { device: savedDevice, account: savedAccount } = store.getState();

  async function saveChanges(): Promise<void> {
    const { device, account } = store.getState();
    if (device.user)
      await writeAccountData(device.user.uid, getChangedFields(savedAccount, account));
    savedAccount = account;
    await writeDeviceData(getChangedFields(savedDevice, device));
    savedDevice = device;
  }

  function scheduleSave(): void {
    runExclusive(saveChanges).catch((error) => console.warn('Saving the store failed', error));
  }

  async function hydrateOwnData(): Promise<void> {
    savedDevice = await readDeviceData();
    const ownData = savedDevice.user && (await readOwnData(savedDevice.user.uid));
    savedAccount = { ...savedAccount, ...ownData };
    store.setState({ hydration: 'ownData', device: savedDevice, account: savedAccount });
  }

  async function completeHydration(): Promise<void> {
    if (store.getState().hydration === 'complete') return;
    const friendData = savedDevice.user && (await readFriendData(savedDevice.user.uid));
    savedAccount = { ...savedAccount, ...friendData };
    // Subscribing before the update also saves any change that was made on the first frame.
    store.subscribe(({ device }) => device, scheduleSave);
    store.subscribe(({ account }) => account, scheduleSave);
    store.setState(({ account }) => ({
      hydration: 'complete',
      account: { ...account, ...friendData },
    }));
  }

  async function commitUpdate(uid: string, update: AccountUpdate): Promise<void> {
    if (selectUid(store.getState()) !== uid) throw new Failure('signed_out');
    await writeAccountData(uid, update(store.getState().account));
    // `update` runs again because a snapshot can change the account during the write.
    store.setState(({ account }) => ({ account: { ...account, ...update(account) } }));
  }

  async function openAccount(user: SignedInUser, data: Partial<AccountData>): Promise<void> {
    await eraseAccountData({ retainQueueOf: user.uid });
    await writeAccountData(user.uid, data);
    await writeDeviceData({ user });
    savedAccount = { ...EMPTY_ACCOUNT, ...(await readOwnData(user.uid)), ...data };
    store.setState(({ device }) => ({ device: { ...device, user }, account: savedAccount }));
  }

  async function closeAccount(retainQueue: boolean): Promise<void> {
    const uid = selectUid(store.getState());
    if (uid === null) return;
    store.setState(({ device }) => ({
      device: { ...device, user: null },
      account: EMPTY_ACCOUNT,
    }));
    await eraseAccountData({ retainQueueOf: retainQueue ? uid : null });
    await writeDeviceData({ user: null });
  }

  return {
    hydrateOwnData: () => runExclusive(hydrateOwnData),
    completeHydration: () => runExclusive(completeHydration),
    saveChanges: () => runExclusive(saveChanges),
    commitUpdate: (uid, update) => runExclusive(commitUpdate, uid, update),
    openAccount: (user, data) => runExclusive(openAccount, user, data),
    closeAccount: ({ retainQueue }) => runExclusive(closeAccount, retainQueue),
  };
}
