import { useRef } from 'react';
import { useServices } from './useServices';

/** A code counts as presented again once it has been out of view for this long. */
const RESCAN_DELAY_MS = 3_000;

/** The camera reports a code in every frame. The returned check passes once per presentation. */
export function useScanFilter(): (code: string) => boolean {
  const { clock } = useServices();
  const lastSeenTimes = useRef(new Map<string, number>());
  return (code) => {
    const now = clock.now();
    const lastSeenAt = lastSeenTimes.current.get(code) ?? -Infinity;
    lastSeenTimes.current.set(code, now);
    return now - lastSeenAt > RESCAN_DELAY_MS;
  };
}
