import { useShallow } from 'zustand/react/shallow';
import { getActiveOverride, getStatus } from '../domain/status';
import { describeLastSeen, describeStatus, type StatusText } from '../domain/statusText';
import { selectIsDisconnected, selectOverride, selectOwnStatus } from '../store/selectors';
import type { StatusOverride } from '../types/presence';
import { useAppStore } from './useServices';

export interface StatusView extends StatusText {
  /** "last seen 09:12", when the status may be out of date. */
  lastSeenText?: string | null;
}

export function useOwnStatus(): StatusView {
  return useAppStore(
    useShallow((state) => describeStatus(selectOwnStatus(state), state.now, state.timezone)),
  );
}

export function useActiveOverride(): StatusOverride | null {
  return useAppStore((state) => getActiveOverride(selectOverride(state), state.now));
}

/** Renders its caller again only when the displayed text changes. */
export function useFriendStatus(friendId: string): StatusView {
  return useAppStore(
    useShallow((state) => {
      const { account, now, timezone } = state;
      const status = getStatus(account.presences[friendId], now, timezone);
      const confirmedAt = account.presenceConfirmedAt[friendId];
      const isDisconnected = selectIsDisconnected(state);
      return {
        ...describeStatus(status, now, timezone),
        lastSeenText: describeLastSeen({ confirmedAt, isDisconnected, now, timezone }),
      };
    }),
  );
}
