import { millisecondsInMinute } from 'date-fns/constants';
import { STALE_STATUS_MINUTES } from '../constants/limits';
import { STATUS_LABELS } from '../constants/messages';
import type { Status, StatusKind } from '../types/presence';
import type { Instant } from '../types/time';
import { formatInstant } from './formatTime';

/** A status as displayed. All fields are primitives, so a shallow comparison detects a change. */
export interface StatusText {
  kind: StatusKind;
  /** "In Class" */
  label: string;
  /** "until 10:00" */
  untilText: string | null;
  /** "free at 12:00", during back-to-back classes. */
  freeAtText: string | null;
}

export function describeStatus(status: Status, now: Instant, timezone: string): StatusText {
  const { kind, until, freeAt } = status;
  return {
    kind,
    label: STATUS_LABELS[kind],
    untilText: until === null ? null : `until ${formatInstant(until, now, timezone)}`,
    freeAtText: freeAt === null ? null : `free at ${formatInstant(freeAt, now, timezone)}`,
  };
}

interface LastSeenInput {
  /** When the server last confirmed the status to this device. */
  confirmedAt: Instant | undefined;
  isDisconnected: boolean;
  now: Instant;
  timezone: string;
}

/** Returns "last seen 09:12" for a status that may be stale, and null for a live or unread one. */
export function describeLastSeen(input: LastSeenInput): string | null {
  const { confirmedAt, isDisconnected, now, timezone } = input;
  if (confirmedAt === undefined) return null;
  const isStale = isDisconnected || now - confirmedAt > STALE_STATUS_MINUTES * millisecondsInMinute;
  return isStale ? `last seen ${formatInstant(confirmedAt, now, timezone)}` : null;
}
