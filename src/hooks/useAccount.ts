import { selectIsDisconnected, selectPhase, selectProfile } from '../store/selectors';
import type { AccountPhase } from '../types/account';
import type { Profile } from '../types/profile';
import { useAppStore } from './useServices';

export function useAccountPhase(): AccountPhase {
  return useAppStore(selectPhase);
}

/** Returns the profile with queued changes applied. Only for screens of the `ready` phase. */
export function useProfile(): Profile {
  const profile = useAppStore(selectProfile);
  if (!profile) throw new Error('useProfile requires the account phase "ready"');
  return profile;
}

export function useIsDisconnected(): boolean {
  return useAppStore(selectIsDisconnected);
}

/** Whether the server has sharing off. A queued change does not hide anything yet. */
export function useIsHiddenFromFriends(): boolean {
  return useAppStore(({ account }) => account.profile?.sharingOn === false);
}
