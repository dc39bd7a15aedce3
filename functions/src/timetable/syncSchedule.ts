import {
  millisecondsInHour,
  millisecondsInMinute,
  minutesInDay,
  minutesInHour,
} from 'date-fns/constants';
import { AUTOMATIC_SYNC_INTERVAL_HOURS } from '../../../src/constants/limits';
import type { SyncOutcome } from '../../../src/types/sync';
import type { Instant, MinuteOfDay } from '../../../src/types/time';

/** The most feeds that a round requests per second: 30,000 students take 50 minutes. */
export const SYNCS_PER_SECOND = 10;
/** Long enough for a round to finish before the campus opens. */
const ROUND_LEAD_MINUTES = 60;
/** The queue does not reach a student at exactly the same offset in every round. */
const JITTER_TOLERANCE_MS = 30 * millisecondsInMinute;

/** Returns the cron expression, in campus time, of rounds that include one before `openingTime`. */
export function buildSyncCron(openingTime: MinuteOfDay): string {
  const roundTime = (openingTime - ROUND_LEAD_MINUTES + minutesInDay) % minutesInDay;
  const firstHour = Math.floor(roundTime / minutesInHour) % AUTOMATIC_SYNC_INTERVAL_HOURS;
  return `${roundTime % minutesInHour} ${firstHour}-23/${AUTOMATIC_SYNC_INTERVAL_HOURS} * * *`;
}

/** A failed attempt counts too, so that an outage does not multiply the load on the portal. */
export function isSyncDue(lastOutcome: SyncOutcome | null, now: Instant): boolean {
  const minIntervalMs = AUTOMATIC_SYNC_INTERVAL_HOURS * millisecondsInHour - JITTER_TOLERANCE_MS;
  return lastOutcome === null || Math.abs(now - lastOutcome.at) >= minIntervalMs;
}
