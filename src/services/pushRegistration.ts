import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { buildLink } from '../domain/links';
import { updateDevice } from '../store/appStore';
import { selectIsLive, selectPhase, selectUid } from '../store/selectors';
import type { Unsubscribe } from '../types/subscriptions';
import { loadBackendAs, logFailure, type ServiceContext } from './context';
import { combineSubscriptions, observeState } from './subscriptions';

async function registerDevice(context: ServiceContext, uid: string, token: string): Promise<void> {
  const { store, clock } = context;
  const installId = store.getState().device.installId ?? randomUUID();
  updateDevice(store, { installId });
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  const backend = await loadBackendAs(context, uid);
  await backend.saveDeviceToken(installId, {
    profileId: uid,
    token,
    platform,
    updatedAt: clock.now(),
  });
}

/** Deletes this install's token. Without a connection, the next registration replaces it. */
export async function unregisterDevice(context: ServiceContext): Promise<void> {
  const { device, connection } = context.store.getState();
  if (!device.user || !device.installId || connection === 'offline') return;
  const backend = await loadBackendAs(context, device.user.uid);
  await backend.deleteDeviceToken(device.installId, device.user.uid);
}

/** Registers this install with the push channel, if there is one, and shows its messages. */
export function startPushRegistration(context: ServiceContext): Unsubscribe | undefined {
  const { store, pushChannel, localAlerts } = context;
  if (!pushChannel) return undefined;

  let savedToken: string | null = null;

  const saveTokenIfChanged = async (uid: string): Promise<void> => {
    const token = await pushChannel.register();
    if (token === savedToken) return;
    await registerDevice(context, uid, token);
    if (selectUid(store.getState()) === uid) savedToken = token;
  };

  return combineSubscriptions([
    store.subscribe(selectUid, () => {
      savedToken = null;
    }),
    observeState(
      store,
      (state) => (selectIsLive(state) ? selectUid(state) : null),
      (uid) => {
        if (uid !== null) saveTokenIfChanged(uid).catch(logFailure);
      },
    ),
    pushChannel.onReceive(({ title, body }) => {
      if (selectPhase(store.getState()) !== 'ready') return;
      const link = buildLink({ type: 'friends' });
      localAlerts.present({ id: randomUUID(), title, body, link }).catch(logFailure);
    }),
  ]);
}
