import { toCampusTime } from '../domain/campusTime';
import { findNowAndNext } from '../domain/nowAndNext';
import { buildOutlook } from '../domain/outlook';
import { getStatus } from '../domain/status';
import { listUnreadChanges } from '../domain/timetableChanges';
import { applyWrites } from '../domain/writes';
import type { AccountPhase } from '../types/account';
import type { Availability, Status, StatusOverride } from '../types/presence';
import type { Profile } from '../types/profile';
import type { CampusDate } from '../types/time';
import type { Session } from '../types/timetable';
import type { AppState } from './appStore';
import { createSelector, selectField } from './createSelector';

export function selectUid(state: AppState): string | null {
  return state.device.user?.uid ?? null;
}

export function selectPhase({ hydration, device, account }: AppState): AccountPhase {
  if (hydration === 'none') return 'loading';
  if (!device.user) return 'signedOut';
  if (account.onboarding) return 'onboarding';
  return account.profile ? 'ready' : 'restoring';
}

export function selectIsDisconnected({ connection }: AppState): boolean {
  return connection === 'offline' || connection === 'unresponsive';
}

/** Whether an onboarded student is signed in and the server is answering. */
export function selectIsLive(state: AppState): boolean {
  return selectPhase(state) === 'ready' && state.connection === 'online';
}

export function selectToday({ now, timezone }: AppState): CampusDate {
  return toCampusTime(now, timezone).date;
}

/** Null until the timetable has been synced and read. */
export function selectSessions(state: AppState): Session[] | null {
  return state.account.timetable?.sessions ?? null;
}

/** Returns the server's timetable version when it differs from the saved one. */
export function selectMissingVersion({ account }: AppState): string | null {
  const version = account.profile?.timetableVersion ?? null;
  return version === account.timetable?.version ? null : version;
}

/** Confirmed data with the queued writes applied. Removing a write from the queue rolls it back. */
export const selectEditedData = createSelector(
  [
    selectField('profile'),
    selectField('override'),
    selectField('pinnedIds'),
    selectField('groups'),
    selectField('queue'),
  ],
  (profile, override, pinnedIds, groups, queue) =>
    applyWrites({ profile, override, pinnedIds, groups }, queue),
);

export function selectProfile(state: AppState): Profile | null {
  return selectEditedData(state).profile;
}

export function selectOverride(state: AppState): StatusOverride | null {
  return selectEditedData(state).override;
}

const selectOwnOutlook = createSelector(
  [selectSessions, selectToday],
  (sessions, today) => sessions && buildOutlook(sessions, today),
);

export const selectOwnAvailability = createSelector(
  [selectProfile, selectOverride, selectOwnOutlook],
  (profile, override, outlook): Availability | undefined => {
    if (!profile) return undefined;
    const { lunchStart, lunchEnd, minGapMinutes } = profile;
    return { lunchStart, lunchEnd, minGapMinutes, override, outlook };
  },
);

export function selectOwnStatus(state: AppState): Status {
  return getStatus(selectOwnAvailability(state), state.now, state.timezone);
}

export const selectUnreadChanges = createSelector(
  [
    (state) => state.account.profile?.timetableChanges,
    selectField('changesDismissedAt'),
    selectToday,
  ],
  (changes, dismissedAt, today) => listUnreadChanges(changes ?? [], dismissedAt, today),
);

export const selectNowAndNext = createSelector(
  [selectSessions, ({ now }) => now, ({ timezone }) => timezone],
  (sessions, now, timezone) => findNowAndNext(sessions ?? [], now, timezone),
);
