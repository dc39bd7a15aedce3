import type { ClassDetails, ClassKind } from '../../../../src/types/timetable';
import { getOrCompute } from '../getOrCompute';
import { MAX_FIELD_LENGTHS } from '../portalLimits';
import { parseDatedRooms, type DatedRoom } from './datedRooms';
import type { EntryText, FieldPatterns, Matcher, Pattern } from './fieldPatterns';
import { formatField, VALUE_SEPARATOR } from './fieldText';
import { findProperty, getValue, listProperties, type Component } from './parseCalendar';
import { createSourceTextReader } from './sourceText';

/** What the text of a feed entry says about its class. */
export interface ClassFields extends Omit<ClassDetails, 'start' | 'end'> {
  /** The text that the other fields were read from. */
  text: EntryText;
  summary: string;
  /** Non-empty if `room` lists rooms with the dates on which each applies. */
  datedRooms: DatedRoom[];
  /** Equal for entries that describe the same class, possibly in different rooms. */
  identity: string;
  skipReason: 'cancelled' | 'not_class' | null;
}

export interface FieldReader {
  readFields: (event: Component) => ClassFields;
  /** Reads the fields again, taking each text that `own` lacks from `inherited`. */
  inheritFields: (own: ClassFields, inherited: ClassFields) => ClassFields;
}

const FALLBACK_TITLE = 'Class';

/** The first kind whose words match applies, so a "Lab exam" is not a lab. */
const KIND_PRECEDENCE: ClassKind[] = ['other', 'lecture', 'lab', 'tutorial'];

function isMatch({ sources, regex }: Matcher, text: EntryText): boolean {
  return sources.some((source) => text[source].findMatches(regex) !== null);
}

function isApplicable({ when }: Pattern, text: EntryText): boolean {
  return when === null || isMatch(when, text);
}

/** Returns the first result of `convertValues`, trying each pattern on each of its sources. */
function findFirst<Result>(
  patterns: readonly Pattern[],
  text: EntryText,
  convertValues: (values: string[]) => Result | undefined,
): Result | undefined {
  for (const pattern of patterns) {
    if (!isApplicable(pattern, text)) continue;
    for (const source of pattern.sources) {
      const values = text[source].findMatches(pattern.regex);
      const result = values && convertValues(values);
      if (result) return result;
    }
  }
  return undefined;
}

function findValue(patterns: readonly Pattern[], text: EntryText): string | undefined {
  return findFirst(patterns, text, ([value]) => value);
}

function findValueList(patterns: readonly Pattern[], text: EntryText): string | undefined {
  return findFirst(patterns, text, (values) => values.join(VALUE_SEPARATOR));
}

function findKind(patterns: FieldPatterns, text: EntryText): ClassKind | undefined {
  return findFirst(patterns.kind, text, ([value]) =>
    KIND_PRECEDENCE.find((kind) => value && patterns.kindWords[kind].test(value)),
  );
}

function matchesAny(patterns: readonly Pattern[], text: EntryText): boolean {
  return patterns.some((pattern) => isApplicable(pattern, text) && isMatch(pattern, text));
}

function findSkipReason(patterns: FieldPatterns, text: EntryText): ClassFields['skipReason'] {
  if (matchesAny(patterns.cancelled, text)) return 'cancelled';
  return matchesAny(patterns.notClass, text) ? 'not_class' : null;
}

function extractFields(patterns: FieldPatterns, text: EntryText): ClassFields {
  const summary = text.summary.text;
  const location = text.location.text;
  const [descriptionHeading] = text.description.text.split('\n', 1);
  const courseCode = findValue(patterns.courseCode, text) ?? '';
  const title = findValue(patterns.title, text) || summary || descriptionHeading || FALLBACK_TITLE;
  const kind = findKind(patterns, text) ?? 'other';
  const room = findValueList(patterns.room, text) ?? location;
  const lecturer = findValueList(patterns.lecturer, text) ?? '';
  // The summary distinguishes parallel groups, whose names a title pattern may have removed.
  const summaryWithoutRoom = location === '' ? summary.replace(room, '') : summary;

  return {
    text,
    courseCode: formatField(courseCode, MAX_FIELD_LENGTHS.courseCode),
    title: formatField(title, MAX_FIELD_LENGTHS.title),
    kind,
    room: formatField(room, MAX_FIELD_LENGTHS.room),
    datedRooms: parseDatedRooms(room),
    lecturer: formatField(lecturer, MAX_FIELD_LENGTHS.lecturer) || null,
    summary: formatField(summary, MAX_FIELD_LENGTHS.title),
    identity: JSON.stringify([summaryWithoutRoom, courseCode, title, kind]),
    skipReason: findSkipReason(patterns, text),
  };
}

/** Creates a reader of VEVENT text. It memoizes, because most feeds repeat each entry weekly. */
export function createFieldReader(patterns: FieldPatterns): FieldReader {
  const readText = createSourceTextReader();
  const fieldsByTextIds = new Map<string, ClassFields>();

  function getFields(text: EntryText): ClassFields {
    const { summary, location, description, categories, organizer } = text;
    const key = `${summary.id} ${location.id} ${description.id} ${categories.id} ${organizer.id}`;
    return getOrCompute(fieldsByTextIds, key, () => extractFields(patterns, text));
  }

  return {
    readFields(event) {
      const categoryLists = listProperties(event, 'categories').map(({ value }) => value);
      return getFields({
        summary: readText(getValue(event, 'summary')),
        location: readText(getValue(event, 'location')),
        description: readText(getValue(event, 'description')),
        categories: readText(categoryLists.join(',')),
        organizer: readText(findProperty(event, 'organizer')?.parameters.cn ?? ''),
      });
    },
    inheritFields(own, inherited) {
      const ownTexts = Object.entries(own.text).filter(([, { text }]) => text !== '');
      return getFields({ ...inherited.text, ...Object.fromEntries(ownTexts) });
    },
  };
}
