import { SYNC_FAILURE_MESSAGES } from '../constants/messages';
import { useAction } from './useAction';
import { useAppStore, useServices } from './useServices';

interface Sync {
  syncNow: () => void;
  /** Whether any sync is running, including an automatic one. */
  isSyncing: boolean;
  /** Whether the sync that this `syncNow` started is running. */
  isOwnSyncRunning: boolean;
  /** Why the last attempt failed. Null when it succeeded, or when there has been none. */
  failureText: string | null;
  needsFeedLink: boolean;
}

export function useSync(): Sync {
  const { timetable, toast } = useServices();
  const isSyncing = useAppStore((state) => state.isSyncing);
  const cause = useAppStore(({ account }) => account.profile?.lastSyncOutcome?.cause);

  async function syncAndReport(): Promise<void> {
    const { result } = await timetable.sync();
    // A failed outcome reaches the screen through the profile, as `failureText`.
    if (result === 'ok') toast.showMessage('Your timetable is up to date.');
  }

  const manualSync = useAction(() => syncAndReport().catch(toast.showFailure));

  return {
    syncNow: manualSync.run,
    isOwnSyncRunning: manualSync.isRunning,
    isSyncing,
    failureText: cause ? SYNC_FAILURE_MESSAGES[cause] : null,
    needsFeedLink: cause === 'feed_link_revoked',
  };
}
