import { decodeHTMLStrict } from 'entities';
import type { ClassDetails, ClassKind } from '../../../../src/types/timetable';
import { MAX_FIELD_LENGTHS, MAX_SOURCE_TEXT_LENGTH } from '../portalLimits';
import type { EntryText, FieldPatterns, Pattern } from './fieldPatterns';
import { findProperty, getValue, listProperties, type Component } from './parseCalendar';

/** What the text of a feed entry says about its class. */
export interface ClassFields extends Omit<ClassDetails, 'start' | 'end'> {
  summary: string;
  /** Equal for entries that describe the same class, possibly in different rooms. */
  identity: string;
  skipReason: 'cancelled' | 'not_class' | null;
}

export type FieldReader = (event: Component) => ClassFields;

const FALLBACK_TITLE = 'Class';

/** The first kind whose words match applies, so a "Lab exam" is not a lab. */
const KIND_PRECEDENCE: ClassKind[] = ['other', 'lecture', 'lab', 'tutorial'];

// Only known tags are removed, because timetables also put group names in angle brackets.
const HTML_LINE_BREAK = /<\/?(?:br|p|div|li|tr)(?: [^<>]*)?\/?>/gi;
const HTML_INLINE_TAG = /<\/?(?:a|b|i|u|em|strong|span|font|ul|ol|html|body)(?: [^<>]*)?>/g;

/** Returns plain text with single spaces and no blank lines. */
function normalizeText(rawText: string): string {
  return decodeHTMLStrict(rawText.replace(HTML_LINE_BREAK, '\n').replace(HTML_INLINE_TAG, ''))
    .normalize()
    .split('\n')
    .map((line) => line.replace(/[\s\p{Cc}\u200B]+/gu, ' ').trim())
    .filter((line) => line !== '')
    .join('\n');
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

/**
 * Yields the value of each pattern that matches: its capture groups joined by spaces, or the whole
 * match if it has none. Placeholders such as "-" are omitted.
 */
function* iterateValues(patterns: readonly Pattern[], text: EntryText): Generator<string, void> {
  for (const { sources, regex } of patterns) {
    for (const source of sources) {
      const match = regex.exec(text[source]);
      if (!match) continue;
      const parts = match.length > 1 ? match.slice(1) : match;
      const value = parts.join(' ').replace(/ {2,}/g, ' ').trim();
      if (/[^\p{P}\s]/u.test(value)) yield value;
    }
  }
}

function findValue(patterns: readonly Pattern[], text: EntryText): string {
  const [value = ''] = iterateValues(patterns, text);
  return value;
}

function findKind(patterns: FieldPatterns, text: EntryText): ClassKind {
  for (const value of iterateValues(patterns.kind, text)) {
    const kind = KIND_PRECEDENCE.find((candidate) => patterns.kindWords[candidate].test(value));
    if (kind) return kind;
  }
  return 'other';
}

function matchesAny(patterns: readonly Pattern[], text: EntryText): boolean {
  return patterns.some(({ sources, regex }) => sources.some((source) => regex.test(text[source])));
}

function findSkipReason(patterns: FieldPatterns, text: EntryText): ClassFields['skipReason'] {
  if (matchesAny(patterns.cancelled, text)) return 'cancelled';
  return matchesAny(patterns.notClass, text) ? 'not_class' : null;
}

function extractFields(patterns: FieldPatterns, text: EntryText): ClassFields {
  const { summary, location, description } = text;
  const courseCode = findValue(patterns.courseCode, text);
  const [descriptionHeading] = description.split('\n', 1);
  const title = findValue(patterns.title, text) || summary || descriptionHeading || FALLBACK_TITLE;
  const kind = findKind(patterns, text);
  const room = findValue(patterns.room, text) || location;
  const lecturer = findValue(patterns.lecturer, text);
  // The summary distinguishes parallel groups, whose names a title pattern may have removed.
  const summaryWithoutRoom = location === '' ? summary.replace(room, '') : summary;

  return {
    courseCode: formatField(courseCode, MAX_FIELD_LENGTHS.courseCode),
    title: formatField(title, MAX_FIELD_LENGTHS.title),
    kind,
    room: formatField(room, MAX_FIELD_LENGTHS.room),
    lecturer: formatField(lecturer, MAX_FIELD_LENGTHS.lecturer) || null,
    summary: formatField(summary, MAX_FIELD_LENGTHS.title),
    identity: JSON.stringify([summaryWithoutRoom || title, courseCode, kind]),
    skipReason: findSkipReason(patterns, text),
  };
}

/** Creates a reader of VEVENT text. It memoizes, because most feeds repeat each text weekly. */
export function createFieldReader(patterns: FieldPatterns): FieldReader {
  const fieldsByText = new Map<string, ClassFields>();

  return (event) => {
    const rawTexts = [
      getValue(event, 'summary'),
      getValue(event, 'location'),
      getValue(event, 'description'),
      listProperties(event, 'categories')
        .map(({ value }) => value)
        .join(','),
      findProperty(event, 'organizer')?.parameters.cn ?? '',
    ].map((rawText) => truncateText(rawText, MAX_SOURCE_TEXT_LENGTH));

    const key = rawTexts.join('\r');
    let fields = fieldsByText.get(key);
    if (!fields) {
      const [summary = '', location = '', description = '', categories = '', organizer = ''] =
        rawTexts.map(normalizeText);
      fields = extractFields(patterns, { summary, location, description, categories, organizer });
      fieldsByText.set(key, fields);
    }
    return fields;
  };
}
