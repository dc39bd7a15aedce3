import { getOrCompute } from '../getOrCompute';
import { normalizeText } from './fieldText';

/** One distinct text of a feed. It caches its matches, because most feeds repeat each text weekly. */
export interface SourceText {
  /** Unique within the feed. */
  id: number;
  text: string;
  /** Returns the values that the global `regex` captures, or null if it does not match. */
  findMatches: (regex: RegExp) => string[] | null;
}

/** Returns the capture groups joined by spaces, or the whole match if there are none. */
function getMatchValue(match: RegExpMatchArray): string {
  const parts = match.length > 1 ? match.slice(1) : match;
  return parts.join(' ').replace(/ {2,}/g, ' ').trim();
}

function createSourceText(id: number, text: string): SourceText {
  const matchesByRegex = new Map<RegExp, string[] | null>();

  function computeMatches(regex: RegExp): string[] | null {
    // `matchAll` copies the regex, so `search` first rules out the common case of no match.
    if (text.search(regex) === -1) return null;
    // A value of punctuation alone, such as "-", is a placeholder.
    return Array.from(text.matchAll(regex), getMatchValue).filter((value) =>
      /[^\p{P}\s]/u.test(value),
    );
  }

  return { id, text, findMatches: (regex) => getOrCompute(matchesByRegex, regex, computeMatches) };
}

/** Creates the function that converts the raw property values of one feed. */
export function createSourceTextReader(): (rawText: string) => SourceText {
  const sourceTexts = new Map<string, SourceText>();
  const convertText = (rawText: string): SourceText =>
    createSourceText(sourceTexts.size, normalizeText(rawText));
  return (rawText) => getOrCompute(sourceTexts, rawText, convertText);
}
