import { openSettings } from 'expo-linking';
import { useServices } from './useServices';

/** Returns a function that opens this app's page in the phone's settings. */
export function useOpenSystemSettings(): () => void {
  const { toast } = useServices();
  return () => void openSettings().catch(toast.showFailure);
}
