import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import ICAL from 'ical.js';
import type { Instant, WallTime } from '../../../../src/types/time';
import { PortalError } from '../portalError';
import { assertFeedLimit } from '../portalLimits';
import { getValueZone, parseDateValue, type Zone } from './dateValue';

// ical.js searches without bound for a date that passes a rule's filters, and compares a local
// UNTIL in the wrong zone. So it only generates candidates here, each in bounded time, and this
// module applies the filters, COUNT and UNTIL.

type Recur = InstanceType<typeof ICAL.Recur>;
type Time = InstanceType<typeof ICAL.Time>;
type RuleParts = Recur['parts'];

interface Frequency {
  /** The rule parts that filter candidates at this frequency (RFC 5545, section 3.3.10). */
  filterParts: (keyof RuleParts)[];
  /** Above this INTERVAL, one ical.js step may be slow or never return. */
  maxInterval: number;
  /** The cost of one candidate, counted against the `recurrenceSteps` limit. */
  stepCost: number;
  /** The cost of starting an iterator, which may first enumerate a whole month or year. */
  setupCost: number;
}

const FREQUENCIES: Partial<Record<string, Frequency>> = {
  HOURLY: {
    filterParts: ['BYMONTH', 'BYMONTHDAY', 'BYDAY', 'BYHOUR'],
    maxInterval: 1000,
    stepCost: 1,
    setupCost: 0,
  },
  DAILY: {
    filterParts: ['BYMONTH', 'BYMONTHDAY', 'BYDAY'],
    maxInterval: 366,
    stepCost: 1,
    setupCost: 0,
  },
  WEEKLY: { filterParts: ['BYMONTH', 'BYMONTHDAY'], maxInterval: 53, stepCost: 1, setupCost: 0 },
  MONTHLY: { filterParts: ['BYMONTH'], maxInterval: 12, stepCost: 20, setupCost: 30 },
  YEARLY: { filterParts: [], maxInterval: 4, stepCost: 20, setupCost: 1000 },
};

/** How far past the requested dates to search for a match. It always includes a 29 February. */
const SEARCH_YEARS = 4;

interface RuleContext {
  start: WallTime;
  /** The zone in which the rule repeats `start`. */
  zone: Zone;
  /** The zone of an UNTIL without a UTC offset. */
  localZone: Zone;
  /** Expansion stops after the first occurrence that is later than this. */
  limit: Instant;
}

/** Returns the occurrences of an RRULE value in order, from `context.start`. */
export type RuleExpander = (ruleText: string, context: RuleContext) => Instant[];

function createRuleError(problem: string): PortalError {
  return new PortalError('feed_malformed', `A recurrence rule ${problem}.`);
}

function getFrequency({ freq, interval, parts }: Recur): Frequency {
  if (!freq) throw createRuleError('has no FREQ');
  const frequency = FREQUENCIES[freq];
  if (!frequency) throw new PortalError('too_many_classes', `A recurrence rule has FREQ=${freq}.`);
  if (interval > frequency.maxInterval) {
    throw createRuleError(`with FREQ=${freq} has an INTERVAL above ${frequency.maxInterval}`);
  }
  // ical.js returns wrong dates for these two.
  if (parts.BYWEEKNO) throw createRuleError('has BYWEEKNO, which is unsupported');
  if (parts.BYSETPOS && freq === 'WEEKLY' && (parts.BYDAY?.length ?? 0) > 1) {
    throw createRuleError('has BYSETPOS with FREQ=WEEKLY, which is unsupported');
  }
  return frequency;
}

/** Returns the last instant at which an occurrence may start. */
function parseUntil(untilPart: string | undefined, localZone: Zone): Instant {
  if (untilPart === undefined) return Infinity;
  const until = parseDateValue(untilPart.replace('UNTIL=', ''));
  if (!until) throw createRuleError('has an invalid UNTIL');
  if (until.isDateOnly) return localZone(until.wallTime + millisecondsInDay - millisecondsInMinute);
  return getValueZone(until, localZone)(until.wallTime);
}

