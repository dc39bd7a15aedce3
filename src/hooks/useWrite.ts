import type { ProfileSettings } from '../types/profile';
import type { Write } from '../types/writes';
import { useServices } from './useServices';

/** Returns a function that queues a write, and shows a toast if the write is refused. */
export function useWrite(): (write: Write) => void {
  const { enqueueWrite, toast } = useServices();
  return (write) => void enqueueWrite(write).catch(toast.showFailure);
}

export function useUpdateSettings(): (changes: Partial<ProfileSettings>) => void {
  const enqueueWrite = useWrite();
  return (changes) => enqueueWrite({ type: 'updateSettings', changes });
}
