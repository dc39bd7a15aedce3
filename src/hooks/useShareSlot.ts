import { Share } from 'react-native';
import type { Slot } from '../domain/groupSchedule';
import { buildInvitation } from '../domain/slotText';
import { useServices } from './useServices';

/** Returns a function that opens the system share sheet with a proposed time. */
export function useShareSlot(): (slot: Slot) => void {
  const { toast } = useServices();
  return (slot) => void Share.share({ message: buildInvitation(slot) }).catch(toast.showFailure);
}
