import { decodeHTMLStrict } from 'entities';
import { MAX_SOURCE_TEXT_LENGTH } from '../portalLimits';
import { unescapeText } from './parseCalendar';

/** Separates the rooms, or the lecturers, of one class. */
export const VALUE_SEPARATOR = ' / ';

// Only known tags are removed, because timetables also put group names in angle brackets.
const HTML_LINE_BREAK = /<\/?(?:br|p|div|li|tr)(?: [^<>]*)?\/?>/gi;
const HTML_INLINE_TAG = /<\/?(?:a|b|i|u|em|strong|span|font|ul|ol|html|body)(?: [^<>]*)?>/g;

/** A run of whitespace or control characters, other than a single space. */
const IRREGULAR_SPACE = /[\s\p{Cc}\u200B]{2,}|[^\S ]|[\p{Cc}\u200B]/gu;

/** Returns plain text with single spaces and no blank lines. */
export function normalizeText(rawText: string): string {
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
