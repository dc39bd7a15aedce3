import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { DEFAULT_PROFILE_SETTINGS } from '../constants/defaults';
import { getWeekRange, listDates } from '../domain/calendar';
import { findClosure } from '../domain/campusSettings';
import { buildDayPlan, type DayPlan } from '../domain/dayPlan';
import type { NowAndNext } from '../domain/nowAndNext';
import {
  selectNowAndNext,
  selectProfile,
  selectSessions,
  selectToday,
  selectUnreadChanges,
} from '../store/selectors';
import type { DayPreferences } from '../types/presence';
import type { CampusDate } from '../types/time';
import type { Occurrence, TimetableChange } from '../types/timetable';
import { useAppStore } from './useServices';

export function useDayPreferences(): DayPreferences {
  return useAppStore(
    useShallow((state) => {
      const { lunchStart, lunchEnd, minGapMinutes } =
        selectProfile(state) ?? DEFAULT_PROFILE_SETTINGS;
      return { lunchStart, lunchEnd, minGapMinutes };
    }),
  );
}

/** False until a sync has succeeded. Until then, an empty day means "unknown", not "free". */
export function useHasTimetable(): boolean {
  return useAppStore((state) => selectSessions(state) !== null);
}

export function useDayPlan(date: CampusDate): DayPlan {
  const sessions = useAppStore(selectSessions);
  const preferences = useDayPreferences();
  return useMemo(
    () => buildDayPlan(sessions ?? [], date, preferences),
    [sessions, date, preferences],
  );
}

/** Returns the plans for Monday to Sunday of the week that contains `date`. */
export function useWeekPlans(date: CampusDate): DayPlan[] {
  const sessions = useAppStore(selectSessions);
  const preferences = useDayPreferences();
  const { from, to } = getWeekRange(date);
  return useMemo(
    () => listDates({ from, to }).map((day) => buildDayPlan(sessions ?? [], day, preferences)),
    [sessions, from, to, preferences],
  );
}

export function useNowAndNext(): NowAndNext {
  return useAppStore(selectNowAndNext);
}

export function useClosureName(date: CampusDate): string | null {
  return useAppStore(
    ({ account }) => findClosure(account.profile?.closures ?? [], date)?.name ?? null,
  );
}

export function useUnreadChanges(): TimetableChange[] {
  return useAppStore(selectUnreadChanges);
}

/** Returns whether `occurrence` is running, is today's next class, or neither. */
export function useClassProgress({ date, externalId }: Occurrence): 'current' | 'next' | null {
  return useAppStore((state) => {
    if (date !== selectToday(state)) return null;
    const { current, next } = selectNowAndNext(state);
    if (current.some((running) => running.externalId === externalId)) return 'current';
    return next?.date === date && next.externalId === externalId ? 'next' : null;
  });
}
