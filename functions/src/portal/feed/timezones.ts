import { millisecondsInMinute } from 'date-fns/constants';
import { findIana } from 'windows-iana';
import { isTimezone, resolveWallTime } from '../../../../src/domain/campusTime';
import type { Instant, WallTime } from '../../../../src/types/time';
import { getOrCompute } from '../getOrCompute';
import { assertFeedLimit } from '../portalLimits';
import { createFixedZone, parseDateValue, parseUtcOffset, type Zone } from './dateValue';
import { getValue, listProperties, unescapeText, type Component } from './parseCalendar';
import type { RuleExpander } from './recurrenceRule';

export interface ZoneResolver {
  campusZone: Zone;
  /** Returns the zone that `tzid` names, or `campusZone` if it is unknown. */
  resolveZone(tzid: string): Zone;
  listUnknownTzids(): string[];
}

interface ZoneResolverOptions {
  timezone: string;
  /** Returns the feed's VTIMEZONE components. */
  listDefinitions: () => Component[];
  expandRule: RuleExpander;
  /** The latest instant for which a VTIMEZONE has to be accurate. */
  limit: Instant;
}

interface Transition {
  /** The first wall-clock time to which `zoneAfter` applies. */
  startsAt: WallTime;
  zoneBefore: Zone;
  zoneAfter: Zone;
}

/** The CLDR territory that selects the main IANA zone of a Windows zone. */
const DEFAULT_TERRITORY = '001';

/** Intl accepts these, but reads BST as Bangladesh, and EST as having no daylight saving. */
const AMBIGUOUS_ABBREVIATION = /^(?!GMT|[CEW]ET)[A-Z]{2,3}T$/i;

function createIanaZone(timezone: string): Zone {
  return (wallTime) => resolveWallTime(wallTime, timezone);
}

/** Resolves a Windows name, or an IANA `Area/City` with any prefix such as `/mozilla.org/1/`. */
function findStandardZone(tzid: string): Zone | null {
  const segments = tzid.replaceAll(' ', '_').split('/');
  const suffixes = [segments.slice(-3).join('/'), segments.slice(-2).join('/')];
  const names = tzid.includes('/') ? suffixes : findIana(tzid, DEFAULT_TERRITORY);
  const name = names.find(isTimezone);
  return name ? createIanaZone(name) : null;
}

/** Resolves `GMT+0200`, `Singapore` or Outlook's `(UTC+01:00) Amsterdam, Berlin, Bern`. */
function findInformalZone(tzid: string): Zone | null {
  const utcOffset = parseUtcOffset(tzid.replace(/^(UTC|GMT) ?/i, ''));
  if (utcOffset !== null) return createFixedZone(utcOffset);
  if (!AMBIGUOUS_ABBREVIATION.test(tzid) && isTimezone(tzid)) return createIanaZone(tzid);

  const cities = new Set(tzid.split(/[(),/]/).map((city) => city.trim().replaceAll(' ', '_')));
  const name = Intl.supportedValuesOf('timeZone').find((timezone) =>
    cities.has(timezone.slice(timezone.lastIndexOf('/') + 1)),
  );
  return name ? createIanaZone(name) : null;
}

/** Lists the transitions of one STANDARD or DAYLIGHT component. */
function listTransitions(observance: Component, options: ZoneResolverOptions): Transition[] {
  const start = parseDateValue(getValue(observance, 'dtstart'));
  const offsetBefore = parseUtcOffset(getValue(observance, 'tzoffsetfrom'));
  const offsetAfter = parseUtcOffset(getValue(observance, 'tzoffsetto'));
  if (!start || offsetBefore === null || offsetAfter === null) return [];

  const zoneBefore = createFixedZone(offsetBefore);
  const zoneAfter = createFixedZone(offsetAfter);
  const context = {
    start: start.wallTime,
    zone: zoneBefore,
    localZone: zoneBefore,
    limit: options.limit,
  };
  const ruleInstants = listProperties(observance, 'rrule').flatMap(({ value }) =>
    options.expandRule(value, context),
  );
  const listedDates = listProperties(observance, 'rdate')
    .flatMap(({ value }) => value.split(','))
    .flatMap((text) => parseDateValue(text) ?? []);
  const instants = [
    ...ruleInstants,
    ...[start, ...listedDates].map(({ wallTime }) => zoneBefore(wallTime)),
  ];
  // A skipped or repeated time uses the offset from before the transition (RFC 5545).
  const wallOffset = Math.max(offsetBefore, offsetAfter) * millisecondsInMinute;
  return instants.map((instant) => ({
    startsAt: instant + wallOffset,
    zoneBefore,
    zoneAfter,
  }));
}

/** Builds a zone from its VTIMEZONE. `ICAL.Timezone` would expand the rules without a limit. */
function findDefinedZone(tzid: string, options: ZoneResolverOptions): Zone | null {
  const definition = options
    .listDefinitions()
    .find(
      (component) => unescapeText(getValue(component, 'tzid')).toLowerCase() === tzid.toLowerCase(),
    );
  const transitions = (definition?.children ?? [])
    .flatMap((observance) => listTransitions(observance, options))
    .sort((left, right) => left.startsAt - right.startsAt);
  const [firstTransition] = transitions;
  if (!firstTransition) return null;
  assertFeedLimit('zoneTransitions', transitions.length);

  return (wallTime) => {
    const transition = transitions.findLast(({ startsAt }) => startsAt <= wallTime);
    return (transition?.zoneAfter ?? firstTransition.zoneBefore)(wallTime);
  };
}

/** Creates the resolver for one feed. */
export function createZoneResolver(options: ZoneResolverOptions): ZoneResolver {
  const campusZone = createIanaZone(options.timezone);
  const zonesByTzid = new Map<string, Zone | null>();

  // A standard name takes precedence over its VTIMEZONE, which is often incomplete or outdated.
  const findZone = (tzid: string): Zone | null =>
    findStandardZone(tzid) ?? findDefinedZone(tzid, options) ?? findInformalZone(tzid);

  return {
    campusZone,
    resolveZone(tzid) {
      const zone = getOrCompute(zonesByTzid, tzid.trim(), findZone);
      assertFeedLimit('zones', zonesByTzid.size);
      return zone ?? campusZone;
    },
    listUnknownTzids: () => [...zonesByTzid.keys()].filter((tzid) => !zonesByTzid.get(tzid)),
  };
}
