import { parseCampusTime } from '../../dev/parseCampusTime';
import type { Instant } from '../../src/types/time';

/** A Tuesday. */
export const TEST_DATE = '2027-01-12';

/** Parses campus time: `HH:mm` on `TEST_DATE`, or `YYYY-MM-DD HH:mm`. Seconds are optional. */
export function parseTestTime(text: string): Instant {
  return parseCampusTime(text.includes('-') ? text : `${TEST_DATE} ${text}`);
}

export const TEST_TIME = parseTestTime('09:30');
