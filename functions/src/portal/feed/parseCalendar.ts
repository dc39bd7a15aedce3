import ICAL from 'ical.js';
import { getOrCompute } from '../getOrCompute';
import { PortalError } from '../portalError';
import { assertFeedLimit } from '../portalLimits';

// `ICAL.parse` rejects a whole feed for one bad line, even in a property that is never read, and
// accepts any END for any BEGIN. So this module selects the lines and tracks the nesting, and
// ical.js parses the parameters and the text escapes.

const PROPERTY_NAMES = [
  'summary',
  'location',
  'description',
  'categories',
  'organizer',
  'uid',
  'sequence',
  'status',
  'dtstart',
  'dtend',
  'duration',
  'rrule',
  'rdate',
  'exrule',
  'exdate',
  'recurrence-id',
  'tzid',
  'tzoffsetfrom',
  'tzoffsetto',
] as const;

type PropertyName = (typeof PROPERTY_NAMES)[number];

export interface Property {
  name: PropertyName;
  parameters: { tzid?: string; range?: string; cn?: string };
  /** As written in the feed. Pass a text value through `unescapeText`. */
  value: string;
}

export interface Component {
  /** In upper case, such as VEVENT. */
  name: string;
  /** In feed order. */
  properties: Property[];
  children: Component[];
}

/** The part of a content line before its value. */
type LineHead = Omit<Property, 'value'>;

/** A property in jCal form (RFC 7265). */
type JcalProperty = [name: string, parameters: Property['parameters'], type: string, value: string];

const BOUNDARY_LINE = String.raw`(?:(begin)|end): *([\w-]*)`;
const PARAMETERS = String.raw`;[^":\r\n]*(?:"[^"\r\n]*"[^":\r\n]*){0,20}`;
const PROPERTY_LINE = String.raw`((?:${PROPERTY_NAMES.join('|')})(?=[;:])(?:${PARAMETERS})?:?)([^\r\n]*)`;
const RELEVANT_LINE = new RegExp(`^(?:${BOUNDARY_LINE}|${PROPERTY_LINE})`, 'gim');

/** Unfolds before decoding, because producers fold inside multibyte characters. */
function decodeLines(body: Buffer): string {
  const unfoldedBytes = body.toString('latin1').replace(/(?:\r\r?\n|\n|\r)[ \t]/g, '');
  return Buffer.from(unfoldedBytes, 'latin1').toString('utf8');
}

function parseLineHead(headText: string): LineHead {
  assertFeedLimit('parameterLength', headText.length);
  const [nameText] = headText.toLowerCase().split(/[;:]/, 1);
  // The constant compares by identity, which is much faster than a substring of the feed.
  const name = PROPERTY_NAMES.find((knownName) => knownName === nameText) as PropertyName;
  try {
    // An empty design set stops ical.js from interpreting the absent value.
    const designSet = { value: {}, param: {}, property: {}, propertyGroups: false };
    const [, parameters] = ICAL.parse.property(headText, designSet) as JcalProperty;
    return { name, parameters };
  } catch {
    const message = `A ${name.toUpperCase()} property has invalid parameters.`;
    throw new PortalError('feed_malformed', message);
  }
}

export function unescapeText(value: string): string {
  if (!value.includes('\\')) return value;
  const [, , , text] = ICAL.parse.property(`SUMMARY:${value}`) as JcalProperty;
  return text;
}

/** Creates the function that adds the property lines of one feed to their components. */
function createPropertyAppender(): (component: Component, headText: string, value: string) => void {
  const headsByText = new Map<string, LineHead>();
  let propertyCount = 0;
  let listedDateCount = 0;

  return ({ properties }, headText, value) => {
    // Producers write a blank property for an empty list or an unset field.
    if (value === '') return;
    const { name, parameters } = getOrCompute(headsByText, headText, parseLineHead);
    if (name === 'rdate' || name === 'exdate') {
      listedDateCount += value.split(',').length;
      assertFeedLimit('listedDates', listedDateCount);
    }
    propertyCount += 1;
    assertFeedLimit('properties', propertyCount);
    properties.push({ name, parameters, value });
  };
}

function decodeCalendar(body: Buffer): string {
  // `trim` also removes a byte order mark.
  const text = decodeLines(body).trim();
  if (text === '') throw new PortalError('feed_not_calendar', 'The feed is empty.');
  if (!/^BEGIN:\s*VCALENDAR/i.test(text)) {
    const message = 'The feed is not UTF-8 text that starts with BEGIN:VCALENDAR.';
    throw new PortalError('feed_not_calendar', message);
  }
  return text;
}

/**
 * Yields the components of every VCALENDAR in `body`, without retaining them. It throws on reaching
 * a fault, so a feed is known to be complete only when the iteration ends.
 */
export function* iterateComponents(body: Buffer): Generator<Component> {
  const text = decodeCalendar(body);
  const appendProperty = createPropertyAppender();
  const root: Component = { name: '', properties: [], children: [] };
  const ancestors: Component[] = [];
  let current = root;
  let componentCount = 0;

  // `matchAll` and array destructuring would allocate iterator objects for every line.
  const lines = new RegExp(RELEVANT_LINE);
  for (let match = lines.exec(text); match; match = lines.exec(text)) {
    const { 1: beginKeyword, 2: name = '', 3: headText, 4: value = '' } = match;
    if (headText) {
      appendProperty(current, headText, value.trim());
    } else if (beginKeyword) {
      const child: Component = { name: name.toUpperCase(), properties: [], children: [] };
      if (current === root && child.name !== 'VCALENDAR') {
        throw new PortalError('feed_malformed', 'A component is outside VCALENDAR.');
      }
      ancestors.push(current);
      current = child;
      componentCount += 1;
      assertFeedLimit('components', componentCount);
      assertFeedLimit('depth', ancestors.length);
    } else if (name.toUpperCase() === current.name) {
      const parent = ancestors.pop() ?? root;
      if (ancestors.length === 1) yield current;
      else parent.children.push(current);
      current = parent;
    } else if (lines.lastIndex === text.length && current.name.startsWith(name.toUpperCase())) {
      throw new PortalError('feed_truncated', 'The feed ends inside an END line.');
    } else {
      throw new PortalError('feed_malformed', 'An END line does not match its BEGIN line.');
    }
  }

  if (current !== root)
    throw new PortalError('feed_truncated', 'The feed ends before END:VCALENDAR.');
}

export function findProperty(component: Component, name: PropertyName): Property | undefined {
  return component.properties.find((property) => property.name === name);
}

export function listProperties(component: Component, name: PropertyName): Property[] {
  return component.properties.filter((property) => property.name === name);
}

/** Returns the value of the first property called `name`, or an empty string. */
export function getValue(component: Component, name: PropertyName): string {
  return findProperty(component, name)?.value ?? '';
}
