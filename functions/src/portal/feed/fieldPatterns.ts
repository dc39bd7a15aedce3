import * as v from 'valibot';
import { regExpSourceSchema } from '../../../../src/domain/settingsFile';
import defaults from './defaultPatterns.json';
import type { SourceText } from './sourceText';

const TEXT_SOURCES = ['summary', 'location', 'description', 'categories', 'organizer'] as const;

/** The text properties of a feed entry that patterns can search. */
export type EntryText = Record<(typeof TEXT_SOURCES)[number], SourceText>;

const matcherSchema = v.strictObject({
  sources: v.pipe(v.array(v.picklist(TEXT_SOURCES)), v.nonEmpty('Must list at least one source')),
  regex: regExpSourceSchema,
  matchCase: v.optional(v.boolean(), false),
});

export interface Matcher {
  sources: (keyof EntryText)[];
  regex: RegExp;
}

function compileMatcher({
  sources,
  regex,
  matchCase,
}: v.InferOutput<typeof matcherSchema>): Matcher {
  // Entry text is normalized, so a label pasted from a web page has to be normalized too.
  const source = regex.normalize().replace(/[^\S\n]/g, ' ');
  return { sources, regex: new RegExp(source, matchCase ? 'gmu' : 'gimu') };
}

/** A pattern with `when` applies only to the entries that `when` matches. */
const patternSchema = v.pipe(
  v.strictObject({ ...matcherSchema.entries, when: v.optional(matcherSchema) }),
  v.transform(({ when, ...matcher }) => ({
    ...compileMatcher(matcher),
    when: when ? compileMatcher(when) : null,
  })),
);

const patternListSchema = v.array(patternSchema);

/** Matches whole words. `\b` would treat accented letters as boundaries and digits as letters. */
const kindWordsSchema = v.pipe(
  v.array(regExpSourceSchema),
  v.nonEmpty('Must list at least one word'),
  v.transform((words) => new RegExp(`(?<!\\p{L})(?:${words.join('|')})(?!\\p{L})`, 'iu')),
);

/** The `patterns` setting. Each key that it contains replaces that key of defaultPatterns.json. */
export const fieldPatternsSchema = v.pipe(
  v.looseObject({ kindWords: v.optional(v.looseObject({})) }),
  v.transform((overrides): unknown => ({
    ...defaults,
    ...overrides,
    kindWords: { ...defaults.kindWords, ...overrides.kindWords },
  })),
  v.strictObject({
    courseCode: patternListSchema,
    title: patternListSchema,
    kind: patternListSchema,
    room: patternListSchema,
    lecturer: patternListSchema,
    cancelled: patternListSchema,
    notClass: patternListSchema,
    kindWords: v.strictObject({
      lecture: kindWordsSchema,
      lab: kindWordsSchema,
      tutorial: kindWordsSchema,
      other: kindWordsSchema,
    }),
  }),
);

export type Pattern = v.InferOutput<typeof patternSchema>;
export type FieldPatterns = v.InferOutput<typeof fieldPatternsSchema>;
