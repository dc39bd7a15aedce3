import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { containsDate } from '../../../../src/domain/calendar';
import { findClosure } from '../../../../src/domain/campusSettings';
import { toInstant } from '../../../../src/domain/campusTime';
import type { Closure } from '../../../../src/types/campus';
import type { DateRange, Instant } from '../../../../src/types/time';
import type { DatedClass } from '../../../../src/types/timetable';
import { PortalError } from '../portalError';
import { assertFeedLimit } from '../portalLimits';
import { createFieldReader } from './classFields';
import { isDayOrLonger, splitAtMidnight } from './daySegments';
import { expandSeries, type Instance } from './expandSeries';
import { readEntry, type FeedEntry } from './feedEntry';
import type { FieldPatterns } from './fieldPatterns';
import { iterateComponents, type Component } from './parseCalendar';
import { mergeRooms, type Listing } from './mergeRooms';
import { createRuleExpander } from './recurrenceRule';
import { iterateSeries, type Series } from './series';
import { createZoneResolver } from './timezones';

export interface FeedOptions {
  timezone: string;
  closures: readonly Closure[];
  patterns: FieldPatterns;
  range: DateRange;
}

export type SkipReason =
  | 'all_day'
  | 'cancelled'
  | 'closure'
  | 'invalid_time'
  | 'no_duration'
  | 'not_class'
  | 'out_of_range'
  | 'superseded';

export interface SkippedEntry {
  reason: SkipReason;
  summary: string;
  /** Null if the entry's times are invalid. */
  start: Instant | null;
}

export interface FeedReport {
  classes: DatedClass[];
  /** Whole entries, and single occurrences of recurring ones. */
  skipped: SkippedEntry[];
  /** TZID values that could not be resolved. Their times are read in the campus zone. */
  unknownTimezones: string[];
}

interface Accumulator {
  listings: Listing[];
  skipped: SkippedEntry[];
}

function checkDuration(start: Instant, duration: number, timezone: string): SkipReason | null {
  if (duration < millisecondsInMinute) return 'no_duration';
  return isDayOrLonger(start, duration, timezone) ? 'all_day' : null;
}

/** Returns why `entry` is not a class, or null if it is one. */
function checkEntry(entry: FeedEntry, timezone: string): SkipReason | null {
  const { start, duration, fields } = entry;
  if (entry.isCancelled) return 'cancelled';
  if (!start) return 'invalid_time';
  if (start.value.isDateOnly) return 'all_day';
  return checkDuration(start.instant, duration ?? 0, timezone) ?? fields.skipReason;
}

function toSkippedEntry({ fields, start }: FeedEntry, reason: SkipReason): SkippedEntry {
  return { reason, summary: fields.summary, start: start?.instant ?? null };
}

function appendSkippedEntries({ skipped }: Accumulator, series: Series, timezone: string): void {
  for (const entry of series.superseded) skipped.push(toSkippedEntry(entry, 'superseded'));
  for (const entry of series.masters.concat(series.overrides)) {
    const reason = checkEntry(entry, timezone);
    if (reason) skipped.push(toSkippedEntry(entry, reason));
  }
}

/** Converts instances to campus dates, and applies the date range and the closures. */
function appendInstances(
  { listings, skipped }: Accumulator,
  instances: readonly Instance[],
  { timezone, closures, range }: FeedOptions,
): void {
  for (const { fields, start, duration, isRecurring } of instances) {
    const { summary } = fields;
    // An RDATE period has a duration of its own, which `checkEntry` has not seen.
    const reason = checkDuration(start, duration, timezone);
    if (reason) {
      skipped.push({ reason, summary, start });
      continue;
    }
    for (const segment of splitAtMidnight(start, duration, timezone)) {
      if (!containsDate(range, segment.date)) {
        skipped.push({ reason: 'out_of_range', summary, start });
      } else if (isRecurring && findClosure(closures, segment.date)) {
        skipped.push({ reason: 'closure', summary, start });
      } else {
        listings.push({ segment, fields });
      }
    }
  }
}

/** Reads an iCalendar feed into the classes in `options.range`. Throws a `PortalError`. */
export function readFeed(body: Buffer, options: FeedOptions): FeedReport {
  const { timezone, patterns, range } = options;
  const limit = toInstant(range.to, minutesInDay, timezone);
  const expandRule = createRuleExpander();
  // A VTIMEZONE can follow its events and few feeds need one, so it gets a pass of its own.
  let definitions: Component[] | undefined;
  const listDefinitions = (): Component[] =>
    (definitions ??= [...iterateComponents(body)].filter(({ name }) => name === 'VTIMEZONE'));
  const zones = createZoneResolver({ timezone, listDefinitions, expandRule, limit });
  const fieldReader = createFieldReader(patterns);

  const entries: FeedEntry[] = [];
  for (const component of iterateComponents(body)) {
    if (component.name === 'VEVENT')
      entries.push(readEntry(component, fieldReader.readFields(component), zones));
  }
  if (entries.length > 0 && entries.every(({ start }) => start === null)) {
    throw new PortalError('feed_malformed', 'No VEVENT has a valid DTSTART and DTEND.');
  }

  const isClass = (entry: FeedEntry): boolean => checkEntry(entry, timezone) === null;
  const expansionOptions = { timezone, expandRule, limit, isClass };
  const accumulator: Accumulator = { listings: [], skipped: [] };
  for (const series of iterateSeries(entries, fieldReader)) {
    appendSkippedEntries(accumulator, series, timezone);
    appendInstances(accumulator, expandSeries(series, expansionOptions), options);
  }
  const classes = mergeRooms(accumulator.listings);
  assertFeedLimit('classes', classes.length);

  return { classes, skipped: accumulator.skipped, unknownTimezones: zones.listUnknownTzids() };
}
