import { millisecondsInDay } from 'date-fns/constants';
import { addDays, fromEpochDay, toEpochDay } from '../../../../src/domain/calendar';
import { toCampusTime, toInstant } from '../../../../src/domain/campusTime';
import type { CampusDate, Instant } from '../../../../src/types/time';
import { assertFeedLimit } from '../portalLimits';
import type { ClassFields } from './classFields';
import { getValueZone } from './dateValue';
import type { FeedEntry, ZonedTime } from './feedEntry';
import type { Property } from './parseCalendar';
import type { RuleExpander } from './recurrenceRule';
import type { Series } from './series';

/** One occurrence of a feed entry. */
export interface Instance {
  fields: ClassFields;
  start: Instant;
  /** In milliseconds. */
  duration: number;
  /** Whether a rule with several occurrences generated it, as opposed to an explicit date. */
  isRecurring: boolean;
}

interface ExpansionOptions {
  timezone: string;
  expandRule: RuleExpander;
  /** Every instance that starts by this time is returned. Later ones may be. */
  limit: Instant;
  /** Entries for which this returns false produce no instance, but still override others. */
  isClass: (entry: FeedEntry) => boolean;
}

/** A RANGE=THISANDFUTURE override, which moves the occurrence at `from` to `to`. */
interface RangeOverride {
  entry: FeedEntry;
  from: Instant;
  to: Instant;
}

/** Returns a test for membership of `times`. A date without a time matches that whole day. */
function createTimeMatcher(
  times: readonly ZonedTime[],
  timezone: string,
): (instant: Instant) => boolean {
  if (times.length === 0) return () => false;
  const instants = new Set<Instant>();
  const dates = new Set<CampusDate>();
  for (const { value, instant } of times) {
    if (value.isDateOnly) dates.add(fromEpochDay(value.wallTime / millisecondsInDay));
    else instants.add(instant);
  }
  return (instant) =>
    instants.has(instant) || (dates.size > 0 && dates.has(toCampusTime(instant, timezone).date));
}

/** Returns the instances that DTSTART, RRULE, RDATE and EXRULE define. */
function expandEntry(entry: FeedEntry, options: ExpansionOptions): Instance[] {
  if (!entry.start) return [];
  const firstStart = entry.start.instant;
  const { fields } = entry;
  const duration = entry.duration ?? 0;
  if (entry.rules.length === 0 && entry.listedDates.length === 0) {
    return [{ fields, start: firstStart, duration, isRecurring: false }];
  }

  const firstTime = entry.start.value.wallTime;
  const zone = getValueZone(entry.start.value, entry.localZone);
  const context = { start: firstTime, zone, localZone: entry.localZone, limit: options.limit };
  const expandRules = (rules: Property[]): Instant[][] =>
    rules.map(({ value }) => options.expandRule(value, context));

  // With a rule, DTSTART counts only if it matches: producers set it to the first day of term.
  const ruleStarts = expandRules(entry.rules);
  const starts = ruleStarts.length > 0 ? ruleStarts.flat() : [firstStart];
  const instancesByStart = new Map<Instant, Instance>();
  for (const start of starts) {
    instancesByStart.set(start, { fields, start, duration, isRecurring: starts.length > 1 });
  }
  const timeOfDay = firstTime - new Date(firstTime).setUTCHours(0, 0);
  for (const listedDate of entry.listedDates) {
    const { value, instant } = listedDate.start;
    const start = value.isDateOnly ? zone(value.wallTime + timeOfDay) : instant;
    const listedDuration = listedDate.duration ?? duration;
    instancesByStart.set(start, { fields, start, duration: listedDuration, isRecurring: false });
  }

  for (const start of expandRules(entry.exclusionRules).flat()) instancesByStart.delete(start);
  return [...instancesByStart.values()];
}

/** Returns the instances of `masters` that no EXDATE excludes. */
function expandMasters(masters: readonly FeedEntry[], options: ExpansionOptions): Instance[] {
  const instances: Instance[] = [];
  for (const master of masters) {
    if (!options.isClass(master)) continue;
    const isExcluded = createTimeMatcher(master.excludedDates, options.timezone);
    for (const instance of expandEntry(master, options)) {
      if (!isExcluded(instance.start)) instances.push(instance);
    }
  }
  return instances;
}

function listRangeOverrides(overrides: readonly FeedEntry[]): RangeOverride[] {
  return overrides
    .flatMap((entry) =>
      entry.isThisAndFuture && entry.recurrenceId && entry.start
        ? { entry, from: entry.recurrenceId.instant, to: entry.start.instant }
        : [],
    )
    .sort((left, right) => left.from - right.from);
}

/** Shifts in wall-clock time, so that the result stays correct across a clock change. */
function applyRangeOverride(
  instance: Instance,
  override: RangeOverride,
  timezone: string,
): Instance {
  const from = toCampusTime(override.from, timezone);
  const to = toCampusTime(override.to, timezone);
  const original = toCampusTime(instance.start, timezone);
  const date = addDays(original.date, toEpochDay(to.date) - toEpochDay(from.date));
  return {
    fields: override.entry.fields,
    start: toInstant(date, original.minute + to.minute - from.minute, timezone),
    duration: override.entry.duration ?? instance.duration,
    isRecurring: instance.isRecurring,
  };
}

/** Returns the instances of `series`, with its overrides applied. */
export function expandSeries(
  { masters, overrides }: Series,
  options: ExpansionOptions,
): Instance[] {
  const { timezone, isClass } = options;
  if (overrides.length === 0) return expandMasters(masters, options);

  const recurrenceIds = overrides.flatMap(({ recurrenceId }) => recurrenceId ?? []);
  const isOverridden = createTimeMatcher(recurrenceIds, timezone);
  const rangeOverrides = listRangeOverrides(overrides);
  assertFeedLimit('rangeOverrides', rangeOverrides.length);
  // A range override can move an occurrence from after `options.limit` to before it.
  const maxAdvance = rangeOverrides.reduce((max, { from, to }) => Math.max(max, from - to), 0);

  const masterInstances = expandMasters(masters, { ...options, limit: options.limit + maxAdvance })
    .filter(({ start }) => !isOverridden(start))
    .flatMap((instance) => {
      const override = rangeOverrides.findLast(({ from }) => from <= instance.start);
      if (!override) return instance;
      return isClass(override.entry) ? applyRangeOverride(instance, override, timezone) : [];
    });
  const overrideInstances = overrides
    .filter(isClass)
    .flatMap(({ fields, start, duration, isThisAndFuture }) =>
      start && duration
        ? { fields, start: start.instant, duration, isRecurring: isThisAndFuture }
        : [],
    );
  return [...masterInstances, ...overrideInstances];
}
