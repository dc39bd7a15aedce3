import { Failure } from '../domain/failure';
import { updateAccount } from '../store/appStore';
import { selectUid } from '../store/selectors';
import type { Profile } from '../types/profile';
import { requestAlertPermission } from './alertSchedule';
import {
  callServer,
  logFailure,
  requireNetwork,
  requireUid,
  showFailure,
  showMessage,
  type ServiceContext,
} from './context';
import { unregisterDevice } from './pushRegistration';

export async function signIn(context: ServiceContext): Promise<void> {
  requireNetwork(context);
  const googleIdToken = await context.requestGoogleIdToken();
  const backend = await context.loadBackend();
  const { displayName, ...user } = await backend.signIn(googleIdToken);
  const profile = await backend.queryProfile(user.uid).read();
  if (profile?.idStatus !== 'verified') {
    return context.persistence.openAccount(user, { onboarding: { step: 'name', displayName } });
  }
  await context.persistence.openAccount(user, { profile });
  // A returning student skips onboarding, so a new phone would otherwise never ask.
  if ((await context.localAlerts.getPermission()) === 'undetermined')
    await requestAlertPermission(context);
}

export async function signOut(context: ServiceContext): Promise<void> {
  await unregisterDevice(context).catch(logFailure);
  await context.persistence.closeAccount({ retainQueue: false });
}

export async function deleteAccount(context: ServiceContext): Promise<void> {
  const uid = requireUid(context);
  await callServer(context, 'requestDeletion', null);
  await closeDeletedAccount(context, uid);
}

export async function closeDeletedAccount(context: ServiceContext, uid: string): Promise<void> {
  if (selectUid(context.store.getState()) !== uid) return;
  await context.persistence.closeAccount({ retainQueue: false });
  showMessage(context, 'Your account has been deleted.');
}

/** Handles Firebase ending the session. The student did not ask, so unsent writes are retained. */
export async function closeExpiredAccount(context: ServiceContext): Promise<void> {
  await context.persistence.closeAccount({ retainQueue: true });
  showFailure(context, new Failure('signed_out'));
}

/** Stores the server's profile for `uid`, or acts on its absence. */
export function receiveProfile(
  context: ServiceContext,
  uid: string,
  profile: Profile | null,
): void {
  const { store } = context;
  const { account } = store.getState();
  if (profile?.idStatus === 'verified') {
    updateAccount(store, uid, { profile });
  } else if (account.profile) {
    closeDeletedAccount(context, uid).catch(logFailure);
  } else if (!account.onboarding) {
    updateAccount(store, uid, { onboarding: { step: 'name', displayName: '' } });
  }
}
