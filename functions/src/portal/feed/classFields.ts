import { decodeHTMLStrict } from 'entities';
import type { ClassDetails, ClassKind } from '../../../../src/types/timetable';
import { getOrCompute } from '../getOrCompute';
import { MAX_FIELD_LENGTHS, MAX_SOURCE_TEXT_LENGTH } from '../portalLimits';
import { parseDatedRooms, type DatedRoom } from './datedRooms';
import type { EntryText, FieldPatterns, Matcher, Pattern } from './fieldPatterns';
import {
  findProperty,
  getValue,
  listProperties,
  unescapeText,
  type Component,
} from './parseCalendar';

/** What the text of a feed entry says about its class. */
export interface ClassFields extends Omit<ClassDetails, 'start' | 'end'> {
  summary: string;
  /** Non-empty if `room` lists rooms with the dates on which each applies. */
  datedRooms: DatedRoom[];
  /** Equal for entries that describe the same class, possibly in different rooms. */
  identity: string;
  skipReason: 'cancelled' | 'not_class' | null;
}

export type FieldReader = (event: Component) => ClassFields;

/** Separates the rooms, or the lecturers, of one class. */
export const VALUE_SEPARATOR = ' / ';

const FALLBACK_TITLE = 'Class';

/** The first kind whose words match applies, so a "Lab exam" is not a lab. */
const KIND_PRECEDENCE: ClassKind[] = ['other', 'lecture', 'lab', 'tutorial'];

// Only known tags are removed, because timetables also put group names in angle brackets.
const HTML_LINE_BREAK = /<\/?(?:br|p|div|li|tr)(?: [^<>]*)?\/?>/gi;
const HTML_INLINE_TAG = /<\/?(?:a|b|i|u|em|strong|span|font|ul|ol|html|body)(?: [^<>]*)?>/g;

/** A run of whitespace or control characters, other than a single space. */
const IRREGULAR_SPACE = /[\s\p{Cc}\u200B]{2,}|[^\S ]|[\p{Cc}\u200B]/gu;

/** Returns plain text with single spaces and no blank lines. */
function normalizeText(rawText: string): string {
  if (rawText === '') return '';
  const html = unescapeText(truncateText(rawText, MAX_SOURCE_TEXT_LENGTH));
  return decodeHTMLStrict(html.replace(HTML_LINE_BREAK, '\n').replace(HTML_INLINE_TAG, ''))
    .normalize()
    .replace(IRREGULAR_SPACE, (space) => (space.includes('\n') ? '\n' : ' '))
    .trim();
}

/** Returns `text` on one line, in at most `maxLength` UTF-16 code units. */
export function formatField(text: string, maxLength: number): string {
  const line = text.replaceAll('\n', ', ');
  return line.length > maxLength ? `${truncateText(line, maxLength - 1)}…` : line;
}

/** Truncates `text` without splitting a surrogate pair. */
function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength ? text.slice(0, maxLength).replace(/\p{Surrogate}$/u, '') : text;
}

function isMatch({ sources, regex }: Matcher, text: EntryText): boolean {
  return sources.some((source) => text[source].search(regex) !== -1);
}

function listApplicable(patterns: readonly Pattern[], text: EntryText): Pattern[] {
  return patterns.filter(({ when }) => when === null || isMatch(when, text));
}

/** Returns the capture groups joined by spaces, or the whole match if there are none. */
function getMatchValue(match: RegExpMatchArray): string {
  const parts = match.length > 1 ? match.slice(1) : match;
  return parts.join(' ').replace(/ {2,}/g, ' ').trim();
}

/** Yields the matched values for each pattern and source, omitting placeholders such as "-". */
function* iterateValues(patterns: readonly Pattern[], text: EntryText): Generator<string[], void> {
  for (const { sources, regex } of listApplicable(patterns, text)) {
    for (const source of sources) {
      // `matchAll` copies the regex, so `search` first rules out the common case of no match.
      if (text[source].search(regex) === -1) continue;
      const values = Array.from(text[source].matchAll(regex), getMatchValue).filter((value) =>
        /[^\p{P}\s]/u.test(value),
      );
      if (values.length > 0) yield values;
    }
  }
}

function findValues(patterns: readonly Pattern[], text: EntryText): string[] {
  const [values = []] = iterateValues(patterns, text);
  return values;
}

function findKind(patterns: FieldPatterns, text: EntryText): ClassKind {
  for (const [value = ''] of iterateValues(patterns.kind, text)) {
    const kind = KIND_PRECEDENCE.find((candidate) => patterns.kindWords[candidate].test(value));
    if (kind) return kind;
  }
  return 'other';
}

function matchesAny(patterns: readonly Pattern[], text: EntryText): boolean {
  return listApplicable(patterns, text).some((pattern) => isMatch(pattern, text));
}

function findSkipReason(patterns: FieldPatterns, text: EntryText): ClassFields['skipReason'] {
  if (matchesAny(patterns.cancelled, text)) return 'cancelled';
  return matchesAny(patterns.notClass, text) ? 'not_class' : null;
}

function extractFields(patterns: FieldPatterns, text: EntryText): ClassFields {
  const { summary, location, description } = text;
  const [courseCode = ''] = findValues(patterns.courseCode, text);
  const [descriptionHeading] = description.split('\n', 1);
  const fallbackTitle = summary || descriptionHeading || FALLBACK_TITLE;
  const [title = fallbackTitle] = findValues(patterns.title, text);
  const kind = findKind(patterns, text);
  const room = findValues(patterns.room, text).join(VALUE_SEPARATOR) || location;
  const lecturer = findValues(patterns.lecturer, text).join(VALUE_SEPARATOR);
  // The summary distinguishes parallel groups, whose names a title pattern may have removed.
  const summaryWithoutRoom = location === '' ? summary.replace(room, '') : summary;

  return {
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

function readRawText(event: Component): EntryText {
  const categoryLists = listProperties(event, 'categories').map(({ value }) => value);
  return {
    summary: getValue(event, 'summary'),
    location: getValue(event, 'location'),
    description: getValue(event, 'description'),
    categories: categoryLists.join(','),
    organizer: findProperty(event, 'organizer')?.parameters.cn ?? '',
  };
}

/** Creates a reader of VEVENT text. It memoizes, because most feeds repeat each text weekly. */
export function createFieldReader(patterns: FieldPatterns): FieldReader {
  const fieldsByText = new Map<string, ClassFields>();

  return (event) => {
    const { summary, location, description, categories, organizer } = readRawText(event);
    const key = `${summary}\r${location}\r${description}\r${categories}\r${organizer}`;
    return getOrCompute(fieldsByText, key, () =>
      extractFields(patterns, {
        summary: normalizeText(summary),
        location: normalizeText(location),
        description: normalizeText(description),
        categories: normalizeText(categories),
        organizer: normalizeText(organizer),
      }),
    );
  };
}
