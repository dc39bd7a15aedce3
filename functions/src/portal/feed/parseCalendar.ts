import ICAL from 'ical.js';
import { PortalError } from '../portalError';
import { MAX_COMPONENT_DEPTH, MAX_COMPONENTS } from '../portalLimits';

// `ICAL.parse` rejects a whole feed for one bad line, even in a property that is never read, and
// accepts any END for any BEGIN. So this module tracks the nesting, and ical.js parses the lines.

const TEXT_PROPERTIES = ['summary', 'location', 'description', 'categories', 'tzid'] as const;
const RAW_PROPERTIES = [
  'uid',
  'sequence',
  'status',
  'organizer',
  'dtstart',
  'dtend',
  'duration',
  'rrule',
  'rdate',
  'exrule',
  'exdate',
  'recurrence-id',
  'tzoffsetfrom',
  'tzoffsetto',
] as const;

type PropertyName = (typeof TEXT_PROPERTIES | typeof RAW_PROPERTIES)[number];

export interface Property {
  name: PropertyName;
  parameters: { tzid?: string; range?: string; cn?: string };
  value: string;
}

export interface Component {
  /** In upper case, such as VEVENT. */
  name: string;
  properties: Partial<Record<PropertyName, Property[]>>;
  children: Component[];
}

type JCalProperty = [PropertyName, Property['parameters'], type: string, value: string];

/** Makes ical.js unescape text properties and leave every other value as written. */
const DESIGN_SET = {
  ...ICAL.design.icalendar,
  param: {},
  value: { text: (ICAL.design.icalendar.value as { text: unknown }).text },
  property: Object.fromEntries(TEXT_PROPERTIES.map((name) => [name, { defaultType: 'text' }])),
};

/** Captures the keyword and the component name of a BEGIN or END line. */
const RELEVANT_LINE = new RegExp(
  `^(begin|end): *([\\w-]*)|^(?:${[...TEXT_PROPERTIES, ...RAW_PROPERTIES].join('|')})[;:][^\\r\\n]*`,
  'gim',
);

/** Unfolds before decoding, because producers fold inside multibyte characters. */
function decodeLines(body: Buffer): string {
  const unfoldedBytes = body.toString('latin1').replace(/(?:\r{0,2}\n|\r)[ \t]/g, '');
  return new TextDecoder().decode(Buffer.from(unfoldedBytes, 'latin1'));
}

function parseLine(line: string): Property {
  try {
    const [name, parameters, , value] = ICAL.parse.property(line, DESIGN_SET) as JCalProperty;
    return { name, parameters, value: value.trim() };
  } catch {
    const [name] = line.split(/[;:]/, 1);
    throw new PortalError('feed_malformed', `A ${name} property has invalid parameters.`);
  }
}

/** Ignores a blank property, which producers write for an empty list or an unset field. */
function addProperty({ properties }: Component, property: Property): void {
  if (property.value === '' && !property.parameters.cn) return;
  const sameNameProperties = properties[property.name];
  if (sameNameProperties) sameNameProperties.push(property);
  else properties[property.name] = [property];
}

function parseComponents(text: string): Component[] {
  const root: Component = { name: '', properties: {}, children: [] };
  const ancestors: Component[] = [];
  let current = root;
  let componentCount = 0;

  for (const [line, keyword, componentName = ''] of text.matchAll(RELEVANT_LINE)) {
    if (keyword === undefined) {
      addProperty(current, parseLine(line));
    } else if (keyword.toUpperCase() === 'BEGIN') {
      const child: Component = { name: componentName.toUpperCase(), properties: {}, children: [] };
      current.children.push(child);
      ancestors.push(current);
      current = child;
      componentCount += 1;
      assertComponentLimits(componentCount, ancestors.length);
    } else {
      if (componentName.toUpperCase() !== current.name) {
        throw new PortalError('feed_malformed', 'An END line does not match its BEGIN line.');
      }
      current = ancestors.pop() ?? root;
    }
  }

  if (current !== root) throw new PortalError('feed_truncated', 'A component has no END line.');
  return root.children;
}

function assertComponentLimits(componentCount: number, depth: number): void {
  if (componentCount > MAX_COMPONENTS) {
    throw new PortalError('too_many_classes', `The feed exceeds ${MAX_COMPONENTS} components.`);
  }
  if (depth > MAX_COMPONENT_DEPTH) {
    throw new PortalError('feed_malformed', `Nesting exceeds ${MAX_COMPONENT_DEPTH} levels.`);
  }
}

/** Returns the components of every VCALENDAR in `body`. Throws unless each one is complete. */
export function parseCalendar(body: Buffer): Component[] {
  const text = decodeLines(body).trim();
  if (text === '') throw new PortalError('feed_not_calendar', 'The feed is empty.');
  if (!/^BEGIN:\s*VCALENDAR/i.test(text)) {
    const message = 'The feed is not UTF-8 text that starts with BEGIN:VCALENDAR.';
    throw new PortalError('feed_not_calendar', message);
  }
  if (!/^END: *VCALENDAR/im.test(text)) {
    throw new PortalError('feed_truncated', 'The feed ends before END:VCALENDAR.');
  }

  const calendars = parseComponents(text);
  if (calendars.some(({ name }) => name !== 'VCALENDAR')) {
    throw new PortalError('feed_malformed', 'A component is outside VCALENDAR.');
  }
  return calendars.flatMap(({ children }) => children);
}

export function findProperty(component: Component, name: PropertyName): Property | undefined {
  return component.properties[name]?.[0];
}

export function listProperties(component: Component, name: PropertyName): Property[] {
  return component.properties[name] ?? [];
}

/** Returns the value of the first property called `name`, or an empty string. */
export function getValue(component: Component, name: PropertyName): string {
  return findProperty(component, name)?.value ?? '';
}
