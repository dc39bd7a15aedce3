import type { SyncFailureCause } from '../../../src/types/sync';
import { PortalError } from './portalError';

/** Applies to the body after decompression. */
export const MAX_RESPONSE_BYTES = 5 * 1024 * 1024;
/** Applies to a whole operation: every redirect, every page and the body. */
export const REQUEST_TIMEOUT_MS = 15_000;
export const MAX_REDIRECTS = 5;

/** Field patterns see only this many characters of a property. */
export const MAX_SOURCE_TEXT_LENGTH = 2_000;
export const MAX_FIELD_LENGTHS = { courseCode: 40, title: 200, room: 200, lecturer: 120 };

/** The limits after `classes` bound the time and memory that a feed within `bytes` can use. */
const FEED_LIMITS = {
  bytes: { max: MAX_RESPONSE_BYTES, unit: 'bytes', cause: 'feed_too_large' },
  classes: { max: 10_000, unit: 'classes', cause: 'too_many_classes' },
  components: { max: 20_000, unit: 'components', cause: 'too_many_classes' },
  properties: { max: 200_000, unit: 'properties', cause: 'too_many_classes' },
  listedDates: { max: 30_000, unit: 'RDATE and EXDATE values', cause: 'too_many_classes' },
  recurrenceSteps: { max: 100_000, unit: 'recurrence steps', cause: 'too_many_classes' },
  parameterLength: { max: 2_000, unit: 'parameter characters in a line', cause: 'feed_malformed' },
  depth: { max: 8, unit: 'levels of nesting', cause: 'feed_malformed' },
  zones: { max: 50, unit: 'time zones', cause: 'feed_malformed' },
  zoneTransitions: { max: 2_000, unit: 'transitions in one VTIMEZONE', cause: 'feed_malformed' },
  rangeOverrides: { max: 100, unit: 'THISANDFUTURE overrides of one UID', cause: 'feed_malformed' },
} satisfies Record<string, { max: number; unit: string; cause: SyncFailureCause }>;

export function assertFeedLimit(name: keyof typeof FEED_LIMITS, count: number): void {
  const { max, unit, cause } = FEED_LIMITS[name];
  if (count > max) throw new PortalError(cause, `The content exceeds the limit of ${max} ${unit}.`);
}