function parseRule(ruleText: string, localZone: Zone): { rule: Recur; until: Instant } {
  const parts = ruleText
    .toUpperCase()
    .replace(/[\s\\]/g, '')
    .split(';')
    .filter((part) => /^(FREQ|INTERVAL|COUNT|UNTIL|WKST|BY[A-Z]+)=./.test(part));
  const isUntilPart = (part: string): boolean => part.startsWith('UNTIL=');
  return {
    rule: ICAL.Recur.fromString(parts.filter((part) => !isUntilPart(part)).join(';')),
    until: parseUntil(parts.find(isUntilPart), localZone),
  };
}

function passesFilters(time: Time, { BYMONTH, BYMONTHDAY, BYDAY, BYHOUR }: RuleParts): boolean {
  if (BYMONTH && !BYMONTH.includes(time.month)) return false;
  if (BYHOUR && !BYHOUR.includes(time.hour)) return false;
  if (BYMONTHDAY) {
    const dayFromEnd = time.day - ICAL.Time.daysInMonth(time.month, time.year) - 1;
    if (!BYMONTHDAY.includes(time.day) && !BYMONTHDAY.includes(dayFromEnd)) return false;
  }
  const weekday = ICAL.Recur.numericDayToIcalDay(time.dayOfWeek());
  return !BYDAY || BYDAY.some((day) => day.endsWith(weekday));
}

/** ical.js does not apply BYSETPOS to its first candidate, so such a rule starts a period early. */
function getIteratorStart({ freq, interval, parts }: Recur, startTime: Time): Time {
  if (freq !== 'MONTHLY' || !parts.BYSETPOS || !parts.BYDAY) return startTime;
  const { year, month, hour, minute } = startTime;
  const earlierMonth = new Date(Date.UTC(year, month - 1 - interval));
  return ICAL.Time.fromData({
    year: earlierMonth.getUTCFullYear(),
    month: earlierMonth.getUTCMonth() + 1,
    day: 1,
    hour,
    minute,
  });
}

function* iterateCandidates(
  rule: Recur,
  { filterParts }: Frequency,
  { start, limit }: RuleContext,
): Generator<Time> {
  const startTime = ICAL.Time.fromDateTimeString(
    new Date(start).toISOString().replace('.000Z', ''),
  );
  const lastYear = Math.max(startTime.year, new Date(limit).getUTCFullYear()) + SEARCH_YEARS;

  const candidateRule = rule.clone();
  candidateRule.count = null;
  candidateRule.until = ICAL.Time.fromData({ year: lastYear + 1, month: 1, day: 1 });
  // ical.js visits these values in the order given.
  candidateRule.parts.BYHOUR?.sort((left, right) => left - right);
  candidateRule.parts.BYMINUTE?.sort((left, right) => left - right);
  for (const part of filterParts) delete candidateRule.parts[part];

  const iterator = candidateRule.iterator(getIteratorStart(rule, startTime));
  for (let time = iterator.next(); time; time = iterator.next()) {
    if (time.compare(startTime) >= 0) yield time;
  }
}

function toWallTime({ year, month, day, hour, minute }: Time): WallTime {
  return Date.UTC(year, month - 1, day, hour, minute);
}

/** Creates the expander for one feed. All its calls share the `recurrenceSteps` limit. */
export function createRuleExpander(): RuleExpander {
  let stepCount = 0;

  const expandRule: RuleExpander = (ruleText, context) => {
    const { rule, until } = parseRule(ruleText, context.localZone);
    const frequency = getFrequency(rule);
    const occurrences: Instant[] = [];
    stepCount += frequency.setupCost;

    for (const time of iterateCandidates(rule, frequency, context)) {
      stepCount += frequency.stepCost;
      assertFeedLimit('recurrenceSteps', stepCount);
      if (!passesFilters(time, rule.parts)) continue;

      const occurrence = context.zone(toWallTime(time));
      if (occurrence > until) return occurrences;
      occurrences.push(occurrence);
      if (occurrence > context.limit || occurrences.length === rule.count) return occurrences;
    }
    if (occurrences.length === 0) throw createRuleError('matches no date');
    return occurrences;
  };

  return (ruleText, context) => {
    try {
      return expandRule(ruleText, context);
    } catch (error) {
      // ical.js throws plain errors, both while parsing a rule and while iterating it.
      throw error instanceof PortalError ? error : createRuleError('is invalid');
    }
  };
}
